import { type Account, hasPermission, type Member, type Permission } from '@towboard/domain';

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

export function selectMember({ session }: RootState): Member | null {
  return session.status === 'signed_in' ? (session.account?.member ?? null) : null;
}

export function selectHasPermission(state: RootState, permission: Permission): boolean {
  const member = selectMember(state);
  if (!member) return false;
  // The synced record is newer than the one from sign-in.
  const { role } = state.cache.tables.members.get(member.user_id) ?? member;
  return hasPermission(role, permission);
}
