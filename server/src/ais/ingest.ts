import pLimit from 'p-limit';
import type { Pool } from 'pg';

import { createConcurrencyLimiter } from '../http/concurrencyLimiter';
import { listTrackingWorkspaces } from './queries';
import type { IngestCounts, ReportBatch } from './ReportBatch';
import { storeReports } from './storeReports';

/** Leaves most of the pool's connections to the phones. */
export const MAX_CONCURRENT_WORKSPACES = 4;

const limitWrites = pLimit(MAX_CONCURRENT_WORKSPACES);
/** Lets a locked workspace occupy only one slot of `limitWrites`, however many requests it gets. */
const limitWorkspace = createConcurrencyLimiter(1, 10_000);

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

  const writes = workspaces.map(({ workspace_id, mmsis }) =>
    limitWorkspace(workspace_id, () => limitWrites(storeReports, pool, workspace_id, batch, mmsis)),
  );
  await Promise.allSettled(writes);
  return batch.getCounts(new Set((await Promise.all(writes)).flat()).size);
}
