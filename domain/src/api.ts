import { z } from 'zod';

import { createTextSchema } from './validation';
import type { Member, User, Workspace } from './workspaces';

export const MAX_BODY_BYTES = 5 * 1024 * 1024;

/** Names the workspace that the caller's cache and queue belong to. */
export const WORKSPACE_HEADER = 'X-Workspace-Id';

export const ERROR_STATUSES = {
  unreadable: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_a_member: 403,
  not_found: 404,
  invite_not_found: 404,
  invite_used: 409,
  invite_expired: 409,
  invite_limit: 409,
  already_a_member: 409,
  last_admin: 409,
  resync_required: 409,
  duplicate_number: 409,
  duplicate_mmsi: 409,
  asset_deleted: 409,
  asset_not_found: 409,
  asset_limit: 409,
  move_not_found: 409,
  duplicate_name: 409,
  facility_not_found: 409,
  facility_limit: 409,
  superseded: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorReply {
  error: { code: ErrorCode; message: string };
}

/** Info.plist and android/app/build.gradle register this scheme, for any host and path. */
export const REDIRECT_SCHEME = 'com.towboard.app';

export const DEFAULT_REDIRECT_URI = `${REDIRECT_SCHEME}:/oauth/callback`;

export interface AuthConfig {
  issuer: string;
  client_id: string;
  authorization_endpoint: string;
  scope: string;
  /** A server of release 1.0.0 omits it. */
  redirect_uri?: string;
}

export const signInRequestSchema = z.object({
  code: createTextSchema(4096).min(1),
  code_verifier: createTextSchema(128).min(1),
  redirect_uri: createTextSchema(2048).pipe(z.url()),
  nonce: createTextSchema(256).min(1),
});

export type SignInRequest = z.infer<typeof signInRequestSchema>;

export interface Account {
  user: User;
  member: Member | null;
}

interface FleetSize {
  /** Lets the first sync's progress start at "0 of y" before a page has arrived. */
  asset_count: number;
}

export interface SessionReply extends Account, FleetSize {
  token: string;
}

export interface MembershipReply extends FleetSize {
  workspace: Workspace;
  member: Member;
}

export interface VersionReply {
  version: number;
}
