import Papa from 'papaparse';

/** Includes leading apostrophes, so that `unescapeCsvCell` restores every text exactly. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

export type CsvCell = string | number | null | undefined;

/** Text that a spreadsheet would evaluate as a formula gets a leading apostrophe. */
export function formatCsv(columnNames: string[], rows: CsvCell[][]): string {
  return `${Papa.unparse([columnNames, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}

/** Removes the apostrophe that `formatCsv` adds. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
