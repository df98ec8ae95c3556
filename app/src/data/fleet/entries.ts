import {
  type Asset,
  compareStrings,
  createSearchKey,
  getNumberSortKey,
  getOpenAssignment,
  type Position,
  type SearchKey,
  type TowAssignment,
} from '@towboard/domain';

interface IndexedAsset {
  asset: Asset;
  searchKey: SearchKey;
  sortKey: string;
}

/** An asset with everything about it that does not change when a vessel moves. */
export interface FleetEntry {
  asset: Asset;
  searchKey: SearchKey;
  /** The index in the fleet's natural order. */
  index: number;
  /** The vessel that tows this barge. */
  towingVessel: Asset | null;
  lastKnownPosition: Position | null;
  /** Equal for barges that were dropped together. Empty without a last known position. */
  lastKnownKey: string;
}

const indexedAssets = new WeakMap<Asset, IndexedAsset>();

/** Computes an asset's keys once, because they cost far more than a sort or a search does. */
function indexAsset(asset: Asset): IndexedAsset {
  let indexed = indexedAssets.get(asset);
  if (!indexed) {
    const searchKey = createSearchKey(asset.name ? [asset.number, asset.name] : [asset.number]);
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

export function buildFleetEntries(
  sortedAssets: IndexedAsset[],
  assets: ReadonlyMap<string, Asset>,
  assignments: ReadonlyMap<string, TowAssignment[]>,
  lastKnownPositions: ReadonlyMap<string, Position>,
): FleetEntry[] {
  return sortedAssets.map(({ asset, searchKey }, index) => {
    const position = lastKnownPositions.get(asset.id) ?? null;
    const openAssignment = getOpenAssignment(assignments.get(asset.id) ?? []);
    return {
      asset,
      searchKey,
      index,
      towingVessel: (openAssignment && assets.get(openAssignment.vessel_id)) ?? null,
      lastKnownPosition: position,
      lastKnownKey: position ? `${position.mmsi} ${position.reported_at}` : '',
    };
  });
}

/** The id under which `vesselPositions` would have the position that `entry` follows. */
export function getPositionSourceId(entry: FleetEntry): string {
  return (entry.towingVessel ?? entry.asset).id;
}

export interface AssetLocation {
  position: Position;
  isLastKnown: boolean;
}

/** A barge in a tow is where its vessel is. Otherwise it is where it was last known to be. */
export function getEntryLocation(
  entry: FleetEntry,
  vesselPositions: ReadonlyMap<string, Position>,
): AssetLocation | null {
  const position = vesselPositions.get(getPositionSourceId(entry));
  if (position) return { position, isLastKnown: false };
  return entry.lastKnownPosition && { position: entry.lastKnownPosition, isLastKnown: true };
}
