import { weakMapMemoize } from '@reduxjs/toolkit';

import { appendToGroup, createFacilityFinder, type Facility } from '@towboard/domain';

import { createAppSelector, createListSelector } from '../createSelector';
import { selectQueuedChanges } from '../queue/selectors';
import type { RootState } from '../types';
import { applyQueueToFacilities } from './applyQueue';
import type { FleetEntry } from './entries';
import type { AssetGroup } from './groups';
import { selectPartition } from './selectors';

const selectFacilityChanges = createListSelector([selectQueuedChanges], changes =>
  changes.filter(change => change.entity === 'facility'),
);

export const selectFacilities = createAppSelector(
  [state => state.cache.tables.facilities, selectFacilityChanges],
  applyQueueToFacilities,
);

export const selectFacilityFinder = createAppSelector([selectFacilities], facilities =>
  weakMapMemoize(createFacilityFinder(facilities.values())),
);

interface FacilityOccupancy {
  bargesByFacility: Map<string, FleetEntry[]>;
  /** The last known groups at no facility, or in the tow of a vessel without a position. */
  otherGroups: AssetGroup[];
}

export const selectFacilityOccupancy = createAppSelector(
  [state => selectPartition(state).lastKnownGroups, selectFacilityFinder],
  (groups, findFacility): FacilityOccupancy => {
    const occupancy: FacilityOccupancy = { bargesByFacility: new Map(), otherGroups: [] };
    for (const group of groups) {
      const facility = !group.entries[0].towingVessel && findFacility(group.position);
      if (facility) {
        group.entries.forEach(entry =>
          appendToGroup(occupancy.bargesByFacility, facility.id, entry),
        );
      } else occupancy.otherGroups.push(group);
    }
    return occupancy;
  },
);

export function selectBargeFacility(
  state: RootState,
  { towingVessel, lastKnown }: FleetEntry,
): Facility | undefined {
  return !towingVessel && lastKnown ? selectFacilityFinder(state)(lastKnown.position) : undefined;
}
