import {
  type Coordinate,
  createExactMatcher,
  createSearchKey,
  findMileCoordinate,
  getWaterwayFullName,
} from '@towboard/domain';

import { selectRiverMile, selectWaterwayIndex } from '../../../data/fleet/places';
import type { RootState } from '../../../data/types';
import { parseCoordinate } from '../../places/parseCoordinate';
import type { ImportRecord } from '../sheet/records';

/** A coordinate, the reason why the cells give none, or undefined when they are not filled. */
export type StatedPlace = Coordinate | string | undefined;

function readCoordinate(state: RootState, { lat, lon }: ImportRecord): StatedPlace {
  const place = parseCoordinate(`${lat.replace(',', '.')}, ${lon.replace(',', '.')}`);
  if (!place) return `“${lat}, ${lon}” isn’t a latitude and longitude in decimal degrees`;
  if (place.lat === 0 && place.lon === 0) return undefined;
  const lacksSign = place.lon > 0 && selectRiverMile(state, { lat: place.lat, lon: -place.lon });
  return lacksSign ? `The longitude ${lon} needs a minus sign` : place;
}

/** Returns a function that reads a record's `lat` and `lon`, or else its `river` and `mile`. */
export function createPlaceReader(state: RootState): (record: ImportRecord) => StatedPlace {
  const { waterways } = selectWaterwayIndex(state);
  const matchWaterways = createExactMatcher(
    waterways.map(waterway => {
      const fullName = getWaterwayFullName(waterway.name) ?? waterway.label;
      const names = [waterway.name, waterway.label, fullName, `${fullName} River`];
      return { waterway, searchKey: createSearchKey(names) };
    }),
  );

  function readRiverMile({ river, mile }: ImportRecord): StatedPlace {
    if (waterways.length === 0) return 'This phone has no river miles yet';
    const waterway = matchWaterways(river)[0]?.waterway;
    if (!waterway) return `No waterway is called “${river}”. Use a name such as LMR, UMR or Ohio`;
    return (
      findMileCoordinate(waterway, Number(mile.replace(',', '.'))) ??
      `${waterway.label} has no mile ${mile}`
    );
  }

  return record => {
    const place = record.lat && record.lon ? readCoordinate(state, record) : undefined;
    return place ?? (record.river && record.mile ? readRiverMile(record) : undefined);
  };
}
