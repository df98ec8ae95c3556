import { flattenLists, groupByKey, searchItems } from '@towboard/domain';

import { selectNow } from '../../data/clock/slice';
import { createAppSelector } from '../../data/createSelector';
import type { FleetEntry } from '../../data/fleet/entries';
import { listGroupEntries } from '../../data/fleet/groups';
import {
  getGroupStatus,
  POSITION_STATUSES,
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

const NO_POSITION_RANK = POSITION_STATUSES.indexOf('unknown');

const selectEntriesByType = createAppSelector([selectEntries], entries => {
  const entriesByType = groupByKey(entries, entry => entry.asset.type);
  return [...(entriesByType.get('vessel') ?? []), ...(entriesByType.get('barge') ?? [])];
});

const selectEntriesByFreshness = createAppSelector(
  [selectEntries, selectGroups, selectNow, selectStaleMinutes],
  (entries, groups, nowMs, staleMinutes) => {
    const ranks = entries.map((): number => NO_POSITION_RANK);
    for (const group of groups) {
      const rank = POSITION_STATUSES.indexOf(getGroupStatus(group, nowMs, staleMinutes));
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

/** The assets without a position end these two orders, and stay last when they are reversed. */
function selectUnsortableCount(state: RootState, { field }: SortOrder): number {
  const isByPosition = field === 'freshness' || field === 'lastUpdate';
  return isByPosition ? selectPartition(state).unpositionedEntries.length : 0;
}

export const selectOrderedEntries = createAppSelector(
  [
    (state, order: SortOrder) => SELECTORS_BY_FIELD[order.field](state),
    (_state, order: SortOrder) => order.isReversed,
    selectUnsortableCount,
  ],
  (entries, isReversed, unsortableCount) => {
    if (!isReversed) return entries;
    const sortedCount = entries.length - unsortableCount;
    return entries.slice(0, sortedCount).reverse().concat(entries.slice(sortedCount));
  },
);

/** The rows of the Fleet List. A search puts its best matches first, each kind in `order`. */
export const selectListEntries = createAppSelector(
  [selectOrderedEntries, (_state, _order: SortOrder, query: string) => query.trim()],
  (entries, query) => (query === '' ? entries : searchItems(entries, query)),
);
