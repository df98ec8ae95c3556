import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarge,
  buildBarges,
  buildFacility,
  buildFacilityCreate,
  buildMileMarkers,
  buildPlacement,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openTab,
  pressControl,
  renderApp,
  signInAndSync,
  waitUntilAbsent,
} from '../support/screenActions';

const MINUTES_PER_DAY = 24 * 60;

const api = setUpFakeApi();
let device, vessel;

// Alton tows 3 barges at LMR 117.7. P-1 and P-2 are at a facility, and X-1 is at none.
beforeEach(async () => {
  api.database.replaceMileMarkers(buildMileMarkers());
  vessel = buildVessel({ name: 'Alton' });
  const tow = buildBarges(3);
  const placedBarges = ['P-1', 'P-2', 'X-1'].map(number => buildBarge({ number }));
  await api.admin.createAssets([vessel, ...tow, ...placedBarges]);
  await api.admin.postReports([buildReport(vessel, { lat: 34.977, cog_deg: 0 })]);
  await api.admin.applyChanges([
    buildFacilityCreate(buildFacility({ name: 'Port Allen Fleet' })),
    ...tow.map(barge => buildAssignment(barge, vessel, getTimeAgo(60))),
    buildPlacement(placedBarges[0], { lat: 35, lon: -90 }, getTimeAgo(11.5 * MINUTES_PER_DAY)),
    buildPlacement(placedBarges[1], { lat: 35, lon: -90 }, getTimeAgo(19.5 * MINUTES_PER_DAY)),
    buildPlacement(placedBarges[2], { lat: 35.1, lon: -90 }, getTimeAgo(2.5 * MINUTES_PER_DAY)),
  ]);
  device = await signInAndSync(await api.admin.addMember('crew'));
  // The mile markers are downloaded after the fleet.
  await waitFor(() => expect(screen.getByTestId('fleet-map').props.lines).toHaveLength(1));
});

/** Unlike `restartApp`, does not wait for the map, because the initial tab can be the Board. */
function restartAppOffline() {
  device.setOnline(false);
  screen.unmount();
  renderApp(device, api.url);
}

async function chooseMyVessel() {
  await openTab('Board');
  await pressControl('Choose my vessel');
  await pressControl('Alton', 'radio');
  await pressControl('Make it my vessel');
  await waitUntilAbsent('Make it my vessel');
}

it('summarizes each vessel and location, and omits Needs a look when it is empty', async () => {
  await openTab('Board');

  expect(await screen.findByText('LMR 117.7 upbound · 3 barges')).toBeOnTheScreen();
  expect(screen.getByText('2 barges · longest 19 days')).toBeOnTheScreen();
  expect(screen.queryByText('Needs a look')).toBeNull();
});

it('lists a barge that is at no location with its river mile', async () => {
  await openTab('Board');

  await pressControl('At no location');

  expect(await screen.findByText('LMR 130.0 · last known · 2 days')).toBeOnTheScreen();
});

describe('after an offline restart', () => {
  it('lists the barges of a location with their days, longest stay first, in 2 taps', async () => {
    restartAppOffline();

    await openTab('Board');
    await pressControl('Port Allen Fleet');

    const rows = await screen.findAllByRole('button', { name: /^[BPX]-\d$/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/^P-2\s*19 days$/);
    expect(rows[1]).toHaveTextContent(/^P-1\s*11 days$/);
  });

  it('shares the positions of a vessel and its tow in 3 taps', async () => {
    restartAppOffline();

    await openTab('Board');
    await pressControl('Alton');
    await pressControl('Share');

    await waitFor(() => expect(device.sharedText).not.toBeNull());
    expect(device.sharedText.split('\n').slice(1)).toEqual(
      ['Alton', 'B-1', 'B-2', 'B-3'].map(label => expect.stringContaining(`${label}: LMR 117.7`)),
    );
  });

  it('opens on the Board, and drops the whole tow of My vessel in 3 taps', async () => {
    await chooseMyVessel();
    restartAppOffline();

    await pressControl('Drop');
    await pressControl('Whole tow', 'checkbox');
    await pressControl('Drop 3 barges');

    expect(await screen.findByText('Dropped 3 from Alton')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Board' })).toBeOnTheScreen();
    expect(api.getTowSize(vessel)).toBe(3);

    device.setOnline(true);

    await waitFor(() => expect(api.getTowSize(vessel)).toBe(0));
  });

  it('opens on the map when My vessel was cleared', async () => {
    await chooseMyVessel();
    await pressControl('Choose my vessel');
    await pressControl('This phone isn’t on a vessel');
    await waitUntilAbsent('Pick up');

    restartAppOffline();

    expect(await screen.findByTestId('fleet-map')).toBeOnTheScreen();
  });
});
