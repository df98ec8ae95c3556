import { randomUUID } from 'node:crypto';

import {
  buildAssetCreate,
  buildAssetDelete,
  buildAssetUpdate,
  buildAssignment,
  buildBarge,
  buildFacility,
  buildFacilityCreate,
  buildFacilityDelete,
  buildFacilityUpdate,
  buildRelease,
  buildThresholdUpdate,
  buildVessel,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

const EVERYONE = ['admin', 'dispatcher', 'crew'];
const EDITORS = ['admin', 'dispatcher'];
const ADMINS = ['admin'];

describeContract(backend => {
  let admin, colleague, barge, vessel, facility;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    colleague = await admin.addMember('crew');
    [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
    facility = buildFacility();
    await admin.applyChanges([buildFacilityCreate(facility)]);
  });

  describe.each([
    ['reading the fleet', EVERYONE, user => user.sendRequest('GET /sync')],
    ['assigning a barge', EVERYONE, user => user.postChange(buildAssignment(barge, vessel))],
    ['dropping a barge', EVERYONE, user => user.postChange(buildRelease(barge, vessel))],
    [
      'sending feedback',
      EVERYONE,
      user => user.sendRequest('POST /feedback', { id: randomUUID(), body: 'Text' }),
    ],
    [
      'requesting a module',
      EVERYONE,
      user => user.sendRequest('POST /module-interest', { id: randomUUID(), module: 'billing' }),
    ],
    [
      'withdrawing a request',
      EVERYONE,
      user => user.sendRequest('DELETE /module-interest/billing'),
    ],
    ['adding an asset', EDITORS, user => user.postChange(buildAssetCreate(buildBarge()))],
    [
      'editing an asset',
      EDITORS,
      user => user.postChange(buildAssetUpdate(barge, { name: 'New' })),
    ],
    ['deleting an asset', ADMINS, user => user.postChange(buildAssetDelete(barge))],
    ['adding a facility', EDITORS, user => user.postChange(buildFacilityCreate(buildFacility()))],
    [
      'editing a facility',
      EDITORS,
      user => user.postChange(buildFacilityUpdate(facility, { name: 'New' })),
    ],
    ['deleting a facility', ADMINS, user => user.postChange(buildFacilityDelete(facility))],
    ['setting the threshold', ADMINS, user => user.postChange(buildThresholdUpdate(30))],
    ['inviting a member', ADMINS, user => user.sendRequest('POST /invites', { role: 'crew' })],
    ['listing invites', ADMINS, user => user.sendRequest('GET /invites')],
    [
      'revoking an invite',
      ADMINS,
      async user => user.sendRequest(`DELETE /invites/${await admin.createInviteCode('crew')}`),
    ],
    [
      'changing a role',
      ADMINS,
      user => user.sendRequest(`PATCH /members/${user.member.id}`, { role: 'dispatcher' }),
    ],
    ['leaving', EVERYONE, user => user.sendRequest(`DELETE /members/${user.member.id}`)],
    [
      'removing a member',
      ADMINS,
      user => user.sendRequest(`DELETE /members/${colleague.member.id}`),
    ],
  ])('%s', (_action, allowedRoles, performAction) => {
    it.each(EVERYONE.map(role => [role, allowedRoles.includes(role)]))(
      'is allowed for %s: %s',
      async (role, isAllowed) => {
        const { status } = await performAction(await admin.addMember(role));

        expect(status).toBeOneOf(isAllowed ? [200, 204] : [403]);
      },
    );
  });
});
