import { type Coordinate, getDistanceMiles, type Position } from '@towboard/domain';

import { formatCoordinate } from '../../formatting';
import type { RootState } from '../types';
import { type FleetEntry, getEntryLocation } from './entries';
import { listGroupEntries } from './groups';
import {
  selectEntriesById,
  selectGroups,
  selectPartition,
  selectVesselPositions,
} from './selectors';

/** Where `coordinate` is, in the user's words. */
export function describePlace(_state: RootState, coordinate: Coordinate): string {
  return formatCoordinate(coordinate);
}

export function measureMiles(_state: RootState, from: Coordinate, to: Coordinate): number {
  return getDistanceMiles(from, to);
}

/** Every entry, nearest to `origin` first. Those without a position come last. */
export function listEntriesNear(state: RootState, origin: Coordinate): FleetEntry[] {
  const nearestGroups = selectGroups(state)
    .map(group => ({ group, miles: measureMiles(state, origin, group.position) }))
    .sort((left, right) => left.miles - right.miles)
    .map(({ group }) => group);
  return listGroupEntries(nearestGroups).concat(selectPartition(state).unpositionedEntries);
}

export function selectPosition(
  state: RootState,
  assetId: string | undefined,
): Position | undefined {
  const entry = selectEntriesById(state).get(assetId ?? '');
  return entry && getEntryLocation(entry, selectVesselPositions(state))?.position;
}
