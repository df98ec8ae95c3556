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
): (time: Timestamp, coordinate: Coordinate) => Timestamp {
  const statedPositions = [...selectLastKnownPositions(state).values()].filter(
    ({ mmsi }) => mmsi === '',
  );
  const coordinatesByTime = new Map<number, Coordinate>(
    statedPositions.map(position => [Date.parse(position.reported_at), position]),
  );

  function isAvailable(timeMs: number, { lat, lon }: Coordinate): boolean {
    const other = coordinatesByTime.get(timeMs);
    return !other || (other.lat === lat && other.lon === lon);
  }

  // An import can state thousands of coordinates for one `time`, so no search starts over.
  const allocatedTimes = new Map<string, number>();
  const latestTimes = new Map<Timestamp, number>();

  return (time, coordinate) => {
    const key = `${time} ${coordinate.lat} ${coordinate.lon}`;
    let timeMs = allocatedTimes.get(key);
    if (timeMs === undefined) {
      timeMs = latestTimes.get(time) ?? Date.parse(time);
      while (!isAvailable(timeMs, coordinate)) timeMs += 1;
      coordinatesByTime.set(timeMs, coordinate);
      allocatedTimes.set(key, timeMs);
      latestTimes.set(time, timeMs);
    }
    return toTimestamp(timeMs);
  };
}

export function allocateStatedTime(
  state: RootState,
  { occurredAt, coordinate }: MoveDetails,
): MoveDetails {
  if (!occurredAt || !coordinate) return { occurredAt, coordinate };
  return { occurredAt: createStatedTimeAllocator(state)(occurredAt, coordinate), coordinate };
}
