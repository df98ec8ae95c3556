import { screen, waitFor } from '@testing-library/react-native';

import { setUpFakeApi } from '../support/fakeApi';
import { openTab, pressControl, signInAndSync, typeText } from '../support/screenActions';

const api = setUpFakeApi();
let device;

beforeEach(async () => {
  device = await signInAndSync(api.admin);
  await openTab('Settings');
});

it('signs out after a confirmation', async () => {
  await pressControl('Sign out');
  await pressControl('Sign out now');

  expect(await screen.findByText('Sign in with your company')).toBeOnTheScreen();
  expect(device.token).toBeNull();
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
