import { type Change, type FleetState, getReferencedAssetIds, putAsset } from '@towboard/domain';

import { loadAssets } from '../assets/queries';
import type { Database } from '../database';
import { loadFacilities } from '../facilities/queries';
import { loadMoves } from '../moves/queries';
import { loadWorkspaceState } from '../workspaces/queries';
import { loadResults, loadUsedIds } from './queries';

/** Loads the part of the workspace that `applyChange` needs for `changes`. */
export async function loadFleetState(
  database: Database,
  workspaceId: string,
  changes: Change[],
): Promise<FleetState> {
  const state: FleetState = {
    ...(await loadWorkspaceState(database, workspaceId)),
    results: await loadResults(database, workspaceId, changes),
    usedIds: await loadUsedIds(database, changes),
    moves: await loadMoves(database, workspaceId, changes),
    facilities: await loadFacilities(database, workspaceId, changes),
    assets: new Map(),
    assetsByNumber: new Map(),
    assetsByMmsi: new Map(),
  };

  const assetIds = new Set(changes.flatMap(getReferencedAssetIds));
  for (const move of state.moves.values()) assetIds.add(move.barge_id);
  for (const asset of await loadAssets(database, workspaceId, [...assetIds], changes)) {
    putAsset(state, asset);
  }
  return state;
}
