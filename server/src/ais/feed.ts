import { randomUUID } from 'node:crypto';

import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { sleepUnlessAborted } from '../sleepUnlessAborted';
import { type FeedSource, readFeedLines } from './feedConnection';
import { acquireFeedLease, releaseFeedLease } from './feedLease';
import { FeedWriter } from './FeedWriter';
import { NmeaParser } from './nmea';
import { type IngestCounts, ReportBatch } from './ReportBatch';
import { addLine } from './requestBody';
import { trimBuffer } from './trimBuffer';

interface FeedOptions extends FeedSource {
  pool: Pool;
  logger: Logger;
  flushIntervalMs?: number;
  /** Applies to the lines that wait for the database, and to each workspace's queue. */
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
  pool,
  logger,
  flushIntervalMs = 1000,
  maxBufferedLineCount = 100_000,
  ...source
}: FeedOptions): RunningFeed {
  const processId = randomUUID();
  const abortController = new AbortController();
  const { signal } = abortController;
  const parser = new NmeaParser();
  const writer = new FeedWriter(pool, logger, maxBufferedLineCount);
  let buffer: { line: string; receivedAtMs: number }[] = [];
  let lastFlushMs = 0;

  function bufferLine(line: string): void {
    // A line in the same millisecond as the last batch would be mistaken for a repeat.
    buffer.push({ line, receivedAtMs: Math.max(Date.now(), lastFlushMs + 1) });
    buffer = trimBuffer(buffer, maxBufferedLineCount, logger);
  }

  /** Passes the buffered lines to `writer`. Returns their counts, unless it passed none. */
  async function flushBuffer(): Promise<IngestCounts | undefined> {
    if (buffer.length === 0) return undefined;
    const lines = buffer.splice(0);
    lastFlushMs = Date.now();
    try {
      const hasLease = await acquireFeedLease(pool, source.url, processId);
      // Parsed without the lease too, because `parser` carries times from line to line.
      const batch = new ReportBatch();
      for (const { line, receivedAtMs } of lines) addLine(batch, parser, line, receivedAtMs);
      return hasLease ? batch.getCounts(await writer.enqueueBatch(batch)) : undefined;
    } catch (err) {
      logger.error({ err }, 'Could not store a batch of the AIS feed; it will be retried');
      buffer = trimBuffer(lines.concat(buffer), maxBufferedLineCount, logger);
      return undefined;
    }
  }

  function logCounts(counts: IngestCounts | undefined): void {
    const storedCount = writer.takeStoredCount();
    if (!counts && storedCount === 0) return;
    logger.info({ ...counts, stored_count: storedCount }, 'Stored a batch of the AIS feed');
  }

  async function flushUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      const counts = await flushBuffer();
      void writer.writeQueues();
      await sleepUnlessAborted(flushIntervalMs, signal);
      logCounts(counts);
    }
  }

  const tasks = [
    readFeedLines({ ...source, signal, logger, onLine: bufferLine }),
    flushUntilAborted(),
  ];

  return {
    async stop() {
      abortController.abort();
      await Promise.all(tasks);
      await writer.writeQueues();
      const counts = await flushBuffer();
      await writer.writeQueues();
      logCounts(counts);
      await releaseFeedLease(pool, processId).catch((err: unknown) => {
        logger.warn({ err }, 'Could not release the AIS feed lease; it will expire');
      });
    },
  };
}
