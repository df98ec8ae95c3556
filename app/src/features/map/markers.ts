import { type Asset, type AssetType, formatCount, type Freshness } from '@towboard/domain';

import { type AssetGroup, getGroupFreshness } from '../../data/fleet/groups';
import type { Cluster } from './clusters';

export interface MarkerAppearance {
  shape: AssetType | 'cluster';
  freshness: Freshness;
  /** Draws the marker hollow. */
  isLastKnown: boolean;
  assetCount: number;
  label: string | null;
  /** Null unless the asset is under way. */
  courseDegrees: number | null;
}

export interface FleetMarker {
  id: string;
  cluster: Cluster;
  /** The asset that a tap opens. Null when the user has to zoom in or choose. */
  assetId: string | null;
  appearance: MarkerAppearance;
  accessibilityLabel: string;
}

/** Below this, a reported course is GPS drift. */
const MIN_UNDER_WAY_KNOTS = 0.5;

/** A native marker is redrawn whenever its look changes, so the course is rounded. */
const COURSE_STEP_DEGREES = 5;

function getCourseDegrees({ position, isLastKnown }: AssetGroup): number | null {
  const course = position.cog_deg ?? position.heading_deg ?? null;
  if (isLastKnown || course === null || (position.sog_knots ?? 0) < MIN_UNDER_WAY_KNOTS) {
    return null;
  }
  return Math.round(course / COURSE_STEP_DEGREES) * COURSE_STEP_DEGREES;
}

/** Returns the group's vessel, or during a search its first entry, which is the best match. */
function getLabelledAsset({ entries }: AssetGroup, isSearching: boolean): Asset {
  const vessel = isSearching ? null : entries.find(entry => entry.asset.type === 'vessel');
  return (vessel ?? entries[0]).asset;
}

function describeAppearance({
  label,
  assetCount,
  freshness,
  isLastKnown,
}: MarkerAppearance): string {
  if (!label) return `${formatCount(assetCount)} assets, oldest ${freshness}`;
  const subject = assetCount === 1 ? label : `${label} and ${formatCount(assetCount - 1)} more`;
  return `${subject}, ${freshness}${isLastKnown ? ', last known' : ''}`;
}

export function buildMarker(
  cluster: Cluster,
  nowMs: number,
  staleMinutes: number,
  isSearching = false,
): FleetMarker {
  const { groups, assetCount, isLastKnown } = cluster;
  const asset = groups.length === 1 ? getLabelledAsset(groups[0], isSearching) : null;
  const appearance: MarkerAppearance = {
    shape: asset?.type ?? 'cluster',
    freshness: getGroupFreshness(cluster, nowMs, staleMinutes),
    isLastKnown,
    assetCount,
    label: asset && asset.number,
    courseDegrees: asset && getCourseDegrees(groups[0]),
  };
  return {
    id: groups[0].id,
    cluster,
    assetId: asset && (asset.type === 'vessel' || assetCount === 1) ? asset.id : null,
    appearance,
    accessibilityLabel: describeAppearance(appearance),
  };
}
