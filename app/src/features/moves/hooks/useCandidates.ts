import { useMemo, useState } from 'react';

import type { Coordinate } from '@towboard/domain';

import type { FleetEntry } from '../../../data/fleet/entries';
import { listEntriesNear } from '../../../data/fleet/places';
import { selectEntries } from '../../../data/fleet/selectors';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';

/**
 * The assets that a picker offers: those in no tow first, and each part nearest to `origin` first.
 * The order is fixed when the picker opens, so that a refresh never reorders rows during a tap.
 */
export function useCandidates(
  isCandidate: (entry: FleetEntry) => boolean,
  origin: Coordinate | undefined,
): FleetEntry[] {
  const store = useAppStore();
  const entries = useAppSelector(selectEntries);
  const [ranks] = useState(() => {
    const nearestFirst = origin ? listEntriesNear(store.getState(), origin) : entries;
    const ordered = [
      ...nearestFirst.filter(entry => !entry.towingVessel),
      ...nearestFirst.filter(entry => entry.towingVessel),
    ];
    return new Map(ordered.map((entry, index) => [entry.asset.id, index]));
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
