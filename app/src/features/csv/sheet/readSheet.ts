import { formatCount, MAX_ASSET_COUNT } from '@towboard/domain';

import { UserFacingError } from '../../../data/errorMessages';
import { mapInSlices } from '../../../mapInSlices';
import type { PickedFile } from '../../../services/types';
import { countKnownHeaders, detectColumns } from './columns';
import { parseText } from './parseText';
import { isZipArchive, parseWorkbook } from './parseWorkbook';

export const MAX_TEXT_MEGABYTES = 5;
/** Reading a workbook blocks a phone for about 5 s for each MB. */
export const MAX_WORKBOOK_MEGABYTES = 1;

const MEGABYTE = 1024 * 1024;
const MAX_ROWS_BEFORE_HEADER = 50;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Null when no row has known headers. Every row is then in `rows`. */
  headerCells: string[] | null;
  /** The rows below the header that are not empty. */
  rows: SheetRow[];
}

function checkFileSize(byteCount: number, isWorkbook: boolean): void {
  if (isWorkbook && byteCount > MAX_WORKBOOK_MEGABYTES * MEGABYTE) {
    throw new UserFacingError(
      `This workbook is larger than ${MAX_WORKBOOK_MEGABYTES} MB. Save its sheet as “CSV UTF-8” and choose that file.`,
    );
  }
  if (byteCount > MAX_TEXT_MEGABYTES * MEGABYTE) {
    throw new UserFacingError(
      `This file is larger than ${MAX_TEXT_MEGABYTES} MB. Split it and import each part.`,
    );
  }
}

async function readCells(file: PickedFile): Promise<string[][]> {
  checkFileSize(file.byteCount, /\.xlsx$/i.test(file.name));
  const bytes = await file.readBytes().catch((cause: unknown) => {
    throw new UserFacingError(
      'This file couldn’t be opened. Save a copy on this phone and choose that.',
      { cause },
    );
  });
  const isWorkbook = isZipArchive(bytes);
  // A file's provider may report neither its name nor its size.
  checkFileSize(bytes.length, isWorkbook);
  return isWorkbook ? parseWorkbook(bytes) : parseText(bytes);
}

function isHeaderRow({ cells }: SheetRow): boolean {
  // Next to a cell with digits, "Barge" is a row's type.
  const hasDigit = cells.some(cell => /\d/.test(cell));
  const headers = hasDigit ? cells.filter(cell => cell.toLowerCase() !== 'barge') : cells;
  return 'number' in detectColumns(headers) || countKnownHeaders(headers) >= 2;
}

/** Rejects with a `UserFacingError` that names the cause and what to do. */
export async function readSheet(file: PickedFile): Promise<Sheet> {
  const trimmedCells = await mapInSlices(await readCells(file), cells =>
    cells.map(cell => cell.trim()),
  );
  const filledRows = trimmedCells
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean));
  if (filledRows.length === 0) throw new UserFacingError('This file is empty. Choose another one.');

  const headerIndex = filledRows.slice(0, MAX_ROWS_BEFORE_HEADER).findIndex(isHeaderRow);
  const rows = filledRows.slice(headerIndex + 1);
  if (rows.length > MAX_ASSET_COUNT) {
    throw new UserFacingError(
      `This file has ${formatCount(rows.length)} rows, and a workspace holds at most ${formatCount(MAX_ASSET_COUNT)} assets. Remove some rows.`,
    );
  }
  return { headerCells: filledRows[headerIndex]?.cells ?? null, rows };
}
