import { z } from 'zod';

import { ERROR_STATUSES, type ErrorCode } from './api';
import { assetFieldsSchema, editableAssetFieldsSchema } from './assets';
import type { Permission } from './permissions';
import { describeValidationError, idSchema, timestampSchema } from './validation';
import { staleMinutesSchema } from './workspaces';

export const MAX_CHANGES_PER_REQUEST = 200;

const envelopeSchema = z.object({ id: idSchema, created_at: timestampSchema });
const assetEnvelopeSchema = envelopeSchema.extend({ entity: z.literal('asset') });

const changeSchema = z.discriminatedUnion('entity', [
  z.discriminatedUnion('op', [
    assetEnvelopeSchema.extend({
      op: z.literal('create'),
      payload: assetFieldsSchema.safeExtend({ id: idSchema }),
    }),
    assetEnvelopeSchema.extend({
      op: z.literal('update'),
      payload: editableAssetFieldsSchema
        .partial()
        .extend({ id: idSchema, type: assetFieldsSchema.shape.type.optional() }),
    }),
    assetEnvelopeSchema.extend({ op: z.literal('delete'), payload: z.object({ id: idSchema }) }),
  ]),
  envelopeSchema.extend({
    entity: z.literal('tow_assignment'),
    op: z.literal('create'),
    payload: z.object({ id: idSchema, barge_id: idSchema, vessel_id: idSchema }),
  }),
  envelopeSchema.extend({
    entity: z.literal('tow_release'),
    op: z.literal('create'),
    payload: z.object({ barge_id: idSchema, vessel_id: idSchema }),
  }),
  envelopeSchema.extend({
    entity: z.literal('workspace'),
    op: z.literal('update'),
    payload: z.object({ stale_minutes: staleMinutesSchema }),
  }),
]);

export type Change = z.infer<typeof changeSchema>;
export type AssetChange<Op = Change['op']> = Extract<Change, { entity: 'asset'; op: Op }>;
export type TowChange = Extract<Change, { entity: 'tow_assignment' | 'tow_release' }>;
export type WorkspaceChange = Extract<Change, { entity: 'workspace' }>;

export interface ChangeResult {
  /** Null when the change had no readable id. */
  id: string | null;
  status: number;
  code?: ErrorCode;
  message?: string;
}

export interface ChangesReply {
  version: number;
  results: ChangeResult[];
}

export function buildRefusal(id: string | null, code: ErrorCode, message: string): ChangeResult {
  return { id, status: ERROR_STATUSES[code], code, message };
}

export type ParsedChange =
  { change: Change; refusal?: never } | { change?: never; refusal: ChangeResult };

export function parseChange(input: unknown): ParsedChange {
  const { success, data, error } = changeSchema.safeParse(input);
  if (success) return { change: data };
  const id = z.object({ id: z.string() }).safeParse(input).data?.id ?? null;
  return { refusal: buildRefusal(id, 'invalid', describeValidationError(error)) };
}

export function isTowChange(change: { entity: string }): change is TowChange {
  return change.entity === 'tow_assignment' || change.entity === 'tow_release';
}

export function getRequiredPermission(change: Change): Permission {
  if (isTowChange(change)) return 'moveBarges';
  if (change.entity === 'workspace') return 'editWorkspace';
  return change.op === 'delete' ? 'deleteAssets' : 'editAssets';
}

/** The ids of the assets that `change` names. The first is the one that it changes. */
export function getReferencedAssetIds(change: Change): string[] {
  if (isTowChange(change)) return [change.payload.barge_id, change.payload.vessel_id];
  return change.entity === 'asset' ? [change.payload.id] : [];
}
