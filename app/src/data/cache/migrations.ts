import type { Position } from '@towboard/domain';

import type { Migration } from '../storage/TableStore';
import type { RequestSizes } from '../sync/requestSizes';
import type { CacheState } from './slice';
import type { CacheTables } from './tables';

interface CacheFormat1 extends Omit<
  CacheState,
  'clockOffsetMs' | 'requestSizes' | 'mileMarkersVersion' | 'tables'
> {
  tables: Omit<CacheTables, 'waterways'>;
  link: RequestSizes & { clockOffsetMs: number };
}

/** Format 1 has no `occurred_at`. It is the end of the barge's last ended assignment. */
function addMoveTimes({
  lastKnownPositions,
  assignments,
}: CacheFormat1['tables']): Map<string, Position> {
  return new Map(
    Array.from(lastKnownPositions, ([bargeId, position]) => {
      const releaseTimes = (assignments.get(bargeId) ?? []).flatMap(
        ({ released_at }) => released_at ?? [],
      );
      return [bargeId, { ...position, occurred_at: releaseTimes.at(-1) ?? position.reported_at }];
    }),
  );
}

function migrateToFormat2({ link, ...state }: CacheFormat1): CacheState {
  const tables = {
    ...state.tables,
    lastKnownPositions: addMoveTimes(state.tables),
    waterways: new Map(),
  };
  const { clockOffsetMs, ...requestSizes } = link;
  return { ...state, clockOffsetMs, requestSizes, mileMarkersVersion: null, tables };
}

export const CACHE_MIGRATIONS: Migration[] = [migrateToFormat2];
