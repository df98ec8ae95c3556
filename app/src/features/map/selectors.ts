import { searchItems } from '@towboard/domain';

import { selectNow } from '../../data/clock/slice';
import { createAppSelector } from '../../data/createSelector';
import { selectFacilities, selectFacilityOccupancy } from '../../data/fleet/facilities';
import { buildVesselGroups, getGroupFreshness, partitionEntries } from '../../data/fleet/groups';
import {
  type PositionStatus,
  selectEntries,
  selectPartition,
  selectPositionedVesselIds,
  selectStaleMinutes,
  selectVesselPositions,
} from '../../data/fleet/selectors';
import type { RootState } from '../../data/types';
import {
  type Cluster,
  createFacilityCluster,
  createGroupCluster,
  getVisibleClusters,
  mergeClusters,
} from './clusters';
import { layOutMarkers } from './markerLayout';
import { buildMarker } from './markers';
import { MAX_NATIVE_MARKER_COUNT, type Viewport } from './viewport';

// The map has three layers, which never merge: silent vessels, other vessels, and tied-up barges.
// The last has most of the points and rarely changes, so neither a refresh nor a pan reclusters it.

const MAX_SILENT_MARKER_COUNT = 25;
const MAX_VESSEL_MARKER_COUNT = 65;

/** Leaves one marker for the "you are here" dot. */
const MAX_TIED_UP_MARKER_COUNT =
  MAX_NATIVE_MARKER_COUNT - MAX_SILENT_MARKER_COUNT - MAX_VESSEL_MARKER_COUNT - 1;

export interface MapOptions {
  /** Empty when the user is not searching. */
  query: string;
  statusFilter: PositionStatus | null;
  viewport: Viewport;
}

function selectStatusFilter(_state: RootState, options: MapOptions): PositionStatus | null {
  return options.statusFilter;
}

function selectZoom(_state: RootState, options: MapOptions): number {
  return options.viewport.zoom;
}

function selectIsSearching(_state: RootState, options: MapOptions): boolean {
  return options.query !== '';
}

/** Null when the user is not searching. */
export const selectSearchMatches = createAppSelector(
  [selectEntries, (_state, options: MapOptions) => options.query],
  (entries, query) => (query === '' ? null : searchItems(entries, query)),
);

/** A vessel that is its group's best match keeps its whole tow, which its badge counts. */
const selectMatchingPartition = createAppSelector(
  [selectSearchMatches, selectPartition, selectPositionedVesselIds],
  (matches, fleetPartition, vesselIds) => {
    if (!matches) return fleetPartition;
    const partition = partitionEntries(matches, vesselIds);
    for (const [vesselId, [bestMatch]] of partition.entriesByVessel) {
      if (bestMatch.asset.id !== vesselId) continue;
      const entries = fleetPartition.entriesByVessel.get(vesselId) ?? [];
      const tow = entries.filter(entry => entry.towingVessel);
      partition.entriesByVessel.set(vesselId, [bestMatch, ...tow]);
    }
    return partition;
  },
);

/** During a search, matching barges are shown where they lie, and not as part of their facility. */
const selectTiedUpClusters = createAppSelector(
  [
    selectMatchingPartition,
    selectFacilityOccupancy,
    selectFacilities,
    selectIsSearching,
    selectStatusFilter,
    selectZoom,
  ],
  (
    { lastKnownGroups },
    { bargesByFacility, otherGroups },
    facilities,
    isSearching,
    statusFilter,
    zoom,
  ) => {
    if (isSearching) return mergeClusters(lastKnownGroups.map(createGroupCluster), zoom);
    if (statusFilter && statusFilter !== 'lastKnown') return [];
    const facilityClusters = [...facilities.values()]
      .filter(({ id }) => !statusFilter || bargesByFacility.has(id))
      .map(facility => createFacilityCluster(facility, bargesByFacility.get(facility.id) ?? []));
    return mergeClusters(facilityClusters.concat(otherGroups.map(createGroupCluster)), zoom);
  },
);

const selectVesselClusters = createAppSelector(
  [
    selectMatchingPartition,
    selectVesselPositions,
    selectStatusFilter,
    selectNow,
    selectStaleMinutes,
    selectZoom,
  ],
  (partition, vesselPositions, statusFilter, nowMs, staleMinutes, zoom) => {
    const silent: Cluster[] = [];
    const reporting: Cluster[] = [];
    for (const group of buildVesselGroups(partition, vesselPositions)) {
      const freshness = getGroupFreshness(group, nowMs, staleMinutes);
      if (statusFilter && statusFilter !== freshness) continue;
      (freshness === 'lost' ? silent : reporting).push(createGroupCluster(group));
    }
    return { silent: mergeClusters(silent, zoom), reporting: mergeClusters(reporting, zoom) };
  },
);

export const selectMarkers = createAppSelector(
  [
    selectVesselClusters,
    selectTiedUpClusters,
    (_state, options: MapOptions) => options.viewport,
    selectNow,
    selectStaleMinutes,
    selectIsSearching,
  ],
  ({ silent, reporting }, tiedUp, viewport, nowMs, staleMinutes, isSearching) => {
    const clusters = [
      ...getVisibleClusters(silent, viewport, MAX_SILENT_MARKER_COUNT),
      ...getVisibleClusters(reporting, viewport, MAX_VESSEL_MARKER_COUNT),
      ...getVisibleClusters(tiedUp, viewport, MAX_TIED_UP_MARKER_COUNT),
    ];
    return layOutMarkers(
      clusters.map(cluster => buildMarker(cluster, nowMs, staleMinutes, isSearching)),
      viewport.zoom,
    );
  },
);
