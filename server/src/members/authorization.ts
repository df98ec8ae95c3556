import type { Request } from 'express';

import { canLeaveWorkspace, isLastAdmin, type Member, type Role } from '@towboard/domain';

import { authorizeMember } from '../auth/authorization';
import { ApiError } from '../http/errors';

type MemberRequest = Request<{ id: string }>;

function getTargetMember(request: MemberRequest, members: readonly Member[]): Member {
  const member = members.find(({ id }) => id === request.params.id.toLowerCase());
  if (!member) throw new ApiError('not_found', 'The workspace has no member with that id');
  return member;
}

/**
 * Throws when `admin` was demoted or removed after `request` was authenticated, so that it cannot
 * restore their role. `members` must be read under the workspace's lock.
 */
export function reauthorizeAdmin(
  request: Request,
  admin: Member,
  members: readonly Member[],
): void {
  authorizeMember(members.find(({ id }) => id === admin.id) ?? null, request, 'manageMembers');
}

/** Returns the member of `request.params.id`, or throws when they cannot be given `role`. */
export function authorizeRoleChange(
  request: MemberRequest,
  members: readonly Member[],
  role: Role,
): Member {
  const member = getTargetMember(request, members);
  if (role !== 'admin' && isLastAdmin(member, members)) {
    throw new ApiError('last_admin', 'The last admin cannot be demoted');
  }
  return member;
}

/** Returns the member of `request.params.id`, or throws when `caller` cannot remove them. */
export function authorizeRemoval(
  request: MemberRequest,
  caller: Member,
  members: readonly Member[],
  assetCount: number,
): Member {
  const member = getTargetMember(request, members);
  const isLeaving = member.id === caller.id;
  if (!isLeaving) authorizeMember(caller, request, 'manageMembers');
  if (isLeaving ? !canLeaveWorkspace(member, members, assetCount) : isLastAdmin(member, members)) {
    throw new ApiError('last_admin', 'The last admin cannot be removed');
  }
  return member;
}
