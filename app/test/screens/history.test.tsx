import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarges,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { HOUR_MS } from '@towboard/domain';

import { setUpFakeApi } from '../support/fakeApi';
import { enterCoordinates, openAsset, pressControl, signInAndSync } from '../support/screenActions';

const api = setUpFakeApi();
let vessel, barges, droppedAt;

// The admin recorded that MV-ALTON picked up 3 barges a day ago, and dropped B-1 2 hours ago.
beforeEach(async () => {
  [vessel, ...barges] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    ...buildBarges(3),
  ]);
  const pickedUpAt = getTimeAgo(24 * 60);
  droppedAt = getTimeAgo(120);
  await api.admin.postReports([buildReport(vessel, { reported_at: droppedAt })]);
  await api.admin.applyChanges([
    ...barges.map(barge => buildAssignment(barge, vessel, pickedUpAt)),
    buildRelease(barges[0], vessel, droppedAt),
  ]);
});

async function openHistory(number, user = api.admin) {
  await signInAndSync(user);
  await openAsset(number);
  await pressControl('History');
}

async function recordDropAndOpenHistory(number) {
  await openAsset(number);
  await pressControl('Drop from tow');
  await pressControl('Drop 1 barge');
  await pressControl('History');
}

it('lists the moves of a barge, newest first, with when, where and who', async () => {
  await openHistory('B-1');

  await screen.findByText('Picked up by MV-ALTON');
  const [firstRow] = screen.getAllByRole('button', { name: /MV-ALTON/ });
  expect(firstRow).toHaveTextContent(
    /Dropped from MV-ALTON.* at \d+:\d\d.* · 35\.00000, -90\.00000 · by \w+/,
  );
});

it('groups the moves of one action on a vessel', async () => {
  await openHistory('MV-ALTON');

  expect(await screen.findByRole('button', { name: 'Picked up 3 barges' })).toHaveTextContent(
    /B.1, B.2, B.3/,
  );
  expect(screen.getByText('Dropped 1 barge')).toBeOnTheScreen();
});

it('lists only the unsent moves under a notice while offline', async () => {
  const device = await signInAndSync(api.admin);
  device.setOnline(false);

  await recordDropAndOpenHistory('B-2');

  expect(await screen.findByText(/^The full history needs a signal/)).toBeOnTheScreen();
  expect(screen.getByText('Dropped from MV-ALTON')).toBeOnTheScreen();
  expect(screen.queryByText('Picked up by MV-ALTON')).toBeNull();
});

it('voids a day-old pick-up in 3 taps, and keeps it visible', async () => {
  await openHistory('B-2');

  await pressControl('Picked up by MV-ALTON');
  await pressControl('This didn’t happen');

  expect(await screen.findByText(/^Undone by /)).toBeOnTheScreen();
  expect(screen.getByText('Picked up by MV-ALTON')).toBeOnTheScreen();
  expect(api.getFold(barges[1]).assignments).toEqual([]);
});

it('voids only the selected moves of a group', async () => {
  await openHistory('MV-ALTON');

  await pressControl('Picked up 3 barges');
  await pressControl('All of them', 'checkbox');
  await pressControl('B-3', 'checkbox');
  await pressControl('This didn’t happen');

  await screen.findByText(/^Undone by /);
  expect(barges.map(barge => api.getFold(barge).assignments.length)).toEqual([1, 1, 0]);
});

it('requires a confirmation to void a move that has a later one', async () => {
  await openHistory('B-1');

  await pressControl('Picked up by MV-ALTON');
  await pressControl('This didn’t happen');
  await screen.findByText(/^There is a later move of B-1\./);
  await pressControl('Undo anyway');

  await waitFor(() => expect(api.getFold(barges[0]).assignments).toEqual([]));
});

describe('a correction', () => {
  it('replaces the time and the position of a drop, and keeps the original visible', async () => {
    await openHistory('B-1');
    await screen.findByText('Picked up by MV-ALTON');

    await pressControl('Dropped from MV-ALTON');
    await pressControl('Change time or place');
    await pressControl(/^When:/);
    await pressControl('1 hour earlier');
    await pressControl('Done');
    await pressControl('Where: at the vessel');
    await enterCoordinates('35.1, -90.2');
    await pressControl('Save correction');

    await screen.findByText(/^Undone by /);
    await waitFor(() =>
      expect(api.getFold(barges[0]).lastKnown).toMatchObject({ lat: 35.1, lon: -90.2 }),
    );
    const [assignment] = api.getFold(barges[0]).assignments;
    expect(Date.parse(assignment.released_at)).toBe(Date.parse(droppedAt) - HOUR_MS);
    expect(screen.getAllByText('Dropped from MV-ALTON')).toHaveLength(2);
  });

  it('clamps the time of a pick-up to before the drop that follows it', async () => {
    await openHistory('B-1');

    await pressControl('Picked up by MV-ALTON');
    await pressControl('Change time or place');
    await pressControl(/^When:/);
    await pressControl('1 day later');
    await pressControl('Done');
    await pressControl('Save correction');

    await waitFor(() =>
      expect(api.getFold(barges[0]).assignments).toMatchObject([
        { assigned_at: new Date(Date.parse(droppedAt) - 1).toISOString(), released_at: droppedAt },
      ]),
    );
  });
});

describe('a crew member', () => {
  it('cannot correct the move of another member', async () => {
    await openHistory('B-2', await api.admin.addMember('crew'));

    await pressControl('Picked up by MV-ALTON');

    expect(await screen.findByText(/^Only whoever recorded it/)).toBeOnTheScreen();
    expect(screen.queryByText(/This didn’t happen|Change time or place/)).toBeNull();
  });

  it('can void their own move', async () => {
    await signInAndSync(await api.admin.addMember('crew'));
    await recordDropAndOpenHistory('B-2');
    await screen.findByText('Picked up by MV-ALTON');

    await pressControl('Dropped from MV-ALTON');
    await pressControl('This didn’t happen');

    await screen.findByText(/^Undone by /);
    await waitFor(() => expect(api.getTowSize(vessel)).toBe(2));
  });
});
