import { type Coordinate, type Timestamp, toTimestamp } from '@towboard/domain';

import { selectLastKnownPositions } from '../../data/fleet/selectors';
import type { RootState } from '../../data/types';
import type { MoveDetails } from './types';

/**
 * Returns a function that delays a stated position's time by whole milliseconds, until no other
 * coordinate has it. Clients treat positions with equal `mmsi` and `reported_at` as one coordinate.
 */
export function createStatedTimeAllocator(
  state: RootState,
): (time: Timestamp, place: Coordinate) => Timestamp {
  const statedPositions = [...selectLastKnownPositions(state).values()].filter(
    ({ mmsi }) => mmsi === '',
  );
  const placesByTime = new Map<number, Coordinate>(
    statedPositions.map(position => [Date.parse(position.reported_at), position]),
  );

  function isAvailable(timeMs: number, { lat, lon }: Coordinate): boolean {
    const other = placesByTime.get(timeMs);
    return !other || (other.lat === lat && other.lon === lon);
  }

  // An import can state thousands of coordinates for one `time`, so no search starts over.
  const allocatedTimes = new Map<string, number>();
  const latestTimes = new Map<Timestamp, number>();

  return (time, place) => {
    const key = `${time} ${place.lat} ${place.lon}`;
    let timeMs = allocatedTimes.get(key);
    if (timeMs === undefined) {
      timeMs = latestTimes.get(time) ?? Date.parse(time);
      while (!isAvailable(timeMs, place)) timeMs += 1;
      placesByTime.set(timeMs, place);
      allocatedTimes.set(key, timeMs);
      latestTimes.set(time, timeMs);
    }
    return toTimestamp(timeMs);
  };
}

export function allocateStatedTime(
  state: RootState,
  { occurredAt, place }: MoveDetails,
): MoveDetails {
  if (!occurredAt || !place) return { occurredAt, place };
  return { occurredAt: createStatedTimeAllocator(state)(occurredAt, place), place };
}
