import { screen } from '@testing-library/react-native';

import { setUpFakeApi } from '../support/fakeApi';
import { openTab, pressControl, signInAndSync, typeText } from '../support/screenActions';

const api = setUpFakeApi();

async function openMembers(user) {
  const device = await signInAndSync(user);
  await openTab('Settings');
  await pressControl('Members');
  return device;
}

describe('an admin with a crew member', () => {
  beforeEach(async () => {
    await api.admin.addMember('crew', 'Test Deckhand');
    await openMembers(api.admin);
  });

  it('changes the role of the member', async () => {
    await pressControl('Test Deckhand');
    await pressControl('Dispatcher', 'radio');
    await pressControl('Change role');

    expect(await screen.findByRole('button', { name: 'Dispatcher' })).toHaveTextContent(
      /Test Deckhand/,
    );
  });

  it('removes the member after a confirmation', async () => {
    await pressControl('Test Deckhand');
    await pressControl('Remove from workspace');
    await pressControl('Remove member');

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });

  it('sees the reason that the last admin cannot leave', () => {
    expect(screen.getByText(/make another member an admin first/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leave workspace' })).toBeNull();
  });
});

describe('invites', () => {
  it('sends the code of an invite for the chosen role to the share sheet', async () => {
    const device = await openMembers(api.admin);

    await pressControl('Invite a dispatcher');
    await screen.findByText('Revoke');

    const sharedCode = device.sharedText.match(/\w{4}-\w{4}/)[0].replace('-', '');
    expect(api.database.invites.get(sharedCode)).toMatchObject({ role: 'dispatcher' });
  });

  it('shows a connection error when creating an invite fails', async () => {
    await openMembers(api.admin);
    api.faults.setFault('POST /invites', { kind: 'disconnect' });

    await pressControl('Invite crew');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/);
  });

  it('revokes an open invite', async () => {
    await api.admin.createInviteCode('crew');
    await openMembers(api.admin);

    await pressControl('Revoke');
    await pressControl('Revoke invite');

    expect(await screen.findByText('No open invites')).toBeOnTheScreen();
  });

  it('offers a retry when the list fails to load', async () => {
    api.faults.setFault('GET /invites', { kind: 'disconnect' });

    await openMembers(api.admin);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('shows a notice that the list needs a connection', async () => {
    const device = await openMembers(api.admin);

    device.setOnline(false);

    expect(await screen.findByText(/^Open invites show when/)).toBeOnTheScreen();
  });
});

describe('Leave workspace', () => {
  it('returns the only member of an empty workspace to set-up', async () => {
    await openMembers(api.admin);

    await pressControl('Leave workspace');
    await pressControl('Leave now');

    expect(await screen.findByText('You left the workspace.')).toBeOnTheScreen();
  });

  it('warns with the count of unsent changes', async () => {
    const device = await signInAndSync(await api.admin.addMember('crew'));
    device.setOnline(false);
    await openTab('Settings');
    await pressControl('Send Feedback');
    await typeText('Your feedback', 'Hello');
    await pressControl('Send');
    await pressControl('Members');

    await pressControl('Leave workspace');

    expect(await screen.findByText(/1 unsent change, which leaving deletes/)).toBeOnTheScreen();
  });
});
