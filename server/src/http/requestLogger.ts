import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL, a header or the caller's address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const record = {
        method: request.method,
        route: request.route?.path ?? null,
        status: response.statusCode,
        duration_ms: Math.round(performance.now() - startTime),
      };
      logger.info(record, 'Handled a request');
    });
    next();
  };
}
