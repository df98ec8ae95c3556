import type { ReactElement } from 'react';

import { type Asset, getAssetLabel } from '@towboard/domain';

import { ListRow } from '../../../components/ListRow';
import { selectNow } from '../../../data/clock/slice';
import { selectAssets, selectAssignments } from '../../../data/fleet/selectors';
import { selectMemberName } from '../../../data/session/selectors';
import { capitalizeText, formatTime } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { ASSET_TILES, MOVE_TILES } from '../appearance';

interface Props {
  bargeId: string;
  onVesselPress: (vessel: Asset) => void;
}

/** Names a barge's vessel and since when, or who dropped the barge and when. */
export function BargeTowRow({ bargeId, onVesselPress }: Props): ReactElement {
  const nowMs = useAppSelector(selectNow);
  const assignment = useAppSelector(state => selectAssignments(state).get(bargeId)?.at(-1));
  const vessel = useAppSelector(
    state => assignment && selectAssets(state).get(assignment.vessel_id),
  );
  const memberName = useAppSelector(
    state => assignment?.released_by && selectMemberName(state, assignment.released_by),
  );
  if (!assignment) return <ListRow tile={MOVE_TILES.release} label="Not in a tow" />;

  const link = vessel && { hasChevron: true, onPress: (): void => onVesselPress(vessel) };
  const vesselLabel = vessel ? getAssetLabel(vessel) : 'a deleted vessel';
  if (!assignment.released_at) {
    const detail = `Since ${formatTime(assignment.assigned_at, nowMs)}`;
    return (
      <ListRow tile={ASSET_TILES.vessel} label={`With ${vesselLabel}`} detail={detail} {...link} />
    );
  }

  const droppedAt = formatTime(assignment.released_at, nowMs);
  const detail = memberName ? `By ${memberName}, ${droppedAt}` : capitalizeText(droppedAt);
  return (
    <ListRow
      tile={MOVE_TILES.release}
      label={`Dropped from ${vesselLabel}`}
      detail={detail}
      {...link}
    />
  );
}
