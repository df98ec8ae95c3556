import { useMemo, useState } from 'react';

import type { Coordinate } from '@towboard/domain';

import type { FleetEntry } from '../../../data/fleet/entries';
import { selectDistanceMeasure } from '../../../data/fleet/geography';
import { listEntriesByDistance } from '../../../data/fleet/groups';
import { selectEntries, selectGroups, selectPartition } from '../../../data/fleet/selectors';
import { useAppSelector } from '../../../hooks/useStore';

/**
 * The assets that a picker offers: `suggestions`, those in no tow, and the rest, nearest first.
 * The order is fixed when the picker opens, so that a refresh never reorders rows during a tap.
 */
export function useCandidates(
  isCandidate: (entry: FleetEntry) => boolean,
  origin: Coordinate | undefined,
  suggestions: readonly FleetEntry[] = [],
): FleetEntry[] {
  const groups = useAppSelector(selectGroups);
  const { unpositionedEntries } = useAppSelector(selectPartition);
  const measureDistance = useAppSelector(selectDistanceMeasure);
  const entries = useAppSelector(selectEntries);
  const [ranks] = useState(() => {
    const nearestFirst = origin
      ? listEntriesByDistance(groups, position => measureDistance(origin, position)).concat(
          unpositionedEntries,
        )
      : entries;
    const ordered = new Set([
      ...suggestions,
      ...nearestFirst.filter(entry => !entry.towingVessel),
      ...nearestFirst.filter(entry => entry.towingVessel),
    ]);
    return new Map(Array.from(ordered, (entry, index) => [entry.asset.id, index]));
  });

  return useMemo(
    () =>
      entries
        .filter(isCandidate)
        .map(entry => ({ entry, rank: ranks.get(entry.asset.id) ?? ranks.size }))
        .sort((left, right) => left.rank - right.rank)
        .map(({ entry }) => entry),
    [entries, isCandidate, ranks],
  );
}
