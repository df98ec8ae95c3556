import { readServerTime } from '../../../data/clock/slice';
import { selectFacilities } from '../../../data/fleet/facilities';
import { selectAssets, selectIdentifierIndex } from '../../../data/fleet/selectors';
import type { AppThunk } from '../../../data/types';
import { mapInSlices, type ProgressListener } from '../../../mapInSlices';
import { type ColumnMapping, detectColumns, type ImportField } from '../sheet/columns';
import { requiresDayFirst } from '../sheet/dates';
import type { Sheet } from '../sheet/readSheet';
import { createRecordReader } from '../sheet/records';
import { planAssetRows } from './assetRows';
import { planFacilities } from './newFacilities';
import { canImportMove, createMoveReader } from './rowMoves';
import type { ImportOptions, ImportPlan } from './types';

function detectDayFirst({ rows }: Sheet, { reported_at: timeColumn }: ColumnMapping): boolean {
  return (
    timeColumn !== undefined && rows.some(({ cells }) => requiresDayFirst(cells[timeColumn] ?? ''))
  );
}

export function getDefaultOptions(sheet: Sheet): ImportOptions {
  const columns = detectColumns(sheet.headerCells ?? []);
  return { columns, isDayFirst: detectDayFirst(sheet, columns) };
}

/** `isDayFirst` describes the `reported_at` column, so it is detected again when that changes. */
export function assignColumn(
  sheet: Sheet,
  options: ImportOptions,
  field: ImportField,
  columnIndex: number | undefined,
): ImportOptions {
  const columns = { ...options.columns, [field]: columnIndex };
  if (columns.reported_at === options.columns.reported_at) return { ...options, columns };
  return { columns, isDayFirst: detectDayFirst(sheet, columns) };
}

/** Computes what importing `sheet` would do. It writes nothing. */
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
