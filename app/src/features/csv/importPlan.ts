import {
  type AssetFields,
  type AssetType,
  convertAssetNumber,
  formatCount,
  MAX_ASSET_COUNT,
} from '@towboard/domain';

import { UserFacingError } from '../../data/errorMessages';
import type { IdentifierIndex } from '../../data/fleet/selectors';
import { mapInSlices } from '../../mapInSlices';
import { validateAssetInput } from '../fleet/validation';
import type { FleetFileRow } from './readFleetFile';

interface RowSource {
  rowNumber: number;
  /** The number as the file spells it. */
  sourceNumber: string;
}

export type NewRow = RowSource & { kind: 'new'; fields: AssetFields };
export type ExistingRow = RowSource & { kind: 'existing'; number: string };
export type ProblemRow = RowSource & { kind: 'problem'; message: string };

export interface ImportPlan {
  newRows: NewRow[];
  existingRows: ExistingRow[];
  problemRows: ProblemRow[];
}

const VESSEL_TYPE = /^(vessel|tug|(tug|tow|push)? ?boat)$/i;

/** Any other type, such as "hopper", is left to the MMSI: a row with one is a vessel. */
function getRowType({ type, mmsi }: FleetFileRow): AssetType {
  if (type.toLowerCase() === 'barge') return 'barge';
  return mmsi !== '' || VESSEL_TYPE.test(type) ? 'vessel' : 'barge';
}

/** Sorts `rows` into new, already in the fleet, and problems. It writes nothing. */
export async function createImportPlan(
  rows: readonly FleetFileRow[],
  fleet: IdentifierIndex,
): Promise<ImportPlan> {
  const rowsByNumber = new Map<string, number>();
  const rowsByMmsi = new Map<string, number>();

  function classifyRow(row: FleetFileRow): NewRow | ExistingRow | ProblemRow {
    const { rowNumber, number: sourceNumber, name, mmsi, notes } = row;
    function buildProblem(message: string): ProblemRow {
      return { kind: 'problem', rowNumber, sourceNumber, message };
    }

    if (row.hasSurplusCells) return buildProblem('More values than the header has columns');
    const number = convertAssetNumber(sourceNumber);
    if (rowsByNumber.has(number)) {
      return buildProblem(`Duplicate of row ${rowsByNumber.get(number)}`);
    }
    if (fleet.number.has(number)) {
      rowsByNumber.set(number, rowNumber);
      return { kind: 'existing', rowNumber, sourceNumber, number };
    }
    if (rowsByMmsi.has(mmsi)) return buildProblem(`Same MMSI as row ${rowsByMmsi.get(mmsi)}`);

    const { fields, errors } = validateAssetInput(
      { type: getRowType(row), number, name, mmsi, notes },
      fleet,
    );
    if (!fields) {
      const messages = Object.entries(errors).map(([column, message]) => `${message} (${column})`);
      return buildProblem(messages.join('. '));
    }
    rowsByNumber.set(number, rowNumber);
    if (mmsi) rowsByMmsi.set(mmsi, rowNumber);
    return { kind: 'new', rowNumber, sourceNumber, fields };
  }

  const classifiedRows = await mapInSlices(rows, classifyRow);
  const newRows = classifiedRows.filter(row => row.kind === 'new');
  const surplusCount = fleet.number.size + newRows.length - MAX_ASSET_COUNT;
  if (surplusCount > 0) {
    throw new UserFacingError(
      `A workspace holds at most ${formatCount(MAX_ASSET_COUNT)} assets, and this file would go over by ${formatCount(surplusCount)}. Remove some rows.`,
    );
  }
  return {
    newRows,
    existingRows: classifiedRows.filter(row => row.kind === 'existing'),
    problemRows: classifiedRows.filter(row => row.kind === 'problem'),
  };
}
