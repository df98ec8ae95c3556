import { Router } from 'express';
import type { Pool } from 'pg';

import { type MembershipReply, newWorkspaceSchema } from '@towboard/domain';

import { requireAccount } from '../auth/guards';
import { runTransaction } from '../database';
import { readBody } from '../http/bodyParsers';
import { addMember } from '../members/queries';
import { insertWorkspace } from './queries';

export function createWorkspacesRouter(pool: Pool): Router {
  return Router().post('/workspaces', async (request, response) => {
    const { user } = await requireAccount(pool, request);
    const { name } = newWorkspaceSchema.parse(await readBody(request));
    const reply = await runTransaction<MembershipReply>(pool, async database => {
      const workspace = await insertWorkspace(database, name);
      const member = await addMember(database, workspace.id, user, 'admin');
      return { workspace, member, asset_count: 0 };
    });
    response.json(reply);
  });
}
