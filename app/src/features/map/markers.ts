import {
  type Asset,
  type Coordinate,
  type Freshness,
  FRESHNESS_LEVELS,
  getAssetLabel,
  MIN_MOVING_KNOTS,
} from '@towboard/domain';

import { type AssetGroup, getGroupFreshness } from '../../data/fleet/groups';
import { formatQuantity } from '../../formatting';
import type { Cluster, MapItem } from './clusters';

export const CAPTION_SIDES = ['below', 'right', 'left'] as const;

export interface MarkerAppearance {
  /** `barge` is a barge in a tow, which has its own marker only as a search match. */
  shape: 'vessel' | 'barge' | 'vesselCluster' | 'lastKnown' | 'facility';
  /** Counts vessels, or last known barges. Barges at a facility have no freshness colour. */
  freshnessCounts: Record<Freshness, number>;
  bargeCount: number;
  captions: string[];
  captionSide: (typeof CAPTION_SIDES)[number];
  /** Null unless the asset is under way. */
  courseDegrees: number | null;
}

export interface FleetMarker {
  id: string;
  cluster: Cluster;
  /** Differs from the cluster's coordinate where the marker would cover another. */
  coordinate: Coordinate;
  /** The asset that a tap opens. Null for a facility, a cluster or several barges. */
  assetId: string | null;
  appearance: MarkerAppearance;
  accessibilityLabel: string;
}

/** A native marker is redrawn whenever its appearance changes, so the course is rounded. */
const COURSE_STEP_DEGREES = 15;

const MAX_NAMED_VESSEL_COUNT = 3;

export function listFreshnessLevels({ freshnessCounts }: MarkerAppearance): Freshness[] {
  return FRESHNESS_LEVELS.filter(level => freshnessCounts[level] > 0);
}

export function isTiedUpMarker({ shape }: MarkerAppearance): boolean {
  return shape === 'lastKnown' || shape === 'facility';
}

export function isSilentVesselMarker(appearance: MarkerAppearance): boolean {
  return !isTiedUpMarker(appearance) && appearance.freshnessCounts.lost > 0;
}

function getCourseDegrees({ position, isLastKnown }: AssetGroup): number | null {
  const course = position.cog_deg ?? position.heading_deg ?? null;
  if (isLastKnown || course === null || (position.sog_knots ?? 0) < MIN_MOVING_KNOTS) return null;
  return Math.round(course / COURSE_STEP_DEGREES) * COURSE_STEP_DEGREES;
}

/** Returns the group's vessel, or during a search its first entry, which is the best match. */
function getLabelledAsset({ entries }: AssetGroup, isSearching: boolean): Asset {
  const vessel = isSearching ? null : entries.find(entry => entry.asset.type === 'vessel');
  return (vessel ?? entries[0]).asset;
}

function countBarges({ group, entries }: MapItem): number {
  const hasVessel =
    group?.isLastKnown === false && entries.some(entry => entry.asset.type === 'vessel');
  return entries.length - (hasVessel ? 1 : 0);
}

function getShapeAndCaptions(
  { items }: Cluster,
  isSearching: boolean,
): Pick<MarkerAppearance, 'shape' | 'captions'> {
  const [{ group, facility }] = items;
  const isSingle = items.length === 1;
  if (facility && isSingle) return { shape: 'facility', captions: [facility.name] };
  if (!group || group.isLastKnown) {
    const facilityCount = items.filter(item => item.facility).length;
    if (facilityCount > 0) {
      return { shape: 'facility', captions: [formatQuantity(facilityCount, 'location')] };
    }
    const number =
      group && isSingle && (isSearching || group.entries.length === 1)
        ? [group.entries[0].asset.number]
        : [];
    return { shape: 'lastKnown', captions: [...number, 'last known'] };
  }
  const namedGroups =
    items.length <= MAX_NAMED_VESSEL_COUNT ? items.flatMap(item => item.group ?? []) : [];
  return {
    shape: isSingle ? getLabelledAsset(group, isSearching).type : 'vesselCluster',
    captions: namedGroups.map(each => getAssetLabel(getLabelledAsset(each, isSearching))),
  };
}

function describeAppearance(appearance: MarkerAppearance): string {
  const { shape, captions, bargeCount, freshnessCounts } = appearance;
  const levels = listFreshnessLevels(appearance).map(level =>
    shape === 'vesselCluster' ? formatQuantity(freshnessCounts[level], `${level} vessel`) : level,
  );
  const minStatedCount = shape === 'barge' || shape === 'lastKnown' ? 2 : 1;
  return [
    ...captions,
    ...(bargeCount >= minStatedCount ? [formatQuantity(bargeCount, 'barge')] : []),
    ...levels,
  ].join(', ');
}

export function buildMarker(
  cluster: Cluster,
  nowMs: number,
  staleMinutes: number,
  isSearching = false,
): FleetMarker {
  const { items, coordinate } = cluster;
  const freshnessCounts = { fresh: 0, stale: 0, lost: 0 };
  let bargeCount = 0;
  for (const item of items) {
    bargeCount += countBarges(item);
    if (!item.group) continue;
    freshnessCounts[getGroupFreshness(item.group, nowMs, staleMinutes)] += item.group.isLastKnown
      ? item.entries.length
      : 1;
  }
  const group = items.length === 1 ? items[0].group : undefined;
  const asset = group && getLabelledAsset(group, isSearching);
  // A lost report is hours old, so its course is not drawn.
  const courseDegrees = group && freshnessCounts.lost === 0 ? getCourseDegrees(group) : null;
  const appearance: MarkerAppearance = {
    ...getShapeAndCaptions(cluster, isSearching),
    captionSide: 'below',
    freshnessCounts,
    bargeCount,
    courseDegrees,
  };
  return {
    id: items[0].id,
    cluster,
    coordinate,
    assetId: asset && (asset.type === 'vessel' || group.entries.length === 1) ? asset.id : null,
    appearance,
    accessibilityLabel: describeAppearance(appearance),
  };
}
