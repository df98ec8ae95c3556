import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createAisRouter } from './ais/routes';
import { createAuthRouter } from './auth/routes';
import { createChangesRouter } from './changes/routes';
import type { Config } from './config';
import { createFeedbackRouter } from './feedback/routes';
import { ApiError, createErrorHandler } from './http/errors';
import { createRequestLogger } from './http/requestLogger';
import { createInvitesRouter } from './invites/routes';
import { createMembersRouter } from './members/routes';
import { createMileMarkersRouter } from './mileMarkers/routes';
import { createModulesRouter } from './modules/routes';
import { createMovesRouter } from './moves/routes';
import type { ChangeListener } from './sync/ChangeListener';
import { createSyncRouter } from './sync/routes';
import { createWorkspacesRouter } from './workspaces/routes';

export interface AppDependencies {
  pool: Pool;
  changeListener: ChangeListener;
  config: Config;
  logger: Logger;
}

export function createApp({ pool, changeListener, config, logger }: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    }),
  );
  app.use(compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await pool.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The database does not answer', { cause });
    });
    response.json({ status: 'ok' });
  });
  app.use(createAuthRouter(pool, config));
  app.use(createWorkspacesRouter(pool));
  app.use(createInvitesRouter(pool));
  app.use(createMembersRouter(pool));
  app.use(createSyncRouter(pool, changeListener));
  app.use(createChangesRouter(pool));
  app.use(createMovesRouter(pool));
  app.use(createMileMarkersRouter(pool));
  app.use(createFeedbackRouter(pool));
  app.use(createModulesRouter(pool));
  app.use(createAisRouter(pool, config));

  app.use(() => {
    throw new ApiError('not_found', 'No such endpoint');
  });
  app.use(createErrorHandler(logger));
  return app;
}
