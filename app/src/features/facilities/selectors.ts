import { compareStrings } from '@towboard/domain';

import { createAppSelector } from '../../data/createSelector';
import { type FleetEntry, getStayStart } from '../../data/fleet/entries';
import { selectFacilityOccupancy } from '../../data/fleet/facilities';

export function sortByLongestStay(barges: readonly FleetEntry[]): FleetEntry[] {
  return barges
    .map(barge => ({ barge, since: barge.lastKnown ? getStayStart(barge.lastKnown.position) : '' }))
    .sort(
      (left, right) =>
        compareStrings(left.since, right.since) || left.barge.index - right.barge.index,
    )
    .map(({ barge }) => barge);
}

export const selectFacilityBarges = createAppSelector(
  [(state, facilityId: string) => selectFacilityOccupancy(state).bargesByFacility.get(facilityId)],
  barges => sortByLongestStay(barges ?? []),
);
