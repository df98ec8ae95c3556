import type { Coordinate } from '@towboard/domain';

import { describeCoordinate, measureMiles } from '../../../data/fleet/geography';
import { formatMiles, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';

/** Names `coordinate` with its distance from `origin`, so that a typing error shows before a save. */
export function useCoordinateSummary(
  coordinate: Coordinate | undefined,
  origin: Coordinate | undefined,
): string | undefined {
  return useAppSelector(
    state =>
      coordinate &&
      joinDetails([
        describeCoordinate(state, coordinate),
        origin && `${formatMiles(measureMiles(state, origin, coordinate))} away`,
      ]),
  );
}
