import { z } from 'zod';

import { type Role, ROLES } from './permissions';
import type { Timestamp } from './time';
import { createTextSchema } from './validation';

export const MIN_STALE_MINUTES = 5;
export const MAX_STALE_MINUTES = 120;
export const DEFAULT_STALE_MINUTES = 15;

export interface Workspace {
  id: string;
  name: string;
  stale_minutes: number;
  created_at: Timestamp;
}

export interface User {
  id: string;
  name: string | null;
  email: string | null;
}

export interface Member {
  id: string;
  workspace_id: string;
  user_id: string;
  role: Role;
  name: string | null;
  email: string | null;
  joined_at: Timestamp;
}

export const newWorkspaceSchema = z.object({
  name: createTextSchema(80).min(2, 'Use at least 2 characters'),
});

export const memberUpdateSchema = z.object({ role: z.enum(ROLES) });

export const staleMinutesSchema = z.int().min(MIN_STALE_MINUTES).max(MAX_STALE_MINUTES);

export function isLastAdmin(member: Member, members: readonly Member[]): boolean {
  return member.role === 'admin' && members.filter(({ role }) => role === 'admin').length === 1;
}

/** The last admin may leave only when no member and no asset would be left without an admin. */
export function canLeaveWorkspace(
  member: Member,
  members: readonly Member[],
  assetCount: number,
): boolean {
  return !isLastAdmin(member, members) || (members.length === 1 && assetCount === 0);
}
