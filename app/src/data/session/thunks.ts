import { v4 as generateRandomUuid } from 'uuid';

import type { Account, MembershipReply } from '@towboard/domain';

import { formatQuantity } from '../../formatting';
import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { cacheCleared, isBeforeFirstPage } from '../cache/slice';
import { selectUnsentChanges } from '../queue/selectors';
import { queueReplaced } from '../queue/slice';
import type { AppThunk } from '../types';
import { createApiClient } from './apiAccess';
import { selectSession } from './selectors';
import { clearSession, loadSession, saveAccount, saveSession } from './sessionStorage';
import { membershipEnded, queueLoadFailed, type Session, signedIn, signedOut } from './slice';

function getOwnerKey({ member }: Account): string | null {
  return member && `${member.workspace_id}/${encodeURIComponent(member.user_id)}`;
}

/** Switches the cache and the queue to the account of `session`, and then shows its screens. */
export function openSession(session: Session, assetCount = 0): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queueStorage }) => {
    const ownerKey = getOwnerKey(session.account);
    if (getState().cache.ownerKey !== ownerKey) dispatch(cacheCleared({ ownerKey }));
    const queue = await queueStorage.openQueue(ownerKey).catch(() => null);
    if (!queue) {
      dispatch(queueLoadFailed(session));
      return;
    }
    dispatch(queueReplaced(queue));
    const expectedAssetCount = isBeforeFirstPage(getState().cache) ? assetCount : 0;
    dispatch(signedIn({ session, expectedAssetCount }));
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
  return async (dispatch, _getState, { queueStorage, flushCache }) => {
    dispatch(cacheCleared({ ownerKey: null }));
    dispatch(queueReplaced(await queueStorage.openQueue(null)));
    await flushCache();
  };
}

export function discardUnreadableQueue(session: Session): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(deleteAccountQueue(session.account));
    await dispatch(openSession(session));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const session = await loadSession(services).catch(() => null);
    if (session) await dispatch(openSession(session));
    else dispatch(signedOut(null));
  };
}

export function signIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const api = dispatch(createApiClient(null));
    const config = await api.getAuthConfig();
    const nonce = generateRandomUuid();
    const grant = await services.signInBrowser.requestAuthorization({
      authorizationEndpoint: config.authorization_endpoint,
      clientId: config.client_id,
      scope: config.scope,
      nonce,
    });
    if (!grant) return;

    const reply = await api.createSession({
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: grant.redirectUri,
      nonce,
    });
    const session = { token: reply.token, account: { user: reply.user, member: reply.member } };
    await saveSession(services, session);
    await dispatch(openSession(session, reply.asset_count));
  };
}

function enterWorkspace(
  requestMembership: (api: ApiClient) => Promise<MembershipReply>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const session = selectSession(getState());
    if (!session) return;
    const api = dispatch(createApiClient(session));
    const reply = await requestMembership(api).catch(async (error: unknown) => {
      // An earlier attempt succeeded and its reply was lost, or the user joined on another phone.
      if (!hasErrorCode(error, 'already_a_member')) throw error;
      return { ...(await api.getAccount()), asset_count: 0 };
    });
    const account = { ...session.account, member: reply.member };
    await saveAccount(services, account);
    await dispatch(openSession({ ...session, account }, reply.asset_count));
  };
}

export function createWorkspace(name: string): AppThunk<Promise<void>> {
  return enterWorkspace(api => api.createWorkspace(name));
}

export function joinWorkspace(inviteCode: string): AppThunk<Promise<void>> {
  return enterWorkspace(api => api.redeemInvite(inviteCode));
}

/** Deletes the cache and the queue of a user who is no longer a member. */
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
  return async (dispatch, getState, { services, syncRunner }) => {
    const api = dispatch(createApiClient(selectSession(getState())));
    await clearSession(services);
    dispatch(signedOut(null));
    await syncRunner.abortRun();
    // If this request fails, the session expires on the server, and nobody holds its token.
    api.deleteSession().catch(() => undefined);
    await dispatch(closeAccount());
  };
}
