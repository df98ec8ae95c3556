import {
  buildAssignment,
  buildBarges,
  buildFacility,
  buildFacilityCreate,
  buildFacilityUpdate,
  buildPlacement,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { selectFacilities } from '../../src/data/fleet/facilities';
import { selectFacilityBarges } from '../../src/features/facilities/selectors';
import {
  createFacility,
  deleteFacility,
  updateFacility,
} from '../../src/features/facilities/thunks';
import { setUpFakeApi } from '../support/fakeApi';
import { listNotices, listQueue } from '../support/phoneActions';

const api = setUpFakeApi();
const COORDINATE = { lat: 35, lon: -90 };
let phone, facility;

// B-1 and B-2 are at `COORDINATE`. B-3 is elsewhere, and B-4 was picked up from there.
beforeEach(async () => {
  const [vessel, ...barges] = await api.admin.createAssets([buildVessel(), ...buildBarges(4)]);
  await api.admin.applyChanges([
    buildPlacement(barges[0], COORDINATE, getTimeAgo(30)),
    buildPlacement(barges[1], COORDINATE, getTimeAgo(60)),
    buildPlacement(barges[2], { lat: 36, lon: -90 }, getTimeAgo(60)),
    buildPlacement(barges[3], COORDINATE, getTimeAgo(60)),
    buildAssignment(barges[3], vessel, getTimeAgo(10)),
  ]);
  phone = await startSyncedPhone(api.admin);
  facility = buildFacility({ name: 'Port Allen Fleet', ...COORDINATE });
  phone.setOnline(false);
  await phone.dispatch(createFacility(facility.id, facility));
});

function syncPhone() {
  phone.setOnline(true);
  return phone.syncNow();
}

function listFacilities() {
  return [...selectFacilities(phone.state).values()];
}

function listBargeNumbers({ state }) {
  return selectFacilityBarges(state, facility.id).map(barge => barge.asset.number);
}

describe('a facility created offline', () => {
  it('lists the barges within its radius that are in no tow, longest stay first', () => {
    expect(listBargeNumbers(phone)).toEqual(['B-2', 'B-1']);
  });

  it('persists across a restart', async () => {
    await phone.restartApp();

    expect(listFacilities()).toMatchObject([facility]);
  });

  it('syncs to another phone', async () => {
    const otherPhone = await startSyncedPhone(await api.admin.addMember('crew'));

    await syncPhone();
    await otherPhone.syncNow();

    expect(listQueue(phone)).toEqual([]);
    expect(listBargeNumbers(otherPhone)).toEqual(['B-2', 'B-1']);
  });

  it('is discarded with its dependent update when the name is a duplicate', async () => {
    const existingFacility = buildFacility({ name: facility.name });
    await api.admin.applyChanges([buildFacilityCreate(existingFacility)]);
    await phone.dispatch(updateFacility(facility, { ...facility, radius_miles: 2 }));

    await syncPhone();

    expect(listQueue(phone)).toEqual([]);
    expect(listFacilities()).toMatchObject([existingFacility]);
    expect(listNotices(phone).map(notice => notice.title)).toEqual([
      'Add location Port Allen Fleet: discarded',
      'Edit location Port Allen Fleet: discarded',
    ]);
  });
});

describe('a synced facility', () => {
  beforeEach(syncPhone);

  it('is restored from the cache after a restart', async () => {
    await phone.restartApp();

    expect(listFacilities()).toMatchObject([facility]);
  });

  it('keeps concurrent edits of different fields', async () => {
    await api.admin.applyChanges([buildFacilityUpdate(facility, { radius_miles: 2 })]);
    await phone.dispatch(updateFacility(facility, { ...facility, name: 'Dock' }));

    await phone.syncNow();

    expect(listFacilities()).toMatchObject([{ name: 'Dock', radius_miles: 2 }]);
  });

  it('can be replaced by one with the same name in one sync', async () => {
    const replacement = buildFacility({ name: facility.name });
    await phone.dispatch(deleteFacility(facility));
    await phone.dispatch(createFacility(replacement.id, replacement));

    await phone.syncNow();

    expect((await api.admin.getPage()).facilities).toMatchObject([replacement]);
  });
});
