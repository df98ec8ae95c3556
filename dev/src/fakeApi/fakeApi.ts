import { createServer } from 'node:http';

import express from 'express';

import { MINUTE_MS } from '@towboard/domain';
import { parseLargeJson, parseLargeText } from '@towboard/server/http/bodyParsers';
import { createErrorHandler } from '@towboard/server/http/errors';
import { createLogger } from '@towboard/server/logger';

import { simulateReport } from '../ais/simulator';
import { type Listener, listenOnLoopback } from '../listen';
import { createAccountRouter } from './accountRoutes';
import { FakeDatabase } from './FakeDatabase';
import { FaultInjector } from './FaultInjector';
import { createFleetRouter } from './fleetRoutes';

const SAMPLE_AGES_MINUTES = [45, 30, 15, 0];

export interface FakeApi extends Listener {
  database: FakeDatabase;
  faults: FaultInjector;
  /** Gives every vessel a few recent AIS records on the Mississippi. */
  addSampleReports(): void;
}

/** An in-memory server with the real endpoints, which can be set to delay, fail or refuse. */
export async function startFakeApi(): Promise<FakeApi> {
  const database = new FakeDatabase();
  const faults = new FaultInjector();
  const app = express()
    .use(parseLargeJson, parseLargeText, faults.createMiddleware())
    .get('/health', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .use(createAccountRouter(database), createFleetRouter(database))
    .use(createErrorHandler(createLogger(process.stderr)));

  function addSampleReports(): void {
    for (const workspace of database.workspaces.values()) {
      for (const mmsi of workspace.fleet.assetsByMmsi.keys()) {
        for (const ageMinutes of SAMPLE_AGES_MINUTES) {
          workspace.storeReport(simulateReport(mmsi, Date.now() - ageMinutes * MINUTE_MS));
        }
      }
    }
  }

  return { ...(await listenOnLoopback(createServer(app))), database, faults, addSampleReports };
}
