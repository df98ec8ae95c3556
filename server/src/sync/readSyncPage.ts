import {
  getPageProgress,
  type SyncPage,
  type SyncQuery,
  toTimestamp,
  TRACK_DURATION_MS,
  type WorkspaceRecords,
} from '@towboard/domain';

import { listAssets } from '../assets/queries';
import type { Database } from '../database';
import { listFacilities } from '../facilities/queries';
import { ApiError } from '../http/errors';
import { listMembers } from '../members/queries';
import { listModuleInterests } from '../modules/queries';
import { listRecentAssignments } from '../tows/queries';
import { getWorkspace } from '../workspaces/queries';
import {
  type ChangedAsset,
  countChangedAssets,
  getWorkspaceVersions,
  listChangedAssets,
  listCurrentPositions,
  listTracks,
  type WorkspaceVersions,
} from './queries';

type AssetRecords = Pick<SyncPage, 'assets' | 'positions' | 'tracks' | 'tow_assignments'>;

async function readWorkspaceRecords(
  database: Database,
  workspaceId: string,
): Promise<WorkspaceRecords> {
  return {
    workspace: await getWorkspace(database, workspaceId),
    members: await listMembers(database, workspaceId),
    facilities: await listFacilities(database, workspaceId),
    module_interests: await listModuleInterests(database, workspaceId),
  };
}

async function readAssetRecords(
  database: Database,
  changedAssets: ChangedAsset[],
  since: number,
): Promise<AssetRecords> {
  const fromMs = Date.now() - TRACK_DURATION_MS;
  const assetIds = changedAssets.map(asset => asset.id);
  const fullRecordIds = changedAssets.filter(asset => asset.is_full_record).map(asset => asset.id);
  const vessels = changedAssets.filter(asset => asset.type === 'vessel');
  const assets = await listAssets(database, fullRecordIds);
  const bargeIds = assets
    .filter(asset => asset.type === 'barge' && !asset.deleted_at)
    .map(asset => asset.id);
  return {
    assets,
    positions: await listCurrentPositions(database, assetIds),
    tracks: await listTracks(database, vessels, since, fromMs),
    tow_assignments: await listRecentAssignments(database, bargeIds, fromMs),
  };
}

/** Throws `resync_required` when `query` has a version that this database did not issue. */
export async function requireKnownVersions(
  database: Database,
  workspaceId: string,
  { since, cursor }: SyncQuery,
): Promise<WorkspaceVersions> {
  const versions = await getWorkspaceVersions(database, workspaceId);
  const hasUnknownVersion = [since, cursor?.nextSince ?? 0].some(
    version => version > versions.version || (version > 0 && version < versions.min_sync_version),
  );
  if (hasUnknownVersion) {
    throw new ApiError('resync_required', 'since or cursor is not from this database; sync from 0');
  }
  return versions;
}

/** A complete pull that leaves the client at `since`. */
export function buildEmptyPage(
  since: number,
  { mile_markers_version }: WorkspaceVersions,
): SyncPage {
  return {
    ...getPageProgress({ fetched: 0, total: 0, nextSince: since }, [], false),
    assets: [],
    positions: [],
    tracks: [],
    tow_assignments: [],
    mile_markers_version,
    server_time: toTimestamp(Date.now()),
  };
}

/** `database` must be a REPEATABLE READ transaction, so that the page is one snapshot. */
export async function readSyncPage(
  database: Database,
  workspaceId: string,
  query: SyncQuery,
): Promise<SyncPage> {
  const { since, cursor, limit } = query;
  const versions = await requireKnownVersions(database, workspaceId, query);

  const changedAssets = await listChangedAssets(database, workspaceId, since, cursor, limit + 1);
  const pageAssets = changedAssets.slice(0, limit);
  const hasNextPage = changedAssets.length > limit;
  const previousProgress = cursor ?? {
    fetched: 0,
    total: hasNextPage
      ? await countChangedAssets(database, workspaceId, since)
      : changedAssets.length,
    nextSince: versions.version,
  };
  const hasWorkspaceRecords = !cursor && versions.records_version > since;
  return {
    ...getPageProgress(previousProgress, pageAssets, hasNextPage),
    ...(hasWorkspaceRecords && (await readWorkspaceRecords(database, workspaceId))),
    ...(await readAssetRecords(database, pageAssets, since)),
    mile_markers_version: versions.mile_markers_version,
    server_time: toTimestamp(Date.now()),
  };
}
