import {
  createExactMatcher,
  createSearchKey,
  type FacilityFields,
  normalizeFacilityName,
} from '@towboard/domain';

import { selectEntriesById } from '../../../data/fleet/selectors';
import type { RootState } from '../../../data/types';
import type { AssetReference } from '../../moves/drafts';
import { parseSheetTime } from '../sheet/dates';
import type { ImportRecord } from '../sheet/records';
import { createCoordinateReader, type StatedCoordinate } from './statedCoordinates';
import type { PlannedMove } from './types';

/** A move, the reason why the position columns give none, or undefined when they are empty. */
type MoveResult = PlannedMove | string | undefined;

interface MoveSources {
  state: RootState;
  /** Includes the vessels and facilities that the import adds. */
  vessels: readonly AssetReference[];
  facilities: readonly FacilityFields[];
  isDayFirst: boolean;
  nowMs: number;
}

/** Returns a function that reads a barge's move from the first position columns that it fills. */
export function createMoveReader({
  state,
  vessels,
  facilities,
  isDayFirst,
  nowMs,
}: MoveSources): (record: ImportRecord) => MoveResult {
  const readStatedCoordinate = createCoordinateReader(state);
  const matchVessels = createExactMatcher(
    vessels.map(vessel => ({
      vessel,
      searchKey: createSearchKey([vessel.number, vessel.name ?? '']),
    })),
  );
  const facilitiesByName = new Map(
    facilities.map(facility => [normalizeFacilityName(facility.name), facility]),
  );

  function readAssignment(text: string): MoveResult {
    const matches = matchVessels(text).map(match => match.vessel);
    const vessel =
      matches.length === 1 ? matches[0] : matches.find(({ number }) => number === text);
    if (vessel) return { type: 'assignment', vessel };
    return matches.length === 0
      ? `No vessel is called “${text}”`
      : `Several vessels are called “${text}”. Use the vessel’s number`;
  }

  function readFacility({ location, lat, lon, river, mile }: ImportRecord): StatedCoordinate {
    if (location) {
      return (
        facilitiesByName.get(normalizeFacilityName(location)) ??
        `No location is called “${location}”. Give its river and mile in one row`
      );
    }
    if (river || mile) return 'Needs both a river and a mile';
    return Boolean(lat) === Boolean(lon) ? undefined : 'Needs both a latitude and a longitude';
  }

  function readPlacement(record: ImportRecord): MoveResult {
    const coordinate = readStatedCoordinate(record) ?? readFacility(record);
    if (typeof coordinate !== 'object') return coordinate;
    if (!record.reported_at) return { type: 'placement', coordinate };
    const occurredAt = parseSheetTime(record.reported_at, isDayFirst);
    if (!occurredAt) return `“${record.reported_at}” isn’t a date such as 2026-12-31 14:30`;
    if (Date.parse(occurredAt) > nowMs) return `“${record.reported_at}” is in the future`;
    return { type: 'placement', coordinate, occurredAt };
  }

  return record => (record.towed_by ? readAssignment(record.towed_by) : readPlacement(record));
}

/** An import never moves a barge that already has a tow or a position. */
export function canImportMove(state: RootState, { id, type }: AssetReference): boolean {
  const entry = selectEntriesById(state).get(id);
  return type === 'barge' && !entry?.towingVessel && !entry?.lastKnown;
}
