import { type FoldContext, foldMoves } from '@towboard/domain';

import { listAssets } from '../assets/queries';
import type { Database } from '../database';
import {
  deleteCurrentPositions,
  loadNearbyReports,
  saveLastKnownPositions,
} from '../positions/queries';
import { replaceAssignments } from '../tows/queries';
import type { WorkspaceTransaction } from '../workspaces/queries';
import { type FoldInput, type FoldStart, loadFoldInputs, saveBargeStates } from './queries';

async function loadFoldContext(database: Database, inputs: FoldInput[]): Promise<FoldContext> {
  const vesselIds = inputs
    .flatMap(({ initialState, moves }) => [initialState.openAssignment, ...moves])
    .flatMap(record => record?.vessel_id ?? []);
  const vessels = await listAssets(database, [...new Set(vesselIds)]);
  const deletionTimes = new Map(vessels.map(vessel => [vessel.id, vessel.deleted_at]));
  const contextWithoutReports: FoldContext = {
    getVesselDeletedAt: vesselId => deletionTimes.get(vesselId),
    listReports: () => [],
  };

  // Assignments do not depend on reports, so a fold without any shows which ones to load.
  const assignmentEnds = inputs
    .flatMap(
      ({ initialState, moves }) =>
        foldMoves(initialState, moves, contextWithoutReports).assignments,
    )
    .flatMap(({ vessel_id: vesselId, released_at: time }) => (time ? { vesselId, time } : []));
  return {
    ...contextWithoutReports,
    listReports: await loadNearbyReports(database, assignmentEnds),
  };
}

/**
 * Recomputes and stores the assignments and last known positions that follow from the moves since
 * each of `starts`. Returns the ids of the barges whose last known position changed.
 */
export async function refoldBarges(
  transaction: WorkspaceTransaction,
  starts: FoldStart[],
): Promise<string[]> {
  if (starts.length === 0) return [];
  const { database } = transaction;
  const inputs = await loadFoldInputs(database, starts);
  const context = await loadFoldContext(database, inputs);
  const results = inputs.map(({ bargeId, initialState, moves }) => ({
    bargeId,
    ...foldMoves(initialState, moves, context),
  }));

  await saveBargeStates(
    database,
    results.flatMap(result => [...result.states]),
  );
  await replaceAssignments(
    transaction,
    inputs.flatMap(input => input.moves).map(move => move.id),
    results.flatMap(result => result.assignments),
  );
  const unpositionedIds = results.filter(result => !result.lastKnown).map(result => result.bargeId);
  return [
    ...(await saveLastKnownPositions(
      transaction,
      results.flatMap(result => result.lastKnown ?? []),
    )),
    ...(await deleteCurrentPositions(database, unpositionedIds)),
  ];
}
