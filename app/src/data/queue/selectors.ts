import { getMoveId, isMoveChange } from '@towboard/domain';

import { createAppSelector, createListSelector } from '../createSelector';
import { getSubjectKey } from './types';

const selectPendingChanges = createAppSelector([state => state.queue.changes], queue => [
  ...queue.values(),
]);

/** Keeps its identity while only delivery states change, so a push does not rebuild the fleet. */
export const selectQueuedChanges = createListSelector([selectPendingChanges], items =>
  items.map(item => item.change),
);

export const selectUnsentChanges = createListSelector([selectPendingChanges], items =>
  items.filter(item => item.status !== 'accepted'),
);

export const selectWaitingChanges = createListSelector([selectUnsentChanges], items =>
  items.filter(item => item.status === 'waiting'),
);

export const selectChangesNeedingAttention = createListSelector([selectUnsentChanges], items =>
  items.filter(item => item.status === 'needs_attention'),
);

export const selectUnsentSubjectKeys = createAppSelector(
  [selectUnsentChanges],
  items => new Set(items.map(item => getSubjectKey(item.change))),
);

export const selectNotices = createAppSelector([state => state.queue.notices], notices => [
  ...notices.values(),
]);

export const selectUnsentMoveIds = createAppSelector(
  [selectUnsentChanges],
  items => new Set(items.flatMap(({ change }) => (isMoveChange(change) ? getMoveId(change) : []))),
);
