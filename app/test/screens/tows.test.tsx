import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarge,
  buildBarges,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { getOpenAssignment } from '@towboard/domain';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openAsset,
  pressControl,
  pressEnter,
  signInAndSync,
  typeText,
} from '../support/screenActions';

const api = setUpFakeApi();
let device, barges, alton, cairo;

// MV-ALTON tows 25 barges, and MV-CAIRO is nearby. A-FAR is unassigned, at a distant position.
beforeEach(async () => {
  [alton, cairo] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    buildVessel({ number: 'MV-CAIRO' }),
  ]);
  const [distantBarge] = await api.admin.createAssets([buildBarge({ number: 'A-FAR' })]);
  barges = await api.admin.createAssets(buildBarges(25));
  await api.admin.postReports([
    buildReport(alton, { lat: 30, reported_at: getTimeAgo(500) }),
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
  return waitFor(() => {
    const histories = [...api.workspace.folds.values()];
    expect(
      histories.filter(({ assignments }) => getOpenAssignment(assignments)?.vessel_id === vessel.id)
        .length,
    ).toBe(expectedSize);
  });
}

it('releases the old assignment and leaves one open when a barge is reassigned', async () => {
  await openAsset('B-1');

  await pressControl('Assign to another vessel');
  await pressControl('MV-CAIRO');
  await pressControl('Move to MV-CAIRO');

  await waitFor(() =>
    expect(api.workspace.folds.get(barges[0].id).assignments).toMatchObject([
      { vessel_id: alton.id, released_at: expect.any(String) },
      { vessel_id: cairo.id, released_at: null },
    ]),
  );
});

it('shows an offline assignment at once', async () => {
  device.setOnline(false);
  await openAsset('A-FAR');

  await pressControl('Assign to a vessel');
  await pressControl('MV-CAIRO');

  expect(await screen.findByText('With MV-CAIRO')).toBeOnTheScreen();
});

it('shows an offline drop at once, at the cached position of the vessel', async () => {
  device.setOnline(false);
  await openAsset('B-1');

  await pressControl('Drop from tow');
  await pressControl('Drop');

  expect(await screen.findByText(/^Last known .* at/)).toBeOnTheScreen();
  expect(screen.getByText('35.00000, -90.00000')).toBeOnTheScreen();
});

it('transfers a whole tow in 4 taps', async () => {
  await openAsset('MV-ALTON');

  await pressControl('Transfer barges');
  await pressControl('Whole tow', 'checkbox');
  await pressControl('Transfer 25 barges');
  await pressControl('MV-CAIRO');

  await waitForTowSize(cairo, 25);
});

it('drops a whole tow in 3 taps', async () => {
  await openAsset('MV-ALTON');

  await pressControl('Drop barges');
  await pressControl('Whole tow', 'checkbox');
  await pressControl('Drop 25 barges');

  await waitForTowSize(alton, 0);
});

it('drops only the selected barges', async () => {
  await openAsset('MV-ALTON');

  await pressControl('Drop barges');
  await pressControl('B-2', 'checkbox');
  await pressControl('Drop 1 barge');

  await waitForTowSize(alton, 24);
});

describe('the Barge Number Picker', () => {
  beforeEach(async () => {
    await openAsset('MV-CAIRO');
    await pressControl('Add barges');
  });

  it('builds a tow of 25 nearby barges in 28 taps', async () => {
    // A large layout height makes the list mount all 25 rows without scroll events.
    const list = await screen.findByLabelText('Assets');
    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 360, height: 2000 } } });
    fireEvent(list, 'contentSizeChange', 360, 2000);

    for (const barge of barges) await pressControl(barge.number, 'checkbox');
    await pressControl('Add 25 barges');
    await pressControl('Move to MV-CAIRO');

    await waitForTowSize(cairo, 25);
  });

  it('lists the nearest barge first, with its present tow', async () => {
    expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(
      /B-10\.0 mi · With MV-ALTON/,
    );
  });

  it('shows the current vessel of a selected barge before a reassignment', async () => {
    await pressControl('B-1', 'checkbox');

    await pressControl('Add 1 barge');

    expect(await screen.findByText('B-1 is with MV-ALTON.')).toBeOnTheScreen();
  });

  it('selects the first match on Enter', async () => {
    await typeText('Barge number', 'a far');

    await pressEnter('Barge number');

    expect(screen.getByText('Selected: A-FAR')).toBeOnTheScreen();
  });

  it('cannot submit a number that is not in the fleet', async () => {
    await typeText('Barge number', 'X-999');

    await pressEnter('Barge number');

    expect(screen.getByRole('button', { name: 'Select barges' })).toBeDisabled();
  });
});
