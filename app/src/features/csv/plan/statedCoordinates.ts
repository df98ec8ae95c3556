import {
  type Coordinate,
  createExactMatcher,
  createSearchKey,
  findMileCoordinate,
  getWaterwayFullName,
} from '@towboard/domain';

import { selectRiverMile, selectWaterwayIndex } from '../../../data/fleet/geography';
import type { RootState } from '../../../data/types';
import { parseCoordinate } from '../../coordinates/parseCoordinate';
import type { ImportRecord } from '../sheet/records';

/** A coordinate, the reason why the cells give none, or undefined when they are not filled. */
export type StatedCoordinate = Coordinate | string | undefined;

function readCoordinate(state: RootState, { lat, lon }: ImportRecord): StatedCoordinate {
  const coordinate = parseCoordinate(`${lat.replace(',', '.')}, ${lon.replace(',', '.')}`);
  if (!coordinate) return `“${lat}, ${lon}” isn’t a latitude and longitude in decimal degrees`;
  if (coordinate.lat === 0 && coordinate.lon === 0) return undefined;
  const lacksSign =
    coordinate.lon > 0 && selectRiverMile(state, { lat: coordinate.lat, lon: -coordinate.lon });
  return lacksSign ? `The longitude ${lon} needs a minus sign` : coordinate;
}

/** Returns a function that reads a record's `lat` and `lon`, or else its `river` and `mile`. */
export function createCoordinateReader(
  state: RootState,
): (record: ImportRecord) => StatedCoordinate {
  const { waterways } = selectWaterwayIndex(state);
  const matchWaterways = createExactMatcher(
    waterways.map(waterway => {
      const fullName = getWaterwayFullName(waterway.name) ?? waterway.label;
      const names = [waterway.name, waterway.label, fullName, `${fullName} River`];
      return { waterway, searchKey: createSearchKey(names) };
    }),
  );

  function readRiverMile({ river, mile }: ImportRecord): StatedCoordinate {
    if (waterways.length === 0) return 'This phone has no river miles yet';
    const waterway = matchWaterways(river)[0]?.waterway;
    if (!waterway) return `No waterway is called “${river}”. Use a name such as LMR, UMR or Ohio`;
    return (
      findMileCoordinate(waterway, Number(mile.replace(',', '.'))) ??
      `${waterway.label} has no mile ${mile}`
    );
  }

  return record => {
    const coordinate = record.lat && record.lon ? readCoordinate(state, record) : undefined;
    return coordinate ?? (record.river && record.mile ? readRiverMile(record) : undefined);
  };
}
