import { buildBarge } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { createWorkspace, signOut } from '../../src/data/session/thunks';
import { runBackgroundSync } from '../../src/data/sync/thunks';
import { setUpFakeApi } from '../support/fakeApi';
import { editAsset, signInAs } from '../support/phoneActions';

const api = setUpFakeApi();
let phone, dispatcher;

// A background sync finds that the dispatcher, who has one unsent change, was removed.
beforeEach(async () => {
  const [barge] = await api.admin.createAssets([buildBarge()]);
  dispatcher = await api.admin.addMember('dispatcher');
  phone = await startSyncedPhone(dispatcher);
  await editAsset(phone, barge, { notes: 'Leaking' });
  await api.admin.fetchReply(`DELETE /members/${dispatcher.member.id}`);
  await phone.dispatch(runBackgroundSync());
});

it('counts the lost changes after every restart', async () => {
  await phone.restartApp();

  await phone.restartApp();

  await expect.poll(() => phone.state.session.notice).toContain('1 change could not be sent');
});

it('shows no notice once the user has a workspace again', async () => {
  await phone.dispatch(createWorkspace('Other Company'));
  await phone.dispatch(signOut());

  await signInAs(phone, dispatcher);

  expect(phone.state.overlays.toast).toBeNull();
});
