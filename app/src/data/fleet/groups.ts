import {
  type Coordinate,
  flattenLists,
  type Freshness,
  getAgeMinutes,
  getDistanceMiles,
  getFreshness,
  groupByKey,
  type Position,
} from '@towboard/domain';

import { type AssetLocation, type FleetEntry, getPositionSourceId } from './entries';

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

/** Depends only on which vessels have a position, so a routine refresh does not repeat this work. */
export function partitionEntries(
  entries: readonly FleetEntry[],
  positionedVesselIds: readonly string[],
): FleetPartition {
  const vesselIds = new Set(positionedVesselIds);
  const partition: FleetPartition = {
    entriesByVessel: new Map(),
    lastKnownGroups: [],
    unpositionedEntries: [],
  };
  const entriesByKey = groupByKey(entries, entry => {
    const followedId = getPositionSourceId(entry);
    return vesselIds.has(followedId) ? followedId : entry.lastKnownKey;
  });

  entriesByKey.forEach((groupEntries, id) => {
    const position = groupEntries[0].lastKnownPosition;
    if (vesselIds.has(id)) {
      partition.entriesByVessel.set(id, groupEntries);
    } else if (position) {
      const reportedAtMs = Date.parse(position.reported_at);
      partition.lastKnownGroups.push({
        id,
        position,
        reportedAtMs,
        isLastKnown: true,
        entries: groupEntries,
      });
    } else {
      partition.unpositionedEntries = groupEntries;
    }
  });
  return partition;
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
  group: Pick<AssetGroup, 'reportedAtMs'>,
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
  origin: Coordinate,
): FleetEntry[] {
  const distances = groups.map(group => ({
    group,
    miles: getDistanceMiles(origin, group.position),
  }));
  distances.sort((left, right) => left.miles - right.miles);
  return listGroupEntries(distances.map(({ group }) => group));
}
