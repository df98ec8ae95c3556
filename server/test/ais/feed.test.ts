import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { addTagBlock, encodeSentence } from '@towboard/dev/ais/encodeNmea';
import { listenOnLoopback } from '@towboard/dev/listen';
import { buildReport, buildVessel } from '@towboard/dev/testing/builders';
import { createAdmin } from '@towboard/dev/testing/TestClient';
import { startDatabaseLink } from '@towboard/dev/testing/testServer';

import { startFeed } from '../../src/ais/feed';
import { createPool } from '../../src/database';
import { createLogger } from '../../src/logger';
import { setUpServer } from '../support';

const server = setUpServer();
let admin, vessel, receiver, sockets, logLines, logger;

beforeEach(async () => {
  admin = await createAdmin(server.url);
  [vessel] = await admin.createAssets([buildVessel()]);
  sockets = [];
  logLines = [];
  logger = createLogger({ write: line => logLines.push(line) });
  receiver = await listenOnLoopback(
    createServer({ noDelay: true }, socket =>
      sockets.push(socket.on('error', () => socket.destroy())),
    ),
  );
});

afterEach(() => receiver.stop());

async function connectFeed(options) {
  const connectionCount = sockets.length;
  const feed = startFeed({
    url: `tcp://127.0.0.1:${receiver.port}`,
    pool: server.pool,
    logger,
    flushIntervalMs: 20,
    ...options,
  });
  onTestFinished(() => feed.stop());
  await expect.poll(() => sockets.length).toBeGreaterThan(connectionCount);
  return feed;
}

async function connectFeedWithoutDatabase(options) {
  const databaseLink = await startDatabaseLink(server.settings.DATABASE_URL);
  const pool = createPool(databaseLink.url, logger);
  onTestFinished(() => Promise.all([pool.end(), databaseLink.stop()]));
  databaseLink.setConnected(false);
  await connectFeed({ pool, ...options });
  return databaseLink;
}

function encodeLine(lat) {
  return `${encodeSentence(buildReport(vessel, { lat }))}\r\n`;
}

async function listStoredLatitudes() {
  const { rows } = await server.pool.query(
    'SELECT lat FROM positions WHERE asset_id = $1 ORDER BY reported_at',
    [vessel.id],
  );
  return rows.map(row => row.lat);
}

it('joins a sentence that is split across packets', async () => {
  await connectFeed();

  for (const packet of encodeLine(31).match(/.{1,7}/gs)) {
    sockets[0].write(packet);
    await sleep(2);
  }

  await expect.poll(listStoredLatitudes).toEqual([31]);
});

it('reads the line after a megabyte without a line break', async () => {
  await connectFeed();

  sockets[0].write(`${'x'.repeat(1e6)}\n${encodeLine(31)}`);

  await expect.poll(listStoredLatitudes).toEqual([31]);
});

it('reconnects when the feed closes the connection', async () => {
  await connectFeed();

  sockets[0].end(encodeLine(31));
  await expect.poll(() => sockets.length).toBe(2);
  sockets[1].write(encodeLine(32));

  await expect.poll(listStoredLatitudes).toEqual([31, 32]);
});

it('reconnects after the idle timeout', async () => {
  await connectFeed({ idleTimeoutMs: 100 });

  await expect.poll(() => sockets.length).toBeGreaterThan(1);
});

it('doubles the delay between failed connections', async () => {
  await connectFeed();

  await receiver.stop();

  await expect
    .poll(() => logLines.slice(0, 3).map(line => JSON.parse(line).delay_ms))
    .toEqual([250, 500, 1000]);
});

it('stores the reports that arrived while the database was unavailable', async () => {
  const databaseLink = await connectFeedWithoutDatabase();
  sockets[0].write(encodeLine(31));
  await expect.poll(() => logLines.join('')).toContain('will be retried');

  databaseLink.setConnected(true);

  await expect.poll(listStoredLatitudes).toEqual([31]);
});

it('keeps only the newest reports when its buffer is full', async () => {
  const databaseLink = await connectFeedWithoutDatabase({ maxBufferedLineCount: 10 });
  sockets[0].write(
    Array.from({ length: 80 }, (_, index) =>
      addTagBlock(`c:${1_700_000_000 + index}`, encodeLine(index)),
    ).join(''),
  );
  await expect.poll(() => logLines.join('')).toContain('will be retried');

  databaseLink.setConnected(true);

  await expect.poll(listStoredLatitudes).toContain(79);
  expect((await listStoredLatitudes()).length).toBeLessThanOrEqual(10);
});

it('stores a report once when two processes receive it at different times', async () => {
  await connectFeed();
  const secondFeed = await connectFeed();
  sockets[0].write(encodeLine(31));
  await expect.poll(listStoredLatitudes).toEqual([31]);

  sockets[1].end(encodeLine(31));
  await expect.poll(() => logLines.join('')).toContain('closed the connection');
  await secondFeed.stop();

  expect(await listStoredLatitudes()).toEqual([31]);
});

it('fails over to the second process when the first stops', async () => {
  const firstFeed = await connectFeed();
  await connectFeed();
  sockets[0].write(encodeLine(31));
  await expect.poll(listStoredLatitudes).toEqual([31]);

  await firstFeed.stop();
  sockets[1].write(encodeLine(32));

  await expect.poll(listStoredLatitudes).toEqual([31, 32]);
});
