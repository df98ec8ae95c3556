import { MAX_PAGE_SIZE, type SyncPage } from '@towboard/domain';

import { RequestError } from '../api/errors';
import { type CacheState, pageReceived, requestSizesChanged } from '../cache/slice';
import { clockTicked } from '../clock/slice';
import type { AppThunk, RootState } from '../types';
import { correctClockOffset, halveSize, scalePageSize } from './requestSizes';
import { selectIsFleetPartial } from './selectors';
import { longDownloadDetected } from './slice';

/** A catch-up is long when it has this many assets more than the vessels that may have moved. */
const LONG_CATCH_UP_ASSET_COUNT = 100;

/** A moved vessel costs few bytes, so a routine refresh makes room for all of them in one page. */
function getPageLimit(state: RootState): number {
  const { link, tables } = state.cache;
  if (selectIsFleetPartial(state) || state.sync.failure) return link.pageSize;
  return Math.min(link.pageSize + tables.vesselPositions.size, MAX_PAGE_SIZE);
}

function isLongDownload(cache: CacheState, page: SyncPage): boolean {
  if (page.cursor === null) return false;
  return (
    cache.since === 0 || page.total >= cache.tables.vesselPositions.size + LONG_CATCH_UP_ASSET_COUNT
  );
}

/** Downloads the next page, and stores it together with its cursor. */
export function pullPage(signal: AbortSignal): AppThunk<Promise<SyncPage>> {
  return async (dispatch, getState, { api, services, flushCache }) => {
    const { cache } = getState();
    const limit = getPageLimit(getState());
    const request = { since: cache.since, cursor: cache.partialPull?.cursor, limit };

    const sentAtMs = services.getDeviceTime();
    const page = await api.getSyncPage(request, signal).catch((error: unknown) => {
      if (error instanceof RequestError && error.kind === 'timeout') {
        dispatch(requestSizesChanged({ pageSize: halveSize(cache.link.pageSize) }));
      }
      throw error;
    });
    const receivedAtMs = services.getDeviceTime();

    const { clockOffsetMs, pageSize } = cache.link;
    dispatch(clockTicked(receivedAtMs));
    dispatch(
      requestSizesChanged({
        clockOffsetMs: correctClockOffset(
          clockOffsetMs,
          Date.parse(page.server_time),
          sentAtMs,
          receivedAtMs,
        ),
        // A last page is usually not full, so its duration says nothing about the link.
        pageSize: page.cursor === null ? pageSize : scalePageSize(limit, receivedAtMs - sentAtMs),
      }),
    );
    dispatch(pageReceived(page));
    if (isLongDownload(cache, page) && !signal.aborted) {
      dispatch(
        longDownloadDetected({ fetched: page.fetched, total: page.total, isComplete: false }),
      );
    }
    await flushCache();
    return page;
  };
}
