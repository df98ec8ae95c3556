import { type Account, hasPermission, type Member, type Permission } from '@towboard/domain';

import { formatPersonName } from '../../formatting';
import { createAppSelector } from '../createSelector';
import type { RootState } from '../types';
import type { Session } from './slice';

/** Identifies the user and the workspace that a cache and a queue belong to. */
export function getOwnerKey({ member }: Account): string | null {
  return member && `${member.workspace_id}/${encodeURIComponent(member.user_id)}`;
}

export const selectSession = createAppSelector(
  [state => state.session],
  ({ token, account }): Session | null => (token && account ? { token, account } : null),
);

export function selectUserId({ session }: RootState): string {
  return session.account?.user.id ?? '';
}

export function selectMember({ session }: RootState): Member | null {
  return session.status === 'signed_in' ? (session.account?.member ?? null) : null;
}

/** The member with its synced role, which is newer than the one from sign-in. */
export function selectSyncedMember(state: RootState): Member | null {
  const member = selectMember(state);
  return member && (state.cache.tables.members.get(member.user_id) ?? member);
}

export function selectMemberName(state: RootState, userId: string): string {
  const { members } = state.cache.tables;
  const member = members.get(userId);
  if (member) return formatPersonName(member);
  return members.size > 0 ? 'a former member' : 'a member';
}

export function selectHasPermission(state: RootState, permission: Permission): boolean {
  const member = selectSyncedMember(state);
  return member !== null && hasPermission(member.role, permission);
}
