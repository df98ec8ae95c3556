import { z } from 'zod';

export const MAX_PAGE_SIZE = 2000;

export const integerParameterSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected an integer')
  .transform(Number);

/** An empty query parameter, as in `?since=&cursor=`, means the same as an absent one. */
export function omitEmptyParameter(value: unknown): unknown {
  return value === '' ? undefined : value;
}

export function createLimitSchema(defaultLimit: number): z.ZodType<number> {
  return z.preprocess(
    omitEmptyParameter,
    integerParameterSchema.pipe(z.number().min(1).max(MAX_PAGE_SIZE)).default(defaultLimit),
  );
}
