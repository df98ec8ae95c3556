import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import tls from 'node:tls';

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

function startTestFeed(options) {
  const feed = startFeed({
    url: `tcp://127.0.0.1:${receiver.port}`,
    pool: server.pool,
    logger,
    flushIntervalMs: 20,
    ...options,
  });
  onTestFinished(() => feed.stop());
  return feed;
}

async function connectFeed(options) {
  const connectionCount = sockets.length;
  const feed = startTestFeed(options);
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

  sockets[0].write(encodeLine(31));

  await expect.poll(() => sockets.length).toBeGreaterThan(1);
});

it('does not apply the idle timeout between a greeting and the first report', async () => {
  await connectFeed({ idleTimeoutMs: 20 });
  sockets[0].write('Welcome\r\n');
  await sleep(150);

  sockets[0].write(encodeLine(31));

  await expect.poll(listStoredLatitudes).toEqual([31]);
});

it('reconnects after the start timeout', async () => {
  await connectFeed({ startTimeoutMs: 100 });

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

it('logs the rejected lines by reason, with a sample', async () => {
  await connectFeed();

  sockets[0].write(`noise\r\n${encodeLine(91)}${encodeLine(31).replace('!AI', '!BS')}`);

  await expect
    .poll(() => logLines.map(line => JSON.parse(line)))
    .toContainEqual(
      expect.objectContaining({
        rejected_count: 3,
        rejected_reasons: { unreadable: 1, invalid_position: 1, bad_checksum: 1 },
        rejected_sample: { reason: 'unreadable', input: 'noise' },
      }),
    );
});

describe('with a login line', () => {
  const loginLine = 'user=towboard,key=secret-key';

  it('sends it on every connection', async () => {
    await connectFeed({ loginLine });
    const [firstLogin] = await once(sockets[0], 'data');

    sockets[0].end();
    await expect.poll(() => sockets.length).toBe(2);
    const [secondLogin] = await once(sockets[1], 'data');

    expect([firstLogin, secondLogin].map(String)).toEqual(Array(2).fill(`${loginLine}\r\n`));
  });

  it.each([`Accepted ${loginLine}`, 'Trial of secret-key ends soon'])(
    'redacts it from the logged line "%s"',
    async line => {
      const feed = await connectFeed({ loginLine });

      sockets[0].end(`${line}\r\n${encodeLine(31)}`);
      await expect.poll(listStoredLatitudes).toEqual([31]);
      await feed.stop();

      expect(logLines.join('')).not.toContain('secret');
    },
  );
});

describe('over TLS', () => {
  const OPENSSL_ARGUMENTS =
    'req -x509 -newkey ed25519 -nodes -keyout - -subj /CN=feed -addext subjectAltName=IP:127.0.0.1';
  let pem, tlsReceiver, receivedText;

  beforeEach(async () => {
    pem = execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), { stdio: 'pipe' });
    receivedText = '';
    tlsReceiver = await listenOnLoopback(
      tls.createServer({ key: pem, cert: pem }, socket => {
        socket.on('error', () => socket.destroy());
        socket.on('data', chunk => {
          receivedText += chunk;
          socket.write(encodeLine(31));
        });
      }),
    );
  });

  afterEach(() => tlsReceiver.stop());

  it('logs in and reads when the certificate is trusted', async () => {
    // Node reads NODE_EXTRA_CA_CERTS only at process start, so the test passes `ca` instead.
    const { connect } = tls;
    const connectSpy = vi.spyOn(tls, 'connect');
    connectSpy.mockImplementation(options => connect({ ...options, ca: pem }));
    onTestFinished(() => connectSpy.mockRestore());

    startTestFeed({ url: `tls://127.0.0.1:${tlsReceiver.port}`, loginLine: 'secret-key' });

    await expect.poll(listStoredLatitudes).toEqual([31]);
    expect(receivedText).toBe('secret-key\r\n');
  });

  it('refuses an untrusted certificate without sending the login line', async () => {
    startTestFeed({ url: `tls://127.0.0.1:${tlsReceiver.port}`, loginLine: 'secret-key' });

    await expect.poll(() => logLines.join('')).toContain('DEPTH_ZERO_SELF_SIGNED_CERT');
    expect(receivedText).toBe('');
  });
});

describe('while a workspace row is locked', () => {
  let lockClient, otherAdmin, otherVessel;

  beforeEach(async () => {
    otherAdmin = await createAdmin(server.url);
    [otherVessel] = await otherAdmin.createAssets([buildVessel({ mmsi: vessel.mmsi })]);
    lockClient = await server.pool.connect();
    await lockClient.query('BEGIN');
    await lockClient.query('SELECT FROM workspaces WHERE id = $1 FOR UPDATE', [
      admin.member.workspace_id,
    ]);
  });

  afterEach(() => lockClient.release(true));

  async function connectFeedWithLockTimeout(lockTimeoutMs) {
    const url = new URL(server.settings.DATABASE_URL);
    url.searchParams.set('lock_timeout', lockTimeoutMs);
    const pool = createPool(url.href, logger);
    onTestFinished(() => pool.end());
    await connectFeed({ pool });
  }

  it("stores another workspace's reports during the lock wait", async () => {
    await connectFeedWithLockTimeout(60_000);

    for (const lat of [31, 32]) {
      sockets[0].write(encodeLine(lat));
      await expect.poll(() => otherAdmin.findPosition(otherVessel)).toMatchObject({ lat });
    }

    expect(await listStoredLatitudes()).toEqual([]);
  });

  it("returns 503 to the operator's post, and stores it in another workspace", async () => {
    await expect(admin.postAisBody(encodeLine(31))).rejects.toThrow('returned 503');

    expect(await otherAdmin.findPosition(otherVessel)).toMatchObject({ lat: 31 });
  });

  it('stores its reports after the lock is released', async () => {
    await connectFeedWithLockTimeout(50);
    sockets[0].write(encodeLine(31));
    await expect.poll(() => logLines.join('')).toContain('lock timeout');
    sockets[0].write(encodeLine(32));
    await expect.poll(() => otherAdmin.findPosition(otherVessel)).toMatchObject({ lat: 32 });

    await lockClient.query('ROLLBACK');

    await expect.poll(listStoredLatitudes).toEqual([31, 32]);
  });
});
