import type { Invite, Role } from '@towboard/domain';

import { hasErrorCode } from '../../data/api/errors';
import { toastShown } from '../../data/overlays/slice';
import { callApi } from '../../data/session/apiAccess';
import { clearMembership } from '../../data/session/thunks';
import { syncRequested } from '../../data/sync/slice';
import type { AppThunk } from '../../data/types';

// These need a connection: an admin must know at once whether someone has access.

export function createInvite(role: Role): AppThunk<Promise<Invite>> {
  return callApi(api => api.createInvite(role));
}

export function listOpenInvites(): AppThunk<Promise<Invite[]>> {
  return callApi(async api => (await api.listInvites()).invites);
}

export function revokeInvite(code: string): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(callApi(api => api.deleteInvite(code)));
    } catch (error) {
      if (!hasErrorCode(error, 'invite_not_found')) throw error;
      dispatch(toastShown({ message: 'That code was already used or revoked.' }));
      dispatch(syncRequested());
    }
  };
}

export function changeMemberRole(memberId: string, role: Role): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(callApi(api => api.updateMemberRole(memberId, role)));
    dispatch(syncRequested());
  };
}

export function removeMember(memberId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(callApi(api => api.deleteMember(memberId)));
    dispatch(syncRequested());
  };
}

export function leaveWorkspace(ownMemberId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { syncRunner }) => {
    try {
      await dispatch(callApi(api => api.deleteMember(ownMemberId)));
    } catch (error) {
      // An earlier attempt succeeded and its reply was lost, or an admin removed the member first.
      if (!hasErrorCode(error, 'not_a_member')) throw error;
    }
    await syncRunner.abortRun();
    await dispatch(clearMembership('You left the workspace.'));
  };
}
