import { unescapeCsvCell } from '@towboard/domain';

const PLACEHOLDER = /^([-–—?.]+|#?n\/a|n\.?a\.?|nan|none|null|tbd|unknown)$/i;
const SPREADSHEET_ERROR = /^#([A-Z/0]+[!?]|#+)$/;
const FORMATTED_INTEGER = /^([1-9]\d{0,2}(?:,\d{3})+|\d+)(?:[.,]00?)?$/;
/** Nine digits are unambiguous, so any thousands separator is accepted. */
const FORMATTED_MMSI = /^(\d{3})[,.'’\s-]?(\d{3})[,.'’\s-]?(\d{3})(?:[.,]0+)?$/;

export function isSpreadsheetError(cell: string): boolean {
  return SPREADSHEET_ERROR.test(cell);
}

export function readCellText(cell: string): string {
  return PLACEHOLDER.test(cell) || isSpreadsheetError(cell) ? '' : unescapeCsvCell(cell);
}

/** Turns "1,205" and "1205.0" into "1205", and leaves any other text unchanged. */
export function removeNumberFormat(text: string): string {
  return FORMATTED_INTEGER.exec(text)?.[1]?.replaceAll(',', '') ?? text;
}

export function readMmsi(text: string): string {
  return Number(text) === 0 ? '' : text.replace(FORMATTED_MMSI, '$1$2$3');
}

function splitIntoTokens(text: string): string[] {
  return text.toUpperCase().match(/[A-Z]+|\d+/g) ?? [];
}

/** True for "QX" with "QX 101" or "QX101", but not for "Q" with "QX101", or "1" with "101". */
export function startsWithPrefix(number: string, prefix: string): boolean {
  if (!/[a-z]/i.test(prefix)) return false;
  const numberTokens = splitIntoTokens(number);
  return splitIntoTokens(prefix).every((token, index) => token === numberTokens[index]);
}
