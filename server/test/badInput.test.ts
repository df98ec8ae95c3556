import { randomUUID } from 'node:crypto';

import {
  buildAssetCreate,
  buildAssetDelete,
  buildAssetUpdate,
  buildAssignment,
  buildBarge,
  buildPlacement,
  buildRelease,
  buildReport,
  buildThresholdUpdate,
  buildVessel,
  buildVoid,
} from '@towboard/dev/testing/builders';
import { buildSignInRequest, createAdmin, TestClient } from '@towboard/dev/testing/TestClient';
import { MAX_ASSET_COUNT } from '@towboard/domain';

import { setUpServer } from './support';

const BAD_VALUES = [
  undefined,
  null,
  true,
  -1,
  1.5,
  1e308,
  '',
  'a\0b',
  '\ud800',
  "'; --",
  'a'.repeat(5000),
  [],
  {},
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
];

const server = setUpServer();
let admin, barge, vessel;

beforeEach(async () => {
  admin = await createAdmin(server.url);
  [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
});

/** Copies of `value` with one field, at any depth, replaced by a bad value. */
function corruptFields(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, field]) =>
    [...BAD_VALUES, ...corruptFields(field)].map(badValue => ({ ...value, [key]: badValue })),
  );
}

it.each([
  ['POST /auth/session', buildSignInRequest({ sub: 'user' }), false],
  ['POST /workspaces', { name: 'Company' }, false],
  ['POST /invites/redeem', { code: 'AAAAAAAA' }, false],
  ['POST /invites', { role: 'crew' }, true],
  ['POST /changes', { changes: [] }, true],
  ['POST /feedback', { id: randomUUID(), body: 'Text' }, true],
  [
    'POST /module-interest',
    { id: randomUUID(), module: 'billing', contact_info: 'a@example.com' },
    true,
  ],
])(
  'returns no 5xx status for a malformed body at %s',
  async (route, validBody, needsMembership) => {
    const user = needsMembership ? admin : await new TestClient(server.url).signIn();

    const responses = await Promise.all(
      [undefined, [], ...corruptFields(validBody)].map(body => user.sendRequest(route, body)),
    );

    expect(
      responses.filter(response => response.status >= 500).map(response => response.config.data),
    ).toEqual([]);
  },
);

it('returns one result per malformed change', async () => {
  const validChanges = [
    buildAssetCreate(buildVessel({ name: 'Name', notes: 'Notes' })),
    buildAssetUpdate(vessel, { number: 'N-1', name: 'Name', mmsi: '368999999', notes: 'Notes' }),
    buildAssignment(barge, vessel),
    buildRelease(barge, vessel),
    buildPlacement(barge, { lat: 30, lon: -91 }),
    buildVoid(buildRelease(barge, vessel)),
    buildThresholdUpdate(30),
    buildAssetDelete(barge),
  ];
  const changes = validChanges.flatMap(valid =>
    corruptFields(valid).map(change =>
      change.id === valid.id ? { ...change, id: randomUUID() } : change,
    ),
  );

  expect(await admin.postChanges(changes)).toHaveLength(changes.length);
});

it('counts every malformed AIS report', async () => {
  const reports = corruptFields(buildReport(vessel));

  const counts = await admin.postReports(reports);

  expect(counts.stored_count + counts.ignored_count + counts.rejected_count).toBe(reports.length);
});

it('returns 404 with an error code for an unknown endpoint', async () => {
  expect(await admin.sendRequest('GET /no-such-endpoint')).toMatchObject({
    status: 404,
    data: { error: { code: expect.any(String) } },
  });
});

it('refuses an asset beyond the limit of the workspace', async () => {
  await server.pool.query('UPDATE workspaces SET asset_count = $2 WHERE id = $1', [
    admin.member.workspace_id,
    MAX_ASSET_COUNT - 1,
  ]);

  const results = await admin.postChanges([
    buildAssetCreate(buildBarge()),
    buildAssetCreate(buildBarge()),
  ]);

  expect(results).toMatchObject([{ status: 200 }, { status: 409, code: 'asset_limit' }]);
});
