import pLimit from 'p-limit';
import type { Pool } from 'pg';

import { listTrackingWorkspaces } from './queries';
import type { IngestCounts, ReportBatch } from './ReportBatch';
import { storeReports } from './storeReports';

/** Leaves most of the pool's connections to the phones. */
export const MAX_CONCURRENT_WORKSPACES = 3;

/**
 * Stores `batch` in `workspaceId`, or if that is null in every workspace that has one of its
 * vessels. If a workspace fails, the others are stored before it rejects.
 */
export async function ingestBatch(
  pool: Pool,
  batch: ReportBatch,
  workspaceId: string | null,
): Promise<IngestCounts> {
  const workspaces = await listTrackingWorkspaces(pool, batch.listMmsis(), workspaceId);
  const limit = pLimit(MAX_CONCURRENT_WORKSPACES);
  const writes = workspaces.map(({ workspace_id }) =>
    limit(storeReports, pool, workspace_id, batch),
  );
  await Promise.allSettled(writes);
  return batch.getCounts(new Set((await Promise.all(writes)).flat()).size);
}
