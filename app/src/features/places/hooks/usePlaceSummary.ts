import type { Coordinate } from '@towboard/domain';

import { describePlace, measureMiles } from '../../../data/fleet/places';
import { formatMiles, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';

/** Names `place` with its distance from `origin`, so that a typing error shows before a save. */
export function usePlaceSummary(
  place: Coordinate | undefined,
  origin: Coordinate | undefined,
): string | undefined {
  return useAppSelector(
    state =>
      place &&
      joinDetails([
        describePlace(state, place),
        origin && `${formatMiles(measureMiles(state, origin, place))} away`,
      ]),
  );
}
