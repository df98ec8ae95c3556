import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarge,
  buildMileMarkers,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openAsset,
  pressControl,
  restartApp,
  signInAndSync,
  typeText,
} from '../support/screenActions';

const api = setUpFakeApi();
let device, barge;

// The tow is at OHR 120. The LMR is longer, so only the tow's position can preselect the Ohio.
beforeEach(async () => {
  api.database.replaceMileMarkers([
    ...buildMileMarkers({ lon: -110 }),
    ...buildMileMarkers({ river_name: 'OHIO' }).slice(5),
  ]);
  const vessel = buildVessel();
  [barge] = await api.admin.createAssets([buildBarge({ number: 'B-1' }), vessel]);
  await api.admin.applyChanges([buildAssignment(barge, vessel, getTimeAgo(60))]);
  await api.admin.postReports([buildReport(vessel, { cog_deg: 0 })]);
  device = await signInAndSync(api.admin);
  await waitFor(() => expect(listLineIds('fleet-map')).toEqual(['OHIO 0']));
});

function listLineIds(testId) {
  return screen.getByTestId(testId).props.lines.map(line => line.id);
}

it('shows the river and the mile of a barge offline after a restart', async () => {
  device.setOnline(false);
  api.faults.setFault('*', { kind: 'disconnect' });

  await restartApp(device, api.url);
  const fleetMapLineIds = listLineIds('fleet-map');
  await openAsset('B-1');

  expect(fleetMapLineIds).toEqual(['OHIO 0']);
  expect(listLineIds('track-map')).toContain('OHIO 0');
  expect(screen.getByText('OHR 120.0 · downbound · 6.9 mph')).toBeOnTheScreen();
  expect(screen.getByText('35.00000, -90.00000')).toBeOnTheScreen();
});

describe('a typed mile', () => {
  beforeEach(async () => {
    await openAsset('B-1');
    await pressControl('Drop from tow');
    await pressControl(/^Where/);
  });

  it('is on the waterway of the vessel', async () => {
    await typeText('River mile', '117.7');
    await pressControl('Use this place');
    await pressControl('Drop 1 barge');

    await waitFor(() =>
      expect(api.getFold(barge).lastKnown).toMatchObject({ lat: 34.977, lon: -90 }),
    );
  });

  it('has an inline error when the waterway lacks it', async () => {
    await typeText('River mile', '101');
    await pressControl('Use this place');

    expect(await screen.findByText(/^OHR has no mile 101\./)).toBeOnTheScreen();
  });
});
