import type { Response } from 'express';
import type { Pool } from 'pg';

import { SECOND_MS, type SyncQuery } from '@towboard/domain';

import type { ChangeListener } from './ChangeListener';
import type { WorkspaceVersions } from './queries';
import { requireKnownVersions } from './readSyncPage';

interface WaitOptions {
  pool: Pool;
  listener: ChangeListener;
  workspaceId: string;
  query: SyncQuery;
  response: Response;
}

/**
 * Resolves at a change other than a vessel's position, after `wait_seconds`, at a shutdown, or when
 * the client disconnects. It holds no database connection meanwhile. Returns the versions from
 * before the wait.
 */
export async function waitForChanges({
  pool,
  listener,
  workspaceId,
  query,
  response,
}: WaitOptions): Promise<WorkspaceVersions> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  // Subscribes before the versions are read, so that no commit falls between the two.
  const waitEnd = new Promise<void>(resolve => {
    timer = setTimeout(resolve, query.wait_seconds * SECOND_MS);
    unsubscribe = listener.subscribe(workspaceId, query.since, resolve);
    response.once('close', resolve);
    if (response.closed || listener.isStopped) resolve();
  });
  try {
    const versions = await requireKnownVersions(pool, workspaceId, query);
    if (versions.last_change_version <= query.since) await waitEnd;
    return versions;
  } finally {
    clearTimeout(timer);
    unsubscribe?.();
  }
}
