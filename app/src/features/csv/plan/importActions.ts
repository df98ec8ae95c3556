import {
  type Asset,
  type AssetEdit,
  type FacilityFields,
  formatCount,
  MAX_ASSET_COUNT,
  MAX_FACILITY_COUNT,
} from '@towboard/domain';

import { selectFacilities } from '../../../data/fleet/facilities';
import { selectAssets } from '../../../data/fleet/selectors';
import type { RootState } from '../../../data/types';
import { formatQuantity } from '../../../formatting';
import type { AssetReference } from '../../moves/drafts';
import type { AssetRowPlan, ImportChoices, ImportPlan, PlannedMove } from './types';

export const DEFAULT_CHOICES: ImportChoices = {
  tickedRowNumbers: new Set(),
  shouldApplyEdits: false,
};

/** What an import writes. */
export interface ImportActions {
  newAssets: AssetRowPlan['asset'][];
  edits: { original: Asset; edit: AssetEdit }[];
  newFacilities: FacilityFields[];
  moves: { barge: AssetReference; move: PlannedMove }[];
}

export function listImportActions(
  { rows, newFacilities }: ImportPlan,
  { tickedRowNumbers, shouldApplyEdits } = DEFAULT_CHOICES,
): ImportActions {
  const actions: ImportActions = { newAssets: [], edits: [], newFacilities, moves: [] };
  for (const { record, asset, original, edit, holdReason, move } of rows) {
    if (holdReason && !tickedRowNumbers.has(record.rowNumber)) continue;
    if (!original) actions.newAssets.push(asset);
    if (original && edit && shouldApplyEdits) actions.edits.push({ original, edit });
    if (move) actions.moves.push({ barge: asset, move });
  }
  return actions;
}

export function countImportActions({
  newAssets,
  edits,
  newFacilities,
  moves,
}: ImportActions): number {
  return newAssets.length + edits.length + newFacilities.length + moves.length;
}

/** Returns why none of `actions` can be applied. */
export function selectImportError(state: RootState, actions: ImportActions): string | null {
  if (state.cache.since === 0) {
    return 'The fleet hasn’t finished downloading, so Towboard can’t tell what is new. Choose the file again when it has.';
  }
  const limits = [
    {
      noun: 'asset',
      maxCount: MAX_ASSET_COUNT,
      count: selectAssets(state).size + actions.newAssets.length,
    },
    {
      noun: 'location',
      maxCount: MAX_FACILITY_COUNT,
      count: selectFacilities(state).size + actions.newFacilities.length,
    },
  ];
  const limit = limits.find(({ count, maxCount }) => count > maxCount);
  if (!limit) return null;
  return `A workspace holds at most ${formatQuantity(limit.maxCount, limit.noun)}, and this file would go over by ${formatCount(limit.count - limit.maxCount)}. Remove some rows.`;
}
