import type { Request } from 'express';

import { hasPermission, type Member, type Permission, WORKSPACE_HEADER } from '@towboard/domain';

import { ApiError } from '../http/errors';

export function authorizeMember(
  member: Member | null,
  request: Request,
  permission?: Permission,
): Member {
  // A user who moved to another workspace may still have a phone with the old one's queue.
  const expectedWorkspaceId = request.get(WORKSPACE_HEADER) ?? member?.workspace_id;
  if (!member || member.workspace_id !== expectedWorkspaceId) {
    throw new ApiError('not_a_member', 'The user is not a member of the workspace');
  }
  if (permission && !hasPermission(member.role, permission)) {
    throw new ApiError(
      'forbidden',
      `The role "${member.role}" lacks the permission "${permission}"`,
    );
  }
  return member;
}
