import { screen } from '@testing-library/react-native';

import { buildReport, buildVessel, getTimeAgo } from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import { openTab, pressControl, signInAndSync } from '../support/screenActions';

const api = setUpFakeApi();

async function openAisScreen(user) {
  const device = await signInAndSync(user);
  await openTab('Settings');
  await pressControl('AIS');
  return device;
}

it('shows how many vessels are reporting, and the age of the last report', async () => {
  const [freshVessel, staleVessel] = await api.admin.createAssets([
    buildVessel(),
    buildVessel(),
    buildVessel(),
  ]);
  await api.admin.postReports([
    buildReport(freshVessel, { reported_at: getTimeAgo(3.2) }),
    buildReport(staleVessel, { reported_at: getTimeAgo(180) }),
  ]);

  await openAisScreen(api.admin);

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText(/^3 min/)).toBeOnTheScreen();
});

it('copies a receiver command that contains the new token', async () => {
  const device = await openAisScreen(api.admin);
  await pressControl('Make a receiver token');
  await pressControl('Make token');
  await pressControl('Copy only the token');
  const expectedUrl = `http://${device.clipboardText}@${new URL(api.url).host}/ais/positions`;

  await pressControl('Copy the command');

  expect(device.clipboardText).toBe(`AIS-catcher -M T -H "${expectedUrl}" interval 10 gzip on`);
});

it('offers no token to a dispatcher', async () => {
  await openAisScreen(await api.admin.addMember('dispatcher'));

  expect(await screen.findByText('Vessels reporting')).toBeOnTheScreen();
  expect(screen.queryByText('Make a receiver token')).toBeNull();
});
