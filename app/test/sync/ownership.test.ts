import { buildAssetDelete, buildBarge } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { createWorkspace, signOut } from '../../src/data/session/thunks';
import { downloadCancelled } from '../../src/data/sync/slice';
import { setUpFakeApi } from '../support/fakeApi';
import { editAsset, listNotices, listQueue, signInAs } from '../support/phoneActions';

const api = setUpFakeApi();
let phone, barge, dispatcher;

beforeEach(async () => {
  [barge] = await api.admin.createAssets([buildBarge({ name: 'Old', notes: 'Cargo details' })]);
  dispatcher = await api.admin.addMember('dispatcher');
  phone = await startSyncedPhone(dispatcher);
  await editAsset(phone, barge, { name: 'New' });
});

function readAllStorage() {
  return [...phone.device.storage.items.values()].join();
}

it('shows the next user neither the cache nor the queue of an expired session', async () => {
  api.database.usersByToken.delete(phone.device.token);
  await phone.syncNow();

  await signInAs(phone, api.admin);

  expect(phone.getEntry(barge)).toBeUndefined();
  expect(listQueue(phone)).toEqual([]);
});

it('sends unsent changes when their author returns to a shared phone', async () => {
  await phone.dispatch(signOut());
  await signInAs(phone, api.admin);
  await phone.dispatch(signOut());

  await signInAs(phone, dispatcher);
  await phone.syncNow();

  expect(api.workspace.fleet.assets.get(barge.id).name).toBe('New');
});

it('deletes the cache at sign-out', async () => {
  await phone.dispatch(signOut());

  expect(readAllStorage()).not.toContain('Cargo details');
});

it('ends the session on the server at sign-out', async () => {
  const { token } = phone.device;

  await phone.dispatch(signOut());
  await phone.syncNow();

  expect(api.database.usersByToken.has(token)).toBe(false);
});

it('deletes the company data of a removed member at the next sync', async () => {
  await api.admin.fetchReply(`DELETE /members/${dispatcher.member.id}`);

  await phone.syncNow();

  expect(readAllStorage()).not.toContain(barge.id);
});

it('deletes the company data of a removed member while the download is paused', async () => {
  await phone.syncNow();
  phone.store.dispatch(downloadCancelled({ isFleetPartial: true }));
  await api.admin.fetchReply(`DELETE /members/${dispatcher.member.id}`);

  await phone.syncNow();

  expect(readAllStorage()).not.toContain(barge.id);
});

describe('a notice about a refused change', () => {
  beforeEach(async () => {
    await api.admin.applyChanges([buildAssetDelete(barge)]);
    await phone.syncNow();
  });

  async function expireToken() {
    api.database.usersByToken.delete(phone.device.token);
    await phone.syncNow();
  }

  it('is kept for its user through an expired session', async () => {
    await expireToken();

    await signInAs(phone, dispatcher);

    expect(listNotices(phone)).toMatchObject([{ title: expect.stringContaining(barge.number) }]);
  });

  it('is not kept for the next user', async () => {
    await expireToken();

    await signInAs(phone, api.admin);

    expect(listNotices(phone)).toEqual([]);
    expect(phone.state.overlays.toast).toBeNull();
  });

  it('is deleted when its user is removed', async () => {
    await api.admin.fetchReply(`DELETE /members/${dispatcher.member.id}`);

    await phone.syncNow();

    expect(readAllStorage()).not.toContain(barge.number);
  });
});

describe('when the user moved to another workspace on another phone', () => {
  beforeEach(async () => {
    await api.admin.fetchReply(`DELETE /members/${dispatcher.member.id}`);
    await dispatcher.createWorkspace('Other Company');
    await phone.syncNow();
  });

  it('does not push the queue of the previous workspace', () => {
    expect(api.database.getWorkspace(dispatcher.member.workspace_id).fleet.results.size).toBe(0);
  });

  it('enters that workspace instead of creating a second one', async () => {
    await phone.dispatch(createWorkspace('Third Company'));

    expect(phone.state.session.account.member).toEqual(dispatcher.member);
  });
});

it('clears a keychain token left by a previous installation', async () => {
  phone.device.storage.items.clear();

  await phone.restartApp();

  expect(phone.device.token).toBeNull();
});
