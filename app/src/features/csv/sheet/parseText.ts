import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { UserFacingError } from '../../../data/errorMessages';
import { countKnownHeaders } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 4000;

/** Prefers the delimiter that yields the most known headers in one row, and then the most cells. */
function detectDelimiter(sample: string): string | undefined {
  const candidates = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
    const headerCount = Math.max(0, ...data.map(countKnownHeaders));
    return { delimiter, headerCount, cellCount: data.flat().length };
  });
  candidates.sort(
    (left, right) => right.headerCount - left.headerCount || right.cellCount - left.cellCount,
  );
  return candidates[0]?.delimiter;
}

/** Reads UTF-8, or UTF-16 with a byte-order mark. Bytes that do not decode become U+FFFD. */
export function parseText(bytes: Uint8Array): string[][] {
  // Papa Parse takes one `newline`, and a file that was pasted together can have several.
  const text = legacyHookDecode(bytes).replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (sample.includes('\0')) {
    throw new UserFacingError(
      'Towboard can’t read this file’s format or encoding. Save it as .xlsx or “CSV UTF-8” and choose that file.',
    );
  }
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(sample),
    // Without `newline`, Papa Parse detects it with a regex that is quadratic on Hermes.
    newline: '\n',
  });
  const [error] = errors;
  if (error) {
    throw new UserFacingError(
      `Row ${(error.row ?? 0) + 1} has a misplaced quotation mark. Correct it and choose the file again.`,
    );
  }
  return data;
}
