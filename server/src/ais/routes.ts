import { timingSafeEqual } from 'node:crypto';

import { type RequestHandler, Router } from 'express';
import type { Pool } from 'pg';

import { getBearerToken, hashToken } from '../auth/tokens';
import type { Config } from '../config';
import { parseJsonBody, parseTextBody } from '../http/bodyParsers';
import { ApiError } from '../http/errors';
import { ingestReports } from './ingest';
import { parseAisBody } from './requestBody';

function createIngestGuard(ingestToken: string | undefined): RequestHandler {
  return (request, _response, next) => {
    const tokenHash = hashToken(getBearerToken(request));
    if (!ingestToken || !timingSafeEqual(tokenHash, hashToken(ingestToken))) {
      throw new ApiError('unauthenticated', 'The bearer token is not AIS_INGEST_TOKEN');
    }
    next();
  };
}

export function createAisRouter(pool: Pool, config: Config): Router {
  const middleware = [createIngestGuard(config.AIS_INGEST_TOKEN), parseJsonBody, parseTextBody];
  return Router().post('/ais/positions', ...middleware, async (request, response) => {
    const nowMs = Date.now();
    response.json(await ingestReports(pool, parseAisBody(request.body, nowMs), nowMs));
  });
}
