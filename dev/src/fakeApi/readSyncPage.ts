import {
  type Asset,
  compareStrings,
  getPageProgress,
  getTrackBucket,
  groupByKey,
  isSuspectReport,
  listLiveFacilities,
  mergeTrackPoints,
  type Position,
  SECOND_MS,
  type SyncPage,
  type SyncQuery,
  toTimestamp,
  type TowAssignment,
  type Track,
  TRACK_DURATION_MS,
  type TrackPoint,
} from '@towboard/domain';
import { ApiError } from '@towboard/server/http/errors';

import type { FakeWorkspace, StoredReport } from './FakeWorkspace';

// The in-memory counterparts of the server's SQL queries.

function getPageOrderKey({ type, id }: Pick<Asset, 'type' | 'id'>): string {
  return `${type === 'vessel' ? 0 : 1}${id}`;
}

function listCurrentReports(workspace: FakeWorkspace, vessel: Asset): StoredReport[] {
  return (workspace.reports.get(vessel.id) ?? []).filter(
    report => report.mmsi === vessel.mmsi && !isSuspectReport(report),
  );
}

function findPosition(workspace: FakeWorkspace, asset: Asset): Position | null | undefined {
  if (asset.type === 'barge') return workspace.folds.get(asset.id)?.lastKnown;
  return workspace
    .listPositions(asset.id)
    .filter(({ mmsi }) => mmsi === asset.mmsi)
    .at(-1);
}

function readTrack(workspace: FakeWorkspace, vessel: Asset, since: number): Track {
  const buckets = groupByKey(listCurrentReports(workspace, vessel), report =>
    getTrackBucket(report.reportedAtMs),
  );
  const points = Array.from(buckets.values(), ([firstReport]) => firstReport)
    .filter(report => report.version > since)
    .map((report): TrackPoint => [
      Math.floor(report.reportedAtMs / SECOND_MS),
      report.lat,
      report.lon,
    ]);
  return { asset_id: vessel.id, points: mergeTrackPoints([], points, Date.now()) };
}

function listRecentAssignments(workspace: FakeWorkspace, barge: Asset): TowAssignment[] {
  const assignments = workspace.folds.get(barge.id)?.assignments ?? [];
  const fromTime = toTimestamp(Date.now() - TRACK_DURATION_MS);
  return assignments.filter(
    assignment => assignment === assignments.at(-1) || (assignment.released_at ?? '') >= fromTime,
  );
}

export function readSyncPage(
  workspace: FakeWorkspace,
  { since, cursor, limit }: SyncQuery,
): Omit<SyncPage, 'mile_markers_version'> {
  if (since > workspace.version) {
    throw new ApiError('resync_required', 'since is ahead of the workspace');
  }

  function isChanged(asset: Asset): boolean {
    return (workspace.assetVersions.get(asset.id) ?? 0) > since;
  }

  const remainingAssets = [...workspace.fleet.assets.values()]
    .filter(asset => since > 0 || !asset.deleted_at)
    .filter(
      asset =>
        isChanged(asset) ||
        listCurrentReports(workspace, asset).some(({ version }) => version > since),
    )
    .filter(asset => !cursor || getPageOrderKey(asset) > getPageOrderKey(cursor))
    .sort((left, right) => compareStrings(getPageOrderKey(left), getPageOrderKey(right)));
  const pageAssets = remainingAssets.slice(0, limit);
  const liveAssets = pageAssets.filter(asset => !asset.deleted_at);
  const previousProgress = cursor ?? {
    fetched: 0,
    total: remainingAssets.length,
    nextSince: workspace.version,
  };
  const records = {
    workspace: workspace.getRecord(),
    members: workspace.members,
    facilities: listLiveFacilities(workspace.fleet).map(
      ({ field_times, created_at, deleted_at, ...facility }) => facility,
    ),
    module_interests: workspace.listModuleInterests(),
  };

  return {
    ...getPageProgress(previousProgress, pageAssets, remainingAssets.length > limit),
    ...(!cursor && workspace.recordsVersion > since && records),
    server_time: toTimestamp(Date.now()),
    assets: pageAssets.filter(isChanged).map(({ field_times, created_at, ...asset }) => asset),
    positions: liveAssets.flatMap(asset => findPosition(workspace, asset) ?? []),
    tracks: liveAssets
      .map(asset => readTrack(workspace, asset, isChanged(asset) ? 0 : since))
      .filter(track => track.points.length > 0),
    tow_assignments: liveAssets
      .filter(isChanged)
      .flatMap(asset => listRecentAssignments(workspace, asset)),
  };
}
