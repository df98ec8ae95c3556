import type { ChangesReply } from '@towboard/domain';

import type { ApiClient } from '../api/client';
import { isConnectionError, RequestError } from '../api/errors';
import { requestSizesChanged } from '../cache/slice';
import { getNextBatch, getNextPushDelayMs } from '../queue/batching';
import { applyFailure, applyReply } from '../queue/delivery';
import { listReplyNotices } from '../queue/notices';
import { recordDelivery } from '../queue/thunks';
import { type Batch, isFleetChange, type VendorMessage } from '../queue/types';
import type { AppThunk } from '../types';
import { getSizeAfterTimeout, scalePushBatchSize } from './requestSizes';
import { selectCanSync } from './selectors';

export interface PushOptions {
  api: ApiClient;
  ownerKey: string;
  signal: AbortSignal;
  /** Ignores the backoff, and includes the valid changes that need attention. */
  isForced: boolean;
}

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

/** Other errors end the whole sync, and count as no attempt. */
function isDeliveryFailure(error: unknown): error is RequestError {
  if (!(error instanceof RequestError) || error.kind === 'cancelled') return false;
  return error.code !== 'unauthenticated' && error.code !== 'not_a_member';
}

function pushBatch(batch: Batch, { api, ownerKey, signal }: PushOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const sentAtMs = services.getDeviceTime();
    const isDeviceOnline = getState().sync.isDeviceOnline === true;
    const reply = await sendBatch(api, batch, signal).catch((error: unknown) => {
      if (isDeliveryFailure(error)) return error;
      throw error;
    });
    const attempt = { sentAtMs, endedAtMs: services.getDeviceTime(), isDeviceOnline };

    if (reply instanceof RequestError) {
      await dispatch(recordDelivery(ownerKey, queue => applyFailure(queue, batch, attempt, reply)));
      if (isConnectionError(reply)) services.connectivity.checkReachability();
      if (reply.kind === 'timeout') {
        dispatch(requestSizesChanged({ pushBatchSize: getSizeAfterTimeout(batch.length) }));
      }
      return;
    }
    const notices = listReplyNotices(batch, reply);
    await dispatch(
      recordDelivery(ownerKey, queue => applyReply(queue, batch, attempt, reply), notices),
    );
    if (batch.length === getState().cache.requestSizes.pushBatchSize) {
      const pushBatchSize = scalePushBatchSize(batch.length, attempt.endedAtMs - sentAtMs);
      dispatch(requestSizesChanged({ pushBatchSize }));
    }
  };
}

/** Sends one owner's changes in order, until none is left or one has failed and must wait. */
export function pushQueue(options: PushOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, queueStorage }) => {
    const { ownerKey, isForced } = options;
    const sentIds = new Set<string>();
    while (selectCanSync(getState())) {
      const { changes } = await queueStorage.getState(ownerKey);
      const batch = getNextBatch(changes, getState().cache.requestSizes.pushBatchSize, isForced);
      if (!batch || sentIds.has(batch[0].id)) return;
      if (!isForced && getNextPushDelayMs(changes, services.getDeviceTime()) !== 0) return;
      for (const change of batch) sentIds.add(change.id);
      await dispatch(pushBatch(batch, options));
    }
  };
}
