import dayjs from 'dayjs';
import Papa from 'papaparse';

import { formatCsv, roundRiverMile } from '@towboard/domain';

import { selectNow } from '../../data/clock/slice';
import { type FleetEntry, getEntryLocation } from '../../data/fleet/entries';
import { selectBargeFacility } from '../../data/fleet/facilities';
import { selectRiverMile } from '../../data/fleet/geography';
import { selectVesselPositions } from '../../data/fleet/selectors';
import type { AppThunk } from '../../data/types';
import { mapInSlices } from '../../mapInSlices';

const ASSET_COLUMNS = ['type', 'number', 'name', 'mmsi', 'notes'] as const;

const EXPORT_COLUMNS = [
  ...ASSET_COLUMNS,
  'towed_by',
  'lat',
  'lon',
  'reported_at',
  'last_known',
  'river',
  'mile',
  'location',
];

export function exportFleet(entries: readonly FleetEntry[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const rows = await mapInSlices(entries, entry => {
      const { position, isLastKnown } = getEntryLocation(entry, selectVesselPositions(state)) ?? {};
      const riverMile = position && selectRiverMile(state, position);
      return [
        ...ASSET_COLUMNS.map(column => entry.asset[column]),
        entry.towingVessel?.number,
        position?.lat,
        position?.lon,
        position?.reported_at,
        isLastKnown ? 'yes' : null,
        riverMile?.waterway.label,
        riverMile && roundRiverMile(riverMile.mile),
        selectBargeFacility(state, entry)?.name,
      ];
    });
    const fileName = `towboard-fleet-${dayjs(selectNow(state)).format('YYYY-MM-DD')}.csv`;
    // Without a byte-order mark, Excel does not read a CSV file as UTF-8.
    await services.sharing.shareFile(
      fileName,
      Papa.BYTE_ORDER_MARK + formatCsv(EXPORT_COLUMNS, rows),
      'text/csv',
    );
  };
}
