import Papa from 'papaparse';

import {
  formatCount,
  MAX_ASSET_COUNT,
  MAX_BODY_BYTES,
  MAX_BODY_MEGABYTES,
  unescapeCsvCell,
} from '@towboard/domain';

import { UserFacingError } from '../../data/errorMessages';
import { mapInSlices } from '../../mapInSlices';
import type { PickedFile } from '../../services/types';

export const ASSET_COLUMNS = ['type', 'number', 'name', 'mmsi', 'notes'] as const;
type AssetColumn = (typeof ASSET_COLUMNS)[number];

export interface FleetFileRow extends Record<AssetColumn, string> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** A value beyond the header's columns means that the row's cells may have shifted. */
  hasSurplusCells: boolean;
}

interface Header {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
}

const DELIMITERS = [',', ';', '\t'];
const MAX_ROWS_BEFORE_HEADER = 50;
const WORKBOOK_FILE_NAME = /\.(xls[xmb]?|ods|numbers)$/i;
/** A spreadsheet that takes an MMSI for a number can save it as "368,000,001" or "368000001.0". */
const NUMBER_FORMATTED_MMSI = /^(\d{3})[,.\s]?(\d{3})[,.\s]?(\d{3})(?:[.,]0{1,2})?$/;
const ZIP_SIGNATURE = 'PK\x03\x04';

const SAVE_AS_CSV = 'In your spreadsheet, save it as “CSV UTF-8” and choose that file.';
const TOO_LARGE_MESSAGE = `This file is larger than ${MAX_BODY_MEGABYTES} MB. Split it and import each part.`;
const WORKBOOK_MESSAGE = `This file is a spreadsheet workbook, not a CSV file. ${SAVE_AS_CSV}`;

async function readFileText(file: PickedFile): Promise<string> {
  if (WORKBOOK_FILE_NAME.test(file.name)) throw new UserFacingError(WORKBOOK_MESSAGE);
  if (file.byteCount > MAX_BODY_BYTES) throw new UserFacingError(TOO_LARGE_MESSAGE);
  const text = await file.readText().catch((cause: unknown) => {
    throw new UserFacingError(`This file couldn’t be read as UTF-8 text. ${SAVE_AS_CSV}`, {
      cause,
    });
  });
  if (text.length > MAX_BODY_BYTES) throw new UserFacingError(TOO_LARGE_MESSAGE);
  if (text.trim() === '') throw new UserFacingError('This file is empty. Choose another one.');
  if (text.startsWith(ZIP_SIGNATURE)) throw new UserFacingError(WORKBOOK_MESSAGE);
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new UserFacingError(
      `This file’s encoding isn’t UTF-8, so its text would be garbled. ${SAVE_AS_CSV}`,
    );
  }
  // The parser takes one kind of line break, and a file that was pasted together can have several.
  return text.replace(/\r\n?/g, '\n');
}

/** "Barge Number", "Barge No." and "number" are the same column. */
function normalizeColumnName(cell: string): string {
  const name = cell.toLowerCase().replace(/[^a-z0-9#;,\t]/g, '');
  return /^(barge|asset)(number|no|#)$/.test(name) ? 'number' : name;
}

/** The header is the first row with a number column. It also settles the delimiter. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_BEFORE_HEADER });
    for (const [rowIndex, cells] of data.entries()) {
      const columnNames = cells.map(normalizeColumnName);
      if (columnNames.includes('number')) return { delimiter, rowIndex, columnNames };
    }
  }
  throw new UserFacingError(
    'This file has no “number” column. Add a header row that names it, with commas, semicolons or tabs between the columns.',
  );
}

function parseRecords(
  text: string,
  { delimiter, rowIndex, columnNames }: Header,
): { rowNumber: number; cells: string[] }[] {
  const repeatedColumn = ASSET_COLUMNS.find(
    name => columnNames.indexOf(name) !== columnNames.lastIndexOf(name),
  );
  if (repeatedColumn) {
    throw new UserFacingError(
      `This file has two “${repeatedColumn}” columns. Rename or remove one.`,
    );
  }
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) {
    throw new UserFacingError(
      `Row ${(error.row ?? 0) + 1} has a misplaced quotation mark. Correct it and choose the file again.`,
    );
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(rowIndex + 1)
    .filter(({ cells }) => cells.some(cell => cell.trim() !== ''));
}

/** Rejects with a `UserFacingError` that names the cause and what to do. */
export async function readFleetFile(file: PickedFile): Promise<FleetFileRow[]> {
  const text = await readFileText(file);
  const header = findHeader(text);
  const records = parseRecords(text, header);
  if (records.length > MAX_ASSET_COUNT) {
    throw new UserFacingError(
      `This file has ${formatCount(records.length)} rows, and a workspace holds at most ${formatCount(MAX_ASSET_COUNT)} assets. Remove some rows.`,
    );
  }

  const rows = await mapInSlices(records, ({ rowNumber, cells }): FleetFileRow => {
    function getCell(column: AssetColumn): string {
      return unescapeCsvCell(cells[header.columnNames.indexOf(column)]?.trim() ?? '');
    }

    return {
      rowNumber,
      hasSurplusCells: cells.slice(header.columnNames.length).some(cell => cell.trim() !== ''),
      type: getCell('type'),
      number: getCell('number'),
      name: getCell('name'),
      mmsi: getCell('mmsi').replace(NUMBER_FORMATTED_MMSI, '$1$2$3'),
      notes: getCell('notes'),
    };
  });
  // Lists that were pasted together repeat their header.
  return rows.filter(row => /\d/.test(row.number) || normalizeColumnName(row.number) !== 'number');
}
