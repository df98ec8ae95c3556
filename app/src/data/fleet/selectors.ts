import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  type Asset,
  DEFAULT_STALE_MINUTES,
  type Freshness,
  FRESHNESS_LEVELS,
  getAgeMinutes,
  getFreshness,
  groupByKey,
  isMoveChange,
  type Position,
} from '@towboard/domain';

import type { CacheTables } from '../cache/tables';
import { selectNow } from '../clock/slice';
import { createAppSelector, createListSelector } from '../createSelector';
import { selectQueuedChanges } from '../queue/selectors';
import { selectUserId } from '../session/selectors';
import type { RootState } from '../types';
import { applyQueueToAssets } from './applyQueue';
import { buildFleetEntries, type FleetEntry, sortAssetsByNumber } from './entries';
import { type AssetGroup, buildVesselGroups, getGroupFreshness, partitionEntries } from './groups';
import {
  applyQueuedMoves,
  getVoidTimes,
  listCachedReports,
  listQueuedMoves,
  type TowTables,
} from './queuedMoves';

/** Freshness applies only to vessels and their tows, as an old last known position is normal. */
export const POSITION_STATUSES = [...FRESHNESS_LEVELS, 'lastKnown', 'unknown'] as const;
export type PositionStatus = (typeof POSITION_STATUSES)[number];

export function getGroupStatus(
  group: AssetGroup,
  nowMs: number,
  staleMinutes: number,
): PositionStatus {
  return group.isLastKnown ? 'lastKnown' : getGroupFreshness(group, nowMs, staleMinutes);
}

const NO_ENTRIES: FleetEntry[] = [];

export function selectVesselPositions(state: RootState): CacheTables['vesselPositions'] {
  return state.cache.tables.vesselPositions;
}

/** Undefined until the workspace has been downloaded. */
export const selectKnownStaleMinutes = createAppSelector(
  [state => state.cache.workspace, selectQueuedChanges],
  (workspace, changes) => {
    const queuedEdit = changes.filter(change => change.entity === 'workspace').at(-1);
    return (queuedEdit?.payload ?? workspace)?.stale_minutes;
  },
);

export function selectStaleMinutes(state: RootState): number {
  return selectKnownStaleMinutes(state) ?? DEFAULT_STALE_MINUTES;
}

export function getPositionFreshness(
  position: Position,
  nowMs: number,
  staleMinutes: number,
): Freshness {
  return getFreshness(getAgeMinutes(Date.parse(position.reported_at), nowMs), staleMinutes);
}

export function selectFreshness(state: RootState, position: Position): Freshness {
  return getPositionFreshness(position, selectNow(state), selectStaleMinutes(state));
}

const selectAssetChanges = createListSelector([selectQueuedChanges], changes =>
  changes.filter(change => change.entity === 'asset'),
);

export const selectAssets = createAppSelector(
  [state => state.cache.tables.assets, selectAssetChanges],
  applyQueueToAssets,
);

const selectMoveChanges = createListSelector([selectQueuedChanges], changes =>
  changes.filter(change => change.entity === 'move' || isMoveChange(change)),
);

export const selectQueuedMoves = createAppSelector(
  [selectMoveChanges, selectUserId],
  listQueuedMoves,
);

export const selectQueuedVoidTimes = createAppSelector([selectMoveChanges], getVoidTimes);

const selectDeletionTimes = createAppSelector([selectAssetChanges], changes => {
  const deletions = changes.filter(change => change.op === 'delete');
  return new Map(deletions.map(change => [change.payload.id, change.created_at]));
});

const selectTowTables = createAppSelector(
  [state => state.cache.tables, selectQueuedMoves, selectDeletionTimes],
  (tables, moves, deletionTimes): TowTables => {
    if (moves.length === 0 && deletionTimes.size === 0) return tables;
    const listReports = weakMapMemoize((vesselId: string) => listCachedReports(tables, vesselId));
    return applyQueuedMoves(tables, moves, deletionTimes, vesselId => listReports(vesselId));
  },
);

export function selectAssignments(state: RootState): TowTables['assignments'] {
  return selectTowTables(state).assignments;
}

export function selectLastKnownPositions(state: RootState): TowTables['lastKnownPositions'] {
  return selectTowTables(state).lastKnownPositions;
}

const selectSortedAssets = createAppSelector([selectAssets], sortAssetsByNumber);

/** Every asset, in natural order of its number. */
export const selectEntries = createAppSelector(
  [selectSortedAssets, selectAssets, selectAssignments, selectLastKnownPositions],
  buildFleetEntries,
);

export const selectEntriesById = createAppSelector(
  [selectEntries],
  entries => new Map(entries.map(entry => [entry.asset.id, entry])),
);

export const selectBarges = createAppSelector([selectEntries], entries =>
  entries.filter(entry => entry.asset.type === 'barge'),
);

export const selectTows = createAppSelector([selectEntries], entries =>
  groupByKey(entries, entry => entry.towingVessel?.id),
);

export function selectTow(state: RootState, vesselId: string): FleetEntry[] {
  return selectTows(state).get(vesselId) ?? NO_ENTRIES;
}

export interface IdentifierIndex {
  number: ReadonlyMap<string, Asset>;
  mmsi: ReadonlyMap<string, Asset>;
}

export const selectIdentifierIndex = createAppSelector(
  [selectAssets],
  (assets): IdentifierIndex => {
    const index = { number: new Map<string, Asset>(), mmsi: new Map<string, Asset>() };
    for (const asset of assets.values()) {
      index.number.set(asset.number, asset);
      if (asset.mmsi) index.mmsi.set(asset.mmsi, asset);
    }
    return index;
  },
);

export const selectPositionedVesselIds = createListSelector([selectVesselPositions], positions => [
  ...positions.keys(),
]);

export const selectPartition = createAppSelector(
  [selectEntries, selectPositionedVesselIds],
  partitionEntries,
);

export const selectGroups = createAppSelector(
  [selectPartition, selectVesselPositions],
  (partition, vesselPositions) =>
    buildVesselGroups(partition, vesselPositions).concat(partition.lastKnownGroups),
);

export const selectStatusCounts = createAppSelector(
  [selectGroups, selectPartition, selectNow, selectStaleMinutes],
  (groups, { unpositionedEntries }, nowMs, staleMinutes): Record<PositionStatus, number> => {
    const counts = {
      fresh: 0,
      stale: 0,
      lost: 0,
      lastKnown: 0,
      unknown: unpositionedEntries.length,
    };
    for (const group of groups) {
      counts[getGroupStatus(group, nowMs, staleMinutes)] += group.entries.length;
    }
    return counts;
  },
);

export const selectTypeCounts = createAppSelector([selectEntries], entries => {
  const counts = { vessel: 0, barge: 0, bargeInTow: 0 };
  for (const { asset, towingVessel } of entries) {
    counts[asset.type] += 1;
    if (towingVessel) counts.bargeInTow += 1;
  }
  return counts;
});
