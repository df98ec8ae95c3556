import { hasErrorCode } from '../api/errors';
import { getNextBatch } from '../queue/batching';
import { removeSyncedChanges } from '../queue/delivery';
import { recordDelivery } from '../queue/thunks';
import { createApiClient } from '../session/apiAccess';
import { describeRemoval, saveSignInNotice } from '../session/removalNotice';
import { getOwnerKey, selectMember } from '../session/selectors';
import { listSignedOutSessions, removeSignedOutSession } from '../session/signedOutSessions';
import type { Session } from '../session/slice';
import type { AppThunk } from '../types';
import { pushQueue } from './push';

/** Resolves to whether the queue of `session` still has a change that could be sent. */
function pushSignedOutQueue(session: Session, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, queueStorage }) => {
    const ownerKey = getOwnerKey(session.account);
    const isCacheOwner = (): boolean => getState().cache.ownerKey === ownerKey;
    // A user who signed in again sends the queue with the new session.
    if (!ownerKey || (isCacheOwner() && selectMember(getState()))) return false;

    try {
      const api = dispatch(createApiClient(session));
      await dispatch(pushQueue({ api, ownerKey, signal, isForced: true }));
    } catch (error) {
      if (!hasErrorCode(error, 'not_a_member')) throw error;
      const notice = describeRemoval(await queueStorage.getState(ownerKey));
      await saveSignInNotice(services, session.account, notice);
      await queueStorage.deleteQueue(ownerKey);
      return false;
    }
    // No cache exists for this owner, so nothing waits for the accepted changes to be pulled.
    if (!isCacheOwner()) {
      await dispatch(recordDelivery(ownerKey, queue => removeSyncedChanges(queue, Infinity)));
    }
    return getNextBatch((await queueStorage.getState(ownerKey)).changes, 1, true) !== null;
  };
}

function deliverAndEndSession(session: Session, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      if (await dispatch(pushSignedOutQueue(session, signal))) return;
      await dispatch(createApiClient(session)).deleteSession(signal);
    } catch (error) {
      // After a 401 the token is useless, and the queue waits for its user to sign in again.
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    }
    await removeSignedOutSession(services, session);
  };
}

/**
 * Sends what signed-out users left in their queues, each with that user's own session, and then
 * ends the session. It never rejects: a failure must not affect the current user's sync, and the
 * next sync tries again.
 */
export function deliverSignedOutQueues(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const sessions = await listSignedOutSessions(services).catch(() => []);
    // In sequence, because two sessions of one user share a queue.
    for (const session of sessions) {
      await Promise.allSettled([dispatch(deliverAndEndSession(session, signal))]);
    }
  };
}
