import { type CellValue, readXlsx } from 'hucre/xlsx';

import { UserFacingError } from '../../../data/errorMessages';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function formatCell(value: CellValue): string {
  // A workbook's dates have no time zone. hucre returns them as UTC, so the "Z" is removed.
  return value instanceof Date ? value.toISOString().slice(0, -5) : String(value ?? '');
}

/** Returns the rows of the first visible sheet. */
export async function parseWorkbook(bytes: Uint8Array): Promise<string[][]> {
  let visibleSheetCount = 0;
  try {
    const { sheets } = await readXlsx(bytes, {
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden && ++visibleSheetCount === 1,
    });
    return (sheets[0]?.rows ?? []).map(row => row.map(formatCell));
  } catch (cause) {
    throw new UserFacingError(
      'Towboard can’t read this workbook. Save it as .xlsx or “CSV UTF-8” and choose that file.',
      { cause },
    );
  }
}
