import { buildAssetDelete, buildBarge, buildVessel } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { signOut } from '../../src/data/session/thunks';
import { createStore } from '../../src/data/store';
import { startSyncScheduler } from '../../src/data/sync/scheduler';
import { assignBarges } from '../../src/features/moves/thunks';
import { setUpFakeApi } from '../support/fakeApi';
import { listNotices, signInAs } from '../support/phoneActions';

const api = setUpFakeApi();
let phone, barge, crew, crewToken;

// A crew member records an assignment and signs out, both offline. Then the signal returns.
beforeEach(async () => {
  const vessel = buildVessel();
  [barge] = await api.admin.createAssets([buildBarge(), vessel]);
  crew = await api.admin.addMember('crew');
  phone = await startSyncedPhone(crew);
  crewToken = phone.device.token;
  phone.setOnline(false);
  await phone.dispatch(assignBarges([phone.getEntry(barge)], vessel));
  await phone.dispatch(signOut());
  phone.setOnline(true);
});

function listAssignmentAuthors() {
  const assignments = api.workspace.folds.get(barge.id)?.assignments ?? [];
  return assignments.map(assignment => assignment.assigned_by);
}

function readAllSecrets() {
  return [...phone.device.secrets.values()].join();
}

it('sends the change while nobody is signed in, and downloads nothing', async () => {
  api.faults.requests.length = 0;

  await phone.syncNow();

  expect(listAssignmentAuthors()).toEqual([crew.member.user_id]);
  expect(api.listRequests('GET /sync')).toEqual([]);
});

it('sends it under the name of its user while a non-member is signed in', async () => {
  await signInAs(phone, { userId: 'non-member' });

  await phone.syncNow();

  expect(listAssignmentAuthors()).toEqual([crew.member.user_id]);
  expect(phone.getEntry(barge)).toBeUndefined();
});

it('sends it when the app starts on the sign-in screen', async () => {
  const store = createStore(phone.device.createServices(api.url));

  onTestFinished(store.dispatch(startSyncScheduler()));

  await expect.poll(listAssignmentAuthors).toEqual([crew.member.user_id]);
});

it('sends it in the background', async () => {
  await phone.device.runBackgroundTask();

  expect(listAssignmentAuthors()).toEqual([crew.member.user_id]);
});

it('ends the session and deletes its token after the delivery', async () => {
  await phone.syncNow();

  expect(api.database.usersByToken.has(crewToken)).toBe(false);
  expect(readAllSecrets()).not.toContain(crewToken);
});

it.each(['POST /changes', 'DELETE /auth/session'])(
  'keeps the session while %s fails',
  async route => {
    api.faults.setFault(route, { kind: 'disconnect' });

    await phone.syncNow();

    expect(api.database.usersByToken.has(crewToken)).toBe(true);
    expect(readAllSecrets()).toContain(crewToken);
  },
);

describe('when the change is refused while another member is signed in', () => {
  beforeEach(async () => {
    await api.admin.applyChanges([buildAssetDelete(barge)]);
    await signInAs(phone, api.admin);
    await phone.syncNow();
  });

  it('shows that member nothing', () => {
    expect(listNotices(phone)).toEqual([]);
    expect(phone.state.overlays.toast).toBeNull();
  });

  it('shows its user a notice at the next sign-in', async () => {
    await phone.dispatch(signOut());

    await signInAs(phone, crew);

    expect(listNotices(phone)).toMatchObject([{ reason: `${barge.number} was deleted.` }]);
  });
});

function expireCrewToken() {
  api.database.usersByToken.delete(crewToken);
}

function removeCrewMember() {
  return api.admin.fetchReply(`DELETE /members/${crew.member.id}`);
}

it.each([
  ['a 401', expireCrewToken],
  ['not_a_member', removeCrewMember],
])('drops only the signed-out session after %s', async (_description, revokeAccess) => {
  await revokeAccess();
  await signInAs(phone, api.admin);

  await phone.syncNow();

  expect(readAllSecrets()).not.toContain(crewToken);
  expect(phone.state.session.account.member).toEqual(api.admin.member);
  expect(phone.getEntry(barge)).toBeDefined();
});

it('keeps the change after a 401, and sends it when its user signs in again', async () => {
  expireCrewToken();
  await phone.syncNow();

  await signInAs(phone, crew);
  await phone.syncNow();

  expect(listAssignmentAuthors()).toEqual([crew.member.user_id]);
});

it('deletes the queue of a removed member, and reports the loss at the next sign-in', async () => {
  await removeCrewMember();
  await phone.syncNow();

  await signInAs(phone, crew);

  expect([...phone.device.storage.items.values()].join()).not.toContain(barge.id);
  expect(phone.state.session.notice).toContain('1 change could not be sent');
});
