import {
  flattenLists,
  type Freshness,
  getAgeMinutes,
  getFreshness,
  groupByKey,
  type Position,
} from '@towboard/domain';

import {
  type AssetLocation,
  type FleetEntry,
  getPositionSourceId,
  type LastKnown,
} from './entries';

type EntryList = [FleetEntry, ...FleetEntry[]];

/** Assets that share one report: a vessel and its tow, or barges that were dropped together. */
export interface AssetGroup extends AssetLocation {
  id: string;
  reportedAtMs: number;
  entries: EntryList;
}

export interface FleetPartition {
  entriesByVessel: Map<string, EntryList>;
  lastKnownGroups: AssetGroup[];
  unpositionedEntries: FleetEntry[];
}

function addLastKnownEntry(
  groups: Map<string, AssetGroup>,
  entry: FleetEntry,
  { position, groupKey: id }: LastKnown,
): void {
  const group = groups.get(id);
  if (group) {
    group.entries.push(entry);
    return;
  }
  const reportedAtMs = Date.parse(position.reported_at);
  groups.set(id, { id, position, reportedAtMs, isLastKnown: true, entries: [entry] });
}

/** Depends only on which vessels have a position, so a routine refresh reuses the result. */
export function partitionEntries(
  entries: readonly FleetEntry[],
  positionedVesselIds: readonly string[],
): FleetPartition {
  const vesselIds = new Set(positionedVesselIds);
  const vesselEntries: FleetEntry[] = [];
  const lastKnownGroups = new Map<string, AssetGroup>();
  const unpositionedEntries: FleetEntry[] = [];

  entries.forEach(entry => {
    if (vesselIds.has(getPositionSourceId(entry))) vesselEntries.push(entry);
    else if (entry.lastKnown) addLastKnownEntry(lastKnownGroups, entry, entry.lastKnown);
    else unpositionedEntries.push(entry);
  });
  return {
    entriesByVessel: groupByKey(vesselEntries, getPositionSourceId),
    lastKnownGroups: [...lastKnownGroups.values()],
    unpositionedEntries,
  };
}

export function buildVesselGroups(
  { entriesByVessel }: FleetPartition,
  vesselPositions: ReadonlyMap<string, Position>,
): AssetGroup[] {
  const groups: AssetGroup[] = [];
  vesselPositions.forEach((position, id) => {
    const entries = entriesByVessel.get(id);
    if (!entries) return;
    groups.push({
      id,
      position,
      reportedAtMs: Date.parse(position.reported_at),
      isLastKnown: false,
      entries,
    });
  });
  return groups;
}

export function getGroupFreshness(
  group: AssetGroup,
  nowMs: number,
  staleMinutes: number,
): Freshness {
  return getFreshness(getAgeMinutes(group.reportedAtMs, nowMs), staleMinutes);
}

export function listGroupEntries(groups: readonly AssetGroup[]): FleetEntry[] {
  return flattenLists(groups.map(group => group.entries));
}

export function listEntriesByDistance(
  groups: readonly AssetGroup[],
  getMiles: (position: Position) => number,
): FleetEntry[] {
  const distances = groups.map(group => ({ group, miles: getMiles(group.position) }));
  distances.sort((left, right) => left.miles - right.miles);
  return listGroupEntries(distances.map(({ group }) => group));
}
