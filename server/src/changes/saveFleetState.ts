import type { FleetState } from '@towboard/domain';

import { saveAssets } from '../assets/queries';
import { deleteCurrentPositions, recordMmsiChange } from '../positions/queries';
import { saveTowHistories } from '../tows/queries';
import { saveWorkspaceState, type WorkspaceTransaction } from '../workspaces/queries';
import { saveResults } from './queries';

type Snapshot = Pick<FleetState, 'assets' | 'towHistories' | 'results'>;

/** `applyChange` replaces the records that it changes, so identity shows the difference. */
function getChangedRecords<Value>(
  current: Map<string, Value>,
  previous: Map<string, Value>,
): Map<string, Value> {
  return new Map([...current].filter(([id, value]) => value !== previous.get(id)));
}

/** Writes what differs between `state` and `snapshot`, and the positions that follow from it. */
export async function saveFleetState(
  transaction: WorkspaceTransaction,
  state: FleetState,
  snapshot: Snapshot,
): Promise<void> {
  const assets = [...getChangedRecords(state.assets, snapshot.assets).values()];
  await saveAssets(transaction, assets);
  for (const asset of assets) {
    const previousMmsi = snapshot.assets.get(asset.id)?.mmsi;
    if (previousMmsi && previousMmsi !== asset.mmsi) {
      await recordMmsiChange(transaction, asset, previousMmsi);
    }
  }
  await saveTowHistories(transaction, getChangedRecords(state.towHistories, snapshot.towHistories));
  const deletedIds = assets.filter(asset => asset.deleted_at).map(asset => asset.id);
  await deleteCurrentPositions(transaction.database, deletedIds);
  await saveResults(transaction, [...getChangedRecords(state.results, snapshot.results).values()]);
  await saveWorkspaceState(transaction, state);
}
