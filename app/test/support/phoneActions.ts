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
