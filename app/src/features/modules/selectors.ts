import { listModules, type ModuleId, type ModuleInterest } from '@towboard/domain';

import { createAppSelector } from '../../data/createSelector';
import type { PendingChange } from '../../data/queue/types';

export interface OpenModuleRequest extends Omit<ModuleInterest, 'id'> {
  /** The ids of the synced request and of the user's queued one, which may differ. */
  ids: string[];
  status: PendingChange['status'];
  /** The queued change that makes the user's request, until a pull has confirmed it. */
  changeId: string | null;
}

export type WithdrawalStatus = Exclude<PendingChange['status'], 'accepted'>;

/** The workspace's open requests, with the queue applied on top. */
export const selectModuleRequests = createAppSelector(
  [state => state.cache.moduleInterests, state => state.queue.changes],
  (interests, queue) => {
    const requests = new Map<ModuleId, OpenModuleRequest>();
    for (const { id, ...interest } of interests) {
      requests.set(interest.module, { ...interest, ids: [id], status: 'accepted', changeId: null });
    }
    for (const { change, status } of queue.values()) {
      if (change.entity !== 'module_interest') continue;
      const { module } = change.payload;
      const request = requests.get(module) ?? {
        module,
        created_at: change.created_at,
        ids: [],
        status,
      };
      if (change.op === 'create') {
        const ids = [...new Set([...request.ids, change.payload.id])];
        requests.set(module, { ...request, ids, changeId: change.id });
      } else if (request.ids.some(id => id === change.payload.id)) {
        requests.delete(module);
      }
    }
    return requests;
  },
);

/** The status of each module's oldest unconfirmed withdrawal, which blocks its later ones. */
export const selectWithdrawalStatuses = createAppSelector([state => state.queue.changes], queue => {
  const statuses = new Map<ModuleId, WithdrawalStatus>();
  for (const { change, status } of queue.values()) {
    if (change.entity !== 'module_interest' || change.op !== 'delete') continue;
    const { module } = change.payload;
    if (status !== 'accepted' && !statuses.has(module)) statuses.set(module, status);
  }
  return statuses;
});

export const selectRequestableModules = createAppSelector([selectModuleRequests], requests =>
  listModules('desktop').filter(({ id }) => !requests.has(id)),
);
