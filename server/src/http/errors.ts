import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import {
  describeValidationError,
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorReply,
} from '@towboard/domain';

import { isContentionError } from '../database';

/** `message` goes to the caller. `cause` goes only to the log. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError('invalid', describeValidationError(error));
  if (isContentionError(error)) {
    return new ApiError('unavailable', 'The database is busy; try again', { cause: error });
  }
  // Express and its body parsers mark the client's faults with a 4xx status.
  const { status, limit }: { status?: number; limit?: number } = Object(error);
  if (status === 413) return new ApiError('too_large', `The request body exceeds ${limit} bytes`);
  if (status === 400 || status === 415) {
    return new ApiError('unreadable', 'The request URL or body cannot be decoded');
  }
  return new ApiError('internal', 'The server failed to handle the request', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { code, message, cause } = toApiError(error);
    const status = ERROR_STATUSES[code];
    if (cause) logger[status >= 500 ? 'error' : 'warn']({ err: cause }, message);
    response.status(status).json({ error: { code, message } } satisfies ErrorReply);
  };
}
