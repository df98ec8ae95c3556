import { shallowEqual } from 'react-redux';

import type { Position } from '@towboard/domain';

import { selectNow } from '../../../data/clock/slice';
import { type FleetEntry, getEntryLocation, getStayStart } from '../../../data/fleet/entries';
import { describeLocation } from '../../../data/fleet/geography';
import {
  type PositionStatus,
  selectFreshness,
  selectVesselPositions,
} from '../../../data/fleet/selectors';
import { selectUnsentSubjectKeys } from '../../../data/queue/selectors';
import { formatAge, formatStay } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';

interface AssetStatus {
  status: PositionStatus;
  hasUnsentChanges: boolean;
  position?: Position;
  isLastKnown?: boolean;
  /** The age of the report, or for a last known position the length of the stay. */
  age?: string;
  /** See `describeLocation`. */
  locationText?: string;
}

/** The fields of `entry` that depend on the clock, the vessel positions or the queue's status. */
export function useAssetStatus(entry: FleetEntry): AssetStatus {
  return useAppSelector((state): AssetStatus => {
    const hasUnsentChanges = selectUnsentSubjectKeys(state).has(entry.asset.id);
    const location = getEntryLocation(entry, selectVesselPositions(state));
    if (!location) return { status: 'unknown', hasUnsentChanges };
    const { position, isLastKnown } = location;
    const nowMs = selectNow(state);
    return {
      ...location,
      status: isLastKnown ? 'lastKnown' : selectFreshness(state, position),
      hasUnsentChanges,
      locationText: describeLocation(state, entry),
      age: isLastKnown
        ? formatStay(getStayStart(position), nowMs)
        : formatAge(position.reported_at, nowMs),
    };
  }, shallowEqual);
}
