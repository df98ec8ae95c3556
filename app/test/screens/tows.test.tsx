import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarge,
  buildBarges,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import { openAsset, pressControl, signInAndSync, waitUntilAbsent } from '../support/screenActions';

const api = setUpFakeApi();
let device, barges, alton, cairo;

// MV-ALTON tows 3 barges, and MV-CAIRO is beside it. A-FAR was dropped at a distant position.
beforeEach(async () => {
  let distantBarge;
  [alton, cairo, distantBarge, ...barges] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    buildVessel({ number: 'MV-CAIRO' }),
    buildBarge({ number: 'A-FAR' }),
    ...buildBarges(3),
  ]);
  await api.admin.postReports([
    buildReport(alton, { lat: 30, reported_at: getTimeAgo(401) }),
    buildReport(alton),
    buildReport(cairo),
  ]);
  await api.admin.applyChanges([
    ...[distantBarge, ...barges].map(barge => buildAssignment(barge, alton, getTimeAgo(600))),
    buildRelease(distantBarge, alton, getTimeAgo(400)),
  ]);
  device = await signInAndSync(await api.admin.addMember('crew'));
});

function waitForTowSize(vessel, expectedSize) {
  return waitFor(() => expect(api.getTowSize(vessel)).toBe(expectedSize));
}

async function dropWholeTow() {
  await pressControl('Drop barges');
  await pressControl('Whole tow', 'checkbox');
  await pressControl('Drop 3 barges');
}

it('releases the old assignment and leaves one open when a barge is reassigned', async () => {
  await openAsset('B-1');

  await pressControl('Assign to another vessel');
  await pressControl('MV-CAIRO', 'radio');
  await pressControl('Assign to MV-CAIRO');
  await pressControl('Move to MV-CAIRO');

  await waitFor(() =>
    expect(api.getFold(barges[0]).assignments).toMatchObject([
      { vessel_id: alton.id, released_at: expect.any(String) },
      { vessel_id: cairo.id, released_at: null },
    ]),
  );
});

it('shows an offline drop at once, at the cached position of the vessel', async () => {
  device.setOnline(false);
  await openAsset('B-1');

  await pressControl('Drop from tow');
  await pressControl('Drop 1 barge');

  expect(await screen.findByText(/^Last known .* at/)).toBeOnTheScreen();
  expect(screen.getByText('35.00000, -90.00000')).toBeOnTheScreen();
});

it('drops a whole tow in 3 taps', async () => {
  await openAsset('MV-ALTON');

  await dropWholeTow();

  await waitForTowSize(alton, 0);
  expect(await screen.findByText('Dropped 3 from MV-ALTON')).toBeOnTheScreen();
});

it('drops only the selected barges', async () => {
  await openAsset('MV-ALTON');

  await pressControl('Drop barges');
  await pressControl('B-2', 'checkbox');
  await pressControl('Drop 1 barge');

  await waitForTowSize(alton, 2);
});

it('disables an open drop when another user transfers the barge', async () => {
  await openAsset('B-1');
  await pressControl('Drop from tow');
  await api.admin.applyChanges([buildAssignment(barges[0], cairo)]);

  device.setForeground(true);

  expect(await screen.findByText('Someone else has just moved B-1.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Select barges' })).toBeDisabled();
});

describe('a transfer', () => {
  beforeEach(async () => {
    await openAsset('MV-ALTON');
    await pressControl('Transfer barges');
    await pressControl('Whole tow', 'checkbox');
    await pressControl('Transfer 3 barges');
    await pressControl('MV-CAIRO', 'radio');
  });

  it('moves a whole tow with the fifth tap', async () => {
    await pressControl('Assign to MV-CAIRO');

    await waitForTowSize(cairo, 3);
  });

  it('is not saved by the choice of a vessel, and keeps the selection on the way back', async () => {
    await pressControl('Previous step');

    expect(await screen.findByRole('checkbox', { name: 'Whole tow' })).toBeChecked();
    expect(api.getTowSize(cairo)).toBe(0);
  });
});

describe('an offline pick-up', () => {
  let originalAge;

  beforeEach(async () => {
    device.setOnline(false);
    await openAsset('A-FAR');
    originalAge = screen.getByText(/^Last known .* at/).props.children;
    await pressControl('Assign to a vessel');
    await pressControl('MV-CAIRO', 'radio');
    await pressControl('Assign to MV-CAIRO');
    await pressControl('Move to MV-CAIRO');
  });

  it('is shown before it is sent', async () => {
    expect(await screen.findByText('With MV-CAIRO')).toBeOnTheScreen();
  });

  it('is undone in 1 tap, which restores the earlier tow, position and age', async () => {
    await pressControl('Undo');

    expect(await screen.findByText('Undone')).toBeOnTheScreen();
    expect(screen.getByText('Dropped from MV-ALTON')).toBeOnTheScreen();
    expect(screen.getByText('30.00000, -90.00000')).toBeOnTheScreen();
    expect(screen.getByText(originalAge)).toBeOnTheScreen();
  });
});

it('shows the undo of a sent move as waiting until the server accepts it', async () => {
  await openAsset('MV-ALTON');
  await dropWholeTow();
  await pressControl('History');
  await screen.findByText('Dropped 3 barges');
  await waitForTowSize(alton, 0);
  await waitUntilAbsent('Not sent yet');
  device.setOnline(false);

  await pressControl('Undo');
  await screen.findByText('The undo is waiting for the server.');
  device.setOnline(true);

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(api.getTowSize(alton)).toBe(3);
});
