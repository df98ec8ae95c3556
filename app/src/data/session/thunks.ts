import { v4 as generateRandomUuid } from 'uuid';

import { type Account, DEFAULT_REDIRECT_URI, type MembershipReply } from '@towboard/domain';

import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { cacheCleared, isBeforeFirstPage } from '../cache/slice';
import { loadMyVessel } from '../myVessel/slice';
import { toastShown } from '../overlays/slice';
import { migrateStoredToasts } from '../queue/migrations';
import { EMPTY_QUEUE_STATE, queueReplaced } from '../queue/slice';
import { syncRequested } from '../sync/slice';
import type { AppThunk } from '../types';
import { createApiClient } from './apiAccess';
import { deleteSignInNotice, loadSignInNotice, saveSignInNotice } from './removalNotice';
import { getOwnerKey, selectSession } from './selectors';
import { clearSession, loadSession, saveAccount, saveSession } from './sessionStorage';
import { addSignedOutSession } from './signedOutSessions';
import { membershipEnded, queueLoadFailed, type Session, signedIn, signedOut } from './slice';

/** Switches the cache and the queue to the account of `session`, and then shows its screens. */
export function openSession(session: Session, assetCount = 0): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queueStorage }) => {
    const ownerKey = getOwnerKey(session.account);
    if (getState().cache.ownerKey !== ownerKey) dispatch(cacheCleared({ ownerKey }));
    const queue = ownerKey
      ? await queueStorage.getState(ownerKey).catch(() => null)
      : EMPTY_QUEUE_STATE;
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
  return async (dispatch, _getState, { flushCache, deleteStoredCache }) => {
    dispatch(cacheCleared({ ownerKey: null }));
    dispatch(queueReplaced(EMPTY_QUEUE_STATE));
    await flushCache();
    await deleteStoredCache();
  };
}

export function discardUnreadableQueue(session: Session): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(deleteAccountQueue(session.account));
    await dispatch(openSession(session));
  };
}

/** The notice stays stored while `account.member` is null, as a start can be in the background. */
function showSignInNotice(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const message = await loadSignInNotice(services, account).catch(() => null);
    if (!message) return;
    dispatch(account.member ? toastShown({ message }) : membershipEnded(message));
    if (account.member) await deleteSignInNotice(services, account);
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // The app works without either, and the next start tries again.
    await Promise.allSettled([dispatch(migrateStoredToasts()), dispatch(loadMyVessel())]);
    const session = await loadSession(services).catch(() => null);
    if (session) {
      await dispatch(openSession(session));
      if (!session.account.member) await dispatch(showSignInNotice(session.account));
      return;
    }
    dispatch(signedOut(null));
    // A signed-out session may still have changes to send.
    dispatch(syncRequested());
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
      redirectUri: config.redirect_uri ?? DEFAULT_REDIRECT_URI,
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
    await dispatch(showSignInNotice(session.account));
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
    await deleteSignInNotice(services, account);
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
export function clearMembership(notice: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { account } = getState().session;
    if (!account) return;
    dispatch(membershipEnded(notice));
    await dispatch(closeAccount());
    await dispatch(deleteAccountQueue(account));
    await saveAccount(services, { ...account, member: null });
    await saveSignInNotice(services, account, notice);
  };
}

/** Works offline. `deliverSignedOutQueues` sends the unsent changes, and then ends the session. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, syncRunner }) => {
    const session = selectSession(getState());
    if (session) await addSignedOutSession(services, session);
    await clearSession(services);
    dispatch(signedOut(null));
    await syncRunner.abortRun();
    await dispatch(closeAccount());
    dispatch(syncRequested());
  };
}
