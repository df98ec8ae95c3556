import type { Invite, Role } from '@towboard/domain';

import { callApi } from '../../data/session/apiAccess';
import { syncRequested } from '../../data/sync/slice';
import type { AppThunk } from '../../data/types';

// These need a connection: an admin must know at once whether someone has access.

export function createInvite(role: Role): AppThunk<Promise<Invite>> {
  return callApi(api => api.createInvite(role));
}

export function removeMember(memberId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(callApi(api => api.deleteMember(memberId)));
    dispatch(syncRequested());
  };
}
