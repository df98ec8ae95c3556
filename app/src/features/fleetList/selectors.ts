import { flattenLists, FRESHNESS_LEVELS, groupByKey, searchItems } from '@towboard/domain';

import { selectNow } from '../../data/clock/slice';
import { createAppSelector } from '../../data/createSelector';
import type { FleetEntry } from '../../data/fleet/entries';
import { getGroupFreshness, listGroupEntries } from '../../data/fleet/groups';
import {
  selectEntries,
  selectGroups,
  selectPartition,
  selectStaleMinutes,
} from '../../data/fleet/selectors';
import type { RootState } from '../../data/types';

export const SORT_FIELDS = ['number', 'type', 'freshness', 'lastUpdate'] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export interface SortOrder {
  field: SortField;
  isReversed: boolean;
}

const NO_POSITION_RANK = FRESHNESS_LEVELS.length;

const selectEntriesByType = createAppSelector([selectEntries], entries => {
  const entriesByType = groupByKey(entries, entry => entry.asset.type);
  return [...(entriesByType.get('vessel') ?? []), ...(entriesByType.get('barge') ?? [])];
});

const selectEntriesByFreshness = createAppSelector(
  [selectEntries, selectGroups, selectNow, selectStaleMinutes],
  (entries, groups, nowMs, staleMinutes) => {
    const ranks = entries.map((): number => NO_POSITION_RANK);
    for (const group of groups) {
      const rank = FRESHNESS_LEVELS.indexOf(getGroupFreshness(group, nowMs, staleMinutes));
      for (const entry of group.entries) ranks[entry.index] = rank;
    }
    const entriesByRank = Array.from({ length: NO_POSITION_RANK + 1 }, (): FleetEntry[] => []);
    for (const entry of entries) entriesByRank[ranks[entry.index] ?? NO_POSITION_RANK]?.push(entry);
    return flattenLists(entriesByRank);
  },
);

const selectEntriesByLastUpdate = createAppSelector(
  [selectGroups, selectPartition],
  (groups, { unpositionedEntries }) => {
    const newestFirst = [...groups].sort((left, right) => right.reportedAtMs - left.reportedAtMs);
    return listGroupEntries(newestFirst).concat(unpositionedEntries);
  },
);

const SELECTORS_BY_FIELD: Record<SortField, (state: RootState) => FleetEntry[]> = {
  number: selectEntries,
  type: selectEntriesByType,
  freshness: selectEntriesByFreshness,
  lastUpdate: selectEntriesByLastUpdate,
};

export const selectOrderedEntries = createAppSelector(
  [
    (state, order: SortOrder) => SELECTORS_BY_FIELD[order.field](state),
    (_state, order: SortOrder) => order.isReversed,
  ],
  (entries, isReversed) => (isReversed ? [...entries].reverse() : entries),
);

/** The rows of the Fleet List. A search puts its best matches first, each kind in `order`. */
export const selectListEntries = createAppSelector(
  [selectOrderedEntries, (_state, _order: SortOrder, query: string) => query.trim()],
  (entries, query) => (query === '' ? entries : searchItems(entries, query)),
);
