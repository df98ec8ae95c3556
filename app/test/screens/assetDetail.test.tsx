import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssetDelete,
  buildAssetUpdate,
  buildAssignment,
  buildBarge,
  buildBarges,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import { openAsset, pressControl, signInAndSync, typeText } from '../support/screenActions';

const api = setUpFakeApi();
let device, vessel;

// The vessel's latitude goes from 34° to 35°. B-TOWED is assigned at 34.5°, B-DROPPED released at
// 34.9°.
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

it('navigates from a barge to its vessel, and from the vessel to the barge', async () => {
  await openAsset('B-TOWED');

  await pressControl('With MV-ALTON');
  await pressControl('B-TOWED');

  expect(await screen.findByRole('heading', { name: 'B-TOWED' })).toBeOnTheScreen();
});

it('lists the tow of a vessel before its map, without a status in each row', async () => {
  await openAsset('MV-ALTON');

  expect(screen.root).toHaveTextContent(/Barges in this tow.*B-TOWED.*Position and 24-hour track/);
  expect(screen.getByRole('button', { name: 'B-TOWED' })).not.toHaveTextContent(/Fresh|ago/);
});

it('lists every barge of a large tow', async () => {
  const barges = await api.admin.createAssets(buildBarges(30));
  await api.admin.applyChanges(barges.map(barge => buildAssignment(barge, vessel)));
  await openAsset('MV-ALTON');

  device.setForeground(true);

  await waitFor(() => expect(screen.queryAllByText(/^B-\d+$/).length).toBe(30));
});

it('uses the name of a vessel as the title, and omits a number that repeats it', async () => {
  await openAsset('MV-ALTON');
  await api.admin.applyChanges([buildAssetUpdate(vessel, { name: 'MV Alton' })]);

  device.setForeground(true);

  expect(await screen.findByRole('heading', { name: 'MV Alton' })).toBeOnTheScreen();
  expect(screen.queryByText(/MV-ALTON/)).toBeNull();
});

it('shows the edit of another user through the waiting refresh', async () => {
  await openAsset('MV-ALTON');

  await api.admin.applyChanges([buildAssetUpdate(vessel, { notes: 'New radar' })]);

  expect(await screen.findByText('New radar')).toBeOnTheScreen();
});

it('shows the user and the time of a release', async () => {
  await openAsset('B-DROPPED');

  expect(screen.getByText(/^By Test Deckhand, .* at \d+:\d\d/)).toBeOnTheScreen();
});

it('lists nearby barges outside the tow, in statute miles', async () => {
  await openAsset('MV-ALTON');

  expect(screen.getByRole('button', { name: / mi\b/ })).toHaveTextContent(
    /B-DROPPED.*last known · under a day · 6\.9 mi away/,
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
    /35\.00000, -90\.00000 · last known/,
  );
});

it('shows "This asset isn’t in the fleet" when a sync deletes the open asset', async () => {
  await openAsset('MV-ALTON');
  await api.admin.applyChanges([buildAssetDelete(vessel)]);

  device.setForeground(true);

  expect(await screen.findByText('This asset isn’t in the fleet')).toBeOnTheScreen();
});
