import { Router } from 'express';
import type { Pool } from 'pg';

import { requireMember } from '../auth/guards';
import { getMileMarkers } from './queries';

export function createMileMarkersRouter(pool: Pool): Router {
  return Router().get('/mile-markers', async (request, response) => {
    await requireMember(pool, request);
    response.json(await getMileMarkers(pool));
  });
}
