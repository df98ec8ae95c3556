import { Router } from 'express';

import {
  feedbackSchema,
  filterReport,
  moduleInterestSchema,
  moduleWithdrawalSchema,
  syncQuerySchema,
  toTimestamp,
} from '@towboard/domain';
import type { IngestCounts } from '@towboard/server/ais/ingest';
import type { ParseResult } from '@towboard/server/ais/nmea';
import { parseAisBody } from '@towboard/server/ais/requestBody';
import { parseChangesBody } from '@towboard/server/changes/requestBody';

import type { FakeDatabase } from './FakeDatabase';
import { readSyncPage } from './readSyncPage';

function storeParseResult(database: FakeDatabase, result: ParseResult): keyof IngestCounts {
  if (result === 'ignored') return 'ignored_count';
  const report = result === 'rejected' ? null : filterReport(result, Date.now());
  if (!report) return 'rejected_count';
  const outcomes = Array.from(database.workspaces.values(), workspace =>
    workspace.storeReport(report),
  );
  return outcomes.includes(true) ? 'stored_count' : 'ignored_count';
}

export function createFleetRouter(database: FakeDatabase): Router {
  const router = Router();

  router.get('/sync', (request, response) => {
    const { workspace } = database.requireMember(request);
    response.json(readSyncPage(workspace, syncQuerySchema.parse(request.query)));
  });

  router.post('/changes', (request, response) => {
    const { workspace, member } = database.requireMember(request);
    response.json(workspace.applyChanges(member, parseChangesBody(request.body)));
  });

  router.post('/ais/positions', (request, response) => {
    const counts = { stored_count: 0, ignored_count: 0, rejected_count: 0 };
    for (const result of parseAisBody(request.body, Date.now())) {
      counts[storeParseResult(database, result)] += 1;
    }
    response.json(counts);
  });

  router.post('/feedback', (request, response) => {
    const { workspace } = database.requireMember(request);
    const { id, body } = feedbackSchema.parse(request.body);
    if (!workspace.feedback.has(id)) workspace.feedback.set(id, body);
    response.json({ id });
  });

  router.post('/module-interest', (request, response) => {
    const { workspace } = database.requireMember(request);
    const interest = {
      ...moduleInterestSchema.parse(request.body),
      created_at: toTimestamp(Date.now()),
    };
    const isRepeat =
      workspace.moduleRequestIds.has(interest.id) ||
      workspace.moduleInterests.some(other => other.module === interest.module);
    if (!isRepeat) workspace.moduleInterests.push(interest);
    workspace.moduleRequestIds.add(interest.id);
    response.json({ version: workspace.incrementRecordsVersion() });
  });

  router.delete('/module-interest/:module', (request, response) => {
    const { workspace } = database.requireMember(request);
    const withdrawal = moduleWithdrawalSchema.parse({ ...request.query, ...request.params });
    workspace.moduleInterests = workspace.moduleInterests.filter(
      interest =>
        interest.module !== withdrawal.module || interest.id !== (withdrawal.id ?? interest.id),
    );
    response.json({ version: workspace.incrementRecordsVersion() });
  });

  return router;
}
