import { z } from 'zod';

import { ERROR_STATUSES, type ErrorCode } from './api';
import { assetChangeSchema } from './assetChanges';
import { facilityChangeSchema } from './facilityChanges';
import { moveChangeSchema, voidChangeSchema } from './moveChanges';
import type { Permission } from './permissions';
import { describeValidationError } from './validation';
import { workspaceChangeSchema } from './workspaceChanges';

export const MAX_CHANGES_PER_REQUEST = 200;

export const changeSchema = z.discriminatedUnion('entity', [
  assetChangeSchema,
  moveChangeSchema,
  voidChangeSchema,
  facilityChangeSchema,
  workspaceChangeSchema,
]);

export type Change = z.infer<typeof changeSchema>;

export interface ChangeResult {
  /** Null when the change had no readable id. */
  id: string | null;
  status: number;
  code?: ErrorCode;
  message?: string;
  /** The fields of an accepted update that lost to a newer write. */
  superseded_fields?: string[];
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

export function getRequiredPermission(change: Change): Permission {
  switch (change.entity) {
    case 'asset':
      return change.op === 'delete' ? 'deleteAssets' : 'editAssets';
    case 'tow_assignment':
    case 'tow_release':
    case 'placement':
    case 'move':
      return 'moveBarges';
    case 'facility':
      return change.op === 'delete' ? 'deleteFacilities' : 'editFacilities';
    case 'workspace':
      return 'editWorkspace';
  }
}

/** The ids of the assets that `change` names. */
export function getReferencedAssetIds(change: Change): string[] {
  switch (change.entity) {
    case 'asset':
      return [change.payload.id];
    case 'tow_assignment':
    case 'tow_release':
      return [change.payload.barge_id, change.payload.vessel_id];
    case 'placement':
      return [change.payload.barge_id];
    case 'move':
    case 'facility':
    case 'workspace':
      return [];
  }
}
