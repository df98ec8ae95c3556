import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { getAssetLabel } from '@towboard/domain';

import { ListRow } from '../../../components/ListRow';
import { StatusLabel, type StatusStyle } from '../../../components/StatusLabel';
import { selectNow } from '../../../data/clock/slice';
import { describeCoordinate } from '../../../data/fleet/geography';
import { selectAssets } from '../../../data/fleet/selectors';
import { selectMemberName } from '../../../data/session/selectors';
import type { RootState } from '../../../data/types';
import {
  capitalizeText,
  formatQuantity,
  formatTime,
  joinAssetNumbers,
  joinDetails,
} from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { MOVE_TILES, UNSENT_STYLE } from '../../fleet/appearance';
import { getMoveCoordinate, type MoveGroup } from '../moveGroups';

const WAITING_VOID_STYLE: StatusStyle = { ...UNSENT_STYLE, label: 'Undo waiting' };

interface Props {
  group: MoveGroup;
  /** The asset whose history this is. */
  assetId: string;
  onPress?: () => void;
}

function selectRowText(
  state: RootState,
  group: MoveGroup,
  assetId: string,
): { label: string; detail: string } {
  const [move] = group;
  const assets = selectAssets(state);
  const coordinate = getMoveCoordinate(move);
  const facts = joinDetails([
    capitalizeText(formatTime(move.occurred_at, selectNow(state))),
    coordinate &&
      describeCoordinate(state, coordinate) + (move.is_approximate ? ' (approximate)' : ''),
    `by ${selectMemberName(state, move.recorded_by)}`,
  ]);
  if (!move.vessel_id) return { label: 'Location set', detail: facts };
  if (move.barge_id === assetId) {
    const vessel = assets.get(move.vessel_id);
    const vesselLabel = vessel ? getAssetLabel(vessel) : 'a deleted vessel';
    return {
      label: `${move.type === 'release' ? 'Dropped from' : 'Picked up by'} ${vesselLabel}`,
      detail: facts,
    };
  }
  const numbers = group.flatMap(({ barge_id }) => assets.get(barge_id)?.number ?? []).sort();
  return {
    label: `${move.type === 'release' ? 'Dropped' : 'Picked up'} ${formatQuantity(group.length, 'barge')}`,
    detail: `${facts}\n${joinAssetNumbers(numbers)}`,
  };
}

export function MoveGroupRow({ group, assetId, onPress }: Props): ReactElement {
  const [move] = group;
  const text = useAppSelector(state => selectRowText(state, group, assetId), shallowEqual);
  const voiderName = useAppSelector(
    state => move.voided_by && selectMemberName(state, move.voided_by),
  );
  const status = (
    <>
      {voiderName && (
        <StatusLabel label={`Undone by ${voiderName}`} icon="undo" color="secondaryText" />
      )}
      {move.isVoidQueued && <StatusLabel {...WAITING_VOID_STYLE} />}
      {move.isUnsent && <StatusLabel {...UNSENT_STYLE} />}
    </>
  );
  return (
    <ListRow
      {...text}
      tile={voiderName ? { icon: 'cancel', tint: 'slate' } : MOVE_TILES[move.type]}
      labelColor={voiderName ? 'secondaryText' : 'text'}
      status={status}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
