import { type Change, type FleetState, getReferencedAssetIds, putAsset } from '@towboard/domain';

import { loadAssets } from '../assets/queries';
import type { Database } from '../database';
import { listMovedBargeIds, loadTowHistories } from '../tows/queries';
import { loadWorkspaceState } from '../workspaces/queries';
import { loadResults, loadUsedIds } from './queries';

/** Loads the part of the workspace that `applyChange` needs for `changes`. */
export async function loadFleetState(
  database: Database,
  workspaceId: string,
  changes: Change[],
  nowMs: number,
): Promise<FleetState> {
  const bargeIds = await listMovedBargeIds(database, workspaceId, changes, nowMs);
  const state: FleetState = {
    ...(await loadWorkspaceState(database, workspaceId)),
    results: await loadResults(database, workspaceId, changes),
    usedIds: await loadUsedIds(database, changes),
    towHistories: await loadTowHistories(database, workspaceId, bargeIds),
    assets: new Map(),
    assetsByNumber: new Map(),
    assetsByMmsi: new Map(),
  };

  const assetIds = new Set(changes.flatMap(getReferencedAssetIds));
  for (const { assignments } of state.towHistories.values()) {
    for (const assignment of assignments) assetIds.add(assignment.vessel_id);
  }
  for (const asset of await loadAssets(database, workspaceId, [...assetIds], changes)) {
    putAsset(state, asset);
  }
  return state;
}
