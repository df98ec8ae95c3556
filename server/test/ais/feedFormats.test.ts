import { createServer } from 'node:net';

import { addTagBlock, encodeSentence } from '@towboard/dev/ais/encodeNmea';
import { listenOnLoopback } from '@towboard/dev/listen';
import { buildVessel } from '@towboard/dev/testing/builders';
import { createAdmin } from '@towboard/dev/testing/TestClient';

import { startFeed } from '../../src/ais/feed';
import { calculateChecksum } from '../../src/ais/nmeaLine';
import { createLogger } from '../../src/logger';
import { setUpServer } from '../support';

const COORDINATE = { lat: 35.1, lon: -90.125 };
const TIMED_POSITION = { ...COORDINATE, reported_at: '2026-12-01T12:00:00.000Z' };
const EPOCH_SECONDS = 1_796_126_400;

const server = setUpServer();
let admin, vessel;

beforeAll(async () => {
  admin = await createAdmin(server.url);
});

beforeEach(async () => {
  [vessel] = await admin.createAssets([buildVessel()]);
});

function encodeReport(fields) {
  return encodeSentence({ mmsi: vessel.mmsi, ...COORDINATE, ...fields });
}

function buildJsonBody(fields) {
  return { positions: [{ mmsi: vessel.mmsi, ...TIMED_POSITION, ...fields }] };
}

async function sendOverTcp(body) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const receiver = await listenOnLoopback(createServer(socket => socket.end(`${text}\r\n`)));
  onTestFinished(() => receiver.stop());
  const logLines = [];
  const feed = startFeed({
    url: `tcp://127.0.0.1:${receiver.port}`,
    pool: server.pool,
    logger: createLogger({ write: line => logLines.push(line) }),
  });
  try {
    await expect.poll(() => logLines.join('')).toContain('closed the connection');
  } finally {
    await feed.stop();
  }
}

describe.each([
  ['HTTP', body => admin.postAisBody(body)],
  ['TCP', sendOverTcp],
])('over %s', (_transport, sendBody) => {
  it.each([
    [
      'a Coast Guard line that ends with its time',
      () => `${encodeReport()},d-085,S1020,t120000.00,T00.12,r09TEST01,${EPOCH_SECONDS}`,
    ],
    [
      'the newer of two Coast Guard lines that are out of order',
      () =>
        [
          `${encodeReport()},r09TEST01,${EPOCH_SECONDS}`,
          `${encodeReport({ lat: 35.3 })},r09TEST02,${EPOCH_SECONDS - 7200}`,
        ].join('\n'),
    ],
    [
      'a sentence after a Gatehouse line',
      () => `$PGHP,1,2026,12,1,12,0,0,0,999,,9990001,1,7D*56\n${encodeReport()}`,
    ],
    [
      'a tag group with its time on the previous line',
      () =>
        [
          addTagBlock(`g:1-2-42,s:TEST,c:${EPOCH_SECONDS}`, ''),
          addTagBlock('g:2-2-42', encodeReport()),
        ].join('\n'),
    ],
    [
      'a line with two tag blocks',
      () =>
        addTagBlock(
          's:rTEST01',
          addTagBlock(`c:${EPOCH_SECONDS},s:TEST-LOCK,n:17`, encodeReport()),
        ),
    ],
    [
      'the last report before one at 0, 0',
      () =>
        [
          addTagBlock(`c:${EPOCH_SECONDS}`, encodeReport()),
          addTagBlock(`c:${EPOCH_SECONDS + 10}`, encodeReport({ lat: 0, lon: 0 })),
        ].join('\n'),
    ],
    [
      'an AIS-catcher message with only rxtime',
      () => ({
        protocol: 'jsonaiscatcher',
        msgs: [{ rxtime: '20261201120000', nmea: [encodeReport()] }],
      }),
    ],
    ['JSON with numbers as strings', () => buildJsonBody({ lat: '35.1', lon: '-90.125' })],
    [
      'JSON with a space in reported_at',
      () => buildJsonBody({ reported_at: '2026-12-01 12:00:00Z' }),
    ],
    [
      'JSON with an offset without a colon',
      () => buildJsonBody({ reported_at: '2026-12-01T12:00:00+0000' }),
    ],
    ['JSON with Unix seconds', () => buildJsonBody({ reported_at: EPOCH_SECONDS })],
  ])('stores the position and time of %s', async (_description, buildBody) => {
    await sendBody(buildBody());

    expect(await admin.findPosition(vessel)).toMatchObject(TIMED_POSITION);
  });

  it('stores a sentence with an eighth field at its time of receipt', async () => {
    const fields = `AIVDM,1,1,1,,${encodeReport().split(',')[5]},0,0`;
    const sentAtMs = Date.now();

    await sendBody(`!${fields}*${calculateChecksum(fields)}`);

    const position = await admin.findPosition(vessel);
    expect(position).toMatchObject(COORDINATE);
    expect(Date.parse(position.reported_at)).toBeGreaterThanOrEqual(sentAtMs);
  });
});
