import { compareStrings, type Facility, flattenLists, type RiverMile } from '@towboard/domain';

import { selectNow } from '../../data/clock/slice';
import { createAppSelector, createListSelector } from '../../data/createSelector';
import type { FleetEntry } from '../../data/fleet/entries';
import { selectFacilities, selectFacilityOccupancy } from '../../data/fleet/facilities';
import { selectRiverMileFinder } from '../../data/fleet/geography';
import { listGroupEntries } from '../../data/fleet/groups';
import {
  getPositionFreshness,
  selectBarges,
  selectEntries,
  selectEntriesById,
  selectPartition,
  selectStaleMinutes,
  selectTows,
  selectVesselPositions,
} from '../../data/fleet/selectors';
import type { RootState } from '../../data/types';
import type { BargeListName } from '../../navigation/types';
import { sortByLongestStay } from '../facilities/selectors';
import { getApproximateDropTime } from '../moves/thunks';

export type BoardItem =
  | { key: string; kind: 'vessel'; entry: FleetEntry }
  | { key: string; kind: 'facility'; facility: Facility; barges: readonly FleetEntry[] }
  | { key: BargeListName; kind: 'bargeList'; barges: readonly FleetEntry[] };

export interface BoardSection {
  title: string;
  data: BoardItem[];
}

/** By waterway and then by mile. Items on no waterway keep their order, at the end. */
function sortInRiverOrder<Item>(
  items: readonly Item[],
  findMile: (item: Item) => RiverMile | null | undefined,
): Item[] {
  const locatedItems = items.map(item => ({ item, riverMile: findMile(item) }));
  locatedItems.sort(({ riverMile: left }, { riverMile: right }) => {
    if (!left || !right) return Number(!left) - Number(!right);
    return compareStrings(left.waterway.label, right.waterway.label) || left.mile - right.mile;
  });
  return locatedItems.map(({ item }) => item);
}

function excludeTowedBarges(barges: readonly FleetEntry[]): FleetEntry[] {
  return barges.filter(barge => !barge.towingVessel);
}

const selectVesselsInRiverOrder = createAppSelector(
  [selectEntries, selectVesselPositions, selectRiverMileFinder],
  (entries, positions, findMile) =>
    sortInRiverOrder(
      entries.filter(entry => entry.asset.type === 'vessel'),
      ({ asset }) => {
        const position = positions.get(asset.id);
        return position && findMile(position);
      },
    ),
);

const selectFacilityItems = createAppSelector(
  [selectFacilities, selectRiverMileFinder, selectFacilityOccupancy],
  (facilities, findMile, { bargesByFacility }) =>
    sortInRiverOrder([...facilities.values()], findMile).map(facility => ({
      key: facility.id,
      kind: 'facility' as const,
      facility,
      barges: bargesByFacility.get(facility.id) ?? [],
    })),
);

export const selectBargeLists = createAppSelector(
  [selectBarges, selectPartition, selectFacilityOccupancy],
  (barges, { unpositionedEntries }, { otherGroups }): Record<BargeListName, FleetEntry[]> => ({
    approximate: barges.filter(getApproximateDropTime),
    unpositioned: unpositionedEntries.filter(entry => entry.asset.type === 'barge'),
    elsewhere: sortByLongestStay(excludeTowedBarges(listGroupEntries(otherGroups))),
  }),
);

/** The barges of a list that Set location suggests. A placement would end an open assignment. */
export const selectUntowedBarges = createAppSelector(
  [(state, name: BargeListName) => selectBargeLists(state)[name]],
  excludeTowedBarges,
);

/** The vessels that are lost or have never reported. */
const selectSilentVessels = createListSelector(
  [selectVesselsInRiverOrder, selectVesselPositions, selectNow, selectStaleMinutes],
  (vessels, positions, nowMs, staleMinutes) =>
    vessels.filter(({ asset }) => {
      const position = positions.get(asset.id);
      return !position || getPositionFreshness(position, nowMs, staleMinutes) === 'lost';
    }),
);

export const selectBoardSections = createAppSelector(
  [selectSilentVessels, selectVesselsInRiverOrder, selectFacilityItems, selectBargeLists],
  (silentVessels, vessels, facilityItems, bargeLists): BoardSection[] => {
    function toVesselItem(entry: FleetEntry): BoardItem {
      return { key: entry.asset.id, kind: 'vessel', entry };
    }

    function listBargeItems(...names: BargeListName[]): BoardItem[] {
      return names
        .filter(name => bargeLists[name].length > 0)
        .map(name => ({ key: name, kind: 'bargeList', barges: bargeLists[name] }));
    }

    return [
      {
        title: 'Needs a look',
        data: [
          ...silentVessels.map(toVesselItem),
          ...listBargeItems('approximate', 'unpositioned'),
        ],
      },
      { title: 'Vessels', data: vessels.map(toVesselItem) },
      { title: 'Locations', data: [...facilityItems, ...listBargeItems('elsewhere')] },
    ].filter(section => section.data.length > 0);
  },
);

/** Every asset once, in the Board's order: each vessel with its tow, and then the other barges. */
export const selectBoardEntries = createAppSelector(
  [selectVesselsInRiverOrder, selectTows, selectFacilityItems, selectBargeLists],
  (vessels, tows, facilityItems, { elsewhere, unpositioned }) =>
    flattenLists([
      ...vessels.map(vessel => [vessel, ...(tows.get(vessel.asset.id) ?? [])]),
      ...facilityItems.map(item => item.barges),
      elsewhere,
      excludeTowedBarges(unpositioned),
    ]),
);

export function selectMyVessel(state: RootState): FleetEntry | undefined {
  return selectEntriesById(state).get(state.myVesselId ?? '');
}
