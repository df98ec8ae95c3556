import { z } from 'zod';

import { type Asset, ASSET_TYPES } from './assets';
import type { Facility } from './facilities';
import type { ModuleInterest } from './moduleRequests';
import type { Position, TrackPoint } from './positions';
import { createLimitSchema, integerParameterSchema, omitEmptyParameter } from './queryParameters';
import type { Timestamp } from './time';
import type { TowAssignment } from './tows';
import { idSchema } from './validation';
import type { Member, Workspace } from './workspaces';

const DEFAULT_PAGE_SIZE = 50;
const MAX_WAIT_SECONDS = 30;

export interface PageProgress {
  fetched: number;
  total: number;
  cursor: string | null;
  next_since: number;
}

export interface Track {
  asset_id: string;
  points: TrackPoint[];
}

export interface WorkspaceRecords {
  workspace: Workspace;
  members: Member[];
  facilities: Facility[];
  module_interests: ModuleInterest[];
}

export interface SyncPage extends PageProgress, Partial<WorkspaceRecords> {
  server_time: Timestamp;
  /** The `version` that `GET /mile-markers` would return. */
  mile_markers_version: string | null;
  assets: Asset[];
  positions: Position[];
  tracks: Track[];
  /** Each barge's assignments are in order, oldest first. */
  tow_assignments: TowAssignment[];
}

const cursorSchema = z
  .string()
  .transform(cursor => cursor.split('.'))
  .pipe(
    z.tuple([
      z.enum(ASSET_TYPES),
      idSchema,
      integerParameterSchema,
      integerParameterSchema,
      integerParameterSchema,
    ]),
  )
  .transform(([type, id, fetched, total, nextSince]) => ({ type, id, fetched, total, nextSince }));

export type Cursor = z.infer<typeof cursorSchema>;

export const syncQuerySchema = z.object({
  since: z.preprocess(omitEmptyParameter, integerParameterSchema.default(0)),
  cursor: z.preprocess(omitEmptyParameter, cursorSchema.optional()),
  limit: createLimitSchema(DEFAULT_PAGE_SIZE),
  wait_seconds: z.preprocess(
    omitEmptyParameter,
    integerParameterSchema.pipe(z.number().max(MAX_WAIT_SECONDS)).default(0),
  ),
});

export type SyncQuery = z.infer<typeof syncQuerySchema>;

/**
 * The progress of a pull after one more page. Assets that change during a pull can make it longer
 * or shorter than its first page announced, so `fetched` stays below `total` until the last page.
 */
export function getPageProgress(
  previous: Pick<Cursor, 'fetched' | 'total' | 'nextSince'>,
  pageAssets: readonly Pick<Asset, 'type' | 'id'>[],
  hasNextPage: boolean,
): PageProgress {
  const { total, nextSince } = previous;
  const lastAsset = pageAssets.at(-1);
  if (!hasNextPage || !lastAsset) {
    return { fetched: total, total, cursor: null, next_since: nextSince };
  }
  const fetched = Math.min(previous.fetched + pageAssets.length, total - 1);
  const cursor = [lastAsset.type, lastAsset.id, fetched, total, nextSince].join('.');
  return { fetched, total, cursor, next_since: nextSince };
}

export function getProgressPercent(fetched: number, total: number): number {
  return total === 0 ? 0 : Math.floor((fetched * 100) / total);
}
