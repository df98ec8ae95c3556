import type { FleetState } from '@towboard/domain';

import { markAssetsChanged, saveAssets } from '../assets/queries';
import { saveFacilities } from '../facilities/queries';
import { saveMoves } from '../moves/queries';
import { refoldBarges } from '../moves/refoldBarges';
import { deleteCurrentPositions, recordMmsiChange } from '../positions/queries';
import { listBargesOfDeletedVessels } from '../tows/queries';
import { saveWorkspaceState, type WorkspaceTransaction } from '../workspaces/queries';
import { saveResults } from './queries';

type Snapshot = Pick<FleetState, 'assets' | 'moves' | 'facilities' | 'results'>;

/** `applyChange` replaces the records that it changes, so identity shows the difference. */
function getChangedRecords<Value>(
  current: Map<string, Value>,
  previous: Map<string, Value>,
): Value[] {
  return [...current].filter(([id, value]) => value !== previous.get(id)).map(([, value]) => value);
}

/** Writes what differs between `state` and `snapshot`, and the positions that follow from it. */
export async function saveFleetState(
  transaction: WorkspaceTransaction,
  state: FleetState,
  snapshot: Snapshot,
): Promise<void> {
  const assets = getChangedRecords(state.assets, snapshot.assets);
  await saveAssets(transaction, assets);
  for (const asset of assets) {
    const previousMmsi = snapshot.assets.get(asset.id)?.mmsi;
    if (previousMmsi && previousMmsi !== asset.mmsi) {
      await recordMmsiChange(transaction, asset, previousMmsi);
    }
  }
  const deletedIds = assets.filter(asset => asset.deleted_at).map(asset => asset.id);
  await deleteCurrentPositions(transaction.database, deletedIds);

  const moves = getChangedRecords(state.moves, snapshot.moves);
  await saveMoves(transaction, moves);
  const starts = [
    ...moves.map(move => ({ barge_id: move.barge_id, from_time: move.occurred_at })),
    ...(await listBargesOfDeletedVessels(transaction.database, deletedIds)),
  ];
  await refoldBarges(transaction, starts);
  await markAssetsChanged(
    transaction,
    starts.map(start => start.barge_id),
  );

  await saveFacilities(transaction, getChangedRecords(state.facilities, snapshot.facilities));
  await saveResults(transaction, getChangedRecords(state.results, snapshot.results));
  await saveWorkspaceState(transaction, state);
}
