import { randomUUID } from 'node:crypto';

import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { readFeedLines, sleepUnlessAborted } from './feedConnection';
import { acquireFeedLease, releaseFeedLease } from './feedLease';
import { ingestReports } from './ingest';
import { parseNmeaLine, type ParseResult } from './nmea';

interface FeedOptions {
  url: string;
  pool: Pool;
  logger: Logger;
  flushIntervalMs?: number;
  idleTimeoutMs?: number;
  /** Beyond this, the older half of the buffer is dropped. */
  maxBufferedLineCount?: number;
}

export interface RunningFeed {
  stop(): Promise<void>;
}

/**
 * Reads an NMEA feed and stores its reports in batches. Every process reads, but only the holder
 * of the lease stores: a line without a timestamp gets a different time in each process, so the
 * database could not recognize it as a repeat.
 */
export function startFeed({
  url,
  pool,
  logger,
  flushIntervalMs = 1000,
  idleTimeoutMs = 60_000,
  maxBufferedLineCount = 100_000,
}: FeedOptions): RunningFeed {
  const processId = randomUUID();
  const abortController = new AbortController();
  const { signal } = abortController;
  let buffer: ParseResult[] = [];
  let lastFlushMs = 0;

  function trimBuffer(): void {
    if (buffer.length <= maxBufferedLineCount) return;
    const droppedCount = buffer.length - Math.ceil(maxBufferedLineCount / 2);
    buffer = buffer.slice(droppedCount);
    logger.warn(
      { dropped_count: droppedCount },
      'The AIS buffer is full; dropped its oldest lines',
    );
  }

  function bufferLine(line: string): void {
    // A line in the same millisecond as the last batch would be mistaken for a repeat.
    buffer.push(parseNmeaLine(line, Math.max(Date.now(), lastFlushMs + 1)));
    trimBuffer();
  }

  async function flushBuffer(): Promise<void> {
    if (buffer.length === 0) return;
    const batch = buffer;
    buffer = [];
    lastFlushMs = Date.now();
    try {
      if (await acquireFeedLease(pool, url, processId)) {
        logger.info(
          await ingestReports(pool, batch, lastFlushMs),
          'Stored a batch of the AIS feed',
        );
      }
    } catch (err) {
      logger.error({ err }, 'Could not store a batch of the AIS feed; it will be retried');
      buffer = batch.concat(buffer);
      trimBuffer();
    }
  }

  async function flushUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await flushBuffer();
      await sleepUnlessAborted(flushIntervalMs, signal);
    }
  }

  const tasks = [
    readFeedLines({ url, idleTimeoutMs, signal, logger, onLine: bufferLine }),
    flushUntilAborted(),
  ];

  return {
    async stop() {
      abortController.abort();
      await Promise.all(tasks);
      await flushBuffer();
      await releaseFeedLease(pool, processId).catch((err: unknown) => {
        logger.warn({ err }, 'Could not release the AIS feed lease; it will expire');
      });
    },
  };
}
