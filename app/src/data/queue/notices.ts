import { type ChangesReply, SUPERSEDED } from '@towboard/domain';

import { formatQuantity } from '../../formatting';
import { isRefusal } from './delivery';
import { type Batch, getSubjectKey, type Notice, type QueueState } from './types';

/** The fields that users know by another name. */
const FIELD_LABELS: Record<string, string> = {
  mmsi: 'MMSI',
  lat: 'place',
  lon: 'place',
  radius_miles: 'radius',
};

export function addNotices(state: QueueState, notices: readonly Notice[]): QueueState {
  if (notices.length === 0) return state;
  const rows = notices.map(notice => [notice.id, notice] as const);
  return { ...state, notices: new Map([...state.notices, ...rows]) };
}

/** One notice for each change of `batch` that the server refused, or applied only in part. */
export function listReplyNotices(batch: Batch, { results }: ChangesReply): Notice[] {
  return batch.flatMap((change, index) => {
    const result = results[index];
    const keys = { id: change.id, subjectKey: getSubjectKey(change) };
    if (result && isRefusal(result)) {
      return { ...keys, title: `${change.description}: discarded`, reason: `${result.message}.` };
    }
    if (!result?.superseded_fields) return [];
    const fieldNames = [
      ...new Set(result.superseded_fields.map(field => FIELD_LABELS[field] ?? field)),
    ].join(', ');
    const title = `${change.description}: ${fieldNames} discarded`;
    return { ...keys, title, reason: `${SUPERSEDED.message}.` };
  });
}

/** The text of a toast, which has two lines. */
export function summarizeNotices([first, ...others]: readonly Notice[]): string | null {
  if (!first) return null;
  if (others.length === 0) return `${first.title}. ${first.reason}`;
  return `${formatQuantity(others.length + 1, 'change')} didn’t take effect. Settings > Sync says why.`;
}
