import type { Move } from '@towboard/domain';

import { selectAssets } from '../../data/fleet/selectors';
import { toastShown } from '../../data/overlays/slice';
import { selectUnsentMoveIds } from '../../data/queue/selectors';
import { enqueueChanges } from '../../data/queue/thunks';
import type { ChangeDraft } from '../../data/queue/types';
import type { AppThunk, RootState } from '../../data/types';
import {
  type AssetReference,
  buildAssignmentDraft,
  buildPlacementDraft,
  buildReleaseDraft,
  buildVoidDraft,
} from './drafts';
import { allocateStatedTime } from './statedTimes';
import type { MoveDetails } from './types';

function getAssetReference(state: RootState, id: string): AssetReference {
  return selectAssets(state).get(id) ?? { id, type: 'vessel', number: 'a deleted asset' };
}

function buildVoidDrafts(state: RootState, moves: readonly Move[]): ChangeDraft[] {
  return moves.map(move => buildVoidDraft(move, getAssetReference(state, move.barge_id)));
}

/** A void is sent for an unsent move too, because the move's reply may have been lost. */
export function voidMoves(moves: readonly Move[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const changes = await dispatch(enqueueChanges(buildVoidDrafts(getState(), moves)));
    const unsentIds = selectUnsentMoveIds(getState());
    const isWaiting = moves.some(move => !unsentIds.has(move.id));
    const changeIds = isWaiting ? changes.map(change => change.id) : [];
    dispatch(
      toastShown({
        message: 'Undone',
        whileQueued: { changeIds, message: 'The undo is waiting for the server.' },
      }),
    );
  };
}

function buildReplacementDraft(state: RootState, move: Move, details: MoveDetails): ChangeDraft {
  const barge = getAssetReference(state, move.barge_id);
  if (!move.vessel_id) {
    if (!details.place) throw new Error(`The correction of placement ${move.id} has no place`);
    return buildPlacementDraft(barge, details.place, details.occurredAt);
  }
  const vessel = getAssetReference(state, move.vessel_id);
  return move.type === 'release'
    ? buildReleaseDraft(barge, vessel, details)
    : buildAssignmentDraft(barge, vessel, details.occurredAt);
}

/** Voids each of `moves`, and records it again with `details`. */
export function correctMoves(
  moves: readonly Move[],
  details: MoveDetails,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const allocatedDetails = allocateStatedTime(state, details);
    const drafts = moves.flatMap(move => [
      ...buildVoidDrafts(state, [move]),
      { ...buildReplacementDraft(state, move, allocatedDetails), replacedMoveId: move.id },
    ]);
    const changeIds = (await dispatch(enqueueChanges(drafts))).map(change => change.id);
    dispatch(
      toastShown({
        message: 'Corrected',
        whileQueued: { changeIds, message: 'The correction is waiting for the server.' },
      }),
    );
  };
}
