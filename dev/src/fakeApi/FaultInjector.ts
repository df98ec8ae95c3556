import { setTimeout as sleep } from 'node:timers/promises';

import type { Request, RequestHandler } from 'express';

import type { ErrorCode } from '@towboard/domain';
import { ApiError } from '@towboard/server/http/errors';

export type Fault =
  | { kind: 'delay'; durationMs: number }
  /** Holds the request until `releaseRequests` is called. */
  | { kind: 'hold' }
  /** Leaves the connection open, and never handles the request. */
  | { kind: 'never_reply' }
  /** Answers in place of the API, as a proxy or a firewall does. */
  | { kind: 'gateway_error'; status: number; body: object }
  | { kind: 'refuse'; code: ErrorCode }
  /** Closes the connection before the request is handled. */
  | { kind: 'disconnect' }
  /** Handles the request, and closes the connection instead of replying. */
  | { kind: 'lose_reply' }
  | { kind: 'captive_portal' };

/** A route is a method and a path, such as "POST /changes". */
export class FaultInjector {
  readonly requests: (Pick<Request, 'query' | 'body'> & { route: string })[] = [];
  private readonly faultsByRoute = new Map<string, Fault>();
  private readonly heldRequests = new Set<() => void>();

  /** The route "*" stands for every route. */
  setFault(route: string, fault: Fault): void {
    this.faultsByRoute.set(route, fault);
  }

  clearFaults(): void {
    this.faultsByRoute.clear();
    this.releaseRequests();
  }

  countHeldRequests(): number {
    return this.heldRequests.size;
  }

  releaseRequests(): void {
    for (const resume of this.heldRequests) resume();
    this.heldRequests.clear();
  }

  createMiddleware(): RequestHandler {
    return async (request, response, next) => {
      const route = `${request.method} ${request.path}`;
      this.requests.push({ route, query: request.query, body: request.body });
      const fault = this.faultsByRoute.get(route) ?? this.faultsByRoute.get('*');
      if (!fault) return next();
      switch (fault.kind) {
        case 'refuse':
          throw new ApiError(fault.code, 'Refused by the fake API');
        case 'never_reply':
          return;
        case 'gateway_error':
          response.status(fault.status).json(fault.body);
          return;
        case 'disconnect':
          request.socket.destroy();
          return;
        case 'captive_portal':
          response.send('<!doctype html><title>Wi-Fi sign-in</title>');
          return;
        case 'hold':
          this.heldRequests.add(next);
          response.on('close', () => this.heldRequests.delete(next));
          return;
        case 'lose_reply':
          response.json = () => response.destroy();
          break;
        case 'delay':
          await sleep(fault.durationMs);
      }
      next();
    };
  }
}
