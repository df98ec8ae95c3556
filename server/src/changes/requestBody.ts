import { z } from 'zod';

import { MAX_CHANGES_PER_REQUEST, parseChange, type ParsedChange } from '@towboard/domain';

import { ApiError } from '../http/errors';

const bodySchema = z.object({ changes: z.array(z.unknown()) });

/** Validates each change separately, so that a malformed one does not block the rest. */
export function parseChangesBody(body: unknown): ParsedChange[] {
  const { changes } = bodySchema.parse(body);
  if (changes.length > MAX_CHANGES_PER_REQUEST) {
    throw new ApiError('too_large', `changes: More than ${MAX_CHANGES_PER_REQUEST} items`);
  }
  return changes.map(parseChange);
}
