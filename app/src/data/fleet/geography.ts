import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  type Coordinate,
  createWaterwayIndex,
  findRiverMile,
  formatRiverMile,
  getDistanceMiles,
  getTravelDirection,
  MIN_MOVING_KNOTS,
  type Position,
  type RiverMile,
} from '@towboard/domain';

import { formatCoordinate, formatMph, joinDetails } from '../../formatting';
import { createAppSelector } from '../createSelector';
import type { RootState } from '../types';
import { type FleetEntry, getEntryLocation } from './entries';
import { selectBargeFacility, selectFacilityFinder } from './facilities';
import { selectEntriesById, selectFreshness, selectVesselPositions } from './selectors';

export const selectWaterwayIndex = createAppSelector(
  [state => state.cache.tables.waterways],
  waterways => createWaterwayIndex(waterways.values()),
);

/** Computes a mile on first use, so that a start does not pay for the whole fleet. */
export const selectRiverMileFinder = createAppSelector([selectWaterwayIndex], index =>
  weakMapMemoize((coordinate: Coordinate) => findRiverMile(index, coordinate)),
);

export function selectRiverMile(state: RootState, coordinate: Coordinate): RiverMile | null {
  return selectRiverMileFinder(state)(coordinate);
}

/** The river mile of `coordinate`, or else its latitude and longitude. */
export function describeRiverPosition(state: RootState, coordinate: Coordinate): string {
  const riverMile = selectRiverMile(state, coordinate);
  return riverMile ? formatRiverMile(riverMile) : formatCoordinate(coordinate);
}

/** The name of the facility at `coordinate`, or else `describeRiverPosition`. */
export function describeCoordinate(state: RootState, coordinate: Coordinate): string {
  return selectFacilityFinder(state)(coordinate)?.name ?? describeRiverPosition(state, coordinate);
}

/** "stopped", or the direction where the report and the waterway give one. */
export function describeTravel(state: RootState, position: Position): string | undefined {
  const { sog_knots: knots = null, cog_deg: course = null } = position;
  if (knots === null) return undefined;
  if (knots < MIN_MOVING_KNOTS) return 'stopped';
  const riverMile = selectRiverMile(state, position);
  return riverMile && course !== null ? getTravelDirection(riverMile, course) : undefined;
}

/**
 * "LMR 117.7 · upbound · 6.2 mph". A last known position has only its facility or mile, and a lost
 * one only its mile, because its course and speed are hours old.
 */
export function describeLocation(state: RootState, entry: FleetEntry): string | undefined {
  const { position, isLastKnown } = getEntryLocation(entry, selectVesselPositions(state)) ?? {};
  if (!position) return undefined;
  if (isLastKnown) {
    return selectBargeFacility(state, entry)?.name ?? describeRiverPosition(state, position);
  }
  if (selectFreshness(state, position) === 'lost') return describeRiverPosition(state, position);
  const knots = position.sog_knots ?? 0;
  return joinDetails([
    describeRiverPosition(state, position),
    describeTravel(state, position),
    knots >= MIN_MOVING_KNOTS && formatMph(knots),
  ]);
}

/** Measures along the waterway when `from` and `to` share one, and otherwise in a straight line. */
export const selectDistanceMeasure = createAppSelector(
  [selectRiverMileFinder],
  findMile =>
    (from: Coordinate, to: Coordinate): number => {
      const fromMile = findMile(from);
      const toMile = findMile(to);
      if (!fromMile || fromMile.waterway !== toMile?.waterway) return getDistanceMiles(from, to);
      return Math.abs(fromMile.mile - toMile.mile);
    },
);

export function measureMiles(state: RootState, from: Coordinate, to: Coordinate): number {
  return selectDistanceMeasure(state)(from, to);
}

export function selectPosition(
  state: RootState,
  assetId: string | undefined,
): Position | undefined {
  const entry = selectEntriesById(state).get(assetId ?? '');
  return entry && getEntryLocation(entry, selectVesselPositions(state))?.position;
}
