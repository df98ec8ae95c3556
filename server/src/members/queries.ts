import { hasPermission, type Member, type Role, type User } from '@towboard/domain';

import { type Database, queryRows } from '../database';
import { ApiError } from '../http/errors';
import { deleteUnusedInvitesByCreator } from '../invites/queries';

export function listMembers(database: Database, workspaceId: string): Promise<Member[]> {
  return queryRows(
    database,
    'SELECT * FROM member_profiles WHERE workspace_id = $1 ORDER BY joined_at, id',
    [workspaceId],
  );
}

export async function addMember(
  database: Database,
  workspaceId: string,
  user: User,
  role: Role,
): Promise<Member> {
  const [member] = await queryRows<Omit<Member, 'name' | 'email'>>(
    database,
    `INSERT INTO members (workspace_id, user_id, role) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO NOTHING
     RETURNING *`,
    [workspaceId, user.id, role],
  );
  if (!member) throw new ApiError('already_a_member', 'The user already belongs to a workspace');
  return { ...member, name: user.name, email: user.email };
}

export async function updateMemberRole(
  database: Database,
  member: Member,
  role: Role,
): Promise<Member> {
  await database.query('UPDATE members SET role = $2 WHERE id = $1', [member.id, role]);
  if (!hasPermission(role, 'manageMembers')) await deleteUnusedInvitesByCreator(database, member);
  return { ...member, role };
}

export async function deleteMember(database: Database, member: Member): Promise<void> {
  await database.query('DELETE FROM members WHERE id = $1', [member.id]);
  await deleteUnusedInvitesByCreator(database, member);
}
