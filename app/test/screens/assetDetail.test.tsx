import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssetDelete,
  buildAssignment,
  buildBarge,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import { openAsset, pressControl, signInAndSync, typeText } from '../support/screenActions';

const api = setUpFakeApi();
let device, vessel;

// The vessel's latitude goes from 34° to 35°. B-TOWED is assigned at 34.5°, B-DROPPED released at 34.9°.
beforeEach(async () => {
  const [towed, dropped] = await api.admin.createAssets([
    buildBarge({ number: 'B-TOWED', notes: 'Leaks aft' }),
    buildBarge({ number: 'B-DROPPED' }),
  ]);
  [vessel] = await api.admin.createAssets([buildVessel({ number: 'MV-ALTON' })]);
  const deckhand = await api.admin.addMember('crew', 'Test Deckhand');
  await deckhand.applyChanges([
    buildAssignment(dropped, vessel, getTimeAgo(300)),
    buildAssignment(towed, vessel, getTimeAgo(130)),
    buildRelease(dropped, vessel, getTimeAgo(50)),
  ]);
  await api.admin.postReports(
    [
      [34, 180],
      [34.5, 120],
      [34.9, 60],
      [35, 1],
    ].map(([lat, age]) => buildReport(vessel, { lat, reported_at: getTimeAgo(age) })),
  );
  device = await signInAndSync(api.admin);
});

it('shows a towed barge with the report of its vessel', async () => {
  await openAsset('B-TOWED');

  for (const text of [
    '35.00000, -90.00000',
    '6.0 kn (6.9 mph)',
    'Heading 90° · Course 88°',
    'Fresh · 1 min ago',
    'Leaks aft',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('draws the track of a barge from its assigned_at while offline', async () => {
  device.setOnline(false);

  await openAsset('B-TOWED');

  const latitudes = screen
    .getByTestId('track-map')
    .props.lines.at(-1)
    .coordinates.map(({ lat }) => lat);
  expect([...new Set(latitudes)]).toEqual([34.5, 34.9, 35]);
});

it('copies the number', async () => {
  await openAsset('B-TOWED');

  await pressControl('Copy number');

  expect(device.clipboardText).toBe('B-TOWED');
});

it('links a barge and its vessel both ways', async () => {
  await openAsset('B-TOWED');

  await pressControl('With MV-ALTON');
  await pressControl('B-TOWED');

  expect(await screen.findByRole('heading', { name: 'B-TOWED' })).toBeOnTheScreen();
});

it('shows the user and the time of a release', async () => {
  await openAsset('B-DROPPED');

  expect(screen.getByText(/^By Test Deckhand, .* at \d+:\d\d/)).toBeOnTheScreen();
});

it('lists nearby barges outside the tow, in statute miles', async () => {
  await openAsset('MV-ALTON');

  expect(screen.getByRole('button', { name: / mi\b/ })).toHaveTextContent(
    /B-DROPPED.*6\.9 mi.*Last known.*60 min ago/,
  );
});

it('shows the towed barge count in the confirmation of a vessel deletion', async () => {
  await openAsset('MV-ALTON');

  await pressControl('Delete vessel');

  expect(await screen.findByText(/drops the 1 barge in its tow/)).toBeOnTheScreen();
});

it('soft-deletes the asset after a confirmation', async () => {
  await openAsset('MV-ALTON');

  await pressControl('Delete vessel');
  await pressControl('Delete');

  await waitFor(() =>
    expect(api.workspace.fleet.assets.get(vessel.id).deleted_at).toEqual(expect.any(String)),
  );
});

it('leaves the tow at its last known position when its vessel is deleted offline', async () => {
  device.setOnline(false);
  await openAsset('MV-ALTON');

  await pressControl('Delete vessel');
  await pressControl('Delete');
  await typeText('Search the fleet', '');

  expect(await screen.findByRole('button', { name: 'B-TOWED' })).toHaveTextContent(
    /Last known.*Fresh/,
  );
});

it('shows "This asset isn’t in the fleet" when a sync deletes the open asset', async () => {
  await openAsset('MV-ALTON');
  await api.admin.applyChanges([buildAssetDelete(vessel)]);

  device.setForeground(true);

  expect(await screen.findByText('This asset isn’t in the fleet')).toBeOnTheScreen();
});
