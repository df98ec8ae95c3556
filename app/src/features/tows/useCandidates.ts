import { useMemo, useState } from 'react';

import { type Coordinate, searchItems } from '@towboard/domain';

import type { FleetEntry } from '../../data/fleet/entries';
import { listEntriesByDistance } from '../../data/fleet/groups';
import { selectEntries, selectGroups } from '../../data/fleet/selectors';
import { useAppSelector } from '../../hooks/useStore';

interface Candidates {
  candidates: FleetEntry[];
  /** The candidates that match `query`, or all of them when it is empty. */
  matches: FleetEntry[];
}

/**
 * The assets that a picker offers, nearest to `origin` first. The order is fixed when the picker
 * opens, so that a refresh never moves a row under the user's thumb.
 */
export function useCandidates(
  isCandidate: (entry: FleetEntry) => boolean,
  origin: Coordinate | undefined,
  query: string,
): Candidates {
  const entries = useAppSelector(selectEntries);
  const groups = useAppSelector(selectGroups);
  const [ranks] = useState(() => {
    const nearestFirst = origin ? listEntriesByDistance(groups, origin) : [];
    return new Map(nearestFirst.map((entry, index) => [entry.asset.id, index]));
  });

  const candidates = useMemo(
    () =>
      entries
        .filter(isCandidate)
        .map(entry => ({ entry, rank: ranks.get(entry.asset.id) ?? ranks.size }))
        .sort((left, right) => left.rank - right.rank)
        .map(({ entry }) => entry),
    [entries, isCandidate, ranks],
  );
  const matches = useMemo(
    () => (query === '' ? candidates : searchItems(candidates, query)),
    [candidates, query],
  );
  return { candidates, matches };
}
