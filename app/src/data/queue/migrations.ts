import { readItem } from '../storage/items';
import type { Migration } from '../storage/TableStore';
import type { AppThunk } from '../types';
import { addNotices } from './notices';
import type { Queue, QueueState } from './types';

function migrateToFormat2({ tables }: { tables: { changes: Queue } }): { tables: QueueState } {
  return { tables: { ...tables, notices: new Map() } };
}

export const QUEUE_MIGRATIONS: Migration[] = [migrateToFormat2];

/** Format 1 kept the text about discarded changes under this key, for the cache's owner. */
const TOASTS_KEY = 'persist:toasts';

export function migrateStoredToasts(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, queueStorage }) => {
    const text = await readItem(services.storage, TOASTS_KEY);
    const { ownerKey } = getState().cache;
    if (text === null || ownerKey === null) return;
    const toasts: string[] = JSON.parse(JSON.parse(text).toasts);
    const notices = toasts
      .filter(toast => toast.includes('was discarded'))
      .map(reason => ({ id: reason, title: 'Discarded', reason }));
    await queueStorage.updateState(ownerKey, state => addNotices(state, notices));
    await services.storage.removeMany([TOASTS_KEY]);
  };
}
