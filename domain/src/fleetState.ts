import type { ErrorCode } from './api';
import type { Asset, EditableAssetField } from './assets';
import type { ChangeResult } from './changes';
import type { Facility, FacilityFields } from './facilities';
import type { FieldTimes } from './fieldEdits';
import type { Move } from './moves';
import type { Timestamp } from './time';

export type StoredAsset = Asset & FieldTimes<EditableAssetField>;
export type StoredFacility = Facility &
  FieldTimes<keyof FacilityFields> & { deleted_at: Timestamp | null };

/**
 * The records of one workspace that `applyChange` reads and mutates. It can be a subset: the
 * records that the changes name, and the assets that hold a number or MMSI which they claim.
 */
export interface FleetState {
  staleMinutes: number;
  staleMinutesUpdatedAt: Timestamp | null;
  /** The latest time that replaced a future `created_at`. */
  lastSubstitutedTimeMs: number;
  /** Counts the whole workspace, without deleted assets. */
  assetCount: number;
  assets: Map<string, StoredAsset>;
  assetsByNumber: Map<string, StoredAsset>;
  assetsByMmsi: Map<string, StoredAsset>;
  moves: Map<string, Move>;
  facilities: Map<string, StoredFacility>;
  /** The ids of existing records, in any workspace. */
  usedIds: Set<string>;
  results: Map<string, ChangeResult>;
}

export interface Refusal {
  code: ErrorCode;
  message: string;
}

export type Outcome = Refusal | { code?: never; superseded_fields?: string[] };

export const APPLIED: Outcome = {};

export const ASSET_NOT_FOUND: Refusal = {
  code: 'asset_not_found',
  message: 'It is not in the fleet',
};
export const SUPERSEDED: Refusal = { code: 'superseded', message: 'Someone made a newer change' };
export const ID_IN_USE: Refusal = { code: 'invalid', message: 'payload.id: Already in use' };

export function refuseDeletedAsset(asset: Asset): Refusal {
  return { code: 'asset_deleted', message: `${asset.number} was deleted` };
}

/** Adds or replaces `asset`, and updates the number and MMSI indexes. */
export function putAsset(state: FleetState, asset: StoredAsset): void {
  const previous = state.assets.get(asset.id);
  if (previous) state.assetsByNumber.delete(previous.number);
  if (previous?.mmsi) state.assetsByMmsi.delete(previous.mmsi);
  state.assets.set(asset.id, asset);
  if (asset.deleted_at) return;
  state.assetsByNumber.set(asset.number, asset);
  if (asset.mmsi) state.assetsByMmsi.set(asset.mmsi, asset);
}
