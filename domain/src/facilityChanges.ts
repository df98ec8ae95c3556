import { z } from 'zod';

import {
  DEFAULT_RADIUS_MILES,
  EDITABLE_FACILITY_FIELDS,
  type Facility,
  facilityFieldsSchema,
  getFacilityNameError,
  MAX_FACILITY_COUNT,
} from './facilities';
import { mergeFieldEdit } from './fieldEdits';
import {
  APPLIED,
  type FleetState,
  ID_IN_USE,
  type Outcome,
  type Refusal,
  type StoredFacility,
} from './fleetState';
import { changeEnvelopeSchema, idSchema } from './validation';

const envelopeSchema = changeEnvelopeSchema.extend({ entity: z.literal('facility') });

export const facilityChangeSchema = z.discriminatedUnion('op', [
  envelopeSchema.extend({
    op: z.literal('create'),
    payload: facilityFieldsSchema.extend({
      id: idSchema,
      radius_miles: facilityFieldsSchema.shape.radius_miles.default(DEFAULT_RADIUS_MILES),
    }),
  }),
  envelopeSchema.extend({
    op: z.literal('update'),
    payload: facilityFieldsSchema.partial().extend({ id: idSchema }),
  }),
  envelopeSchema.extend({ op: z.literal('delete'), payload: z.object({ id: idSchema }) }),
]);

export type FacilityChange<Op = string> = Extract<z.infer<typeof facilityChangeSchema>, { op: Op }>;

const FACILITY_NOT_FOUND: Refusal = {
  code: 'facility_not_found',
  message: 'That location doesn’t exist any more',
};

export function listLiveFacilities(state: FleetState): StoredFacility[] {
  return [...state.facilities.values()].filter(facility => !facility.deleted_at);
}

function findDuplicateName(
  state: FleetState,
  facility: Pick<Facility, 'id' | 'name'>,
): Refusal | null {
  const message = getFacilityNameError(listLiveFacilities(state), facility);
  return message ? { code: 'duplicate_name', message } : null;
}

function createFacility(
  state: FleetState,
  { payload, created_at }: FacilityChange<'create'>,
): Outcome {
  if (state.usedIds.has(payload.id)) return ID_IN_USE;
  const duplicate = findDuplicateName(state, payload);
  if (duplicate) return duplicate;
  if (listLiveFacilities(state).length >= MAX_FACILITY_COUNT) {
    return {
      code: 'facility_limit',
      message: `A workspace holds at most ${MAX_FACILITY_COUNT} locations`,
    };
  }
  state.facilities.set(payload.id, {
    ...payload,
    created_at,
    updated_at: created_at,
    field_times: {},
    deleted_at: null,
  });
  state.usedIds.add(payload.id);
  return APPLIED;
}

function updateFacility(
  state: FleetState,
  { payload, created_at }: FacilityChange<'update'>,
): Outcome {
  const facility = state.facilities.get(payload.id);
  if (!facility || facility.deleted_at) return FACILITY_NOT_FOUND;
  const { updated, outcome } = mergeFieldEdit(
    facility,
    EDITABLE_FACILITY_FIELDS,
    payload,
    created_at,
  );
  const refusal = outcome.code ? outcome : findDuplicateName(state, updated);
  if (refusal) return refusal;
  state.facilities.set(facility.id, updated);
  return outcome;
}

function deleteFacility(
  state: FleetState,
  { payload, created_at }: FacilityChange<'delete'>,
): Outcome {
  const facility = state.facilities.get(payload.id);
  if (!facility || facility.deleted_at) return FACILITY_NOT_FOUND;
  state.facilities.set(facility.id, { ...facility, deleted_at: created_at });
  return APPLIED;
}

export function applyFacilityChange(state: FleetState, change: FacilityChange): Outcome {
  switch (change.op) {
    case 'create':
      return createFacility(state, change);
    case 'update':
      return updateFacility(state, change);
    case 'delete':
      return deleteFacility(state, change);
  }
}
