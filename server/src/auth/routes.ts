import { Router } from 'express';
import type { Pool } from 'pg';

import { type SessionReply, signInRequestSchema, type User } from '@towboard/domain';

import type { Config } from '../config';
import { type Database, runTransaction } from '../database';
import { parseJsonBody } from '../http/bodyParsers';
import { createFailureLimiter } from '../http/failureLimiter';
import { getAssetCount, incrementRecordsVersion } from '../workspaces/queries';
import { requireAccount } from './guards';
import { createOidcClient } from './oidcClient';
import { createSession, deleteSession, findMemberByUser } from './queries';
import { getBearerToken } from './tokens';

async function signInUser(database: Database, user: User): Promise<SessionReply> {
  const member = await findMemberByUser(database, user.id);
  if (member && (member.name !== user.name || member.email !== user.email)) {
    await incrementRecordsVersion(database, member.workspace_id);
  }
  const token = await createSession(database, user);
  return {
    token,
    user,
    member: member && { ...member, name: user.name, email: user.email },
    asset_count: member ? await getAssetCount(database, member.workspace_id) : 0,
  };
}

export function createAuthRouter(pool: Pool, config: Config): Router {
  const router = Router();
  const oidcClient = createOidcClient(config);
  const limitFailures = createFailureLimiter(pool, 'sign-in', ['unauthenticated']);

  router.get('/auth/config', async (_request, response) => {
    response.json(await oidcClient.getAuthConfig());
  });

  router.post('/auth/session', parseJsonBody, async (request, response) => {
    const signInRequest = signInRequestSchema.parse(request.body);
    const user = await limitFailures(String(request.ip), () =>
      oidcClient.exchangeCode(signInRequest),
    );
    response.json(await runTransaction(pool, database => signInUser(database, user)));
  });

  router.get('/auth/session', async (request, response) => {
    response.json(await requireAccount(pool, request));
  });

  router.delete('/auth/session', async (request, response) => {
    await requireAccount(pool, request);
    await deleteSession(pool, getBearerToken(request));
    response.status(204).end();
  });

  return router;
}
