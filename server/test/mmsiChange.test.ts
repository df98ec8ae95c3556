import {
  buildAssetUpdate,
  buildAssignment,
  buildBarge,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { createAdmin } from '@towboard/dev/testing/TestClient';

import { setUpServer } from './support';

const server = setUpServer();
let admin, barge, vessel;

beforeEach(async () => {
  admin = await createAdmin(server.url);
  [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
  await admin.applyChanges([buildAssignment(barge, vessel, getTimeAgo(90))]);
  await admin.postReports([buildReport(vessel, { lat: 31, reported_at: getTimeAgo(60) })]);
});

function changeMmsi(mmsi, minutesAgo) {
  return admin.applyChanges([buildAssetUpdate(vessel, { mmsi }, getTimeAgo(minutesAgo))]);
}

it('keeps the old-MMSI last known position of a barge through later tow changes', async () => {
  await admin.applyChanges([buildRelease(barge, vessel, getTimeAgo(30))]);
  await changeMmsi('368999999', 40);

  await admin.applyChanges([buildAssignment(barge, vessel)]);

  expect(await admin.findPosition(barge)).toMatchObject({ lat: 31 });
});

it('uses old-MMSI reports for a late-arriving release dated before the MMSI change', async () => {
  await changeMmsi('368999999', 20);

  await admin.applyChanges([buildRelease(barge, vessel, getTimeAgo(30))]);

  expect(await admin.findPosition(barge)).toMatchObject({ lat: 31 });
});

it('ignores old-MMSI reports for a release after the MMSI change', async () => {
  await changeMmsi('368999999', 20);

  await admin.applyChanges([buildRelease(barge, vessel, getTimeAgo(10))]);

  expect(await admin.findPosition(barge)).toBeUndefined();
});

it('shows the position again when the MMSI is changed back', async () => {
  await changeMmsi('368999999', 20);

  await changeMmsi(vessel.mmsi, 10);

  expect(await admin.findPosition(vessel)).toMatchObject({ lat: 31 });
});
