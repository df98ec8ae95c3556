import net from 'node:net';
import { pipeline } from 'node:stream/promises';
import tls from 'node:tls';

import type { Logger } from 'pino';
import split from 'split2';

import { sleepUnlessAborted } from '../sleepUnlessAborted';
import { LINE_BREAK } from './requestBody';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 30_000;
const LINE_LENGTH_LIMIT = { maxLength: 4096, skipOverflow: true };

/** A vendor's greeting or refusal does not match, so it does not count as a working feed. */
const DATA_LINE = /VD[MO],|"mmsi"/;
const NMEA_CHECKSUM = /\*[\dA-F]{2}\b/i;
const WORD = /\w+/g;

export interface FeedSource {
  url: string;
  /** Sent after each connection opens. */
  loginLine?: string;
  /** The silence allowed before a connection's first report. */
  startTimeoutMs?: number;
  idleTimeoutMs?: number;
}

interface FeedConnectionOptions extends FeedSource {
  signal: AbortSignal;
  logger: Logger;
  onLine: (line: string) => void;
}

function openSocket(url: string): net.Socket {
  const { protocol, hostname, port } = new URL(url);
  const address = { host: hostname.replace(/^\[|\]$/g, ''), port: Number(port) };
  if (protocol === 'tcp:') return net.connect(address);
  // tls.connect sends no server name by default, and refuses an IP address as one.
  return tls.connect({ ...address, servername: net.isIP(address.host) ? undefined : address.host });
}

/** A vendor's greeting or refusal may quote `loginLine`, and is logged as a rejected sample. */
function redactLogin(line: string, loginLine: string): string {
  const text = line.replaceAll(loginLine, '***');
  if (NMEA_CHECKSUM.test(text) || DATA_LINE.test(text)) return text;
  const loginWords = new Set(loginLine.match(WORD));
  return text.replace(WORD, word => (loginWords.has(word) ? '***' : word));
}

function readConnection({
  url,
  loginLine,
  startTimeoutMs = 180_000,
  idleTimeoutMs = 60_000,
  signal,
  onLine,
}: FeedConnectionOptions): Promise<void> {
  const socket = openSocket(url).setTimeout(startTimeoutMs);
  socket.on('timeout', () => socket.destroy(new Error(`No data for ${socket.timeout} ms`)));
  if (loginLine) socket.write(`${loginLine}\r\n`);
  const lines = split(LINE_BREAK, LINE_LENGTH_LIMIT);
  lines.on('data', (line: string) => {
    if (socket.timeout !== idleTimeoutMs && DATA_LINE.test(line)) socket.setTimeout(idleTimeoutMs);
    if (line.trim() !== '') onLine(loginLine ? redactLogin(line, loginLine) : line);
  });
  return pipeline(socket, lines, { signal });
}

/** Passes each line of the feed to `onLine`, and reconnects with backoff until `signal` aborts. */
export async function readFeedLines(options: FeedConnectionOptions): Promise<void> {
  const { signal, logger } = options;
  let delayMs = MIN_RECONNECT_DELAY_MS;

  function handleLine(line: string): void {
    if (DATA_LINE.test(line)) delayMs = MIN_RECONNECT_DELAY_MS;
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
