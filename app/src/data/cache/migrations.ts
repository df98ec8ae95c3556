import type { Migration } from '../storage/TableStore';
import type { RequestSizes } from '../sync/requestSizes';
import type { CacheState } from './slice';

interface CacheFormat1 extends Omit<CacheState, 'clockOffsetMs' | 'requestSizes'> {
  link: RequestSizes & { clockOffsetMs: number };
}

function migrateToFormat2({ link, ...state }: CacheFormat1): CacheState {
  const { clockOffsetMs, ...requestSizes } = link;
  return { ...state, clockOffsetMs, requestSizes };
}

export const CACHE_MIGRATIONS: Migration[] = [migrateToFormat2];
