import pLimit from 'p-limit';
import type { Pool } from 'pg';

import { type AisReport, filterReport, isSuspectReport } from '@towboard/domain';

import { runTransaction } from '../database';
import type { ParseResult } from './nmea';
import { listTrackingWorkspaces } from './queries';
import { storeReports } from './storeReports';

/** Leaves most of the pool's connections to the phones. */
const MAX_CONCURRENT_TRANSACTIONS = 2;

export interface IngestCounts {
  stored_count: number;
  ignored_count: number;
  rejected_count: number;
}

/** Reports by MMSI, then by time. */
type ReportIndex = Map<string, Map<number, AisReport>>;

/** Replaces a report with the same `reportedAtMs`, unless only the new `report` is suspect. */
function addReport(index: ReportIndex, report: AisReport): void {
  const reportsByTime = index.get(report.mmsi) ?? new Map<number, AisReport>();
  index.set(report.mmsi, reportsByTime);
  const previous = reportsByTime.get(report.reportedAtMs);
  if (previous && !isSuspectReport(previous) && isSuspectReport(report)) return;
  reportsByTime.set(report.reportedAtMs, report);
}

/** Stores each report in every workspace that has its vessel, in one transaction for each. */
export async function ingestReports(
  pool: Pool,
  results: readonly ParseResult[],
  nowMs: number,
): Promise<IngestCounts> {
  const index: ReportIndex = new Map();
  let rejectedCount = 0;
  for (const result of results) {
    if (result === 'ignored') continue;
    const report = result === 'rejected' ? null : filterReport(result, nowMs);
    if (report) addReport(index, report);
    else rejectedCount += 1;
  }

  const workspaces = await listTrackingWorkspaces(pool, [...index.keys()]);
  const storedReports = await pLimit(MAX_CONCURRENT_TRANSACTIONS).map(workspaces, workspace => {
    const reports = new Map(
      workspace.mmsis.map(mmsi => [mmsi, [...(index.get(mmsi)?.values() ?? [])]]),
    );
    return runTransaction(pool, database =>
      storeReports(database, workspace.workspace_id, reports),
    );
  });

  const storedCount = new Set(storedReports.flat()).size;
  return {
    stored_count: storedCount,
    ignored_count: results.length - storedCount - rejectedCount,
    rejected_count: rejectedCount,
  };
}
