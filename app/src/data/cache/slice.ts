import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import {
  type Facility,
  indexById,
  type MileMarkersReply,
  type ModuleInterest,
  type SyncPage,
  type Timestamp,
  type Workspace,
} from '@towboard/domain';

import { INITIAL_REQUEST_SIZES, type RequestSizes } from '../sync/requestSizes';
import { applyPageToTables, type CacheTables, EMPTY_TABLES } from './tables';

interface PartialPull {
  cursor: string;
  fetched: number;
  total: number;
}

/** `since` and the cursor are stored in one batch with the records that they cover. */
export interface CacheState {
  /** The user and workspace that the cache belongs to. */
  ownerKey: string | null;
  /** 0 until a first sync has finished. */
  since: number;
  partialPull: PartialPull | null;
  lastSyncedAt: Timestamp | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  requestSizes: RequestSizes;
  workspace: Workspace | null;
  moduleInterests: ModuleInterest[];
  mileMarkersVersion: string | null;
  /** Set on a cache migrated from format 1, whose pulls advanced `since` but stored no facility. */
  lacksFacilities?: boolean;
  tables: CacheTables;
}

const INITIAL_STATE: CacheState = {
  ownerKey: null,
  since: 0,
  partialPull: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  requestSizes: INITIAL_REQUEST_SIZES,
  workspace: null,
  moduleInterests: [],
  mileMarkersVersion: null,
  tables: EMPTY_TABLES,
};

export const pageReceived = createAction<SyncPage>('cache/pageReceived');
export const mileMarkersReceived = createAction<MileMarkersReply>('cache/mileMarkersReceived');
export const facilitiesReceived = createAction<Facility[]>('cache/facilitiesReceived');
export const clockOffsetMeasured = createAction<number>('cache/clockOffsetMeasured');
export const requestSizesChanged = createAction<Partial<RequestSizes>>('cache/requestSizesChanged');
export const cacheCleared = createAction<{ ownerKey: string | null }>('cache/cleared');
export const fullSyncRequired = createAction('cache/fullSyncRequired');

export function isBeforeFirstPage({ since, partialPull }: CacheState): boolean {
  return since === 0 && !partialPull;
}

function clearWorkspaceTables({ tables }: CacheState): CacheTables {
  return { ...EMPTY_TABLES, waterways: tables.waterways };
}

function applyPage(state: CacheState, page: SyncPage): CacheState {
  const { cursor, fetched, total } = page;
  const progress =
    cursor === null
      ? { since: page.next_since, partialPull: null, lastSyncedAt: page.server_time }
      : { partialPull: { cursor, fetched, total } };
  return {
    ...state,
    ...progress,
    workspace: page.workspace ?? state.workspace,
    moduleInterests: page.module_interests ?? state.moduleInterests,
    tables: applyPageToTables(
      isBeforeFirstPage(state) ? clearWorkspaceTables(state) : state.tables,
      page,
    ),
  };
}

/** A first sync starts with small pages again, because it begins with the large vessel records. */
function resetPageSize({ requestSizes }: CacheState): RequestSizes {
  return { ...requestSizes, pageSize: INITIAL_REQUEST_SIZES.pageSize };
}

/** A plain reducer, because `createSlice` would proxy and freeze up to 50,000 records. */
export function cacheReducer(state = INITIAL_STATE, action: UnknownAction): CacheState {
  if (pageReceived.match(action)) return applyPage(state, action.payload);
  if (clockOffsetMeasured.match(action)) return { ...state, clockOffsetMs: action.payload };
  if (requestSizesChanged.match(action)) {
    return { ...state, requestSizes: { ...state.requestSizes, ...action.payload } };
  }
  if (mileMarkersReceived.match(action)) {
    const waterways = new Map(action.payload.waterways.map(waterway => [waterway.name, waterway]));
    return {
      ...state,
      mileMarkersVersion: action.payload.version,
      tables: { ...state.tables, waterways },
    };
  }
  if (facilitiesReceived.match(action)) {
    return {
      ...state,
      lacksFacilities: false,
      tables: { ...state.tables, facilities: indexById(action.payload) },
    };
  }
  if (cacheCleared.match(action)) {
    const { clockOffsetMs, mileMarkersVersion } = state;
    return {
      ...INITIAL_STATE,
      ...action.payload,
      clockOffsetMs,
      mileMarkersVersion,
      tables: clearWorkspaceTables(state),
      requestSizes: resetPageSize(state),
    };
  }
  if (fullSyncRequired.match(action)) {
    return { ...state, since: 0, partialPull: null, requestSizes: resetPageSize(state) };
  }
  return state;
}
