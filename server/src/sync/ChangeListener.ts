import { EventEmitter, once } from 'node:events';

import type { Logger } from 'pino';

import { createClient } from '../database';
import { sleepUnlessAborted } from '../sleepUnlessAborted';
import { CHANGE_CHANNEL } from '../workspaces/queries';

const RECONNECT_DELAY_MS = 1000;
const STOP_EVENT = 'stop';

/** Receives the change notifications of all server processes on one database connection. */
export class ChangeListener {
  /** Emits each new version under its workspace's id. */
  private readonly events = new EventEmitter().setMaxListeners(0);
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
    this.events.emit(STOP_EVENT);
    await this.completion;
  }

  /**
   * Calls `onWake` for a version after `since`, and at `stop`. Returns the function to unsubscribe.
   */
  subscribe(workspaceId: string, since: number, onWake: () => void): () => void {
    function handleVersion(version: number): void {
      if (version > since) onWake();
    }

    this.events.on(workspaceId, handleVersion).on(STOP_EVENT, onWake);
    return () => this.events.off(workspaceId, handleVersion).off(STOP_EVENT, onWake);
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
        this.events.emit(workspaceId, Number(version));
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
