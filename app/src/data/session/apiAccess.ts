import { ApiClient } from '../api/client';
import type { AppThunk } from '../types';
import { selectSession } from './selectors';
import { clearSession } from './sessionStorage';
import { type Session, signedOut } from './slice';

/** The one handler of a 401. The cache and the queue are kept for the same user's next sign-in. */
function expireSession({ token }: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, syncRunner }) => {
    if (getState().session.token !== token) return;
    // Not awaited, because the request that got the 401 may be part of the run.
    void syncRunner.abortRun();
    dispatch(signedOut('Your session has ended. Sign in again; your unsent changes are safe.'));
    await clearSession(services);
  };
}

export function createApiClient(session: Session | null): AppThunk<ApiClient> {
  return (dispatch, _getState, { services, requestTimeoutMs }) =>
    new ApiClient(
      services.apiUrl,
      requestTimeoutMs,
      session && {
        token: session.token,
        workspaceId: session.account.member?.workspace_id,
        onUnauthenticated: () => dispatch(expireSession(session)),
      },
    );
}

/** Calls `sendRequest` with a client for the current session. */
export function callApi<Reply>(
  sendRequest: (api: ApiClient) => Promise<Reply>,
): AppThunk<Promise<Reply>> {
  return (dispatch, getState) => sendRequest(dispatch(createApiClient(selectSession(getState()))));
}
