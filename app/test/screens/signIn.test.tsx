import { screen } from '@testing-library/react-native';

import { FakeDevice } from '@towboard/dev/standIns/FakeDevice';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openTab,
  pressControl,
  pressEnter,
  renderApp,
  signIn,
  signInAndSync,
  typeText,
} from '../support/screenActions';

const api = setUpFakeApi();

function signInNewUser() {
  return signIn({ apiUrl: api.url, userId: 'newcomer' });
}

async function joinWithCode(code) {
  await signInNewUser();
  await pressControl('Join with an invite code', 'radio');
  await typeText('Invite code', code);
  await pressEnter('Invite code');
}

it('shows the admin of a new workspace an empty Fleet List with an Add button', async () => {
  await signInNewUser();
  await pressControl('Set up a new company', 'radio');
  await typeText('Company name', 'Upper River Towing');
  await pressEnter('Company name');

  await openTab('Fleet');

  expect(
    await screen.findByText('No assets yet – add your first barge or vessel'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});

it('preselects neither set-up choice', async () => {
  await signInNewUser();

  expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(2);
  expect(screen.queryByLabelText('Company name')).toBeNull();
});

it('refuses a company name of one character', async () => {
  await signInNewUser();
  await pressControl('Set up a new company', 'radio');
  await typeText('Company name', 'A');

  await pressControl('Create workspace');

  expect(screen.getByText('Use at least 2 characters')).toBeOnTheScreen();
});

it('navigates to the map after an invite code is redeemed', async () => {
  await joinWithCode(await api.admin.createInviteCode('crew'));

  expect(await screen.findByTestId('fleet-map')).toBeOnTheScreen();
});

it.each([
  ['mistyped', { code: 'AAAAAAAA' }, /isn’t right/],
  ['used', { used_by: 'someone' }, /already used/],
  ['expired', { expires_at: '2020-01-01T00:00:00.000Z' }, /has expired/],
])(
  'shows an error for an invite code that is %s',
  async (_description, fields, expectedMessage) => {
    const invite = Object.assign(
      api.database.invites.get(await api.admin.createInviteCode('crew')),
      fields,
    );

    await joinWithCode(invite.code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('shows a connection error when sign-in cannot reach the server', async () => {
  api.faults.setFault('*', { kind: 'disconnect' });

  await signInNewUser();

  expect(await screen.findByText(/server can’t be reached/)).toBeOnTheScreen();
});

it('returns to sign-in when the session has ended', async () => {
  const device = await signInAndSync(api.admin);
  api.database.usersByToken.clear();

  device.setForeground(true);

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('returns to sign-in when the session ends during workspace set-up', async () => {
  await signInNewUser();
  await pressControl('Set up a new company', 'radio');
  await typeText('Company name', 'Upper River Towing');
  api.database.usersByToken.clear();

  await pressEnter('Company name');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('shows a removal notice to a removed member', async () => {
  const crew = await api.admin.addMember('crew');
  const device = await signInAndSync(crew);
  await api.admin.fetchReply(`DELETE /members/${crew.member.id}`);

  device.setForeground(true);

  expect(await screen.findByText(/no longer a member/)).toBeOnTheScreen();
});

it('shows a configuration error when apiUrl is unset', () => {
  renderApp(new FakeDevice(null), '');

  expect(screen.getByText('No server address')).toBeOnTheScreen();
});
