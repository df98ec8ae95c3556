import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { selectNow } from '../../../data/clock/slice';
import { type FleetEntry, getStayStart } from '../../../data/fleet/entries';
import { formatQuantity, formatStay, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { FACILITY_TILE } from '../../fleet/appearance';
import { BARGE_LISTS } from '../bargeLists';
import type { BoardItem } from '../selectors';
import { VesselBoardRow } from './VesselBoardRow';

function describeBarges(barges: readonly FleetEntry[], nowMs: number): string {
  const [earliest] = barges
    .flatMap(({ lastKnown }) => (lastKnown ? getStayStart(lastKnown.position) : []))
    .sort();
  return joinDetails([
    formatQuantity(barges.length, 'barge'),
    earliest && `longest ${formatStay(earliest, nowMs)}`,
  ]);
}

export function BoardRow({ item }: { item: BoardItem }): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useAppSelector(selectNow);

  switch (item.kind) {
    case 'vessel':
      return <VesselBoardRow entry={item.entry} />;
    case 'facility':
      return (
        <ListRow
          tile={FACILITY_TILE}
          label={item.facility.name}
          labelVariant="strong"
          detail={describeBarges(item.barges, nowMs)}
          hasChevron
          onPress={() => navigation.push('Facility', { facilityId: item.facility.id })}
        />
      );
    case 'bargeList':
      return (
        <ListRow
          tile={BARGE_LISTS[item.key].tile}
          label={BARGE_LISTS[item.key].title}
          detail={describeBarges(item.barges, nowMs)}
          hasChevron
          onPress={() => navigation.push('BargeList', { name: item.key })}
        />
      );
  }
}
