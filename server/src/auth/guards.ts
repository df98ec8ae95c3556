import type { Request } from 'express';

import type { Account, Member, Permission } from '@towboard/domain';

import type { Database } from '../database';
import { ApiError } from '../http/errors';
import { authorizeMember } from './authorization';
import { resumeSession } from './queries';
import { getBearerToken } from './tokens';

export async function requireAccount(database: Database, request: Request): Promise<Account> {
  const account = await resumeSession(database, getBearerToken(request));
  if (!account) throw new ApiError('unauthenticated', 'The session has ended');
  return account;
}

export async function requireMember(
  database: Database,
  request: Request,
  permission?: Permission,
): Promise<Member> {
  const { member } = await requireAccount(database, request);
  return authorizeMember(member, request, permission);
}
