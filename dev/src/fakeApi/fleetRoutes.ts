import { setTimeout as sleep } from 'node:timers/promises';

import { type Response, Router } from 'express';

import {
  feedbackSchema,
  moduleInterestSchema,
  moduleWithdrawalSchema,
  moveQuerySchema,
  SECOND_MS,
  type SyncQuery,
  syncQuerySchema,
} from '@towboard/domain';
import type { IngestCounts, ReportBatch } from '@towboard/server/ais/ReportBatch';
import { parseAisBody } from '@towboard/server/ais/requestBody';
import { generateToken, getBearerToken } from '@towboard/server/auth/tokens';
import { parseChangesBody } from '@towboard/server/changes/requestBody';

import type { FakeDatabase } from './FakeDatabase';
import type { FakeWorkspace } from './FakeWorkspace';
import { readMovePage } from './readMovePage';
import { readSyncPage } from './readSyncPage';

const POLL_INTERVAL_MS = 20;

async function waitForChanges(
  workspace: FakeWorkspace,
  query: SyncQuery,
  response: Response,
): Promise<void> {
  if (query.cursor || query.since > workspace.version) return;
  const deadlineMs = performance.now() + query.wait_seconds * SECOND_MS;
  while (
    performance.now() < deadlineMs &&
    !response.closed &&
    !workspace.hasRecordChanges(query.since)
  ) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function storeBatch(workspaces: FakeWorkspace[], batch: ReportBatch): IngestCounts {
  const reports = batch.listMmsis().flatMap(mmsi => batch.listReports(mmsi));
  reports.sort((left, right) => left.reportedAtMs - right.reportedAtMs);
  let storedCount = 0;
  for (const report of reports) {
    const outcomes = workspaces.map(workspace => workspace.storeReport(report));
    if (outcomes.includes(true)) storedCount += 1;
  }
  return batch.getCounts(storedCount);
}

export function createFleetRouter(database: FakeDatabase): Router {
  const router = Router();
  const workspacesByAisToken = new Map<string, FakeWorkspace>();

  router.get('/sync', async (request, response) => {
    const { workspace } = database.requireMember(request);
    const query = syncQuerySchema.parse(request.query);
    await waitForChanges(workspace, query, response);
    const page = readSyncPage(database.requireMember(request).workspace, query);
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

  router.post('/ais/token', (request, response) => {
    const { workspace } = database.requireMember(request, 'editWorkspace');
    const token = generateToken();
    workspacesByAisToken.set(token, workspace);
    response.json({ token });
  });

  // Unlike the server, this takes any unknown token for the operator's.
  router.post('/ais/positions', (request, response) => {
    const workspace = workspacesByAisToken.get(getBearerToken(request));
    const workspaces = workspace ? [workspace] : [...database.workspaces.values()];
    response.json(storeBatch(workspaces, parseAisBody(request.body, Date.now())));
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
