import type { Request } from 'express';

import { hasPermission, type Member, type Permission, WORKSPACE_HEADER } from '@towboard/domain';

import { ApiError } from '../http/errors';

export function authorizeMember(
  member: Member | null,
  request: Request,
  permission?: Permission,
): Member {
  // The header stops a queue from the user's previous workspace from being applied to this one.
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
