import { callApi } from '../../data/session/apiAccess';
import type { AppThunk } from '../../data/types';

/** Replaces the workspace's AIS token, and resolves to the command line that posts with it. */
export function createReceiverCommand(): AppThunk<Promise<{ token: string; command: string }>> {
  return async (dispatch, _getState, { services }) => {
    const { token } = await dispatch(callApi(api => api.createAisToken()));
    // AIS-catcher sends the URL's user name as the bearer token.
    const baseUrl = services.apiUrl.replace('://', `://${token}@`).replace(/\/$/, '');
    return { token, command: `AIS-catcher -M T -H "${baseUrl}/ais/positions" interval 10 gzip on` };
  };
}
