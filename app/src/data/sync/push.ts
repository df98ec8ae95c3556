import type { ChangesReply } from '@towboard/domain';

import { formatQuantity } from '../../formatting';
import type { ApiClient } from '../api/client';
import { isConnectionError, RequestError } from '../api/errors';
import { requestSizesChanged } from '../cache/slice';
import { toastQueued } from '../overlays/slice';
import { getNextBatch } from '../queue/batching';
import { applyFailure, applyReply, getBackoffMs, isRefusalStatus } from '../queue/delivery';
import { updateQueue } from '../queue/thunks';
import { type Batch, isFleetChange, type VendorMessage } from '../queue/types';
import { createApiClient } from '../session/apiAccess';
import { selectSession } from '../session/selectors';
import type { AppThunk, RootState } from '../types';
import { halveSize, scalePushBatchSize } from './requestSizes';
import { pushBackoffStarted } from './slice';

const MAX_NAMED_REFUSAL_COUNT = 4;

/** Resolves to the version at which a pull shows the message's effect. */
async function sendVendorMessage(
  api: ApiClient,
  message: VendorMessage,
  signal: AbortSignal,
): Promise<number> {
  if (message.entity === 'feedback') {
    await api.postFeedback(message.payload, signal);
    return 0;
  }
  const { version } = await (message.op === 'create'
    ? api.postModuleInterest(message.payload, signal)
    : api.deleteModuleInterest(message.payload, signal));
  return version;
}

async function sendBatch(api: ApiClient, batch: Batch, signal: AbortSignal): Promise<ChangesReply> {
  const [first] = batch;
  if (isFleetChange(first)) return api.postChanges(batch.filter(isFleetChange), signal);
  const version = await sendVendorMessage(api, first, signal);
  return { version, results: [{ id: first.id, status: 200 }] };
}

/** One line for each of the first few refused changes, and a count of the rest. */
function describeRefusals(batch: Batch, { results }: ChangesReply): string {
  const lines = batch.flatMap(({ description }, index) => {
    const result = results[index];
    return result && isRefusalStatus(result.status)
      ? `“${description}” was discarded. ${result.message}.`
      : [];
  });
  const otherLines = lines.splice(MAX_NAMED_REFUSAL_COUNT);
  if (otherLines.length > 0) {
    lines.push(`Also discarded: ${formatQuantity(otherLines.length, 'other change')}.`);
  }
  return lines.join('\n');
}

function recordReply(batch: Batch, reply: ChangesReply): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(updateQueue(queue => applyReply(queue, batch, reply)));
    const message = describeRefusals(batch, reply);
    if (message) dispatch(toastQueued(message));
  };
}

function recordFailure(batch: Batch, error: RequestError): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { status = 0, message } = error;
    if (isRefusalStatus(status)) {
      const results = batch.map(({ id }) => ({ id, status, message }));
      return dispatch(recordReply(batch, { version: 0, results }));
    }
    if (error.kind === 'timeout') {
      dispatch(requestSizesChanged({ pushBatchSize: halveSize(batch.length) }));
    }
    await dispatch(updateQueue(queue => applyFailure(queue, batch, error)));
    if (isConnectionError(error)) services.connectivity.checkReachability();
    const fromMs = services.getDeviceTime();
    dispatch(
      pushBackoffStarted({ fromMs, untilMs: fromMs + getBackoffMs(getState().queue, batch) }),
    );
  };
}

/** Other errors end the whole sync, and count as no attempt. */
function isDeliveryFailure(error: unknown): error is RequestError {
  if (!(error instanceof RequestError) || error.kind === 'cancelled') return false;
  return error.code !== 'unauthenticated' && error.code !== 'not_a_member';
}

/** A backoff also ends when the device's clock is set back to before its start. */
export function getRemainingBackoffMs({ sync }: RootState, deviceTimeMs: number): number {
  if (!sync.pushBackoff || deviceTimeMs < sync.pushBackoff.fromMs) return 0;
  return Math.max(0, sync.pushBackoff.untilMs - deviceTimeMs);
}

/** Sends the waiting changes in order, until none is left or a failure starts a backoff. */
export function pushQueue(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const api = dispatch(createApiClient(selectSession(getState())));
    while (getRemainingBackoffMs(getState(), services.getDeviceTime()) === 0) {
      const { pushBatchSize } = getState().cache.requestSizes;
      const batch = getNextBatch(getState().queue, pushBatchSize);
      if (!batch || !getState().sync.isDeviceOnline) return;
      const sentAtMs = services.getDeviceTime();
      try {
        await dispatch(recordReply(batch, await sendBatch(api, batch, signal)));
        if (batch.length < pushBatchSize) continue;
        const durationMs = services.getDeviceTime() - sentAtMs;
        dispatch(
          requestSizesChanged({ pushBatchSize: scalePushBatchSize(pushBatchSize, durationMs) }),
        );
      } catch (error) {
        if (!isDeliveryFailure(error)) throw error;
        await dispatch(recordFailure(batch, error));
      }
    }
  };
}
