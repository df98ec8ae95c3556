import { v7 as generateUuid } from 'uuid';

import {
  type AssetFields,
  type AssetType,
  convertAssetNumber,
  deriveVesselNumber,
  getUnpaddedNumber,
} from '@towboard/domain';

import type { IdentifierIndex } from '../../../data/fleet/selectors';
import { mapInSlices, type ProgressListener } from '../../../mapInSlices';
import { getChangedFields } from '../../fleet/thunks';
import { validateAssetInput } from '../../fleet/validation';
import { removeNumberFormat } from '../sheet/cells';
import type { ImportRecord } from '../sheet/records';
import { areLowerCaseWordsRare, findHoldReason } from './holdReasons';
import type { AssetRowPlan, ImportPlan, RowProblem } from './types';

const VESSEL_TYPE = /boat|vessel|tug|towing|push|ship|^m[/.]?v\b/i;

/** Returns undefined when `mmsi` is empty and `type` is inconclusive, such as "hopper". */
function getStatedType({ type, mmsi }: ImportRecord): AssetType | undefined {
  if (VESSEL_TYPE.test(type)) return 'vessel';
  if (/barge/i.test(type)) return 'barge';
  return mmsi ? 'vessel' : undefined;
}

function getAssetNumber(record: ImportRecord, fleet: IdentifierIndex): string {
  const { prefix, number, name, mmsi } = record;
  if (number || getStatedType(record) !== 'vessel') {
    return convertAssetNumber(`${prefix} ${removeNumberFormat(number)}`);
  }
  return fleet.mmsi.get(mmsi)?.number ?? deriveVesselNumber(name || prefix);
}

/** Returns the row's fields, or a message. An empty cell keeps the value of `original`. */
function validateRecord(
  record: ImportRecord,
  number: string,
  fleet: IdentifierIndex,
): AssetFields | string {
  const original = fleet.number.get(number);
  const type = getStatedType(record) ?? original?.type ?? 'barge';
  if (original && original.type !== type) {
    return `The fleet has ${number} as a ${original.type}, and this row is a ${type}`;
  }
  const input = {
    type,
    number,
    name: record.name || (original?.name ?? ''),
    mmsi: record.mmsi || (original?.mmsi ?? ''),
    notes: record.notes || (original?.notes ?? ''),
  };
  const { fields, errors } = validateAssetInput(input, fleet, original?.id);
  return (
    fields ??
    Object.entries(errors)
      .map(([field, message]) => `${message} (${field})`)
      .join('. ')
  );
}

/** Matches each record to an asset of `fleet`, or makes it a new asset or a problem. */
export async function planAssetRows(
  records: readonly ImportRecord[],
  fleet: IdentifierIndex,
  onProgress?: ProgressListener,
): Promise<Omit<ImportPlan, 'newFacilities'>> {
  const areWordsRare = areLowerCaseWordsRare(records);
  const similarNumbers = new Map(
    await mapInSlices(
      [...fleet.number.keys()],
      number => [getUnpaddedNumber(number), number] as const,
    ),
  );
  const listedNumbers = new Set<string>();
  const rowsByNumber = new Map<string, number>();
  const rowsByMmsi = new Map<string, number>();

  function findProblem(
    { problem, spreadsheetError, mmsi }: ImportRecord,
    number: string,
  ): string | undefined {
    if (problem) return problem;
    if (!number) {
      return spreadsheetError
        ? `No number, and the spreadsheet error ${spreadsheetError}`
        : 'No number';
    }
    if (rowsByNumber.has(number)) return `Duplicate of row ${rowsByNumber.get(number)}`;
    return rowsByMmsi.has(mmsi) ? `Same MMSI as row ${rowsByMmsi.get(mmsi)}` : undefined;
  }

  function planNewRow(record: ImportRecord, fields: AssetFields): AssetRowPlan {
    const similarNumber = similarNumbers.get(getUnpaddedNumber(fields.number));
    if (similarNumber) listedNumbers.add(similarNumber);
    const holdReason = similarNumber
      ? `The fleet already has ${similarNumber}`
      : findHoldReason(record, fields.type, areWordsRare);
    return { record, asset: { ...fields, id: generateUuid() }, holdReason };
  }

  function planRow(record: ImportRecord): AssetRowPlan | RowProblem {
    const number = getAssetNumber(record, fleet);
    listedNumbers.add(number);
    const fields = findProblem(record, number) ?? validateRecord(record, number, fleet);
    if (typeof fields === 'string') return { record, message: fields };
    rowsByNumber.set(number, record.rowNumber);
    if (record.mmsi) rowsByMmsi.set(record.mmsi, record.rowNumber);

    const original = fleet.number.get(number);
    if (!original) return planNewRow(record, fields);
    const edit = getChangedFields(fields, original);
    return {
      record,
      asset: { ...fields, id: original.id },
      original,
      edit: Object.keys(edit).length > 0 ? edit : undefined,
    };
  }

  const results = await mapInSlices(records, planRow, onProgress);
  return {
    rows: results.filter(result => 'asset' in result),
    problems: results.filter(result => 'message' in result),
    absentAssets: [...fleet.number.values()].filter(asset => !listedNumbers.has(asset.number)),
  };
}
