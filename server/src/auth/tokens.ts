import { hash, randomBytes } from 'node:crypto';

import type { Request } from 'express';

import { ApiError } from '../http/errors';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function getBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  return token;
}
