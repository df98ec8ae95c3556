import Supercluster from 'supercluster';

import { containsCoordinate, type Coordinate, type Facility, getBounds } from '@towboard/domain';

import type { FleetEntry } from '../../data/fleet/entries';
import type { AssetGroup } from '../../data/fleet/groups';
import { getWorldSizeDp } from './projection';
import { getMountedBounds, type Viewport } from './viewport';

/** What one marker stands for at the highest zoom level: a group, or a facility with its barges. */
export type MapItem = { id: string; coordinate: Coordinate; entries: readonly FleetEntry[] } & (
  { group: AssetGroup; facility?: never } | { group?: never; facility: Facility }
);

/** One or more items that share a marker at some zoom level. */
export interface Cluster {
  coordinate: Coordinate;
  items: [MapItem, ...MapItem[]];
}

const CLUSTER_RADIUS_DP = 48;

/** About 150 feet. No zoom level reliably separates items that are closer than this. */
export const MIN_SEPARABLE_SPAN_DEGREES = 0.0005;

export function createGroupCluster(group: AssetGroup): Cluster {
  const { id, position: coordinate, entries } = group;
  return { coordinate, items: [{ id, coordinate, entries, group }] };
}

export function createFacilityCluster(facility: Facility, entries: readonly FleetEntry[]): Cluster {
  return {
    coordinate: facility,
    items: [{ id: facility.id, coordinate: facility, entries, facility }],
  };
}

/** Merges clusters that would overlap at `zoom`. For speed, only that level is indexed. */
export function mergeClusters(clusters: readonly Cluster[], zoom: number): Cluster[] {
  const index = new Supercluster<{ member: Cluster }, Pick<Cluster, 'items'>>({
    // Supercluster's levels are whole numbers, so one level gets the world's width at `zoom`.
    minZoom: 0,
    maxZoom: 0,
    radius: CLUSTER_RADIUS_DP,
    extent: getWorldSizeDp(zoom),
    map: ({ member }) => ({ items: [...member.items] }),
    reduce: (accumulated, { items }) => items.forEach(item => accumulated.items.push(item)),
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
    return { coordinate: { lat, lon }, items: properties.items };
  });
}

/** Returns the `clusters` in view, merged at lower zooms until at most `maxCount` remain. */
export function getVisibleClusters(
  clusters: readonly Cluster[],
  viewport: Viewport,
  maxCount: number,
): Cluster[] {
  const mountedBounds = getMountedBounds(viewport);
  let visible = clusters.filter(cluster => containsCoordinate(mountedBounds, cluster.coordinate));
  for (let coarserZoom = viewport.zoom - 1; visible.length > maxCount; coarserZoom -= 1) {
    visible = mergeClusters(visible, coarserZoom);
  }
  return visible;
}

export function canZoomSplit({ items }: Cluster): boolean {
  const bounds = getBounds(items.map(item => item.coordinate));
  return (
    bounds !== null &&
    Math.max(bounds.east - bounds.west, bounds.north - bounds.south) >= MIN_SEPARABLE_SPAN_DEGREES
  );
}
