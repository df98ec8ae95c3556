import { type DestinationStream, type Logger, pino } from 'pino';

import { ProviderError } from './auth/providerErrors';

/** An error's other properties can hold row values, request bodies or token claims. */
function serializeError(error: Error & { code?: string }): object {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
    ...(error instanceof ProviderError && error.logFields),
  };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
