import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarges,
  buildRelease,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import { openAsset, pressControl, signInAndSync } from '../support/screenActions';

const api = setUpFakeApi();
let vessel, barges;

// MV-ALTON picked up 98 barges and then 3, so the first action continues on a second page.
beforeEach(async () => {
  [vessel, ...barges] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    ...buildBarges(101),
  ]);
  const [earlierTime, laterTime] = [getTimeAgo(200), getTimeAgo(100)];
  await api.admin.applyChanges(
    barges.map((barge, index) =>
      buildAssignment(barge, vessel, index < 3 ? laterTime : earlierTime),
    ),
  );
  await signInAndSync(api.admin);
  await openAsset('MV-ALTON');
  await pressControl('History');
  await screen.findByText('Show older moves');
});

it('restores voided moves from the toast', async () => {
  await pressControl('Picked up 3 barges');
  await pressControl('This didn’t happen');
  await screen.findByText(/^Undone by /);

  await pressControl('Restore');

  await screen.findByText('Restored');
  await waitFor(() => expect(screen.getAllByText('Picked up 3 barges')).toHaveLength(2));
  expect(api.getTowSize(vessel)).toBe(101);
});

it('repeats a failed reload of the first page on Try again', async () => {
  api.faults.setFault('GET /moves', { kind: 'refuse', code: 'internal' });
  await api.admin.applyChanges([buildRelease(barges[0], vessel)]);
  await screen.findByText('Try again');
  api.faults.clearFaults();

  await pressControl('Try again');

  expect(await screen.findByText('Dropped 1 barge')).toBeOnTheScreen();
});

it('does not reopen a sheet that a reload closed', async () => {
  await pressControl('Show older moves');
  await pressControl('Picked up 98 barges');
  await api.admin.applyChanges([buildRelease(barges[0], vessel)]);
  await screen.findByText('Dropped 1 barge');

  await pressControl('Show older moves');

  await screen.findAllByText('Picked up 98 barges');
  expect(screen.queryByText('Correct a move')).toBeNull();
});
