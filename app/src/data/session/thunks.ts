import { v4 as generateRandomUuid } from 'uuid';

import type { Account, MembershipReply } from '@towboard/domain';

import { formatQuantity } from '../../formatting';
import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { cacheCleared, isBeforeFirstPage } from '../cache/slice';
import { selectUnsentChanges } from '../queue/selectors';
import { queueReplaced } from '../queue/slice';
import type { AppThunk } from '../types';
import { clearSession, loadSession, saveAccount, saveSession } from './sessionStorage';
import { membershipEnded, queueLoadFailed, signedIn, signedOut } from './slice';

function getOwnerKey({ member }: Account): string | null {
  return member && `${member.workspace_id}/${encodeURIComponent(member.user_id)}`;
}

/** Switches the cache and the queue to `account`, and then shows its screens. */
export function openAccount(account: Account, assetCount = 0): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, queueStorage }) => {
    const ownerKey = getOwnerKey(account);
    if (getState().cache.ownerKey !== ownerKey) dispatch(cacheCleared({ ownerKey }));
    const queue = await queueStorage.openQueue(ownerKey).catch(() => null);
    if (!queue) {
      dispatch(queueLoadFailed(account));
      return;
    }
    api.workspaceId = account.member?.workspace_id ?? null;
    dispatch(queueReplaced(queue));
    const expectedAssetCount = isBeforeFirstPage(getState().cache) ? assetCount : 0;
    dispatch(signedIn({ account, expectedAssetCount }));
  };
}

function deleteAccountQueue(account: Account): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { queueStorage }) => {
    const ownerKey = getOwnerKey(account);
    if (ownerKey) await queueStorage.deleteQueue(ownerKey);
  };
}

/** Deletes the cache, and closes the queue without deleting it. */
function closeAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, queueStorage, flushCache }) => {
    api.workspaceId = null;
    dispatch(cacheCleared({ ownerKey: null }));
    dispatch(queueReplaced(await queueStorage.openQueue(null)));
    await flushCache();
  };
}

export function discardUnreadableQueue(account: Account): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(deleteAccountQueue(account));
    await dispatch(openAccount(account));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services }) => {
    const session = await loadSession(services).catch(() => null);
    if (!session) {
      dispatch(signedOut(null));
      return;
    }
    api.token = session.token;
    await dispatch(openAccount(session.account));
  };
}

export function signIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services }) => {
    const config = await api.getAuthConfig();
    const nonce = generateRandomUuid();
    const grant = await services.signInBrowser.requestAuthorization({
      authorizationEndpoint: config.authorization_endpoint,
      clientId: config.client_id,
      scope: config.scope,
      nonce,
    });
    if (!grant) return;

    const {
      token,
      user,
      member,
      asset_count: assetCount,
    } = await api.createSession({
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: grant.redirectUri,
      nonce,
    });
    await saveSession(services, { user, member }, token);
    api.token = token;
    await dispatch(openAccount({ user, member }, assetCount));
  };
}

function enterWorkspace(
  requestMembership: (api: ApiClient) => Promise<MembershipReply>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const reply = await requestMembership(api).catch(async (error: unknown) => {
      if (hasErrorCode(error, 'unauthenticated')) await dispatch(expireSession());
      // An earlier attempt succeeded and its reply was lost, or the user joined on another phone.
      if (!hasErrorCode(error, 'already_a_member')) throw error;
      return { ...(await api.getAccount()), asset_count: 0 };
    });
    const user = getState().session.account?.user;
    if (!user) return;
    const account = { user, member: reply.member };
    await saveAccount(services, account);
    await dispatch(openAccount(account, reply.asset_count));
  };
}

export function createWorkspace(name: string): AppThunk<Promise<void>> {
  return enterWorkspace(api => api.createWorkspace(name));
}

export function joinWorkspace(inviteCode: string): AppThunk<Promise<void>> {
  return enterWorkspace(api => api.redeemInvite(inviteCode));
}

/** After a 401. The cache and the queue wait for the same user to sign in again. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services }) => {
    api.token = null;
    dispatch(signedOut('Your session has ended. Sign in again; your unsent changes are safe.'));
    await clearSession(services);
  };
}

/** After an admin removed this user: the company's data leaves the phone. */
export function leaveWorkspace(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { account } = getState().session;
    if (!account) return;
    const unsentCount = selectUnsentChanges(getState()).length;
    const loss =
      unsentCount > 0 ? ` ${formatQuantity(unsentCount, 'change')} could not be sent.` : '';
    dispatch(membershipEnded(`You’re no longer a member of your workspace.${loss}`));
    await dispatch(closeAccount());
    await dispatch(deleteAccountQueue(account));
    await saveAccount(services, { ...account, member: null });
  };
}

/** Works offline. Unsent changes stay in storage until the same user signs in again. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services, syncRunner }) => {
    await clearSession(services);
    dispatch(signedOut(null));
    await syncRunner.abortRun();
    // If this request fails, the session expires on the server, and nobody holds its token.
    api.deleteSession().catch(() => undefined);
    api.token = null;
    await dispatch(closeAccount());
  };
}
