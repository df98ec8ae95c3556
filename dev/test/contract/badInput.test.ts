import { gzipSync } from 'node:zlib';

import { MAX_BODY_BYTES } from '@towboard/domain';

import { buildAssetUpdate, buildVessel } from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

describeContract(backend => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
  });

  it.each([
    'since=abc',
    'since=-1',
    'since=99999999999999999999',
    'since=1&since=2',
    'limit=0',
    'limit=2001',
    'cursor=abc',
    'cursor=%00',
    'cursor=barge.x.1.2.3',
  ])('refuses GET /sync?%s', async query => {
    expect((await admin.sendRequest(`GET /sync?${query}`)).status).toBe(422);
  });

  it.each([
    { asset_id: undefined },
    { asset_id: 'abc' },
    { cursor: '\0' },
    { limit: 0 },
    { limit: 2001 },
  ])('refuses GET /moves with %j', async invalidParameters => {
    const params = { asset_id: buildVessel().id, ...invalidParameters };

    expect((await admin.sendRequest('GET /moves', undefined, { params })).status).toBe(422);
  });

  it.each([
    ['DELETE /members/not-a-uuid', 404],
    ['DELETE /members/%00', 404],
    ['DELETE /members/%E0%A4%A', 400],
    ['DELETE /module-interest/%00', 422],
  ])('answers %s with %d', async (route, status) => {
    expect(await admin.sendRequest(route)).toMatchObject({
      status,
      data: { error: { code: expect.any(String) } },
    });
  });

  it.each([
    ['truncated JSON', Buffer.from('{"changes": ['), {}, 400],
    ['a body that is not gzip', Buffer.from('{}'), { 'Content-Encoding': 'gzip' }, 400],
    ['a body over 5 MB', Buffer.alloc(MAX_BODY_BYTES + 1, ' '), {}, 413],
    [
      'a body that expands to over 5 MB',
      gzipSync(Buffer.alloc(MAX_BODY_BYTES + 1, ' ')),
      { 'Content-Encoding': 'gzip' },
      413,
    ],
  ])('refuses %s', async (_description, body, headers, expectedStatus) => {
    const response = await admin.sendRequest('POST /changes', body, {
      headers: { ...JSON_HEADERS, ...headers },
    });

    expect(response.status).toBe(expectedStatus);
  });

  it('stores text with quotes and backslashes unchanged', async () => {
    const [vessel] = await admin.createAssets([buildVessel()]);
    const notes = `O'Neil said "\\u0000 {a,b}"; -- $1 🌽`;

    await admin.applyChanges([buildAssetUpdate(vessel, { notes })]);

    expect((await admin.getPage()).assets[0].notes).toBe(notes);
  });
});
