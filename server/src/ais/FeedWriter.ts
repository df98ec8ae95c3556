import pLimit from 'p-limit';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AisReport } from '@towboard/domain';

import { MAX_CONCURRENT_WORKSPACES } from './ingest';
import { listTrackingWorkspaces } from './queries';
import { ReportBatch } from './ReportBatch';
import { storeReports } from './storeReports';
import { trimBuffer } from './trimBuffer';

interface WorkspaceQueue {
  reports: AisReport[];
  write: Promise<void> | null;
  hasFailed: boolean;
}

/** Queues the feed's reports by workspace, so that a locked workspace delays only its own. */
export class FeedWriter {
  private readonly queues = new Map<string, WorkspaceQueue>();
  private readonly limitWrites = pLimit(MAX_CONCURRENT_WORKSPACES);
  private readonly limitRetries = pLimit(1);
  private readonly pool: Pool;
  private readonly logger: Logger;
  private readonly maxReportCount: number;
  private storedCount = 0;

  constructor(pool: Pool, logger: Logger, maxReportCount: number) {
    this.pool = pool;
    this.logger = logger;
    this.maxReportCount = maxReportCount;
  }

  /** Returns how many reports of `batch` belong to some workspace's vessel. */
  async enqueueBatch(batch: ReportBatch): Promise<number> {
    const workspaces = await listTrackingWorkspaces(this.pool, batch.listMmsis(), null);
    for (const { workspace_id: workspaceId, mmsis } of workspaces) {
      const queue = this.queues.get(workspaceId) ?? { reports: [], write: null, hasFailed: false };
      this.queues.set(workspaceId, queue);
      const reports = mmsis.flatMap(mmsi => batch.listReports(mmsi));
      queue.reports = trimBuffer(queue.reports.concat(reports), this.maxReportCount, this.logger);
    }
    const trackedMmsis = new Set(workspaces.flatMap(workspace => workspace.mmsis));
    return [...trackedMmsis].flatMap(mmsi => batch.listReports(mmsi)).length;
  }

  /** Starts a write for each queue that has none, and resolves when all writes have ended. */
  async writeQueues(): Promise<void> {
    for (const [workspaceId, queue] of this.queues) {
      const limit = queue.hasFailed ? this.limitRetries : this.limitWrites;
      queue.write ??= limit(() => this.writeQueue(workspaceId, queue));
    }
    await Promise.all(Array.from(this.queues.values(), queue => queue.write));
  }

  /** Returns the number of reports stored since the previous call. */
  takeStoredCount(): number {
    const { storedCount } = this;
    this.storedCount = 0;
    return storedCount;
  }

  private async writeQueue(workspaceId: string, queue: WorkspaceQueue): Promise<void> {
    const reports = queue.reports.splice(0);
    const batch = new ReportBatch();
    for (const report of reports) batch.addReport(report);
    try {
      const storedReports = await storeReports(this.pool, workspaceId, batch, batch.listMmsis());
      this.storedCount += storedReports.length;
      queue.hasFailed = false;
    } catch (err) {
      this.logger.error(
        { err, workspace_id: workspaceId },
        'Could not store a batch of the AIS feed; it will be retried',
      );
      queue.reports = reports.concat(queue.reports);
      queue.hasFailed = true;
    }
    queue.write = null;
    if (queue.reports.length === 0) this.queues.delete(workspaceId);
  }
}
