import type { Position } from '@towboard/domain';

import type { Migration } from '../storage/TableStore';
import type { RequestSizes } from '../sync/requestSizes';
import type { CacheState } from './slice';
import type { CacheTables } from './tables';

interface CacheFormat1 extends Omit<
  CacheState,
  'clockOffsetMs' | 'requestSizes' | 'mileMarkersVersion' | 'tables'
> {
  tables: Omit<CacheTables, 'waterways' | 'facilities'>;
  link: RequestSizes & { clockOffsetMs: number };
}

/** Where `occurred_at` is missing, it is the end of the barge's last ended assignment. */
function addMoveTimes({
  lastKnownPositions,
  assignments,
}: CacheFormat1['tables']): Map<string, Position> {
  return new Map(
    Array.from(lastKnownPositions, ([bargeId, position]) => {
      const releaseTimes = (assignments.get(bargeId) ?? []).flatMap(
        ({ released_at }) => released_at ?? [],
      );
      return [bargeId, { occurred_at: releaseTimes.at(-1) ?? position.reported_at, ...position }];
    }),
  );
}

function migrateToFormat2({ link, ...state }: CacheFormat1): CacheState {
  const tables = {
    ...state.tables,
    lastKnownPositions: addMoveTimes(state.tables),
    waterways: new Map(),
    facilities: new Map(),
  };
  const { clockOffsetMs, ...requestSizes } = link;
  return {
    ...state,
    clockOffsetMs,
    requestSizes,
    mileMarkersVersion: null,
    lacksFacilities: true,
    tables,
  };
}

export const CACHE_MIGRATIONS: Migration[] = [migrateToFormat2];
