import { screen, waitFor } from '@testing-library/react-native';

import { setUpFakeApi } from '../support/fakeApi';
import { openTab, pressControl, signInAndSync, typeText } from '../support/screenActions';

const api = setUpFakeApi();
let device;

beforeEach(async () => {
  await api.admin.addMember('crew', 'Test Deckhand');
  device = await signInAndSync(api.admin);
  await openTab('Settings');
});

it('signs out after a confirmation', async () => {
  await pressControl('Sign out');
  await pressControl('Sign out now');

  expect(await screen.findByText('Sign in with your company')).toBeOnTheScreen();
  expect(device.token).toBeNull();
});

describe('Members', () => {
  beforeEach(() => pressControl('Members'));

  it('sends the code of an invite for the chosen role to the share sheet', async () => {
    await pressControl('Invite a dispatcher');
    await screen.findByText(/^New dispatcher code/);

    const sharedCode = device.sharedText.match(/\w{4}-\w{4}/)[0].replace('-', '');
    expect(api.database.invites.get(sharedCode)).toMatchObject({ role: 'dispatcher' });
  });

  it('shows a connection error when creating an invite fails', async () => {
    api.faults.setFault('POST /invites', { kind: 'disconnect' });

    await pressControl('Invite crew');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/);
  });

  it('removes a member after a confirmation', async () => {
    await pressControl('Test Deckhand');
    await pressControl('Remove member');

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });
});

describe('Send Feedback', () => {
  beforeEach(() => pressControl('Send Feedback'));

  it('counts the characters', async () => {
    await typeText('Your feedback', 'Hello');

    expect(screen.getByText('5 of 1,000 characters')).toBeOnTheScreen();
  });

  it('refuses more than 1,000 characters', async () => {
    await typeText('Your feedback', 'a'.repeat(1001));

    await pressControl('Send');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 1,000 characters');
  });

  it('queues offline and sends on reconnect', async () => {
    device.setOnline(false);
    await typeText('Your feedback', 'Hello');
    await pressControl('Send');
    await screen.findByText(/^Thank you/);

    device.setOnline(true);

    await waitFor(() => expect([...api.workspace.feedback.values()]).toEqual(['Hello']));
  });
});
