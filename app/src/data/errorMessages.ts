import type { ErrorCode } from '@towboard/domain';

import { RequestError } from './api/errors';

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

export class StorageWriteError extends UserFacingError {
  constructor(cause: unknown) {
    super('This phone couldn’t save that. Free up some storage and try again.', { cause });
  }
}

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  unauthenticated: 'Your sign-in wasn’t accepted. Sign in again.',
  forbidden: 'Your role doesn’t allow this.',
  not_a_member: 'You’re no longer a member of this workspace.',
  not_found: 'The server couldn’t find that.',
  invite_not_found: 'That code isn’t right. Check it and try again.',
  invite_used: 'That code was already used. Ask your admin for a new one.',
  invite_expired: 'That code has expired. Ask your admin for a new one.',
  invite_limit: 'Too many invites are open. Revoke some first.',
  last_admin: 'A workspace needs an admin. Make another member an admin first.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  unreadable: 'The server couldn’t read that.',
  invalid: 'The server couldn’t accept that.',
  too_large: 'That was too large for the server.',
};

export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (!(error instanceof RequestError)) return 'Something went wrong. Try again.';
  if (error.kind === 'timeout') return 'The signal is too weak: the server didn’t answer in time.';
  if (!error.code) return 'The server can’t be reached. Check your signal.';
  return MESSAGES_BY_CODE[error.code] ?? 'The server is having trouble. Try again soon.';
}
