import type { AssetType } from '@towboard/domain';

import { removeNumberFormat } from '../sheet/cells';
import type { ImportRecord } from '../sheet/records';

const TOTAL_LABEL = /^(sub|grand)?[\s-]?totals?\b/i;
const SUMMARY_WORD = /total|\b(page|printed|count|sum|barges)\b|:/i;
const LOWER_CASE_WORD = /[A-Za-z][a-z]{3}/;
/** "1.205", "1 205", "1.2E+03", "12-Mar" or "3/12/2026". */
const CONVERTED_NUMBER =
  /^[$€£(]?\d+([.,'’\s]\d+)+\)?$|^[\d.,]+[Ee]\+\d+$|^\d\d?-[A-Z][a-z]{2}\b|\b\d{1,4}[-/.]\d\d?[-/.]\d{2,4}/;

/** False for a list whose numbers have such words themselves, as in "Barge 101". */
export function areLowerCaseWordsRare(records: readonly ImportRecord[]): boolean {
  const wordCount = records.filter(
    record => LOWER_CASE_WORD.test(record.sourceNumber) && /\d$/.test(record.sourceNumber),
  ).length;
  return wordCount <= records.length / 2;
}

function isSummaryRow({ type, sourceNumber }: ImportRecord, areWordsRare: boolean): boolean {
  if (SUMMARY_WORD.test(sourceNumber)) return true;
  if (type.toLowerCase() === 'barge') return false;
  return !/\d/.test(sourceNumber) || (areWordsRare && LOWER_CASE_WORD.test(sourceNumber));
}

/** Returns why a valid row may not be the asset that it appears to be. */
export function findHoldReason(
  record: ImportRecord,
  assetType: AssetType,
  areWordsRare: boolean,
): string | undefined {
  const isSummary = TOTAL_LABEL.test(record.firstCell) || isSummaryRow(record, areWordsRare);
  if (assetType === 'barge' && isSummary) return 'Looks like a heading, a total or a footer';
  if (assetType === 'barge' && record.unmappedVesselCell) {
    return `May be a vessel: a column that isn’t used says “${record.unmappedVesselCell}”`;
  }
  if (record.spreadsheetError) return `Has the spreadsheet error ${record.spreadsheetError}`;
  if (assetType === 'barge' && !record.number && !/\d/.test(record.prefix)) {
    return 'Has a prefix and no number';
  }
  if (CONVERTED_NUMBER.test(removeNumberFormat(record.number))) {
    return `A spreadsheet may have reformatted “${record.number}”`;
  }
  return undefined;
}
