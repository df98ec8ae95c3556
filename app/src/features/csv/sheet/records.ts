import { isSpreadsheetError, readCellText, readMmsi, startsWithPrefix } from './cells';
import {
  type ColumnMapping,
  countKnownHeaders,
  IMPORT_FIELDS,
  type ImportField,
  normalizeHeader,
} from './columns';
import type { Sheet, SheetRow } from './readSheet';

/** One row's cells by field. A field without a column is empty. */
export interface ImportRecord extends Record<ImportField, string> {
  rowNumber: number;
  /** `prefix` and `number` as the file spells them. */
  sourceNumber: string;
  /** The first cell that is not empty, in any column. */
  firstCell: string;
  /** A cell that reads like an MMSI or a vessel type, while that field has no column. */
  unmappedVesselCell?: string;
  /** Such as "#REF!", from a column that feeds a field. */
  spreadsheetError?: string;
  /** Set when the fields cannot be trusted. */
  problem?: string;
}

const ENCODING_PROBLEM =
  'Has characters in an encoding other than UTF-8. Save the file as .xlsx or “CSV UTF-8”';

const VESSEL_WORD = /^((\w+ ?)?(boat|tug)|(towing )?vessel|m\/v)$/i;

function getHeaderKey(cells: readonly string[]): string {
  return cells.map(normalizeHeader).join(' ').trimEnd();
}

/** The reader is stateful: call it in row order. It returns null for a later header row. */
export function createRecordReader(
  { headerCells }: Sheet,
  columns: ColumnMapping,
): (row: SheetRow) => ImportRecord | null {
  const headerKey = headerCells && getHeaderKey(headerCells);
  let otherTableRowNumber: number | null = null;

  function findProblem(cells: readonly string[]): string | undefined {
    if (otherTableRowNumber !== null) {
      return `Row ${otherTableRowNumber} starts a table with other columns. Import it as a file of its own`;
    }
    if (cells.some(cell => cell.includes('\uFFFD'))) return ENCODING_PROBLEM;
    const hasSurplusCells = headerCells && cells.slice(headerCells.length).some(Boolean);
    return hasSurplusCells ? 'More values than the header has columns' : undefined;
  }

  function isUnmappedVesselCell(cell: string, index: number): boolean {
    const readsLikeVessel =
      (columns.mmsi === undefined && /^[1-9]\d{8}$/.test(cell)) ||
      (columns.type === undefined && VESSEL_WORD.test(cell));
    return readsLikeVessel && !Object.values(columns).includes(index);
  }

  return ({ rowNumber, cells }) => {
    function getCell(field: ImportField): string {
      return cells[columns[field] ?? cells.length] ?? '';
    }

    if (headerCells && !/\d/.test(getCell('number') + getCell('mmsi'))) {
      const isRepeatedHeader = getHeaderKey(cells) === headerKey;
      if (isRepeatedHeader || countKnownHeaders(cells) >= 2) {
        otherTableRowNumber = isRepeatedHeader ? null : rowNumber;
        return null;
      }
    }

    const texts = {} as Record<ImportField, string>;
    for (const field of IMPORT_FIELDS) {
      texts[field] = getCell(field) && readCellText(getCell(field));
    }
    if (startsWithPrefix(texts.number, texts.prefix)) texts.prefix = '';
    return {
      ...texts,
      mmsi: readMmsi(texts.mmsi),
      rowNumber,
      sourceNumber: `${texts.prefix} ${texts.number}`.trim(),
      firstCell: cells.find(Boolean) ?? '',
      unmappedVesselCell: cells.find(isUnmappedVesselCell),
      spreadsheetError: IMPORT_FIELDS.map(getCell).find(isSpreadsheetError),
      problem: findProblem(cells),
    };
  };
}
