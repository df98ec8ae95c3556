import { randomInt } from 'node:crypto';

import type { Pool } from 'pg';

import {
  generateInvite,
  type Invite,
  isInviteExpired,
  type Member,
  type MembershipReply,
  type Role,
  type User,
} from '@towboard/domain';

import type { Database } from '../database';
import { ApiError } from '../http/errors';
import { addMember } from '../members/queries';
import { getAssetCount, getWorkspace, markRecordsChanged } from '../workspaces/queries';
import { runWorkspaceWrite } from '../workspaces/transactions';
import { claimInvite, findInvite, insertInvite, listOpenInvites } from './queries';

export const MAX_OPEN_INVITE_COUNT = 200;

export async function createInvite(database: Database, admin: Member, role: Role): Promise<Invite> {
  if ((await listOpenInvites(database, admin.workspace_id)).length >= MAX_OPEN_INVITE_COUNT) {
    throw new ApiError('invite_limit', `The workspace has ${MAX_OPEN_INVITE_COUNT} open invites`);
  }
  const invite = generateInvite(role, Date.now(), randomInt);
  await insertInvite(database, invite, admin);
  return invite;
}

export async function redeemInvite(pool: Pool, code: string, user: User): Promise<MembershipReply> {
  const invite = await findInvite(pool, code);
  if (!invite) throw new ApiError('invite_not_found', 'No invite has that code');
  if (isInviteExpired(invite, Date.now())) {
    throw new ApiError('invite_expired', 'The invite has expired');
  }

  return runWorkspaceWrite(pool, invite.workspace_id, async transaction => {
    const { database, workspaceId } = transaction;
    const isClaimed = await claimInvite(database, code, user.id);
    if (!isClaimed) throw new ApiError('invite_used', 'The invite was already used');
    await markRecordsChanged(transaction);
    return {
      workspace: await getWorkspace(database, workspaceId),
      member: await addMember(database, workspaceId, user, invite.role),
      asset_count: await getAssetCount(database, workspaceId),
    };
  });
}
