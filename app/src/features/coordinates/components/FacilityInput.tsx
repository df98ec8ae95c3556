import { type ReactElement, useState } from 'react';

import { compareStrings, createSearchKey, searchItems } from '@towboard/domain';

import { ListRow } from '../../../components/ListRow';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { SearchField } from '../../../components/SearchField';
import { SheetScrollView } from '../../../components/Sheet';
import { selectFacilities } from '../../../data/fleet/facilities';
import { selectDistanceMeasure } from '../../../data/fleet/geography';
import { formatMiles } from '../../../formatting';
import { useSearchText } from '../../../hooks/useSearchText';
import { useAppSelector } from '../../../hooks/useStore';
import { FACILITY_TILE } from '../../fleet/appearance';
import type { CoordinateInputProps } from '../types';

export function FacilityInput({ origin, onSelect }: CoordinateInputProps): ReactElement {
  const facilities = useAppSelector(selectFacilities);
  const measureDistance = useAppSelector(selectDistanceMeasure);
  const search = useSearchText();
  // The order is fixed when the list opens, so that a refresh never reorders rows during a tap.
  const [options] = useState(() =>
    Array.from(facilities.values(), facility => ({
      facility,
      searchKey: createSearchKey([facility.name]),
      miles: origin ? measureDistance(origin, facility) : 0,
    })).sort(
      (left, right) =>
        left.miles - right.miles || compareStrings(left.facility.name, right.facility.name),
    ),
  );
  const matches = search.query === '' ? options : searchItems(options, search.query);

  function selectSingleMatch(): void {
    const [match, ...others] = searchItems(options, search.text);
    if (match && others.length === 0) onSelect(match.facility);
  }

  return (
    <>
      <SearchField label="Location name" search={search} onSubmit={selectSingleMatch} isInSheet />
      <SheetScrollView>
        {matches.length === 0 && <ListRow label={`No location matches “${search.query}”`} />}
        <PagedListGroup
          header={origin ? 'Nearest first' : 'Locations'}
          items={matches}
          renderItem={({ facility, miles }) => (
            <ListRow
              key={facility.id}
              tile={FACILITY_TILE}
              label={facility.name}
              value={origin && formatMiles(miles)}
              onPress={() => onSelect(facility)}
            />
          )}
        />
      </SheetScrollView>
    </>
  );
}
