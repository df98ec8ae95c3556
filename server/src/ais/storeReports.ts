import { type AisReport, getTrackBucket, groupByKey, isSuspectReport } from '@towboard/domain';

import type { Database } from '../database';
import { refreshLastKnownPositions } from '../positions/queries';
import { incrementVersion } from '../workspaces/queries';
import {
  findStoredTimes,
  insertPositions,
  insertTrackPoints,
  listBargesReleasedAfter,
  listTrackedVessels,
  type TrackedVessel,
  updateLatestPositions,
  type VesselReport,
} from './queries';

/** The reports that `vessel` does not have yet, oldest first. */
async function listNewReports(
  database: Database,
  vessel: TrackedVessel,
  reports: AisReport[],
): Promise<VesselReport[]> {
  // A live report is newer than every stored one, and needs no query.
  const lastStoredMs = vessel.last_reported_at ? Date.parse(vessel.last_reported_at) : -Infinity;
  const earlierTimes = reports
    .map(report => report.reportedAtMs)
    .filter(time => time <= lastStoredMs);
  const storedTimes = await findStoredTimes(database, vessel.id, earlierTimes);
  return reports
    .filter(report => !storedTimes.has(report.reportedAtMs))
    .sort((left, right) => left.reportedAtMs - right.reportedAtMs)
    .map(report => ({ vesselId: vessel.id, report }));
}

function listFirstOfEachBucket(vesselReports: VesselReport[]): VesselReport[] {
  const buckets = groupByKey(vesselReports, ({ report }) => getTrackBucket(report.reportedAtMs));
  return Array.from(buckets.values(), ([first]) => first);
}

/**
 * Stores one workspace's reports, with the tracks, latest positions and last known positions that
 * follow from them. Returns the reports that were new.
 */
export async function storeReports(
  database: Database,
  workspaceId: string,
  reportsByMmsi: Map<string, AisReport[]>,
): Promise<AisReport[]> {
  const transaction = {
    database,
    workspaceId,
    version: await incrementVersion(database, workspaceId),
  };
  const reportLists: VesselReport[][] = [];
  for (const vessel of await listTrackedVessels(transaction, [...reportsByMmsi.keys()])) {
    reportLists.push(await listNewReports(database, vessel, reportsByMmsi.get(vessel.mmsi) ?? []));
  }
  const newReports = reportLists.flat();
  const plausibleLists = reportLists.map(list =>
    list.filter(({ report }) => !isSuspectReport(report)),
  );
  const oldestReports = plausibleLists.flatMap(list => list.slice(0, 1));
  const newestReports = plausibleLists.flatMap(list => list.slice(-1));

  await insertPositions(transaction, newReports);
  await insertTrackPoints(transaction, plausibleLists.flatMap(listFirstOfEachBucket));
  await updateLatestPositions(transaction, newestReports);
  await refreshLastKnownPositions(
    transaction,
    await listBargesReleasedAfter(database, oldestReports),
  );
  return newReports.map(({ report }) => report);
}
