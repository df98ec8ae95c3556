import { v7 as generateUuid } from 'uuid';

import { getModule, type ModuleId } from '@towboard/domain';

import { getModuleKey } from '../../data/queue/dependencies';
import { enqueueChanges } from '../../data/queue/thunks';
import type { ChangeDraft } from '../../data/queue/types';
import type { AppThunk } from '../../data/types';
import type { OpenModuleRequest } from './selectors';

export function requestModules(
  moduleIds: readonly ModuleId[],
  contactInfo: string,
): AppThunk<Promise<unknown>> {
  return enqueueChanges(
    moduleIds.map(moduleId => ({
      entity: 'module_interest',
      op: 'create',
      payload: { id: generateUuid(), module: moduleId, contact_info: contactInfo || undefined },
      description: `Request contact about ${getModule(moduleId).name}`,
    })),
  );
}

/**
 * Removes an unsent request, and its contact detail, from the queue. The withdrawal is sent even
 * then, because the request may have reached the server without its reply reaching the phone.
 */
export function withdrawModuleRequest(request: OpenModuleRequest): AppThunk<Promise<unknown>> {
  const drafts = request.ids.map<ChangeDraft>(id => ({
    entity: 'module_interest',
    op: 'delete',
    payload: { id, module: request.module },
    description: `Withdraw the request about ${getModule(request.module).name}`,
    providedKeys: [getModuleKey(request.module)],
  }));
  return enqueueChanges(drafts, { replacedChangeId: request.changeId });
}
