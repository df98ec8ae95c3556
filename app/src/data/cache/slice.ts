import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ModuleInterest, SyncPage, Timestamp, Workspace } from '@towboard/domain';

import { INITIAL_LINK_ESTIMATE, type LinkEstimate } from '../sync/requestSizes';
import { applyPageToTables, type CacheTables, EMPTY_TABLES } from './tables';

export interface PartialPull {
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
  link: LinkEstimate;
  workspace: Workspace | null;
  moduleInterests: ModuleInterest[];
  tables: CacheTables;
}

const INITIAL_STATE: CacheState = {
  ownerKey: null,
  since: 0,
  partialPull: null,
  lastSyncedAt: null,
  link: INITIAL_LINK_ESTIMATE,
  workspace: null,
  moduleInterests: [],
  tables: EMPTY_TABLES,
};

export const pageReceived = createAction<SyncPage>('cache/pageReceived');
export const requestSizesChanged = createAction<Partial<LinkEstimate>>('cache/requestSizesChanged');
export const cacheCleared = createAction<{ ownerKey: string | null }>('cache/cleared');
export const fullSyncRequired = createAction('cache/fullSyncRequired');

export function isBeforeFirstPage({ since, partialPull }: CacheState): boolean {
  return since === 0 && !partialPull;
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
    tables: applyPageToTables(isBeforeFirstPage(state) ? EMPTY_TABLES : state.tables, page),
  };
}

/** A first sync starts with small pages again, because it begins with the large vessel records. */
function resetPageSize(link: LinkEstimate): LinkEstimate {
  return { ...link, pageSize: INITIAL_LINK_ESTIMATE.pageSize };
}

/** A plain reducer, because `createSlice` would proxy and freeze up to 50,000 records. */
export function cacheReducer(state = INITIAL_STATE, action: UnknownAction): CacheState {
  if (pageReceived.match(action)) return applyPage(state, action.payload);
  if (requestSizesChanged.match(action)) {
    return { ...state, link: { ...state.link, ...action.payload } };
  }
  if (cacheCleared.match(action)) {
    return { ...INITIAL_STATE, ...action.payload, link: resetPageSize(state.link) };
  }
  if (fullSyncRequired.match(action)) {
    return { ...state, since: 0, partialPull: null, link: resetPageSize(state.link) };
  }
  return state;
}
