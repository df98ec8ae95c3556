import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBarges } from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openTab,
  pressControl,
  signIn,
  signInAndSync,
  waitUntilAbsent,
} from '../support/screenActions';

const api = setUpFakeApi();
let device;

function holdPages() {
  api.faults.setFault('GET /sync', { kind: 'hold' });
}

function waitForHeldRequestCount(expectedCount) {
  return waitFor(() => expect(api.faults.countHeldRequests()).toBe(expectedCount));
}

/** Advances the device clock by 4 seconds, then releases the held GET /sync request. */
async function releasePage() {
  await waitForHeldRequestCount(1);
  device.clockErrorMs += 4000;
  api.faults.releaseRequests();
}

describe('a first sync of 200 assets', () => {
  beforeEach(async () => {
    await api.admin.createAssets(buildBarges(200));
    holdPages();
    // A clock that only the test advances makes the page sizes predictable.
    const startMs = Date.now();
    device = await signIn(api.admin, undefined, {
      getDeviceTime: () => startMs + (device?.clockErrorMs ?? 0),
    });
    await screen.findByText('0 of 200');
  });

  it('advances the progress bar from 0% to 100% with "x of 200" before it closes', async () => {
    expect(screen.getByText('0%')).toBeOnTheScreen();

    for (const [fraction, percent] of [
      ['50 of 200', '25%'],
      ['125 of 200', '62%'],
      ['200 of 200', '100%'],
    ]) {
      await releasePage();
      await waitFor(() =>
        expect(screen.root).toHaveTextContent(percent + fraction, { exact: false }),
      );
    }

    await waitUntilAbsent('100%');
  });

  it('exposes the progress as an accessibility value', async () => {
    await releasePage();
    await screen.findByText('25%');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 25,
      text: '25%, 50 of 200',
    });
  });

  it('aborts the request in flight on Cancel', async () => {
    await waitForHeldRequestCount(1);

    await pressControl('Cancel');

    await waitForHeldRequestCount(0);
  });

  it('shows "Your fleet hasn’t arrived yet" after a cancel before the first page', async () => {
    await pressControl('Cancel');

    expect(await screen.findByText('Your fleet hasn’t arrived yet')).toBeOnTheScreen();
  });

  it('shows the progress in a banner after Hide', async () => {
    await pressControl('Hide');

    await releasePage();

    expect(await screen.findByText('Downloading 50 of 200')).toBeOnTheScreen();
  });

  it('shows the error message with Retry when a page request fails', async () => {
    await waitForHeldRequestCount(1);
    api.faults.setFault('GET /sync', { kind: 'refuse', code: 'internal' });

    await releasePage();

    expect(await screen.findByText('Sync interrupted')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The server is having trouble. Try again soon.',
    );
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  describe('that is cancelled after one page', () => {
    beforeEach(async () => {
      await releasePage();
      await screen.findByText('25%');
      await pressControl('Cancel');
      await screen.findByText('Paused at 50 of 200');
    });

    it('lists the downloaded assets', async () => {
      await openTab('Fleet');

      expect(await screen.findByText('B-1')).toBeOnTheScreen();
    });

    it('resumes at its percentage', async () => {
      // `pressControl` awaits the handler's promise, which is pending while GET /sync is held.
      fireEvent.press(screen.getByRole('button', { name: 'Resume' }));

      expect(await screen.findByText('25%')).toBeOnTheScreen();
    });

    it('finishes after Resume', async () => {
      api.faults.clearFaults();

      await pressControl('Resume');

      expect(await screen.findByRole('button', { name: 'No position: 200' })).toBeOnTheScreen();
    });
  });
});

/** In the foreground, the waiting GET /sync would deliver the barges without being held. */
async function createBargesInBackground(bargeCount) {
  device.setForeground(false);
  await api.admin.createAssets(buildBarges(bargeCount));
  device.setForeground(true);
}

describe('after the first sync', () => {
  beforeEach(async () => {
    device = await signInAndSync(api.admin);
    holdPages();
  });

  it('shows no overlay for a short catch-up', async () => {
    await createBargesInBackground(3);

    await releasePage();
    await screen.findByRole('button', { name: 'No position: 3', includeHiddenElements: true });

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shows the overlay for a long catch-up', async () => {
    await createBargesInBackground(200);

    await releasePage();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('does not open the overlay over a form', async () => {
    await pressControl('Add');
    await createBargesInBackground(200);

    await releasePage();
    await screen.findByText('Downloading 50 of 200', { includeHiddenElements: true });

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shows the overlay at 0% while a requested sync waits for the server', async () => {
    await openTab('Fleet');

    screen.getByLabelText('Assets').props.refreshControl.props.onRefresh();

    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({
      text: '0%, Waiting for the server',
    });
  });

  it('shows no overlay when a requested sync has nothing to fetch', async () => {
    api.faults.clearFaults();
    await openTab('Settings');
    await pressControl('Sync');

    await pressControl('Sync now');
    await waitUntilAbsent('Syncing…');

    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});
