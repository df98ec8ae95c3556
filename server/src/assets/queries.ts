import type { Asset, Change, StoredAsset } from '@towboard/domain';

import { type Database, listColumns, queryRows } from '../database';
import type { WorkspaceTransaction } from '../workspaces/queries';
import { upsertWorkspaceRows } from '../workspaces/upsertRows';

const ASSET_COLUMNS = listColumns<Asset>({
  id: true,
  type: true,
  name: true,
  mmsi: true,
  deleted_at: true,
  number: true,
  notes: true,
  updated_at: true,
});

const STORED_COLUMNS = [
  ...ASSET_COLUMNS,
  ...listColumns<Omit<StoredAsset, keyof Asset>>({ created_at: true, field_times: true }),
];

export async function listAssets(database: Database, assetIds: string[]): Promise<Asset[]> {
  if (assetIds.length === 0) return [];
  return queryRows(
    database,
    `SELECT ${ASSET_COLUMNS.join()} FROM assets WHERE id = ANY ($1) ORDER BY type, id`,
    [assetIds],
  );
}

/** The assets in `assetIds`, and those that hold a number or an MMSI which `changes` claim. */
export function loadAssets(
  database: Database,
  workspaceId: string,
  assetIds: string[],
  changes: Change[],
): Promise<StoredAsset[]> {
  const edits = changes.flatMap(change =>
    change.entity === 'asset' && change.op !== 'delete' ? change.payload : [],
  );
  return queryRows(
    database,
    `SELECT * FROM assets WHERE workspace_id = $1 AND id = ANY ($2)
     UNION
     SELECT * FROM assets WHERE workspace_id = $1 AND deleted_at IS NULL AND number = ANY ($3)
     UNION
     SELECT * FROM assets WHERE workspace_id = $1 AND deleted_at IS NULL AND mmsi = ANY ($4)`,
    [
      workspaceId,
      assetIds,
      edits.flatMap(edit => edit.number ?? []),
      edits.flatMap(edit => edit.mmsi ?? []),
    ],
  );
}

export async function saveAssets(
  transaction: WorkspaceTransaction,
  assets: StoredAsset[],
): Promise<void> {
  const rows = assets.map(asset => ({ ...asset, version: transaction.version }));
  await upsertWorkspaceRows(transaction, 'assets', ['version', ...STORED_COLUMNS], rows);
}

/** Makes the next sync send the full records of `assetIds`. */
export async function markAssetsChanged(
  { database, version }: WorkspaceTransaction,
  assetIds: string[],
): Promise<void> {
  if (assetIds.length === 0) return;
  await database.query('UPDATE assets SET version = $1 WHERE id = ANY ($2)', [version, assetIds]);
}
