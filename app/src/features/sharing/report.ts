import dayjs from 'dayjs';

import { getAssetLabel } from '@towboard/domain';

import { selectNow } from '../../data/clock/slice';
import { type AssetLocation, type FleetEntry, getEntryLocation } from '../../data/fleet/entries';
import { selectBargeFacility } from '../../data/fleet/facilities';
import { describeLocation, describeRiverPosition } from '../../data/fleet/geography';
import { selectVesselPositions } from '../../data/fleet/selectors';
import { selectIsFleetPartial } from '../../data/sync/selectors';
import type { AppThunk, RootState } from '../../data/types';
import { joinDetails } from '../../formatting';
import { mapInSlices } from '../../mapInSlices';

/** An Android intent fails at about 500,000 characters, so a long report is shared as a file. */
const MAX_INLINE_LENGTH = 100_000;

const TIME_FORMAT = 'MMM D, YYYY h:mm A';

function describePosition(
  state: RootState,
  entry: FleetEntry,
  { position, isLastKnown }: AssetLocation,
): string {
  return joinDetails([
    describeLocation(state, entry),
    selectBargeFacility(state, entry) && describeRiverPosition(state, position),
    isLastKnown && 'last known',
    dayjs(position.reported_at).format(TIME_FORMAT),
  ]);
}

/** A heading, and one line for each of `entries`. Times are in the phone's zone. */
async function formatReport(
  state: RootState,
  title: string,
  entries: readonly FleetEntry[],
): Promise<string> {
  const lines = await mapInSlices(entries, entry => {
    const location = getEntryLocation(entry, selectVesselPositions(state));
    const details = joinDetails([
      location ? describePosition(state, entry, location) : 'no position',
      location?.position.is_approximate && 'approximate',
      entry.towingVessel && `with ${getAssetLabel(entry.towingVessel)}`,
    ]);
    return `${getAssetLabel(entry.asset)}: ${details}`;
  });
  const heading = joinDetails([
    title,
    dayjs(selectNow(state)).format(`${TIME_FORMAT} [(UTC]Z[)]`),
    selectIsFleetPartial(state) && 'incomplete: the fleet is still downloading',
  ]);
  // A name can contain a line break.
  return [heading, ...lines].map(line => line.replace(/\s+/g, ' ')).join('\n');
}

export function shareReport(
  title: string,
  entries: readonly FleetEntry[],
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { sharing } }) => {
    const text = await formatReport(getState(), title, entries);
    if (text.length <= MAX_INLINE_LENGTH) await sharing.shareText(text);
    else await sharing.shareFile('towboard-positions.txt', text, 'text/plain');
  };
}
