import {
  buildAssetUpdate,
  buildAssignment,
  buildBarge,
  buildReport,
  buildVessel,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@towboard/domain';

import { correctClockOffset } from '../../src/data/clock/offset';
import { selectStatusCounts } from '../../src/data/fleet/selectors';
import { dropBarges } from '../../src/features/moves/thunks';
import { setUpFakeApi } from '../support/fakeApi';
import { editAsset, listQueue } from '../support/phoneActions';

const api = setUpFakeApi();
let phone, barge, vessel;

beforeEach(async () => {
  [barge, vessel] = await api.admin.createAssets([buildBarge(), buildVessel()]);
  await api.admin.applyChanges([buildAssignment(barge, vessel)]);
  await api.admin.postReports([buildReport(vessel)]);
  phone = await startSyncedPhone(api.admin);
});

function getLastChangeErrorMs() {
  return Math.abs(Date.parse(listQueue(phone).at(-1).change.created_at) - Date.now());
}

describe('on a phone whose clock is a day ahead', () => {
  beforeEach(async () => {
    phone.device.clockErrorMs = DAY_MS;
    await phone.syncNow();
  });

  it('shows a new report as fresh', () => {
    expect(selectStatusCounts(phone.state).fresh).toBe(2);
  });

  it('dates a change by the server clock, also after a restart', async () => {
    await phone.restartApp();

    await editAsset(phone, barge, { name: 'New' });

    expect(getLastChangeErrorMs()).toBeLessThan(MINUTE_MS);
  });
});

it('keeps two edits in order when the clock is set back between them', async () => {
  await editAsset(phone, vessel, { name: 'First' });
  phone.device.clockErrorMs = -HOUR_MS;
  await editAsset(phone, vessel, { name: 'Second' });

  await phone.syncNow();

  expect(api.workspace.fleet.assets.get(vessel.id).name).toBe('Second');
});

it('dates an edit after the cached updated_at when the device clock is behind', async () => {
  await api.admin.applyChanges([buildAssetUpdate(vessel, { name: 'First' })]);
  await phone.syncNow();
  phone.device.clockErrorMs = -HOUR_MS;

  await editAsset(phone, vessel, { name: 'Second' });
  await phone.syncNow();

  expect(api.workspace.fleet.assets.get(vessel.id).name).toBe('Second');
});

it('dates a release after the cached assigned_at', async () => {
  phone.device.clockErrorMs = -HOUR_MS;

  await phone.dispatch(dropBarges([phone.getEntry(barge)], vessel));
  await phone.syncNow();

  expect(phone.getEntry(barge).towingVessel).toBeNull();
});

it('ignores a future created_at queued for another asset when it dates a change', async () => {
  phone.device.clockErrorMs = DAY_MS;
  await editAsset(phone, vessel, { name: 'Misdated' });
  phone.device.clockErrorMs = 0;

  await editAsset(phone, barge, { name: 'New' });

  expect(getLastChangeErrorMs()).toBeLessThan(MINUTE_MS);
});

it('keeps a clock offset of 0 after a slow response', () => {
  expect(correctClockOffset(0, 1000, 0, 19_000)).toBe(0);
});
