import { shallowEqual } from 'react-redux';

import { getAgeMinutes, getFreshness, type Position } from '@towboard/domain';

import { selectNow } from '../../../data/clock/slice';
import { type FleetEntry, getEntryLocation } from '../../../data/fleet/entries';
import {
  type PositionStatus,
  selectStaleMinutes,
  selectVesselPositions,
} from '../../../data/fleet/selectors';
import { selectUnsentAssetIds } from '../../../data/queue/selectors';
import { formatAge } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';

interface AssetStatus {
  status: PositionStatus;
  hasUnsentChanges: boolean;
  position?: Position;
  isLastKnown?: boolean;
  age?: string;
}

/** What changes about an asset with the clock, a refresh or a push. */
export function useAssetStatus(entry: FleetEntry): AssetStatus {
  return useAppSelector((state): AssetStatus => {
    const hasUnsentChanges = selectUnsentAssetIds(state).has(entry.asset.id);
    const location = getEntryLocation(entry, selectVesselPositions(state));
    if (!location) return { status: 'unknown', hasUnsentChanges };
    const ageMinutes = getAgeMinutes(Date.parse(location.position.reported_at), selectNow(state));
    const status = getFreshness(ageMinutes, selectStaleMinutes(state));
    return { ...location, status, hasUnsentChanges, age: formatAge(ageMinutes) };
  }, shallowEqual);
}
