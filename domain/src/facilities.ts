import { z } from 'zod';

import { appendToGroup } from './collections';
import { type Coordinate, coordinateSchema, getDistanceMiles, MILES_PER_DEGREE } from './geography';
import type { Timestamp } from './time';
import { createTextSchema } from './validation';

export const MAX_FACILITY_COUNT = 300;
export const DEFAULT_RADIUS_MILES = 0.5;
const MAX_RADIUS_MILES = 25;
const ROW_HEIGHT_MILES = 2;

export const facilityFieldsSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter a name'),
  ...coordinateSchema.shape,
  radius_miles: z.number().positive().max(MAX_RADIUS_MILES),
});

export type FacilityFields = z.infer<typeof facilityFieldsSchema>;

export const EDITABLE_FACILITY_FIELDS = facilityFieldsSchema.keyof().options;

/** A company's named fleeting area or dock. Screens call it a location. */
export interface Facility extends FacilityFields {
  id: string;
  updated_at: Timestamp;
}

/** Two facilities of a workspace must differ in this form of their names. */
export function normalizeFacilityName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function getFacilityNameError(
  facilities: Iterable<Facility>,
  { id, name }: Pick<Facility, 'id' | 'name'>,
): string | null {
  const owner = [...facilities].find(
    other => other.id !== id && normalizeFacilityName(other.name) === normalizeFacilityName(name),
  );
  return owner ? `There is already a location named ${owner.name}` : null;
}

function getLatitudeRow(lat: number, offsetMiles = 0): number {
  return Math.floor((lat * MILES_PER_DEGREE + offsetMiles) / ROW_HEIGHT_MILES);
}

/** Returns a function that finds the nearest of `facilities` whose radius contains a coordinate. */
export function createFacilityFinder(
  facilities: Iterable<Facility>,
): (coordinate: Coordinate) => Facility | undefined {
  const facilitiesByRow = new Map<number, Facility[]>();
  for (const facility of facilities) {
    const { lat, radius_miles: radius } = facility;
    for (let row = getLatitudeRow(lat, -radius); row <= getLatitudeRow(lat, radius); row += 1) {
      appendToGroup(facilitiesByRow, row, facility);
    }
  }

  return coordinate =>
    (facilitiesByRow.get(getLatitudeRow(coordinate.lat)) ?? [])
      .map(facility => ({ facility, miles: getDistanceMiles(facility, coordinate) }))
      .filter(({ facility, miles }) => miles <= facility.radius_miles)
      .sort((left, right) => left.miles - right.miles)[0]?.facility;
}
