import { type Change, type Facility, indexById, type StoredFacility } from '@towboard/domain';

import { type Database, listColumns, queryRows } from '../database';
import { markRecordsChanged, type WorkspaceTransaction } from '../workspaces/queries';
import { upsertWorkspaceRows } from '../workspaces/upsertRows';

const FACILITY_COLUMNS = listColumns<Facility>({
  id: true,
  name: true,
  lat: true,
  lon: true,
  radius_miles: true,
  updated_at: true,
});

const STORED_COLUMNS = [
  ...FACILITY_COLUMNS,
  ...listColumns<Omit<StoredFacility, keyof Facility>>({
    created_at: true,
    field_times: true,
    deleted_at: true,
  }),
];

const LIVE_FACILITIES =
  'FROM facilities WHERE workspace_id = $1 AND deleted_at IS NULL ORDER BY id';

export function listFacilities(database: Database, workspaceId: string): Promise<Facility[]> {
  return queryRows(database, `SELECT ${FACILITY_COLUMNS.join()} ${LIVE_FACILITIES}`, [workspaceId]);
}

/** All of the workspace's facilities, when one of `changes` concerns any. */
export async function loadFacilities(
  database: Database,
  workspaceId: string,
  changes: Change[],
): Promise<Map<string, StoredFacility>> {
  if (!changes.some(change => change.entity === 'facility')) return new Map();
  const facilities = await queryRows<StoredFacility>(
    database,
    `SELECT ${STORED_COLUMNS.join()} ${LIVE_FACILITIES}`,
    [workspaceId],
  );
  return indexById(facilities);
}

export async function saveFacilities(
  transaction: WorkspaceTransaction,
  facilities: StoredFacility[],
): Promise<void> {
  if (facilities.length === 0) return;
  await upsertWorkspaceRows(transaction, 'facilities', STORED_COLUMNS, facilities);
  await markRecordsChanged(transaction);
}
