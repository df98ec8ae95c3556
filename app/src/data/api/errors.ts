import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode, ErrorReply } from '@towboard/domain';

/** `unreachable` covers a network error and any reply that is not the API's. */
export type RequestErrorKind = 'cancelled' | 'timeout' | 'unreachable' | 'api';

export class RequestError extends Error {
  readonly kind: RequestErrorKind;
  /** `code` and `status` are set when `kind` is `api`. */
  readonly code?: ErrorCode;
  readonly status?: number;

  constructor(
    kind: RequestErrorKind,
    message: string,
    reply?: { code: ErrorCode; status: number },
  ) {
    super(message);
    this.kind = kind;
    this.code = reply?.code;
    this.status = reply?.status;
  }
}

export function toRequestError(error: unknown): RequestError {
  if (isCancel(error)) return new RequestError('cancelled', 'The request was cancelled');
  if (!isAxiosError<Partial<ErrorReply> | null>(error)) {
    return new RequestError('unreachable', String(error));
  }
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') {
    return new RequestError('timeout', error.message);
  }
  const reply = error.response?.data?.error;
  if (!error.response || typeof reply?.code !== 'string') {
    return new RequestError('unreachable', error.message);
  }
  return new RequestError('api', reply.message, {
    code: reply.code,
    status: error.response.status,
  });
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
