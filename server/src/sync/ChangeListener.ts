import { once } from 'node:events';

import type { Logger } from 'pino';

import { createClient } from '../database';
import { sleepUnlessAborted } from '../sleepUnlessAborted';

/** Database triggers notify this channel with a workspace's id and version, separated by a space. */
const CHANGE_CHANNEL = 'workspace_changes';
const RECONNECT_DELAY_MS = 1000;
interface Subscriber {
  since: number;
  onWake: () => void;
}

/** Receives the change notifications of all server processes on one database connection. */
export class ChangeListener {
  private readonly subscribersByWorkspace = new Map<string, Set<Subscriber>>();
  private readonly abortController = new AbortController();
  private completion: Promise<void> | undefined;

  get isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  /** Resolves once it listens. It reconnects by itself, and misses notifications meanwhile. */
  start(databaseUrl: string, logger: Logger): Promise<void> {
    return new Promise(resolve => {
      this.completion = this.listenUntilStopped(databaseUrl, logger, resolve);
    });
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    for (const workspaceId of this.subscribersByWorkspace.keys()) {
      this.wakeSubscribers(workspaceId, Infinity);
    }
    await this.completion;
  }

  /**
   * Calls `onWake` for a version after `since`, and at `stop`. Returns the function to unsubscribe.
   */
  subscribe(workspaceId: string, since: number, onWake: () => void): () => void {
    const subscriber = { since, onWake };
    const subscribers = this.subscribersByWorkspace.get(workspaceId) ?? new Set();
    this.subscribersByWorkspace.set(workspaceId, subscribers.add(subscriber));
    return () => subscribers.delete(subscriber);
  }

  private wakeSubscribers(workspaceId: string, version: number): void {
    for (const { since, onWake } of this.subscribersByWorkspace.get(workspaceId) ?? []) {
      if (version > since) onWake();
    }
  }

  private async listenUntilStopped(
    databaseUrl: string,
    logger: Logger,
    onListening: () => void,
  ): Promise<void> {
    const { signal } = this.abortController;
    while (!signal.aborted) {
      const client = createClient(databaseUrl);
      // A lost connection can emit a second error, which would otherwise crash the process.
      client.on('error', () => undefined);
      client.on('notification', ({ payload = '' }) => {
        const [workspaceId = '', version] = payload.split(' ');
        this.wakeSubscribers(workspaceId, Number(version));
      });
      try {
        await client.connect();
        await client.query(`LISTEN ${CHANGE_CHANNEL}`);
        onListening();
        await once(client, 'end', { signal });
      } catch (err) {
        if (!signal.aborted) logger.warn({ err }, 'Lost the connection for change notifications');
      }
      await client.end();
      await sleepUnlessAborted(RECONNECT_DELAY_MS, signal);
    }
  }
}
