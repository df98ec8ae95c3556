import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarges,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openAsset,
  openTab,
  pressControl,
  signInAndSync,
  waitUntilAbsent,
} from '../support/screenActions';

const api = setUpFakeApi();

it('shows a second phone the offline drops of a user who signed out, under that name', async () => {
  const [vessel, ...barges] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    ...buildBarges(2),
  ]);
  await api.admin.applyChanges(barges.map(barge => buildAssignment(barge, vessel, getTimeAgo(60))));
  await api.admin.postReports([buildReport(vessel)]);
  const nextUser = await api.admin.addMember('crew', 'pilot');
  const device = await signInAndSync(await api.admin.addMember('crew', 'deckhand'));

  device.setOnline(false);
  await openAsset('MV-ALTON');
  await pressControl('Drop barges');
  await pressControl('Whole tow', 'checkbox');
  await pressControl('Drop 2 barges');
  await openTab('Settings');
  await pressControl('Sign out');
  await pressControl('Sign out anyway');
  await screen.findByText('Sign in with your company');
  device.userId = nextUser.userId;
  device.setOnline(true);
  await pressControl('Sign in with your company');
  await screen.findByTestId('fleet-map');
  await waitUntilAbsent(/^Downloading|%$/);
  screen.unmount();
  await signInAndSync(api.admin);
  await openTab('Fleet');

  for (const barge of barges) {
    await pressControl(barge.number);
    expect(await screen.findByText(/^By deckhand/)).toBeOnTheScreen();
    await pressControl('Back');
  }
});
