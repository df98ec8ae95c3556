import {
  DEFAULT_RADIUS_MILES,
  type FacilityFields,
  facilityFieldsSchema,
  getDistanceMiles,
  normalizeFacilityName,
} from '@towboard/domain';

import { selectFacilities } from '../../../data/fleet/facilities';
import type { RootState } from '../../../data/types';
import { mapInSlices } from '../../../mapInSlices';
import type { ImportRecord } from '../sheet/records';
import { createCoordinateReader } from './statedCoordinates';

const RADIUS_STEPS_MILES = [DEFAULT_RADIUS_MILES, 1, 2];

/**
 * Returns one facility for each `location` that is new and comes with a coordinate or a mile. It is
 * at its first row's coordinate, and its radius grows to contain the nearby rows with its name.
 */
export async function planFacilities(
  state: RootState,
  records: readonly ImportRecord[],
): Promise<FacilityFields[]> {
  const readStatedCoordinate = createCoordinateReader(state);
  const existingNames = new Set(
    Array.from(selectFacilities(state).values(), ({ name }) => normalizeFacilityName(name)),
  );
  const facilities = new Map<string, FacilityFields>();

  await mapInSlices(records, record => {
    const key = normalizeFacilityName(record.location);
    const coordinate = key && !existingNames.has(key) && readStatedCoordinate(record);
    if (typeof coordinate !== 'object') return;
    const facility =
      facilities.get(key) ??
      facilityFieldsSchema.safeParse({
        ...coordinate,
        name: record.location,
        radius_miles: DEFAULT_RADIUS_MILES,
      }).data;
    if (!facility) return;
    const radius = RADIUS_STEPS_MILES.find(
      miles => getDistanceMiles(facility, coordinate) <= miles,
    );
    facilities.set(key, {
      ...facility,
      radius_miles: Math.max(facility.radius_miles, radius ?? 0),
    });
  });
  return [...facilities.values()];
}
