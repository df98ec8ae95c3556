import { listModules, type ModuleId, type ModuleInterest } from '@towboard/domain';

import { createAppSelector } from '../../data/createSelector';
import type { PendingChange } from '../../data/queue/types';

export interface OpenModuleRequest extends ModuleInterest {
  status: PendingChange['status'];
  /** The queued change that makes this request, until a pull has confirmed it. */
  changeId: string | null;
}

/** The workspace's open requests, with the queue applied on top. */
export const selectModuleRequests = createAppSelector(
  [state => state.cache.moduleInterests, state => state.queue.changes],
  (interests, queue) => {
    const requests = new Map<ModuleId, OpenModuleRequest>();
    for (const interest of interests) {
      requests.set(interest.module, { ...interest, status: 'accepted', changeId: null });
    }
    for (const { change, status } of queue.values()) {
      if (change.entity !== 'module_interest') continue;
      const moduleId = change.payload.module;
      if (change.op === 'delete' && requests.get(moduleId)?.id === change.payload.id) {
        requests.delete(moduleId);
      }
      if (change.op === 'create' && !requests.has(moduleId)) {
        const { id: changeId, created_at, payload } = change;
        requests.set(moduleId, { id: payload.id, module: moduleId, created_at, status, changeId });
      }
    }
    return requests;
  },
);

export const selectRequestableModules = createAppSelector([selectModuleRequests], requests =>
  listModules('desktop').filter(({ id }) => !requests.has(id)),
);
