import { z } from 'zod';

import { type Role, ROLES } from './permissions';
import { DAY_MS, type Timestamp, toTimestamp } from './time';
import { createTextSchema } from './validation';

/** Omits the look-alikes 0, O, 1, I and L. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;

export interface Invite {
  code: string;
  role: Role;
  expires_at: Timestamp;
}

export interface StoredInvite extends Invite {
  workspace_id: string;
  used_by: string | null;
}

export const newInviteSchema = z.object({ role: z.enum(ROLES) });

export const inviteCodeSchema = createTextSchema(40)
  .min(1, 'Enter the invite code')
  .transform(code => code.replace(/[\s-]/g, '').toUpperCase());

export const inviteRedemptionSchema = z.object({ code: inviteCodeSchema });

/** `getRandomInteger` returns an integer from 0 up to, and excluding, its argument. */
export function generateInvite(
  role: Role,
  nowMs: number,
  getRandomInteger: (upperBound: number) => number,
): Invite {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomInteger(INVITE_CODE_ALPHABET.length)),
  );
  return {
    code: characters.join(''),
    role,
    expires_at: toTimestamp(nowMs + INVITE_LIFETIME_DAYS * DAY_MS),
  };
}

export function isInviteExpired(invite: StoredInvite, nowMs: number): boolean {
  return invite.used_by === null && Date.parse(invite.expires_at) <= nowMs;
}
