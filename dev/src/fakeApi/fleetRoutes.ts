import { Router } from 'express';

import {
  feedbackSchema,
  filterReport,
  isSuspectReport,
  moduleInterestSchema,
  moduleWithdrawalSchema,
  moveQuerySchema,
  syncQuerySchema,
} from '@towboard/domain';
import type { IngestCounts } from '@towboard/server/ais/ingest';
import type { ParseResult } from '@towboard/server/ais/nmea';
import { parseAisBody } from '@towboard/server/ais/requestBody';
import { parseChangesBody } from '@towboard/server/changes/requestBody';

import type { FakeDatabase } from './FakeDatabase';
import { readMovePage } from './readMovePage';
import { readSyncPage } from './readSyncPage';

function ingestReports(database: FakeDatabase, results: readonly ParseResult[]): IngestCounts {
  const candidates = results.filter(result => result !== 'ignored');
  const reports = candidates.flatMap(result =>
    result === 'rejected' ? [] : (filterReport(result, Date.now()) ?? []),
  );
  // `storeReport` keeps the first report per timestamp; the server keeps the last non-suspect one.
  reports
    .reverse()
    .sort(
      (left, right) =>
        Number(isSuspectReport(left)) - Number(isSuspectReport(right)) ||
        left.reportedAtMs - right.reportedAtMs,
    );

  let storedCount = 0;
  for (const report of reports) {
    const outcomes = Array.from(database.workspaces.values(), workspace =>
      workspace.storeReport(report),
    );
    if (outcomes.includes(true)) storedCount += 1;
  }
  const rejectedCount = candidates.length - reports.length;
  return {
    stored_count: storedCount,
    ignored_count: results.length - storedCount - rejectedCount,
    rejected_count: rejectedCount,
  };
}

export function createFleetRouter(database: FakeDatabase): Router {
  const router = Router();

  router.get('/sync', (request, response) => {
    const { workspace } = database.requireMember(request);
    const page = readSyncPage(workspace, syncQuerySchema.parse(request.query));
    response.json({ ...page, mile_markers_version: database.mileMarkers.version });
  });

  router.get('/mile-markers', (request, response) => {
    database.requireMember(request);
    response.json(database.mileMarkers);
  });

  router.get('/moves', (request, response) => {
    const { workspace } = database.requireMember(request);
    response.json(readMovePage(workspace, moveQuerySchema.parse(request.query)));
  });

  router.post('/changes', (request, response) => {
    const { workspace, member } = database.requireMember(request);
    response.json(workspace.applyChanges(member, parseChangesBody(request.body)));
  });

  router.post('/ais/positions', (request, response) => {
    response.json(ingestReports(database, parseAisBody(request.body, Date.now())));
  });

  router.post('/feedback', (request, response) => {
    const { workspace } = database.requireMember(request);
    const { id, body } = feedbackSchema.parse(request.body);
    if (!workspace.feedback.has(id)) workspace.feedback.set(id, body);
    response.json({ id });
  });

  router.post('/module-interest', (request, response) => {
    const { workspace } = database.requireMember(request);
    workspace.addModuleRequest(moduleInterestSchema.parse(request.body));
    response.json({ version: workspace.incrementRecordsVersion() });
  });

  router.delete('/module-interest/:module', (request, response) => {
    const { workspace } = database.requireMember(request);
    const withdrawal = moduleWithdrawalSchema.parse({ ...request.query, ...request.params });
    workspace.withdrawModuleRequests(withdrawal);
    response.json({ version: workspace.incrementRecordsVersion() });
  });

  return router;
}
