import {
  type Asset,
  compareStrings,
  createSearchKey,
  getNumberSortKey,
  getOpenAssignment,
  type Position,
  type SearchKey,
  type Timestamp,
  type TowAssignment,
} from '@towboard/domain';

interface IndexedAsset {
  asset: Asset;
  searchKey: SearchKey;
  sortKey: string;
}

export interface LastKnown {
  position: Position;
  /** Equal for barges that share the report, or the stated time and coordinate, and the tow. */
  groupKey: string;
}

/** An asset with derived fields. None depends on a vessel's position, so a refresh reuses it. */
export interface FleetEntry {
  asset: Asset;
  searchKey: SearchKey;
  /** The index in the fleet's natural order. */
  index: number;
  /** The vessel that tows this barge. */
  towingVessel: Asset | null;
  lastKnown: LastKnown | null;
}

const indexedAssets = new WeakMap<Asset, IndexedAsset>();

/** Computes an asset's keys once, because they cost far more than a sort or a search does. */
function indexAsset(asset: Asset): IndexedAsset {
  let indexed = indexedAssets.get(asset);
  if (!indexed) {
    const searchKey = createSearchKey(
      asset.name ? [asset.number, asset.name] : [asset.number],
      asset.mmsi,
    );
    indexed = { asset, searchKey, sortKey: getNumberSortKey(asset.number) };
    indexedAssets.set(asset, indexed);
  }
  return indexed;
}

export function sortAssetsByNumber(assets: ReadonlyMap<string, Asset>): IndexedAsset[] {
  return Array.from(assets.values(), indexAsset).sort((left, right) =>
    compareStrings(left.sortKey, right.sortKey),
  );
}

function getGroupKey(
  { mmsi, lat, lon, reported_at }: Position,
  towingVessel: Asset | null,
): string {
  return `${mmsi || `${lat},${lon}`} ${reported_at} ${towingVessel?.id ?? ''}`;
}

export function buildFleetEntries(
  sortedAssets: IndexedAsset[],
  assets: ReadonlyMap<string, Asset>,
  assignments: ReadonlyMap<string, TowAssignment[]>,
  lastKnownPositions: ReadonlyMap<string, Position>,
): FleetEntry[] {
  return sortedAssets.map(({ asset, searchKey }, index) => {
    const position = lastKnownPositions.get(asset.id) ?? null;
    const openAssignment = getOpenAssignment(assignments.get(asset.id) ?? []);
    const towingVessel = (openAssignment && assets.get(openAssignment.vessel_id)) ?? null;
    const lastKnown = position && { position, groupKey: getGroupKey(position, towingVessel) };
    return { asset, searchKey, index, towingVessel, lastKnown };
  });
}

/** The key into `vesselPositions`: the id of `towingVessel`, or else the asset's own. */
export function getPositionSourceId(entry: FleetEntry): string {
  return (entry.towingVessel ?? entry.asset).id;
}

export interface AssetLocation {
  position: Position;
  isLastKnown: boolean;
}

/** Returns the latest position of the vessel or of `towingVessel`, or else `lastKnown`. */
export function getEntryLocation(
  entry: FleetEntry,
  vesselPositions: ReadonlyMap<string, Position>,
): AssetLocation | null {
  const position = vesselPositions.get(getPositionSourceId(entry));
  if (position) return { position, isLastKnown: false };
  return entry.lastKnown && { position: entry.lastKnown.position, isLastKnown: true };
}

/** When a barge was left at the last known `position`. */
export function getStayStart(position: Position): Timestamp {
  return position.occurred_at ?? position.reported_at;
}
