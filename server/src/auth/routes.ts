import { Router } from 'express';
import type { Pool } from 'pg';

import { type SessionReply, signInRequestSchema, type User } from '@towboard/domain';

import type { Config } from '../config';
import { readBody } from '../http/bodyParsers';
import { createFailureLimiter } from '../http/failureLimiter';
import { getAssetCount, markRecordsChanged } from '../workspaces/queries';
import { runWorkspaceWrite } from '../workspaces/transactions';
import { requireAccount } from './guards';
import { createOidcClient } from './oidcClient';
import { createSession, deleteSession, findMemberByUser } from './queries';
import { getBearerToken } from './tokens';

async function signInUser(pool: Pool, user: User): Promise<SessionReply> {
  const member = await findMemberByUser(pool, user.id);
  const hasProfileChanged = member && (member.name !== user.name || member.email !== user.email);
  const token = hasProfileChanged
    ? await runWorkspaceWrite(pool, member.workspace_id, async transaction => {
        await markRecordsChanged(transaction);
        return createSession(transaction.database, user);
      })
    : await createSession(pool, user);
  return {
    token,
    user,
    member: member && { ...member, name: user.name, email: user.email },
    asset_count: member ? await getAssetCount(pool, member.workspace_id) : 0,
  };
}

export function createAuthRouter(pool: Pool, config: Config): Router {
  const router = Router();
  const oidcClient = createOidcClient(config);
  const limitFailures = createFailureLimiter(pool, 'sign-in', ['unauthenticated']);

  router.get('/auth/config', async (_request, response) => {
    response.json(await oidcClient.getAuthConfig());
  });

  router.post('/auth/session', async (request, response) => {
    const signInRequest = signInRequestSchema.parse(await readBody(request));
    const user = await limitFailures(String(request.ip), () =>
      oidcClient.exchangeCode(signInRequest),
    );
    response.json(await signInUser(pool, user));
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
