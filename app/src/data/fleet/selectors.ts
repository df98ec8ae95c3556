import {
  type Asset,
  DEFAULT_STALE_MINUTES,
  type Freshness,
  groupByKey,
  type Position,
} from '@towboard/domain';

import type { CacheTables } from '../cache/tables';
import { selectNow } from '../clock/slice';
import { createAppSelector, createListSelector } from '../createSelector';
import { selectQueuedChanges } from '../queue/selectors';
import type { RootState } from '../types';
import {
  applyQueueToAssets,
  applyQueueToAssignments,
  applyQueueToLastKnownPositions,
} from './applyQueue';
import {
  buildFleetEntries,
  type FleetEntry,
  getPositionSourceId,
  sortAssetsByNumber,
} from './entries';
import { buildVesselGroups, getGroupFreshness, partitionEntries } from './groups';

export type PositionStatus = Freshness | 'unknown';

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

const selectAssetChanges = createListSelector([selectQueuedChanges], changes =>
  changes.filter(change => change.entity === 'asset'),
);

export const selectAssets = createAppSelector(
  [state => state.cache.tables.assets, selectAssetChanges],
  applyQueueToAssets,
);

export const selectAssignments = createAppSelector(
  [
    state => state.cache.tables.assignments,
    selectQueuedChanges,
    state => state.session.account?.user.id ?? '',
  ],
  applyQueueToAssignments,
);

const selectLastKnownPositions = createAppSelector(
  [state => state.cache.tables.lastKnownPositions, selectQueuedChanges],
  applyQueueToLastKnownPositions,
);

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

const selectTows = createAppSelector([selectEntries], entries =>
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
    const counts = { fresh: 0, stale: 0, lost: 0, unknown: unpositionedEntries.length };
    for (const group of groups) {
      counts[getGroupFreshness(group, nowMs, staleMinutes)] += group.entries.length;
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

/** Where `barges` stay if they leave their tows now: their vessels' cached positions. */
export function getReleasePositions(state: RootState, barges: readonly FleetEntry[]): Position[] {
  return barges.flatMap(barge => {
    const position = selectVesselPositions(state).get(getPositionSourceId(barge));
    return position ? { ...position, asset_id: barge.asset.id } : [];
  });
}
