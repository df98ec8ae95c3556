import {
  type Asset,
  buildAsset,
  getNewestPosition,
  getOpenAssignment,
  groupByKey,
  isTowChange,
  type Position,
  resolveAssignments,
  type Timestamp,
  type TowAssignment,
  type TowChange,
  type TowHistory,
} from '@towboard/domain';

import type { QueuedChange } from '../queue/types';

// Screens show the cache with the queue applied on top. A pull can deliver a change's effect while
// the change is still queued, so applying it a second time must alter nothing.

export function applyQueueToAssets(
  cachedAssets: ReadonlyMap<string, Asset>,
  changes: readonly QueuedChange[],
): ReadonlyMap<string, Asset> {
  const assets = new Map(cachedAssets);
  for (const change of changes) {
    if (change.entity !== 'asset') continue;
    const { id } = change.payload;
    const asset = assets.get(id);
    if (change.op === 'delete') assets.delete(id);
    if (change.op === 'create' && !asset) {
      assets.set(id, buildAsset(change.payload, change.created_at));
    }
    if (change.op === 'update' && asset) assets.set(id, { ...asset, ...change.payload });
  }
  return assets;
}

function buildTowHistory(
  cachedAssignments: readonly TowAssignment[],
  moves: readonly TowChange[],
  userId: string,
): TowHistory {
  const assignments = [...cachedAssignments];
  // Skips a `released_at` equal to the next `assigned_at`: as a release, it would close a
  // reassignment to the same vessel.
  const releases = cachedAssignments.flatMap(
    ({ vessel_id, released_at, released_by = null }, index) =>
      released_at && released_at !== cachedAssignments[index + 1]?.assigned_at
        ? { vessel_id, released_at, released_by }
        : [],
  );
  for (const { entity, payload, created_at: movedAt } of moves) {
    if (entity === 'tow_release') {
      releases.push({ vessel_id: payload.vessel_id, released_at: movedAt, released_by: userId });
    } else if (!assignments.some(({ id }) => id === payload.id)) {
      assignments.push({ ...payload, assigned_at: movedAt, assigned_by: userId });
    }
  }
  return { assignments, releases };
}

export function applyQueueToAssignments(
  cachedAssignments: ReadonlyMap<string, TowAssignment[]>,
  changes: readonly QueuedChange[],
  userId: string,
): ReadonlyMap<string, TowAssignment[]> {
  const moves: TowChange[] = [];
  const deletionTimes = new Map<string, Timestamp>();
  for (const change of changes) {
    if (isTowChange(change)) moves.push(change);
    else if (change.entity === 'asset' && change.op === 'delete') {
      deletionTimes.set(change.payload.id, change.created_at);
    }
  }

  const movesByBarge = groupByKey(moves, move => move.payload.barge_id);
  const movedBargeIds = new Set(movesByBarge.keys());
  if (deletionTimes.size > 0) {
    for (const [bargeId, history] of cachedAssignments) {
      const openAssignment = getOpenAssignment(history);
      if (openAssignment && deletionTimes.has(openAssignment.vessel_id)) movedBargeIds.add(bargeId);
    }
  }

  const assignments = new Map(cachedAssignments);
  for (const bargeId of movedBargeIds) {
    const history = buildTowHistory(
      assignments.get(bargeId) ?? [],
      movesByBarge.get(bargeId) ?? [],
      userId,
    );
    assignments.set(
      bargeId,
      resolveAssignments(history, vesselId => deletionTimes.get(vesselId)),
    );
  }
  return assignments;
}

export function applyQueueToLastKnownPositions(
  cachedPositions: ReadonlyMap<string, Position>,
  changes: readonly QueuedChange[],
): ReadonlyMap<string, Position> {
  const positions = new Map(cachedPositions);
  for (const position of changes.flatMap(change => change.lastKnownPositions ?? [])) {
    const bargeId = position.asset_id;
    positions.set(bargeId, getNewestPosition([positions.get(bargeId), position]) ?? position);
  }
  return positions;
}
