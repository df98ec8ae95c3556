import Papa from 'papaparse';

const FORMULA = String.raw`[=+\-@\t\r]`;
const LOSSY_NUMBER = String.raw`(0\d+|\d{12,}|\d+E-?\d+)$`;
const DATE_PART = String.raw`(\d{1,4}|JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)`;
const DATE = `${DATE_PART}(-${DATE_PART}){1,2}$`;

/**
 * Text that a spreadsheet would evaluate or convert, such as "=1+1", "0012" or "MAR-12". It may
 * follow apostrophes, so that `unescapeCsvCell` restores every text exactly.
 */
const CONVERTIBLE_TEXT = new RegExp(`^'*(${FORMULA}|${LOSSY_NUMBER}|${DATE})`, 'i');

export type CsvCell = string | number | null | undefined;

/** A leading apostrophe keeps convertible text as text in a spreadsheet. */
export function formatCsv(columnNames: string[], rows: CsvCell[][]): string {
  return `${Papa.unparse([columnNames, ...rows], { escapeFormulae: CONVERTIBLE_TEXT })}\r\n`;
}

/** Removes the apostrophe that `formatCsv` adds. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && CONVERTIBLE_TEXT.test(cell) ? cell.slice(1) : cell;
}
