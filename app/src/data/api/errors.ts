import { isAxiosError, isCancel } from 'axios';

import { ERROR_STATUSES, type ErrorCode, type ErrorReply } from '@towboard/domain';

/** `unreachable` covers a network error and any reply that is not the API's. */
type RequestErrorKind = 'cancelled' | 'timeout' | 'unreachable' | 'api';

export class RequestError extends Error {
  readonly kind: RequestErrorKind;
  /** Set when `kind` is `api`. */
  readonly code?: ErrorCode;

  constructor(kind: RequestErrorKind, message: string, code?: ErrorCode) {
    super(message);
    this.kind = kind;
    this.code = code;
  }
}

export function toRequestError(error: unknown): RequestError {
  if (isCancel(error)) return new RequestError('cancelled', 'The request was cancelled');
  const response = isAxiosError<Partial<ErrorReply> | null>(error) ? error.response : undefined;
  const reply = response?.data?.error;
  // A gateway's own JSON error has an unknown `code`, or another status for it.
  if (!reply || ERROR_STATUSES[reply.code] !== response.status) {
    return new RequestError('unreachable', String(error));
  }
  return new RequestError('api', reply.message, reply.code);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** Whether the request ended without a reply from the API. */
export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof RequestError && (error.kind === 'timeout' || error.kind === 'unreachable')
  );
}
