import type { Response } from 'express';
import type { Pool } from 'pg';

import { SECOND_MS, type SyncQuery } from '@towboard/domain';

import { sleepUnlessAborted } from '../sleepUnlessAborted';
import { hasRecordChanges } from '../workspaces/queries';
import type { ChangeListener } from './ChangeListener';

interface WaitOptions {
  pool: Pool;
  listener: ChangeListener;
  workspaceId: string;
  query: SyncQuery;
  response: Response;
}

/**
 * Resolves at a change other than a vessel's position, after `wait_seconds`, at a shutdown, or when
 * the client disconnects. It holds no database connection meanwhile.
 */
export async function waitForChanges({
  pool,
  listener,
  workspaceId,
  query,
  response,
}: WaitOptions): Promise<void> {
  if (response.closed || listener.isStopped) return;
  const controller = new AbortController();
  const endWait = (): void => controller.abort();
  response.once('close', endWait);
  // Subscribes before the check, so that no commit falls between the two.
  const unsubscribe = listener.subscribe(workspaceId, query.since, endWait);
  try {
    if (await hasRecordChanges(pool, workspaceId, query.since)) return;
    await sleepUnlessAborted(query.wait_seconds * SECOND_MS, controller.signal);
  } finally {
    unsubscribe();
  }
}
