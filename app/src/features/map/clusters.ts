import Supercluster from 'supercluster';

import { type Bounds, containsCoordinate, type Coordinate, getBounds } from '@towboard/domain';

import type { AssetGroup } from '../../data/fleet/groups';
import {
  frameCoordinates,
  getMountedBounds,
  MAX_NATIVE_MARKER_COUNT,
  TILE_SIZE_DP,
  type Viewport,
} from './viewport';

/** One or more groups that share a marker at some zoom level. */
export interface Cluster {
  coordinate: Coordinate;
  groups: [AssetGroup, ...AssetGroup[]];
  assetCount: number;
  /** The oldest report, so that a cluster never looks fresher than any of its members. */
  reportedAtMs: number;
  isLastKnown: boolean;
}

/** Leaves one marker for the "you are here" dot. */
const MAX_CLUSTER_COUNT = MAX_NATIVE_MARKER_COUNT - 1;

const CLUSTER_RADIUS_DP = 52;

/** About 150 feet. No zoom level reliably separates groups that are closer than this. */
const MIN_SEPARABLE_SPAN_DEGREES = 0.0005;

export function createCluster(group: AssetGroup): Cluster {
  const { position, entries, reportedAtMs, isLastKnown } = group;
  return {
    coordinate: position,
    groups: [group],
    assetCount: entries.length,
    reportedAtMs,
    isLastKnown,
  };
}

function combineClusters(
  [first, ...others]: [Cluster, ...Cluster[]],
  coordinate: Coordinate,
): Cluster {
  const combined: Cluster = { ...first, coordinate, groups: [...first.groups] };
  for (const cluster of others) {
    for (const group of cluster.groups) combined.groups.push(group);
    combined.assetCount += cluster.assetCount;
    combined.reportedAtMs = Math.min(combined.reportedAtMs, cluster.reportedAtMs);
    combined.isLastKnown &&= cluster.isLastKnown;
  }
  return combined;
}

/** Merges clusters that would overlap at `zoom`. Indexing that one level is what keeps this fast. */
export function mergeClusters(clusters: readonly Cluster[], zoom: number): Cluster[] {
  const index = new Supercluster<{ member: Cluster }, { members: [Cluster, ...Cluster[]] }>({
    // Supercluster's levels are whole numbers, so one level gets the world's width at `zoom`.
    minZoom: 0,
    maxZoom: 0,
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP * 2 ** zoom,
    map: ({ member }) => ({ members: [member] }),
    reduce: (accumulated, { members }) => accumulated.members.push(members[0]),
  });
  index.load(
    clusters.map(member => ({
      type: 'Feature',
      properties: { member },
      geometry: { type: 'Point', coordinates: [member.coordinate.lon, member.coordinate.lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties, geometry }) => {
    if ('member' in properties) return properties.member;
    const [lon = 0, lat = 0] = geometry.coordinates;
    return combineClusters(properties.members, { lat, lon });
  });
}

export function getVisibleClusters(clusters: readonly Cluster[], viewport: Viewport): Cluster[] {
  const { zoom } = viewport;
  const mountedBounds = getMountedBounds(viewport);
  let visible = mergeClusters(
    clusters.filter(cluster => containsCoordinate(mountedBounds, cluster.coordinate)),
    zoom,
  );
  for (let coarserZoom = zoom - 1; visible.length > MAX_CLUSTER_COUNT; coarserZoom -= 1) {
    visible = mergeClusters(visible, coarserZoom);
  }
  return visible;
}

/** The bounds in which `cluster` splits up, or null when zooming in cannot split it. */
export function getExpansionBounds(cluster: Cluster): Bounds | null {
  const positions = cluster.groups.map(group => group.position);
  const bounds = getBounds(positions);
  const spanDegrees = bounds ? Math.max(bounds.east - bounds.west, bounds.north - bounds.south) : 0;
  return spanDegrees < MIN_SEPARABLE_SPAN_DEGREES
    ? null
    : frameCoordinates(positions, MIN_SEPARABLE_SPAN_DEGREES);
}
