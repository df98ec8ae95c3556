import { v7 as generateUuid } from 'uuid';

import { flattenLists, toTimestamp } from '@towboard/domain';

import { readServerTime } from '../../data/clock/slice';
import { enqueueChanges } from '../../data/queue/thunks';
import type { ChangeDraft } from '../../data/queue/types';
import type { AppThunk, RootState } from '../../data/types';
import { mapInSlices, type ProgressListener } from '../../mapInSlices';
import { buildFacilityCreation } from '../facilities/thunks';
import { buildAssetCreation, buildAssetEdit } from '../fleet/thunks';
import { buildAssignmentDraft, buildPlacementDraft } from '../moves/drafts';
import { createStatedTimeAllocator } from '../moves/statedTimes';
import type { ImportActions } from './plan/importActions';
import { canImportMove } from './plan/rowMoves';

function buildMoveDrafts(
  state: RootState,
  moves: ImportActions['moves'],
  nowMs: number,
): Promise<ChangeDraft[]> {
  const allocateTime = createStatedTimeAllocator(state);
  // Each coordinate takes 1 ms, and the server would reduce an `occurred_at` after `nowMs`.
  const defaultTime = toTimestamp(nowMs - moves.length);
  // A colleague may have moved a barge since the preview.
  const remainingMoves = moves.filter(({ barge }) => canImportMove(state, barge));
  return mapInSlices(remainingMoves, ({ barge, move }) =>
    move.type === 'assignment'
      ? buildAssignmentDraft(barge, move.vessel)
      : buildPlacementDraft(
          barge,
          move.coordinate,
          allocateTime(move.occurredAt ?? defaultTime, move.coordinate),
        ),
  );
}

/** Queues all of `actions`, or none if the phone cannot store them. */
export function applyImport(
  { newAssets, edits, newFacilities, moves }: ImportActions,
  onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const drafts = flattenLists([
      await mapInSlices(edits, ({ original, edit }) => buildAssetEdit(original, edit)),
      await mapInSlices(newAssets, asset => buildAssetCreation(asset.id, asset)),
      newFacilities.map(fields => buildFacilityCreation(generateUuid(), fields)),
      await buildMoveDrafts(getState(), moves, dispatch(readServerTime())),
    ]);
    await dispatch(enqueueChanges(drafts, { onProgress }));
  };
}
