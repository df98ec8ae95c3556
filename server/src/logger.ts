import { type DestinationStream, type Logger, pino } from 'pino';

/** An error's other properties can hold row values, request bodies or token claims. */
function serializeError(error: Error & { code?: string; logFields?: object }): object {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
    ...error.logFields,
  };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
