import { randomUUID } from 'node:crypto';

import { changeSchema } from '@towboard/domain';

import {
  buildAssignment,
  buildBarges,
  buildFacility,
  buildFacilityCreate,
  buildVessel,
  getTimeAgo,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

/** Returns the object schemas in a nested union. */
function listVariants(schema) {
  return schema.options?.flatMap(listVariants) ?? [schema];
}

const PAYLOAD_FIELDS = listVariants(changeSchema).map(({ shape }) => [
  `${shape.entity.value} ${shape.op.value}`,
  Object.keys(shape.payload.shape).sort(),
]);

const OCCURRED_AT = getTimeAgo(30);
const STATED_POSITION = { lat: 30, lon: -91, occurred_at: OCCURRED_AT };

// Each case gives a payload with every field set, and what the next sync page must then contain.
const CASES = {
  'asset create': () => {
    const payload = buildVessel({ name: 'Name', notes: 'Notes' });
    return [payload, { assets: [payload] }];
  },
  'asset update': ({ vessel }) => {
    const payload = buildVessel({ id: vessel.id, name: 'Name', notes: 'Notes' });
    return [payload, { assets: [payload] }];
  },
  'asset delete': ({ barge }) => [
    { id: barge.id },
    { assets: [{ id: barge.id, deleted_at: expect.any(String) }] },
  ],
  'tow_assignment create': ({ barge, vessel }) => {
    const ids = { id: randomUUID(), barge_id: barge.id, vessel_id: vessel.id };
    return [
      { ...ids, occurred_at: OCCURRED_AT },
      { tow_assignments: [{ ...ids, assigned_at: OCCURRED_AT }] },
    ];
  },
  'tow_release create': ({ towedBarge, vessel }) => {
    const ids = { barge_id: towedBarge.id, vessel_id: vessel.id };
    return [
      { ...ids, ...STATED_POSITION },
      { tow_assignments: [{ ...ids, released_at: OCCURRED_AT }], positions: [STATED_POSITION] },
    ];
  },
  'placement create': ({ barge }) => [
    { barge_id: barge.id, ...STATED_POSITION },
    { positions: [{ asset_id: barge.id, ...STATED_POSITION }] },
  ],
  'move delete': ({ towedBarge, assignment }) => [
    { id: assignment.payload.id },
    { assets: [{ id: towedBarge.id }], tow_assignments: [] },
  ],
  'facility create': ({ facility }) => {
    const payload = buildFacility({ radius_miles: 2 });
    return [payload, { facilities: [facility, payload] }];
  },
  'facility update': ({ facility }) => {
    const payload = buildFacility({ id: facility.id, lat: 30, lon: -91, radius_miles: 2 });
    return [payload, { facilities: [payload] }];
  },
  'facility delete': ({ facility }) => [{ id: facility.id }, { facilities: [] }],
  'workspace update': () => [{ stale_minutes: 45 }, { workspace: { stale_minutes: 45 } }],
};

describeContract(backend => {
  it.each(PAYLOAD_FIELDS)('syncs every field of %s', async (changeName, fieldNames) => {
    const admin = await createAdmin(backend.url);
    const [vessel, barge, towedBarge] = await admin.createAssets([
      buildVessel(),
      ...buildBarges(2),
    ]);
    const assignment = buildAssignment(towedBarge, vessel, getTimeAgo(60));
    const facility = buildFacility();
    await admin.applyChanges([assignment, buildFacilityCreate(facility, getTimeAgo(60))]);
    const since = (await admin.getPage()).next_since;
    const [entity, op] = changeName.split(' ');
    const [payload, expectedPage] = await CASES[changeName]({
      admin,
      vessel,
      barge,
      towedBarge,
      assignment,
      facility,
    });

    await admin.applyChanges([
      { id: randomUUID(), created_at: getTimeAgo(0), entity, op, payload },
    ]);

    expect(Object.keys(payload).sort()).toEqual(fieldNames);
    expect(await admin.getPage({ since })).toMatchObject(expectedPage);
  });
});
