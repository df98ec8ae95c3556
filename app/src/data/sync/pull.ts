import { MAX_PAGE_SIZE, type SyncPage } from '@towboard/domain';

import { RequestError } from '../api/errors';
import {
  type CacheState,
  clockOffsetMeasured,
  facilitiesReceived,
  mileMarkersReceived,
  pageReceived,
  requestSizesChanged,
} from '../cache/slice';
import { correctClockOffset } from '../clock/offset';
import { clockTicked } from '../clock/slice';
import { callApi } from '../session/apiAccess';
import type { AppThunk, RootState } from '../types';
import { getSizeAfterTimeout, scalePageSize } from './requestSizes';
import { selectIsFleetPartial } from './selectors';
import { longDownloadDetected } from './slice';

/** A pull shows its progress when `total` exceeds the vessel count by at least this many. */
const LONG_CATCH_UP_ASSET_COUNT = 100;

/** Adds the vessel count to `limit`, so that position-only updates fit in one page. */
function getPageLimit(state: RootState): number {
  const { requestSizes, tables } = state.cache;
  if (selectIsFleetPartial(state) || state.sync.failure) return requestSizes.pageSize;
  return Math.min(requestSizes.pageSize + tables.vesselPositions.size, MAX_PAGE_SIZE);
}

function isLongDownload(cache: CacheState, page: SyncPage): boolean {
  if (page.cursor === null) return false;
  return (
    cache.since === 0 || page.total >= cache.tables.vesselPositions.size + LONG_CATCH_UP_ASSET_COUNT
  );
}

/** Downloads the next page, and stores it together with its cursor. */
export function pullPage(signal: AbortSignal, waitSeconds?: number): AppThunk<Promise<SyncPage>> {
  return async (dispatch, getState, { services, syncRunner, flushCache }) => {
    const { cache } = getState();
    const limit = getPageLimit(getState());
    const request = {
      since: cache.since,
      cursor: cache.partialPull?.cursor,
      limit,
      wait_seconds: waitSeconds,
    };

    const sentAtMs = services.getDeviceTime();
    const reply = dispatch(callApi(api => api.getSyncPage(request, signal)));
    const page = await (waitSeconds ? syncRunner.trackWait(reply) : reply).catch(
      (error: unknown) => {
        if (error instanceof RequestError && error.kind === 'timeout') {
          dispatch(
            requestSizesChanged({ pageSize: getSizeAfterTimeout(cache.requestSizes.pageSize) }),
          );
        }
        throw error;
      },
    );
    const receivedAtMs = services.getDeviceTime();

    const serverTimeMs = Date.parse(page.server_time);
    dispatch(clockTicked(receivedAtMs));
    dispatch(
      clockOffsetMeasured(
        correctClockOffset(cache.clockOffsetMs, serverTimeMs, sentAtMs, receivedAtMs),
      ),
    );
    // The duration measures the bandwidth only for a full page that the server did not hold.
    if (page.cursor !== null && !waitSeconds) {
      dispatch(requestSizesChanged({ pageSize: scalePageSize(limit, receivedAtMs - sentAtMs) }));
    }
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

/** A failure leaves the fleet's sync successful, and the next sync tries again. */
export function pullMileMarkers(
  serverVersion: string | null,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushCache }) => {
    if (serverVersion === getState().cache.mileMarkersVersion) return;
    const reply = await dispatch(callApi(api => api.getMileMarkers(signal))).catch(() => null);
    if (!reply) return;
    dispatch(mileMarkersReceived(reply));
    await flushCache();
  };
}

/** The first page of a pull from version 0 always has the facilities. */
export function pullFacilities(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushCache }) => {
    const page = await dispatch(callApi(api => api.getSyncPage({ since: 0, limit: 1 }, signal)));
    dispatch(facilitiesReceived(page.facilities ?? []));
    await flushCache();
  };
}
