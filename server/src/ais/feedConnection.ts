import { connect } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';
import split from 'split2';

import { LINE_BREAK } from './nmea';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 30_000;
const LINE_LENGTH_LIMIT = { maxLength: 4096, skipOverflow: true };

interface FeedConnectionOptions {
  url: string;
  idleTimeoutMs: number;
  signal: AbortSignal;
  logger: Logger;
  onLine: (line: string) => void;
}

/** Resolves early, and without an error, when `signal` aborts. */
export async function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  await sleep(durationMs, undefined, { signal }).catch(() => undefined);
}

function readConnection({
  url,
  idleTimeoutMs,
  signal,
  onLine,
}: FeedConnectionOptions): Promise<void> {
  const { hostname, port } = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, '');
  const socket = connect({ host, port: Number(port), timeout: idleTimeoutMs });
  socket.on('timeout', () => socket.destroy(new Error(`No data for ${idleTimeoutMs} ms`)));
  const lines = split(LINE_BREAK, LINE_LENGTH_LIMIT);
  lines.on('data', (line: string) => {
    if (line.trim() !== '') onLine(line);
  });
  return pipeline(socket, lines, { signal });
}

/** Passes each line of the feed to `onLine`, and reconnects with backoff until `signal` aborts. */
export async function readFeedLines(options: FeedConnectionOptions): Promise<void> {
  const { signal, logger } = options;
  let delayMs = MIN_RECONNECT_DELAY_MS;

  function handleLine(line: string): void {
    delayMs = MIN_RECONNECT_DELAY_MS;
    options.onLine(line);
  }

  while (!signal.aborted) {
    try {
      await readConnection({ ...options, onLine: handleLine });
      logger.warn({ delay_ms: delayMs }, 'The AIS feed closed the connection');
    } catch (err) {
      if (!signal.aborted) logger.warn({ err, delay_ms: delayMs }, 'Lost the AIS feed');
    }
    await sleepUnlessAborted(delayMs, signal);
    delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
  }
}
