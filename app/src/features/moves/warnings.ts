import {
  type Asset,
  formatCount,
  getAssetLabel,
  groupByKey,
  REPORT_WINDOW_MS,
  type Timestamp,
} from '@towboard/domain';

import { selectNow } from '../../data/clock/slice';
import type { FleetEntry } from '../../data/fleet/entries';
import { measureMiles, selectPosition } from '../../data/fleet/geography';
import { selectFreshness } from '../../data/fleet/selectors';
import type { RootState } from '../../data/types';
import { formatAge, formatMiles } from '../../formatting';
import type { MoveAction } from './types';

const MAX_PICK_UP_MILES = 5;

interface MoveWarning {
  title: string;
  message: string;
}

function describeBarges([first, ...others]: [FleetEntry, ...FleetEntry[]]): string {
  if (others.length === 0) return `${first.asset.number} is`;
  return `${first.asset.number} and ${formatCount(others.length)} more are`;
}

function listTowWarnings(
  barges: readonly FleetEntry[],
  expectedVesselId: string | undefined,
): string[] {
  const towedBarges = barges.filter(
    ({ towingVessel }) => towingVessel && towingVessel.id !== expectedVesselId,
  );
  return Array.from(
    groupByKey(towedBarges, barge => barge.towingVessel && getAssetLabel(barge.towingVessel)),
    ([vesselLabel, tow]) => `${describeBarges(tow)} with ${vesselLabel}.`,
  );
}

/** Empty unless the vessel's report is fresh, because a distance from an old one means little. */
function listDistanceWarnings(
  state: RootState,
  barges: readonly FleetEntry[],
  vessel: Asset,
): string[] {
  const vesselPosition = selectPosition(state, vessel.id);
  if (!vesselPosition || selectFreshness(state, vesselPosition) !== 'fresh') return [];
  const bargesByDistance = groupByKey(barges, barge => {
    const position = selectPosition(state, barge.asset.id);
    const miles = position ? measureMiles(state, vesselPosition, position) : 0;
    return miles > MAX_PICK_UP_MILES ? formatMiles(miles) : null;
  });
  bargesByDistance.delete(null);
  return Array.from(
    bargesByDistance,
    ([distance, group]) => `${describeBarges(group)} ${distance} from ${getAssetLabel(vessel)}.`,
  );
}

/** What to ask before saving, or null. `target` is the vessel that will tow `barges`, if any. */
export function selectMoveWarning(
  state: RootState,
  action: MoveAction,
  barges: readonly FleetEntry[],
  target: Asset | undefined,
): MoveWarning | null {
  const towWarnings = listTowWarnings(barges, action.vessel?.id);
  const message = [
    ...towWarnings,
    ...(target ? listDistanceWarnings(state, barges, target) : []),
  ].join('\n');
  if (message === '') return null;
  if (!target) return { title: 'Take out of the tow?', message };
  return { title: towWarnings.length > 0 ? 'Take from another tow?' : 'That far away?', message };
}

/** Set when the vessel's last report is too old to say where a drop at `occurredAt` was. */
export function selectOldReportNote(
  state: RootState,
  vessel: Asset,
  occurredAt: Timestamp | undefined,
): string | undefined {
  const nowMs = selectNow(state);
  const position = selectPosition(state, vessel.id);
  if (!position) {
    return `This phone has no report from ${getAssetLabel(vessel)}. Tap Where to say where it is.`;
  }
  const dropMs = occurredAt ? Date.parse(occurredAt) : nowMs;
  if (dropMs - Date.parse(position.reported_at) <= REPORT_WINDOW_MS) return undefined;
  return `The last report from ${getAssetLabel(vessel)} on this phone was ${formatAge(position.reported_at, nowMs)}, so the place may be approximate.`;
}
