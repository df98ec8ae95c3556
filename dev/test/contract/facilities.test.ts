import { DEFAULT_RADIUS_MILES, MAX_FACILITY_COUNT } from '@towboard/domain';

import {
  buildBarges,
  buildFacility,
  buildFacilityCreate,
  buildFacilityDelete,
  buildFacilityUpdate,
  getTimeAgo,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

const CREATED_AT = getTimeAgo(60);
const DUPLICATE_NAME = { status: 409, code: 'duplicate_name' };
const NOT_FOUND = { status: 409, code: 'facility_not_found' };

describeContract(backend => {
  let admin, facility;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    facility = buildFacility({ name: 'Port Allen Fleet' });
    await admin.applyChanges([buildFacilityCreate(facility, CREATED_AT)]);
  });

  async function listFacilities() {
    return (await admin.getPage()).facilities;
  }

  function postFacility(fields, user = admin) {
    return user.postChange(buildFacilityCreate(buildFacility(fields)));
  }

  describe('creating a facility', () => {
    it('stores its fields', async () => {
      expect(await listFacilities()).toEqual([{ ...facility, updated_at: CREATED_AT }]);
    });

    it('applies the default radius', async () => {
      await postFacility({ name: 'Dock', radius_miles: undefined });

      expect(await listFacilities()).toContainEqual(
        expect.objectContaining({ name: 'Dock', radius_miles: DEFAULT_RADIUS_MILES }),
      );
    });

    it.each([{ name: ' ' }, { lat: 91 }, { radius_miles: 0 }, { radius_miles: 26 }])(
      'refuses %o as invalid',
      async fields => {
        expect(await postFacility(fields)).toMatchObject({ status: 422, code: 'invalid' });
      },
    );

    it('refuses a name that differs only in case and whitespace', async () => {
      expect(await postFacility({ name: ' port  allen FLEET' })).toMatchObject(DUPLICATE_NAME);
    });

    it('refuses to exceed the limit, which excludes deleted facilities', async () => {
      await admin.applyChanges(
        Array.from({ length: MAX_FACILITY_COUNT - 1 }, () => buildFacilityCreate(buildFacility())),
      );

      const results = await admin.postChanges([
        buildFacilityCreate(buildFacility()),
        buildFacilityDelete(facility),
        buildFacilityCreate(buildFacility()),
      ]);

      expect(results).toMatchObject([
        { status: 409, code: 'facility_limit' },
        { status: 200 },
        { status: 200 },
      ]);
    });
  });

  describe('updating a facility', () => {
    beforeEach(() =>
      admin.applyChanges([buildFacilityUpdate(facility, { name: 'Newer' }, getTimeAgo(10))]),
    );

    it('refuses an older edit of the same field', async () => {
      const result = await admin.postChange(
        buildFacilityUpdate(facility, { name: 'Older' }, getTimeAgo(20)),
      );

      expect(result).toMatchObject({ status: 409, code: 'superseded' });
      expect(await listFacilities()).toMatchObject([{ name: 'Newer' }]);
    });

    it('applies the other fields of an older edit', async () => {
      const result = await admin.postChange(
        buildFacilityUpdate(facility, { name: 'Older', radius_miles: 2 }, getTimeAgo(20)),
      );

      expect(result).toMatchObject({ status: 200, superseded_fields: ['name'] });
      expect(await listFacilities()).toMatchObject([{ name: 'Newer', radius_miles: 2 }]);
    });

    it('does not reset an omitted radius to the default', async () => {
      await admin.applyChanges([buildFacilityUpdate(facility, { radius_miles: 2 })]);

      await admin.applyChanges([buildFacilityUpdate(facility, { name: 'Dock' })]);

      expect(await listFacilities()).toMatchObject([{ name: 'Dock', radius_miles: 2 }]);
    });

    it('refuses the name of another facility', async () => {
      await postFacility({ name: 'Dock' });

      const result = await admin.postChange(buildFacilityUpdate(facility, { name: 'dock' }));

      expect(result).toMatchObject(DUPLICATE_NAME);
    });
  });

  describe('deleting a facility', () => {
    beforeEach(() => admin.applyChanges([buildFacilityDelete(facility)]));

    it('frees its name', async () => {
      expect(await postFacility({ name: facility.name })).toMatchObject({ status: 200 });
    });

    it('does not free its id', async () => {
      expect(await postFacility({ id: facility.id })).toMatchObject({ status: 422 });
    });

    it('refuses a later update or deletion', async () => {
      const results = await admin.postChanges([
        buildFacilityUpdate(facility, { name: 'Dock' }),
        buildFacilityDelete(facility),
      ]);

      expect(results).toMatchObject([NOT_FOUND, NOT_FOUND]);
    });
  });

  describe('syncing facilities', () => {
    let since;

    beforeEach(async () => {
      since = (await admin.getPage()).next_since;
    });

    it('sends the whole list after a change of one', async () => {
      await postFacility();

      expect((await admin.getPage({ since })).facilities).toHaveLength(2);
    });

    it('sends an empty list after the deletion of the last one', async () => {
      await admin.applyChanges([buildFacilityDelete(facility)]);

      expect((await admin.getPage({ since })).facilities).toEqual([]);
    });

    it('omits the list when only assets changed', async () => {
      await admin.createAssets(buildBarges(1));

      expect(await admin.getPage({ since })).not.toHaveProperty('facilities');
    });
  });

  describe('another workspace', () => {
    let outsider;

    beforeEach(async () => {
      outsider = await createAdmin(backend.url);
    });

    it('does not receive the facility', async () => {
      expect((await outsider.getPage()).facilities).toEqual([]);
    });

    it('can use the same name', async () => {
      expect(await postFacility({ name: facility.name }, outsider)).toMatchObject({ status: 200 });
    });

    it('cannot update or delete the facility', async () => {
      const results = await outsider.postChanges([
        buildFacilityUpdate(facility, { name: 'Dock' }),
        buildFacilityDelete(facility),
      ]);

      expect(results).toMatchObject([NOT_FOUND, NOT_FOUND]);
      expect(await listFacilities()).toMatchObject([facility]);
    });
  });
});
