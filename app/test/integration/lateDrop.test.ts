import {
  buildAssignment,
  buildBarge,
  buildReport,
  buildVessel,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';
import { createAdmin } from '@towboard/dev/testing/TestClient';
import { startTestServer } from '@towboard/dev/testing/testServer';

import { getEntryLocation } from '../../src/data/fleet/entries';
import { selectVesselPositions } from '../../src/data/fleet/selectors';
import { dropBarges } from '../../src/features/moves/thunks';

function getTime(hour) {
  return new Date(Date.UTC(2026, 5, 1, hour)).toISOString();
}

it('uses the 09:00 vessel position on every phone for a release dated 09:00 and synced at 15:00', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  onTestFinished(() => vi.useRealTimers());
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(getTime(8)) });
  const admin = await createAdmin(server.url);
  const [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
  await admin.applyChanges([buildAssignment(barge, vessel)]);
  await admin.postReports([buildReport(vessel, { lat: 8 })]);
  const boatPhone = await startSyncedPhone(await admin.addMember('crew'));
  const officePhone = await startSyncedPhone(admin);

  for (let hour = 9; hour <= 15; hour += 1) {
    vi.setSystemTime(getTime(hour));
    await admin.postReports([buildReport(vessel, { lat: hour, reported_at: getTime(hour) })]);
    await officePhone.syncNow();
    if (hour === 9) await boatPhone.dispatch(dropBarges([boatPhone.getEntry(barge)], vessel));
  }
  await boatPhone.syncNow();
  await officePhone.syncNow();

  for (const phone of [boatPhone, officePhone, await startSyncedPhone(admin)]) {
    expect(
      getEntryLocation(phone.getEntry(barge), selectVesselPositions(phone.state)),
    ).toMatchObject({
      isLastKnown: true,
      position: { lat: 9, reported_at: getTime(9) },
    });
  }
});
