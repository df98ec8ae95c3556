import { z } from 'zod';

import {
  type Asset,
  assetFieldsSchema,
  buildAsset,
  describeDuplicate,
  EDITABLE_ASSET_FIELDS,
  editableAssetFieldsSchema,
  getMmsiError,
  MAX_ASSET_COUNT,
} from './assets';
import { mergeFieldEdit } from './fieldEdits';
import {
  APPLIED,
  ASSET_NOT_FOUND,
  type FleetState,
  ID_IN_USE,
  type Outcome,
  putAsset,
  type Refusal,
  refuseDeletedAsset,
} from './fleetState';
import { formatCount } from './formatting';
import { changeEnvelopeSchema, idSchema } from './validation';

const envelopeSchema = changeEnvelopeSchema.extend({ entity: z.literal('asset') });

export const assetChangeSchema = z.discriminatedUnion('op', [
  envelopeSchema.extend({
    op: z.literal('create'),
    payload: assetFieldsSchema.safeExtend({ id: idSchema }),
  }),
  envelopeSchema.extend({
    op: z.literal('update'),
    payload: editableAssetFieldsSchema
      .partial()
      .extend({ id: idSchema, type: assetFieldsSchema.shape.type.optional() }),
  }),
  envelopeSchema.extend({ op: z.literal('delete'), payload: z.object({ id: idSchema }) }),
]);

export type AssetChange<Op = string> = Extract<z.infer<typeof assetChangeSchema>, { op: Op }>;

function findDuplicate(state: FleetState, asset: Asset): Refusal | null {
  const numberOwner = state.assetsByNumber.get(asset.number);
  if (numberOwner && numberOwner.id !== asset.id) {
    return { code: 'duplicate_number', message: describeDuplicate('number', numberOwner) };
  }
  const mmsiOwner = asset.mmsi ? state.assetsByMmsi.get(asset.mmsi) : undefined;
  if (mmsiOwner && mmsiOwner.id !== asset.id) {
    return { code: 'duplicate_mmsi', message: describeDuplicate('mmsi', mmsiOwner) };
  }
  return null;
}

function createAsset(state: FleetState, change: AssetChange<'create'>): Outcome {
  if (state.usedIds.has(change.payload.id)) return ID_IN_USE;
  const asset = buildAsset(change.payload, change.created_at);
  const duplicate = findDuplicate(state, asset);
  if (duplicate) return duplicate;
  if (state.assetCount >= MAX_ASSET_COUNT) {
    const message = `A workspace holds at most ${formatCount(MAX_ASSET_COUNT)} assets`;
    return { code: 'asset_limit', message };
  }
  putAsset(state, { ...asset, created_at: change.created_at, field_times: {} });
  state.usedIds.add(asset.id);
  state.assetCount += 1;
  return APPLIED;
}

function updateAsset(state: FleetState, change: AssetChange<'update'>): Outcome {
  const { payload, created_at: editedAt } = change;
  const asset = state.assets.get(payload.id);
  if (!asset) return ASSET_NOT_FOUND;
  if (asset.deleted_at) return refuseDeletedAsset(asset);
  if (payload.type && payload.type !== asset.type) {
    return { code: 'invalid', message: 'payload.type: Cannot be changed' };
  }
  const mmsiError = getMmsiError({ ...asset, ...payload });
  if (mmsiError) return { code: 'invalid', message: `payload.mmsi: ${mmsiError}` };

  const { updated, outcome } = mergeFieldEdit(asset, EDITABLE_ASSET_FIELDS, payload, editedAt);
  if (outcome.code) return outcome;
  const duplicate = findDuplicate(state, updated);
  if (duplicate) return duplicate;
  putAsset(state, updated);
  return outcome;
}

function deleteAsset(state: FleetState, change: AssetChange<'delete'>): Outcome {
  const asset = state.assets.get(change.payload.id);
  if (!asset) return ASSET_NOT_FOUND;
  if (asset.deleted_at) return refuseDeletedAsset(asset);
  putAsset(state, { ...asset, deleted_at: change.created_at });
  state.assetCount -= 1;
  return APPLIED;
}

export function applyAssetChange(state: FleetState, change: AssetChange): Outcome {
  switch (change.op) {
    case 'create':
      return createAsset(state, change);
    case 'update':
      return updateAsset(state, change);
    case 'delete':
      return deleteAsset(state, change);
  }
}
