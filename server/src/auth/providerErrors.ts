import { ResponseBodyError, WWWAuthenticateChallengeError } from 'openid-client';
import { z } from 'zod';

const MAX_DESCRIPTION_LENGTH = 500;
const REDACTION = '[redacted]';

/** An email address, or a token or ID: 20 or more characters that include a digit. */
const SENSITIVE_TEXT = /[^\s'"]+@[^\s'"]+|(?=[\w.~+/=-]*\d)[\w.~+/=-]{20,}/g;

const errorResponseSchema = z.object({
  error: z.string(),
  error_description: z.string().optional().catch(undefined),
});

type ErrorResponse = z.infer<typeof errorResponseSchema>;
type Secrets = (string | undefined)[];

export class ProviderError extends Error {
  override readonly name = 'ProviderError';
  readonly logFields: ErrorResponse;

  constructor(logFields: ErrorResponse) {
    super('OIDC_ISSUER sent an OAuth error response');
    this.logFields = logFields;
  }
}

function redactDescription(description: string, secrets: Secrets): string {
  let text = description;
  for (const secret of secrets) {
    if (secret) text = text.replaceAll(secret, REDACTION);
  }
  return text.replace(SENSITIVE_TEXT, REDACTION).slice(0, MAX_DESCRIPTION_LENGTH);
}

async function readErrorFields(error: unknown): Promise<unknown> {
  if (error instanceof ResponseBodyError) return error.cause;
  if (!(error instanceof WWWAuthenticateChallengeError)) return null;
  // A Bearer challenge has the fields as parameters. With a Basic challenge, they are in the body.
  const body: unknown = await error.response.json().catch(() => null);
  return { ...error.cause[0]?.parameters, ...Object(body) };
}

/** Resolves to null unless `error` carries an OAuth error response. */
export async function readProviderError(
  error: unknown,
  secrets: Secrets,
): Promise<ProviderError | null> {
  const { data } = errorResponseSchema.safeParse(await readErrorFields(error));
  if (!data) return null;
  return new ProviderError({
    error: data.error,
    error_description: data.error_description && redactDescription(data.error_description, secrets),
  });
}
