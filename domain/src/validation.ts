import { z } from 'zod';

import { formatCount } from './formatting';
import { toTimestamp } from './time';

const MAX_EPOCH_MS = Date.UTC(9999, 11, 31);

/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed free text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatCount(maxLength)} characters`)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable character');
}

export const idSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(text => Date.parse(text))
  .pipe(z.number().min(0).max(MAX_EPOCH_MS))
  .transform(toTimestamp);

/** The fields that every change has, besides `entity`, `op` and `payload`. */
export const changeEnvelopeSchema = z.object({ id: idSchema, created_at: timestampSchema });

/** One line that names each invalid field. */
export function describeValidationError(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export type FieldErrors<Field extends string = string> = Partial<Record<Field, string>>;

/** The first message for each invalid top-level field. */
export function getFieldErrors(error: z.ZodError | undefined): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const { path, message } of error?.issues ?? []) {
    fieldErrors[String(path[0])] ??= message;
  }
  return fieldErrors;
}
