import type { Facility, FacilityFields } from '@towboard/domain';

import { getFacilityNameKeys } from '../../data/queue/dependencies';
import { enqueueChanges } from '../../data/queue/thunks';
import type { ChangeDraft } from '../../data/queue/types';
import type { AppThunk } from '../../data/types';

export function buildFacilityCreation(id: string, fields: FacilityFields): ChangeDraft {
  return {
    entity: 'facility',
    op: 'create',
    payload: { id, ...fields },
    description: `Add location ${fields.name}`,
    providedKeys: [id],
  };
}

export function createFacility(id: string, fields: FacilityFields): AppThunk<Promise<unknown>> {
  return enqueueChanges([buildFacilityCreation(id, fields)]);
}

/** `original` is the form's initial value, so a concurrent edit of another field is kept. */
export function updateFacility(
  original: Facility,
  { name, lat, lon, radius_miles }: FacilityFields,
): AppThunk<Promise<unknown>> {
  const edit = {
    ...(name !== original.name && { name }),
    // Sent as a pair, so that two concurrent edits cannot combine into a third coordinate.
    ...((lat !== original.lat || lon !== original.lon) && { lat, lon }),
    ...(radius_miles !== original.radius_miles && { radius_miles }),
  };
  const draft: ChangeDraft = {
    entity: 'facility',
    op: 'update',
    payload: { id: original.id, ...edit },
    description: `Edit location ${original.name}`,
    providedKeys: edit.name ? getFacilityNameKeys(original) : [],
  };
  return enqueueChanges(Object.keys(edit).length > 0 ? [draft] : []);
}

export function deleteFacility(facility: Facility): AppThunk<Promise<unknown>> {
  return enqueueChanges([
    {
      entity: 'facility',
      op: 'delete',
      payload: { id: facility.id },
      description: `Delete location ${facility.name}`,
      providedKeys: getFacilityNameKeys(facility),
    },
  ]);
}
