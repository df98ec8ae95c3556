import type { ListedMove, Move } from '@towboard/domain';

import { getCachedLastMoveTime } from '../../data/cache/tables';
import { selectAssets } from '../../data/fleet/selectors';
import { type ToastContent, toastShown } from '../../data/overlays/slice';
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

/** A pull can deliver a move whose reply was lost, so an unsent move may be in the cache too. */
function isOnlyInQueue(state: RootState, move: Move): boolean {
  const { tables } = state.cache;
  // A placement shares `occurred_at` with the approximate position that it replaces.
  const isPlacementPending =
    move.type === 'placement' && tables.lastKnownPositions.get(move.barge_id)?.is_approximate;
  const isCached =
    !isPlacementPending && getCachedLastMoveTime(tables, move.barge_id) === move.occurred_at;
  return !isCached && selectUnsentMoveIds(state).has(move.id);
}

/** A void is sent for an unsent move too, because the move's reply may have been lost. */
function enqueueVoids(moves: readonly Move[]): AppThunk<Promise<ToastContent>> {
  return async (dispatch, getState) => {
    const changes = await dispatch(enqueueChanges(buildVoidDrafts(getState(), moves)));
    const isImmediate = moves.every(move => isOnlyInQueue(getState(), move));
    const changeIds = isImmediate ? [] : changes.map(change => change.id);
    return {
      message: 'Undone',
      whileQueued: { changeIds, message: 'The undo is waiting for the server.' },
    };
  };
}

/** For the toast's Undo. It offers no Restore, which the second tap of a double tap would press. */
export function voidMoves(moves: readonly Move[]): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(toastShown(await dispatch(enqueueVoids(moves))));
  };
}

/** For History. The toast offers Restore, because the API cannot reverse a void. */
export function voidListedMoves(moves: ListedMove[]): AppThunk<Promise<void>> {
  return async dispatch => {
    const toast = await dispatch(enqueueVoids(moves));
    dispatch(toastShown({ ...toast, restorableMoves: moves }));
  };
}

function buildReplacementDraft(state: RootState, move: Move, details: MoveDetails): ChangeDraft {
  const barge = getAssetReference(state, move.barge_id);
  if (!move.vessel_id) {
    if (!details.coordinate) {
      throw new Error(`The correction of placement ${move.id} has no coordinate`);
    }
    return buildPlacementDraft(barge, details.coordinate, details.occurredAt);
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

function getMoveDetails({ occurred_at: occurredAt, is_stated, lat, lon }: ListedMove): MoveDetails {
  return is_stated && lat !== null && lon !== null
    ? { occurredAt, coordinate: { lat, lon } }
    : { occurredAt };
}

/** Records each of the voided `moves` again, with its own time and stated coordinate. */
export function restoreMoves(moves: readonly ListedMove[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const drafts = moves.map(move => ({
      ...buildReplacementDraft(getState(), move, getMoveDetails(move)),
      replacedMoveId: move.id,
    }));
    const changeIds = (await dispatch(enqueueChanges(drafts))).map(change => change.id);
    dispatch(
      toastShown({
        message: 'Restored',
        whileQueued: { changeIds, message: 'The restore is waiting for the server.' },
      }),
    );
  };
}
