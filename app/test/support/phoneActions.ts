import { MINUTE_MS } from '@towboard/domain';

import { signIn } from '../../src/data/session/thunks';
import { runSync } from '../../src/data/sync/thunks';
import { updateAsset } from '../../src/features/fleet/thunks';

export function editAsset(phone, asset, edit) {
  const original = phone.getEntry(asset).asset;
  return phone.dispatch(updateAsset(original, { ...original, ...edit }));
}

export function listQueue(phone) {
  return [...phone.state.queue.changes.values()];
}

export function setRequestTimeout(phone, timeoutMs) {
  phone.dispatch((_dispatch, _getState, context) => {
    context.requestTimeoutMs = timeoutMs;
  });
}

export function listNotices(phone) {
  return [...phone.state.queue.notices.values()];
}

export function signInAs(phone, user) {
  phone.device.userId = user.userId;
  return phone.dispatch(signIn());
}

/** Runs the scheduler's sync `count` times, each after one more minute on the device's clock. */
export async function runAutomaticSyncs(phone, count) {
  for (let index = 0; index < count; index += 1) {
    phone.device.clockErrorMs += MINUTE_MS;
    await phone.dispatch(runSync());
  }
}
