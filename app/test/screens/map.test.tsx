import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeDevice } from '@towboard/dev/standIns/FakeDevice';
import {
  buildAssignment,
  buildBarge,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { containsCoordinate, HOUR_MS } from '@towboard/domain';

import { setUpFakeApi } from '../support/fakeApi';
import {
  listMarkers,
  openAsset,
  openTab,
  pressControl,
  pressEnter,
  restartApp,
  signInAndSync,
  typeText,
  waitForMarkers,
  waitUntilAbsent,
} from '../support/screenActions';

const SEARCH_LABEL = 'Find a barge or vessel';

const api = setUpFakeApi();
let vessel, otherVessel, barge, otherBarge;

beforeEach(async () => {
  [vessel, otherVessel, barge, otherBarge] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    buildVessel({ number: 'MV-CAIRO' }),
    buildBarge({ number: 'CBC-101' }),
    buildBarge({ number: 'CBC-1013' }),
  ]);
  await api.admin.applyChanges([buildAssignment(barge, vessel, getTimeAgo(60))]);
  await api.admin.postReports([buildReport(vessel, { lat: 35, reported_at: getTimeAgo(20) })]);
});

function getMapBounds() {
  return screen.getByTestId('fleet-map').props.bounds;
}

it('moves the marker of a barge to the new position of its vessel', async () => {
  const device = await signInAndSync(api.admin);
  await typeText(SEARCH_LABEL, 'CBC-101');
  await waitForMarkers([{ label: 'CBC-101, stale', lat: 35 }]);

  await api.admin.postReports([buildReport(vessel, { lat: 35.01, lon: -90.01 })]);
  device.setForeground(true);

  await waitForMarkers([{ label: 'CBC-101, fresh', lat: 35.01, lon: -90.01 }]);
});

it('shows a 20-minute-old position as stale at a threshold of 15, and as fresh at 30', async () => {
  await signInAndSync(api.admin);
  await waitForMarkers([{ label: 'MV-ALTON, 1 barge, stale' }]);

  await openTab('Settings');
  fireEvent(screen.getByLabelText('Stale threshold in minutes'), 'slidingComplete', 30);
  await openTab('Map');

  await waitForMarkers([{ label: 'MV-ALTON, 1 barge, fresh' }]);
});

it('advances freshness offline when the app returns to the foreground', async () => {
  const device = await signInAndSync(api.admin);
  device.setOnline(false);

  device.clockErrorMs = 6 * HOUR_MS;
  device.setForeground(true);

  await waitForMarkers([{ label: 'MV-ALTON, 1 barge, lost' }]);
});

it('shows the fleet under the offline banner after an offline restart', async () => {
  const device = await signInAndSync(api.admin);
  device.setOnline(false);

  await restartApp(device, api.url);

  await waitFor(() => expect(listMarkers()).toHaveLength(1));
  expect(screen.getByText(/^Last sync .* at \d+:\d\d/)).toBeOnTheScreen();
});

it('opens fitted to the whole fleet after a first sync of several pages', async () => {
  const vessels = await api.admin.createAssets(Array.from({ length: 60 }, () => buildVessel()));
  await api.admin.postReports([buildReport(vessels.at(-1), { lat: 44 })]);

  await signInAndSync(api.admin);

  await waitFor(() =>
    expect(
      listMarkers()
        .map(marker => marker.lat)
        .sort(),
    ).toEqual([35, 44]),
  );
});

describe('after a sync adds a distant vessel', () => {
  let initialBounds;

  beforeEach(async () => {
    const device = await signInAndSync(api.admin);
    initialBounds = getMapBounds();
    await api.admin.postReports([buildReport(otherVessel, { lat: 38 })]);
    device.setForeground(true);
    await screen.findByRole('button', { name: 'Fresh: 1' });
  });

  it('keeps the viewport', () => {
    expect(getMapBounds()).toEqual(initialBounds);
  });

  it('fits the fleet on request', async () => {
    await pressControl('Fit the fleet');

    await waitFor(() => expect(listMarkers()).toHaveLength(2));
  });

  it('fits the viewport to the markers of a filter', async () => {
    await pressControl('Fresh: 1');

    await waitForMarkers([{ label: 'MV-CAIRO, fresh' }]);
    expect(containsCoordinate(getMapBounds(), { lat: 38, lon: -90 })).toBe(true);
  });

  it('filters by a count in the legend', async () => {
    await pressControl('Fit the fleet');

    await pressControl('Stale: 2');

    await waitFor(() => expect(listMarkers()).toMatchObject([{ lat: 35 }]));
  });
});

it('zooms in on a cluster when it is tapped', async () => {
  const [distantVessel] = await api.admin.createAssets([buildVessel()]);
  await api.admin.postReports([
    buildReport(otherVessel, { lat: 35.01, lon: -90.01 }),
    buildReport(distantVessel, { lon: -80 }),
  ]);
  await signInAndSync(api.admin);

  await pressControl(/1 barge, 1 fresh vessel, 1 stale vessel$/);

  await waitFor(() =>
    expect(
      listMarkers()
        .map(marker => marker.label)
        .sort(),
    ).toEqual(['MV-ALTON, 1 barge, stale', 'MV-CAIRO, fresh']),
  );
});

it('lists the barges that share a last known marker', async () => {
  await api.admin.applyChanges([
    buildAssignment(otherBarge, vessel, getTimeAgo(60)),
    ...[barge, otherBarge].map(each => buildRelease(each, vessel, getTimeAgo(18))),
  ]);
  await api.admin.postReports([buildReport(vessel, { lon: -89 })]);
  await signInAndSync(api.admin);

  await pressControl('last known, 2 barges, stale');

  expect(await screen.findByText('CBC-1013')).toBeOnTheScreen();
});

describe('with the fleet synced', () => {
  beforeEach(() => signInAndSync(api.admin));

  it('opens the quick view from a marker, and the full screen from there', async () => {
    await pressControl(/^MV-ALTON/);
    await pressControl('Open details');

    expect(await screen.findByText(vessel.mmsi)).toBeOnTheScreen();
  });

  it('closes the quick view with its Close button', async () => {
    await pressControl(/^MV-ALTON/);
    await screen.findByText('Open details');

    await pressControl('Close');

    await waitUntilAbsent('Open details');
  });

  it('opens the exact match on Enter', async () => {
    await typeText(SEARCH_LABEL, 'cbc 101');

    await pressEnter(SEARCH_LABEL);

    expect(await screen.findByRole('heading', { name: 'CBC-101' })).toBeOnTheScreen();
  });

  it('does not reopen the search results when the quick view closes', async () => {
    await typeText(SEARCH_LABEL, 'cbc');
    await pressControl(/With MV-ALTON/);

    await pressControl('Open details');
    await pressControl('Back');

    expect(screen.queryByText('CBC-1013')).toBeNull();
  });

  it('shows an asset opened from its mini map when an earlier search excluded it', async () => {
    await typeText(SEARCH_LABEL, 'zzz');
    await waitForMarkers([]);
    await openAsset('MV-ALTON');

    await pressControl('Show on the fleet map');

    await waitForMarkers([{ label: 'MV-ALTON, 1 barge, stale' }]);
  });

  it('shows "No match" for a search without results', async () => {
    await typeText(SEARCH_LABEL, 'zzz');

    expect(await screen.findByText('No match for “zzz”')).toBeOnTheScreen();
  });

  it('labels a search result that has no position', async () => {
    await typeText(SEARCH_LABEL, 'cbc 1013');

    expect(await screen.findByRole('button', { name: 'CBC-1013' })).toHaveTextContent(
      /No position/,
    );
  });

  it('lists the assets without a position from the legend', async () => {
    await pressControl('No position: 2');

    expect(screen.getByText('MV-CAIRO')).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  it('loads the map without the user dot and without an error', async () => {
    await signInAndSync(api.admin);

    await waitFor(() =>
      expect(listMarkers()).toMatchObject([{ label: 'MV-ALTON, 1 barge, stale' }]),
    );
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not request the permission again after a restart', async () => {
    const device = await signInAndSync(api.admin);

    await restartApp(device, api.url);
    await openTab('Fleet');

    expect(device.locationPromptCount).toBe(1);
  });
});

describe('with location allowed', () => {
  const location = { lat: 41.987654, lon: -91.123456 };
  let device;

  beforeEach(async () => {
    device = await signInAndSync(
      api.admin,
      Object.assign(new FakeDevice(api.admin.userId), { location }),
    );
  });

  it('centres the map on the user location', async () => {
    await pressControl('Go to my location');

    await waitFor(() => expect(listMarkers()).toEqual([{ label: 'You are here', ...location }]));
    expect(containsCoordinate(getMapBounds(), location)).toBe(true);
  });

  it('neither sends nor stores the location', () => {
    expect(JSON.stringify([api.faults.requests, ...device.storage.items])).not.toContain('41.98');
  });
});
