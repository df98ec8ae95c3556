import { screen, waitFor } from '@testing-library/react-native';

import { buildAssetDelete, buildBarge, buildVessel } from '@towboard/dev/testing/builders';
import { MINUTE_MS } from '@towboard/domain';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openAsset,
  openTab,
  pressControl,
  renderApp,
  signInAndSync,
  waitUntilAbsent,
} from '../support/screenActions';
import { TestMap } from '../support/TestMap';

const DESCRIPTION = 'Assign CBC-212 to MV-ALTON';

const api = setUpFakeApi();
let device, barge;

// Queues two assignments while the device is offline.
beforeEach(async () => {
  [barge] = await api.admin.createAssets([
    buildBarge({ number: 'CBC-212' }),
    buildBarge({ number: 'CBC-213' }),
    buildVessel({ number: 'MV-ALTON' }),
  ]);
  device = await signInAndSync(api.admin);
  device.setOnline(false);
  await openAsset('MV-ALTON');
  await pressControl('Add barges');
  await pressControl('CBC-212', 'checkbox');
  await pressControl('CBC-213', 'checkbox');
  await pressControl('Add 2 barges');
  await openTab('Settings');
});

function waitForAssignedBargeCount(expectedCount) {
  return waitFor(() => expect(api.workspace.folds.size).toBe(expectedCount));
}

it('counts the waiting changes in the offline banner', async () => {
  await openTab('Map');

  expect(screen.getByText(/2 changes waiting/)).toBeOnTheScreen();
});

it('lists a queued assignment by its barge and vessel numbers', async () => {
  await pressControl('Sync');

  expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
});

it('warns with the count of unsent changes before signing out', async () => {
  await pressControl('Sign out');

  expect(await screen.findByText(/2 unsent changes/)).toBeOnTheScreen();
});

it('keeps unsent changes when the cache is cleared', async () => {
  await pressControl('Clear and download again');
  await pressControl('Clear');
  await screen.findByText('0 assets', { includeHiddenElements: true });

  device.setOnline(true);

  await waitForAssignedBargeCount(2);
});

it('shows a toast with the reason for a refused change', async () => {
  await api.admin.applyChanges([buildAssetDelete(barge)]);

  device.setOnline(true);

  expect(
    await screen.findByText(`${DESCRIPTION}: discarded. CBC-212 was deleted.`),
  ).toBeOnTheScreen();
});

it('lists a refused change with its reason until it is dismissed', async () => {
  await api.admin.applyChanges([buildAssetDelete(barge)]);
  await pressControl('Sync');
  device.setOnline(true);
  await screen.findByText('CBC-212 was deleted.');

  await pressControl(`Dismiss: ${DESCRIPTION}: discarded`);

  await waitUntilAbsent('CBC-212 was deleted.');
});

it('shows no threshold after an offline cache clear', async () => {
  await pressControl('Clear and download again');
  await pressControl('Clear');

  expect(
    await screen.findByText('Not downloaded yet', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('warns before a discard that a change without a reply may have arrived', async () => {
  await pressControl('Sync');
  api.faults.setFault('POST /changes', { kind: 'lose_reply' });
  device.setOnline(true);
  await waitFor(() => {
    device.clockErrorMs += MINUTE_MS;
    device.setForeground(true);
    expect(screen.getByText('Needs attention (2)')).toBeOnTheScreen();
  });

  await pressControl(`Discard: ${DESCRIPTION}`);

  expect(screen.getByText(/may already have reached the server/)).toBeOnTheScreen();
});

it('hides a toast on the sign-in screen', async () => {
  await api.admin.applyChanges([buildAssetDelete(barge)]);
  device.setOnline(true);
  await screen.findByText(/discarded/);

  api.database.usersByToken.clear();
  device.setForeground(true);
  await screen.findByText(/Your session has ended/);

  expect(screen.queryByText(/discarded/)).toBeNull();
});

describe('after a render error', () => {
  beforeEach(async () => {
    const crashingMap = jest.fn(() => {
      throw new Error('The map crashed');
    });
    console.error.mockImplementation(() => undefined);
    screen.unmount();
    renderApp(device, api.url, { MapView: crashingMap });
    await screen.findByText('Something went wrong');
    console.error.mockRestore();
    crashingMap.mockImplementation(TestMap);
  });

  it('shows the map after "Restart Towboard"', async () => {
    await pressControl('Restart Towboard');

    expect(await screen.findByTestId('fleet-map')).toBeOnTheScreen();
  });

  it('keeps the queued changes through the restart', async () => {
    await pressControl('Restart Towboard');

    expect(await screen.findByText(/2 changes waiting/)).toBeOnTheScreen();
  });
});

describe('when both changes need attention', () => {
  beforeEach(async () => {
    await pressControl('Sync');
    api.faults.setFault('POST /changes', { kind: 'refuse', code: 'invalid' });
    device.setOnline(true);
    await screen.findByText('Needs attention (2)');
    api.faults.clearFaults();
  });

  it('shows a badge on the Settings tab', () => {
    expect(screen.getByLabelText('Settings, 2 changes needing attention')).toHaveTextContent(/2/);
  });

  it('retries one', async () => {
    await pressControl(`Retry: ${DESCRIPTION}`);

    await waitForAssignedBargeCount(1);
  });

  it('retries all', async () => {
    await pressControl('Retry all');

    await waitForAssignedBargeCount(2);
  });

  it('discards one after a confirmation', async () => {
    await pressControl(`Discard: ${DESCRIPTION}`);
    await pressControl('Discard change');

    await waitUntilAbsent(/CBC-212/);
    expect(screen.getByText('Needs attention (1)')).toBeOnTheScreen();
  });
});
