import {
  type Asset,
  type Coordinate,
  formatCount,
  getAssetLabel,
  type Timestamp,
} from '@towboard/domain';

import type { FleetEntry } from '../../data/fleet/entries';
import { listQueuedMoves } from '../../data/fleet/queuedMoves';
import { toastShown } from '../../data/overlays/slice';
import { enqueueChanges } from '../../data/queue/thunks';
import type { ChangeDraft } from '../../data/queue/types';
import { selectUserId } from '../../data/session/selectors';
import type { AppThunk } from '../../data/types';
import { buildAssignmentDraft, buildPlacementDraft, buildReleaseDraft } from './drafts';
import { allocateStatedTime, createStatedTimeAllocator } from './statedTimes';
import type { MoveDetails } from './types';

/** The number of a single barge, or else the count. */
function nameBarges([first, ...others]: readonly FleetEntry[]): string {
  return first && others.length === 0 ? first.asset.number : formatCount(others.length + 1);
}

function recordMoves(drafts: readonly ChangeDraft[], message: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const changes = await dispatch(enqueueChanges(drafts));
    dispatch(
      toastShown({ message, undoableMoves: listQueuedMoves(changes, selectUserId(getState())) }),
    );
  };
}

/** Picks `barges` up, or transfers them from their present tows. */
export function assignBarges(
  barges: readonly FleetEntry[],
  vessel: Asset,
  occurredAt?: Timestamp,
): AppThunk<Promise<void>> {
  return recordMoves(
    barges.map(barge => buildAssignmentDraft(barge.asset, vessel, occurredAt)),
    `Added ${nameBarges(barges)} to ${getAssetLabel(vessel)}`,
  );
}

export function dropBarges(
  barges: readonly FleetEntry[],
  vessel: Asset,
  details: MoveDetails = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const allocatedDetails = allocateStatedTime(getState(), details);
    const drafts = barges.map(barge => buildReleaseDraft(barge.asset, vessel, allocatedDetails));
    return dispatch(
      recordMoves(drafts, `Dropped ${nameBarges(barges)} from ${getAssetLabel(vessel)}`),
    );
  };
}

/** The time that Set location keeps: that of a dropped barge's approximate position. */
export function getApproximateDropTime({
  towingVessel,
  lastKnown,
}: FleetEntry): Timestamp | undefined {
  return !towingVessel && lastKnown?.position.is_approximate
    ? lastKnown.position.occurred_at
    : undefined;
}

export function placeBarges(
  barges: readonly FleetEntry[],
  coordinate: Coordinate,
  occurredAt?: Timestamp,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const allocateTime = createStatedTimeAllocator(getState());
    const drafts = barges.map(barge => {
      const time = occurredAt ?? getApproximateDropTime(barge);
      return buildPlacementDraft(barge.asset, coordinate, time && allocateTime(time, coordinate));
    });
    return dispatch(recordMoves(drafts, `Set the location of ${nameBarges(barges)}`));
  };
}
