import { shallowEqual } from 'react-redux';

import { getAgeMinutes, getFreshness, type Position } from '@towboard/domain';

import { formatAge } from '../../../formatting';
import { useAppSelector } from '../../../redux/hooks';
import { selectNow } from '../../clock/slice';
import { selectUnsentAssetIds } from '../../queue/selectors';
import { type FleetEntry, getEntryLocation } from '../entries';
import { type PositionStatus, selectStaleMinutes, selectVesselPositions } from '../selectors';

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
