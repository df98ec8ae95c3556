import type { ReactElement } from 'react';

import type { Asset } from '@towboard/domain';

import { ListRow } from '../../../components/ListRow';
import { selectNow } from '../../../data/clock/slice';
import { selectAssets, selectAssignments } from '../../../data/fleet/selectors';
import { capitalizeText, formatPersonName, formatTime, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { ASSET_TILES, DROP_TILE } from '../../fleet/appearance';

interface Props {
  bargeId: string;
  onVesselPress: (vessel: Asset) => void;
}

/** Names a barge's vessel and since when, or who dropped the barge and when. */
export function BargeTowRow({ bargeId, onVesselPress }: Props): ReactElement {
  const nowMs = useAppSelector(selectNow);
  const members = useAppSelector(state => state.cache.tables.members);
  const assignment = useAppSelector(state => selectAssignments(state).get(bargeId)?.at(-1));
  const vessel = useAppSelector(
    state => assignment && selectAssets(state).get(assignment.vessel_id),
  );
  if (!assignment) return <ListRow tile={DROP_TILE} label="Not in a tow" />;

  const link = vessel && { hasChevron: true, onPress: (): void => onVesselPress(vessel) };
  const vesselNumber = vessel?.number ?? 'a deleted vessel';
  if (!assignment.released_at) {
    const detail = joinDetails([
      vessel?.name,
      `Since ${formatTime(assignment.assigned_at, nowMs)}`,
    ]);
    return (
      <ListRow tile={ASSET_TILES.vessel} label={`With ${vesselNumber}`} detail={detail} {...link} />
    );
  }

  const droppedAt = formatTime(assignment.released_at, nowMs);
  const member = members.get(assignment.released_by ?? '');
  const detail = assignment.released_by
    ? `By ${member ? formatPersonName(member) : 'a former member'}, ${droppedAt}`
    : capitalizeText(droppedAt);
  return (
    <ListRow tile={DROP_TILE} label={`Dropped from ${vesselNumber}`} detail={detail} {...link} />
  );
}
