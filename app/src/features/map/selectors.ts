import { searchItems } from '@towboard/domain';

import { selectNow } from '../../data/clock/slice';
import { createAppSelector, createListSelector } from '../../data/createSelector';
import {
  type AssetGroup,
  buildVesselGroups,
  getGroupFreshness,
  partitionEntries,
} from '../../data/fleet/groups';
import {
  type PositionStatus,
  selectEntries,
  selectPartition,
  selectPositionedVesselIds,
  selectStaleMinutes,
  selectVesselPositions,
} from '../../data/fleet/selectors';
import type { RootState } from '../../data/types';
import { createCluster, getVisibleClusters, mergeClusters } from './clusters';
import { buildMarker } from './markers';
import type { Viewport } from './viewport';

// Dropped barges are most of the points and rarely change, so they are clustered once for each zoom
// level. A refresh or a pan only merges the visible vessels with the visible barge clusters.

export interface MapOptions {
  /** Empty when the user is not searching. */
  query: string;
  statusFilter: PositionStatus | null;
  viewport: Viewport;
}

function selectStatusFilter(_state: RootState, options: MapOptions): PositionStatus | null {
  return options.statusFilter;
}

function filterGroups(
  groups: AssetGroup[],
  statusFilter: PositionStatus | null,
  nowMs: number,
  staleMinutes: number,
): AssetGroup[] {
  if (!statusFilter) return [...groups];
  return groups.filter(group => getGroupFreshness(group, nowMs, staleMinutes) === statusFilter);
}

/** Null when the user is not searching. */
export const selectSearchMatches = createAppSelector(
  [selectEntries, (_state, options: MapOptions) => options.query],
  (entries, query) => (query === '' ? null : searchItems(entries, query)),
);

const selectMatchingPartition = createAppSelector(
  [selectSearchMatches, selectPartition, selectPositionedVesselIds],
  (matches, partition, vesselIds) => (matches ? partitionEntries(matches, vesselIds) : partition),
);

const selectLastKnownGroups = createListSelector(
  [
    (state, options: MapOptions) => selectMatchingPartition(state, options).lastKnownGroups,
    selectStatusFilter,
    selectNow,
    selectStaleMinutes,
  ],
  filterGroups,
);

const selectVesselGroups = createListSelector(
  [
    createAppSelector([selectMatchingPartition, selectVesselPositions], buildVesselGroups),
    selectStatusFilter,
    selectNow,
    selectStaleMinutes,
  ],
  filterGroups,
);

const selectLastKnownClusters = createAppSelector(
  [selectLastKnownGroups, (_state, options: MapOptions) => options.viewport.zoom],
  (groups, zoom) => mergeClusters(groups.map(createCluster), zoom),
);

const selectVisibleClusters = createAppSelector(
  [selectVesselGroups, selectLastKnownClusters, (_state, options: MapOptions) => options.viewport],
  (vesselGroups, lastKnownClusters, viewport) =>
    getVisibleClusters(lastKnownClusters.concat(vesselGroups.map(createCluster)), viewport),
);

export const selectMarkers = createAppSelector(
  [
    selectVisibleClusters,
    selectNow,
    selectStaleMinutes,
    (_state, options: MapOptions) => options.query !== '',
  ],
  (clusters, nowMs, staleMinutes, isSearching) =>
    clusters.map(cluster => buildMarker(cluster, nowMs, staleMinutes, isSearching)),
);
