import { DAY_MS, toTimestamp } from '@towboard/domain';

import {
  buildAssignment,
  buildBarge,
  buildPlacement,
  buildRelease,
  buildReport,
  buildVessel,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

const YESTERDAY = toTimestamp(Date.now() - DAY_MS).slice(0, 10);

function getTime(timeOfDay) {
  return `${YESTERDAY}T${timeOfDay}:00.000Z`;
}

describeContract(backend => {
  let admin, barge, vessel, otherVessel;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    [barge, vessel, otherVessel] = await admin.createAssets([
      buildBarge(),
      buildVessel(),
      buildVessel(),
    ]);
  });

  function reportLatitudes(reportingVessel, latitudesByTime) {
    return admin.postReports(
      Object.entries(latitudesByTime).map(([timeOfDay, lat]) =>
        buildReport(reportingVessel, { lat, reported_at: getTime(timeOfDay) }),
      ),
    );
  }

  function towBarge(pickUpTime, dropTime) {
    return admin.applyChanges([
      buildAssignment(barge, vessel, getTime(pickUpTime)),
      buildRelease(barge, vessel, getTime(dropTime)),
    ]);
  }

  async function getLastKnown() {
    const { lat, is_approximate } = await admin.findPosition(barge);
    return { lat, isApproximate: Boolean(is_approximate) };
  }

  it('uses a report from one minute after the release', async () => {
    await reportLatitudes(vessel, { '09:00': 31, '14:01': 32 });

    await towBarge('08:00', '14:00');

    expect(await getLastKnown()).toEqual({ lat: 32, isApproximate: false });
  });

  it('approximates a release in an AIS gap by the nearest report', async () => {
    await reportLatitudes(vessel, { '09:00': 31, '14:00': 32 });

    await towBarge('08:00', '12:00');

    expect(await getLastKnown()).toEqual({ lat: 32, isApproximate: true });
  });

  it('approximates a short tow in an AIS gap by the previous position', async () => {
    await reportLatitudes(vessel, { '09:00': 31, '14:00': 32 });
    await admin.applyChanges([buildPlacement(barge, { lat: 30, lon: -91 }, getTime('07:00'))]);

    await towBarge('11:00', '11:30');

    expect(await getLastKnown()).toEqual({ lat: 30, isApproximate: true });
  });

  it("prefers the releasing vessel's report to a newer one of the previous vessel", async () => {
    await reportLatitudes(otherVessel, { '11:59': 31 });
    await reportLatitudes(vessel, { '11:56': 32 });
    await admin.applyChanges([buildAssignment(barge, otherVessel, getTime('08:00'))]);

    await towBarge('12:00', '12:00');

    expect(await getLastKnown()).toEqual({ lat: 32, isApproximate: false });
  });

  it('skips an outlier, and uses the earlier of two equally near reports', async () => {
    await reportLatitudes(vessel, { '11:58': 31, '12:00': 40, '12:02': 31.001 });

    await towBarge('08:00', '12:00');

    expect(await getLastKnown()).toEqual({ lat: 31, isApproximate: false });
  });

  describe('a late report', () => {
    it.each([
      ['14:59', '09:00'],
      ['10:00', '14:00'],
    ])('at %s replaces the one at %s for a release at 12:00', async (lateTime, storedTime) => {
      await reportLatitudes(vessel, { [storedTime]: 31 });
      await towBarge('08:00', '12:00');

      await reportLatitudes(vessel, { [lateTime]: 32 });

      expect(await getLastKnown()).toEqual({ lat: 32, isApproximate: true });
    });

    it.each([
      ['before the release', '11:55'],
      ['after the late report', '12:05'],
    ])('replaces a report within a mile of it from %s', async (_description, storedTime) => {
      await reportLatitudes(vessel, { [storedTime]: 31 });
      await towBarge('08:00', '12:00');

      await reportLatitudes(vessel, { '12:01': 31.001 });

      expect(await getLastKnown()).toEqual({ lat: 31.001, isApproximate: false });
    });

    it('makes the previous report an outlier when it is over a mile away', async () => {
      await reportLatitudes(vessel, { '11:58': 31, '12:01': 40 });
      await towBarge('08:00', '12:00');

      await reportLatitudes(vessel, { '12:03': 31.001 });

      expect(await getLastKnown()).toEqual({ lat: 31, isApproximate: false });
    });
  });
});
