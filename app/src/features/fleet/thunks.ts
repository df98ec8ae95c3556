import {
  type Asset,
  type AssetEdit,
  type AssetFields,
  EDITABLE_ASSET_FIELDS,
} from '@towboard/domain';

import { getIdentifierKeys } from '../../data/queue/dependencies';
import { enqueueChanges } from '../../data/queue/thunks';
import type { ChangeDraft } from '../../data/queue/types';
import type { AppThunk } from '../../data/types';

/** The fields that differ from `original`. An empty text and a missing value are the same. */
export function getChangedFields(fields: AssetFields, original: Partial<Asset>): AssetEdit {
  const changedFields = EDITABLE_ASSET_FIELDS.filter(
    field => (fields[field] ?? '') !== (original[field] ?? ''),
  );
  return Object.fromEntries(changedFields.map(field => [field, fields[field]]));
}

export function buildAssetCreation(id: string, fields: AssetFields): ChangeDraft {
  const { type, number } = fields;
  return {
    entity: 'asset',
    op: 'create',
    payload: { id, type, ...getChangedFields(fields, {}), number },
    description: `Add ${type} ${number}`,
    providedKeys: [id],
  };
}

export function createAsset(id: string, fields: AssetFields): AppThunk<Promise<unknown>> {
  return enqueueChanges([buildAssetCreation(id, fields)]);
}

export function buildAssetEdit(original: Asset, edit: AssetEdit): ChangeDraft {
  const keptKeys = getIdentifierKeys({ ...original, ...edit });
  return {
    entity: 'asset',
    op: 'update',
    payload: { id: original.id, ...edit },
    description: edit.number
      ? `Renumber ${original.number} to ${edit.number}`
      : `Edit ${original.number}`,
    providedKeys: getIdentifierKeys(original).filter(key => !keptKeys.includes(key)),
  };
}

/** `original` is the form's initial value, so a concurrent edit of another field is kept. */
export function updateAsset(original: Asset, fields: AssetFields): AppThunk<Promise<unknown>> {
  const edit = getChangedFields(fields, original);
  return enqueueChanges(Object.keys(edit).length > 0 ? [buildAssetEdit(original, edit)] : []);
}

export function deleteAsset(asset: Asset): AppThunk<Promise<unknown>> {
  return enqueueChanges([
    {
      entity: 'asset',
      op: 'delete',
      payload: { id: asset.id },
      description: `Delete ${asset.number}`,
      providedKeys: getIdentifierKeys(asset),
    },
  ]);
}
