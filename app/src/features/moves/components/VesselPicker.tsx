import { type ReactElement, useCallback } from 'react';

import { type Coordinate, createExactMatcher, searchItems } from '@towboard/domain';

import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import type { FleetEntry } from '../../../data/fleet/entries';
import { useSearchText } from '../../../hooks/useSearchText';
import { AssetList } from '../../fleet/components/AssetList';
import { NoMatchMessage } from '../../fleet/components/NoMatchMessage';
import { useCandidates } from '../hooks/useCandidates';

interface Props {
  excludedVesselId: string | undefined;
  origin: Coordinate | undefined;
  selectedId: string | undefined;
  onSelect: (vesselId: string) => void;
}

export function VesselPicker({
  excludedVesselId,
  origin,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const search = useSearchText();
  const isCandidate = useCallback(
    ({ asset }: FleetEntry) => asset.type === 'vessel' && asset.id !== excludedVesselId,
    [excludedVesselId],
  );
  const candidates = useCandidates(isCandidate, origin);

  function selectSingleMatch(): void {
    const exactMatches = createExactMatcher(candidates)(search.text);
    const [match, ...others] =
      exactMatches.length > 0 ? exactMatches : searchItems(candidates, search.text);
    if (match && others.length === 0) onSelect(match.asset.id);
  }

  return (
    <>
      <SearchField
        label="Vessel number or name"
        search={search}
        onSubmit={selectSingleMatch}
        isInSheet
      />
      <AssetList
        isInSheet
        entries={search.query === '' ? candidates : searchItems(candidates, search.query)}
        scrollKey={search.query}
        origin={origin}
        selectedIds={new Set(selectedId ? [selectedId] : [])}
        selectionRole="radio"
        onPress={vessel => onSelect(vessel.id)}
        emptyState={
          candidates.length > 0 ? (
            <NoMatchMessage query={search.query} />
          ) : (
            <ListRow label="No other vessel" detail="An admin or a dispatcher can add one." />
          )
        }
      />
    </>
  );
}
