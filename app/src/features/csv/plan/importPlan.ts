import { readServerTime } from '../../../data/clock/slice';
import { selectFacilities } from '../../../data/fleet/facilities';
import { selectAssets, selectIdentifierIndex } from '../../../data/fleet/selectors';
import type { AppThunk } from '../../../data/types';
import { mapInSlices, type ProgressListener } from '../../../mapInSlices';
import { detectColumns } from '../sheet/columns';
import { requiresDayFirst } from '../sheet/dates';
import type { Sheet } from '../sheet/readSheet';
import { createRecordReader } from '../sheet/records';
import { planAssetRows } from './assetRows';
import { planFacilities } from './newFacilities';
import { canImportMove, createMoveReader } from './rowMoves';
import type { ImportOptions, ImportPlan } from './types';

export function getDefaultOptions({ headerCells, rows }: Sheet): ImportOptions {
  const columns = detectColumns(headerCells ?? []);
  const { reported_at: timeColumn } = columns;
  const isDayFirst =
    timeColumn !== undefined && rows.some(({ cells }) => requiresDayFirst(cells[timeColumn] ?? ''));
  return { columns, isDayFirst };
}

/** Works out what importing `sheet` would do. It writes nothing. */
export function planImport(
  sheet: Sheet,
  { columns, isDayFirst } = getDefaultOptions(sheet),
  onProgress?: ProgressListener,
): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, getState) => {
    const state = getState();
    const records = await mapInSlices(sheet.rows, createRecordReader(sheet, columns));
    const { rows, ...rest } = await planAssetRows(
      records.filter(record => record !== null),
      selectIdentifierIndex(state),
      onProgress,
    );

    const acceptedRows = rows.filter(row => !row.holdReason);
    const newFacilities = await planFacilities(
      state,
      acceptedRows
        .filter(({ asset, record }) => asset.type === 'barge' && !record.towed_by)
        .map(row => row.record),
    );
    const assets = [
      ...selectAssets(state).values(),
      ...acceptedRows.filter(row => !row.original).map(row => row.asset),
    ];
    const readMove = createMoveReader({
      state,
      vessels: assets.filter(asset => asset.type === 'vessel'),
      facilities: [...selectFacilities(state).values(), ...newFacilities],
      isDayFirst,
      nowMs: dispatch(readServerTime()),
    });
    const rowsWithMoves = await mapInSlices(rows, row => {
      const move = canImportMove(state, row.asset) ? readMove(row.record) : undefined;
      return typeof move === 'string' ? { ...row, moveProblem: move } : { ...row, move };
    });
    return { ...rest, rows: rowsWithMoves, newFacilities };
  };
}
