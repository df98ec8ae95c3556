import type { ErrorCode } from './api';
import {
  type Asset,
  buildAsset,
  describeDuplicate,
  EDITABLE_ASSET_FIELDS,
  type EditableAssetField,
  getMmsiError,
  MAX_ASSET_COUNT,
} from './assets';
import {
  type AssetChange,
  buildRefusal,
  type Change,
  type ChangeResult,
  getRequiredPermission,
  isTowChange,
  type TowChange,
  type WorkspaceChange,
} from './changes';
import { formatCount } from './formatting';
import { hasPermission } from './permissions';
import { type Timestamp, toTimestamp } from './time';
import { resolveAssignments, type TowHistory } from './tows';
import type { Member } from './workspaces';

export interface StoredAsset extends Asset {
  created_at: Timestamp;
  /** When each field was last written. A field without an entry dates from `created_at`. */
  field_times: Partial<Record<EditableAssetField, Timestamp>>;
}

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
  towHistories: Map<string, TowHistory>;
  /** The ids of assets and assignments, in any workspace. */
  usedIds: Set<string>;
  results: Map<string, ChangeResult>;
}

/** Null means that the change was applied. */
type Refusal = { code: ErrorCode; message: string } | null;

const ASSET_NOT_FOUND: Refusal = { code: 'asset_not_found', message: 'It is not in the fleet' };
const SUPERSEDED: Refusal = { code: 'superseded', message: 'Someone made a newer change' };
const ID_IN_USE: Refusal = { code: 'invalid', message: 'payload.id: Already in use' };

function refuseDeletedAsset(asset: Asset): Refusal {
  return { code: 'asset_deleted', message: `${asset.number} was deleted` };
}

/** Adds or replaces `asset`, and keeps the number and MMSI indexes in step. */
export function putAsset(state: FleetState, asset: StoredAsset): void {
  const previous = state.assets.get(asset.id);
  if (previous) state.assetsByNumber.delete(previous.number);
  if (previous?.mmsi) state.assetsByMmsi.delete(previous.mmsi);
  state.assets.set(asset.id, asset);
  if (asset.deleted_at) return;
  state.assetsByNumber.set(asset.number, asset);
  if (asset.mmsi) state.assetsByMmsi.set(asset.mmsi, asset);
}

function putTowHistory(state: FleetState, bargeId: string, history: TowHistory): void {
  const assignments = resolveAssignments(history, id => state.assets.get(id)?.deleted_at);
  state.towHistories.set(bargeId, { assignments, releases: history.releases });
}

function findDuplicate(state: FleetState, asset: Asset): Refusal {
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

function createAsset(state: FleetState, change: AssetChange<'create'>): Refusal {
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
  return null;
}

/** Last write wins for each field, so a rename never erases a note that was written offline. */
function updateAsset(state: FleetState, change: AssetChange<'update'>): Refusal {
  const { payload, created_at: editedAt } = change;
  const asset = state.assets.get(payload.id);
  if (!asset) return ASSET_NOT_FOUND;
  if (asset.deleted_at) return refuseDeletedAsset(asset);
  if (payload.type && payload.type !== asset.type) {
    return { code: 'invalid', message: 'payload.type: Cannot be changed' };
  }
  const mmsiError = getMmsiError({ ...asset, ...payload });
  if (mmsiError) return { code: 'invalid', message: `payload.mmsi: ${mmsiError}` };

  const editedFields = EDITABLE_ASSET_FIELDS.filter(field => payload[field] !== undefined);
  if (editedFields.length === 0) return { code: 'invalid', message: 'payload: No field to change' };
  const winningFields = editedFields.filter(
    field => editedAt >= (asset.field_times[field] ?? asset.created_at),
  );
  if (winningFields.length === 0) return SUPERSEDED;

  const updated = { ...asset, field_times: { ...asset.field_times } };
  for (const field of winningFields) {
    Object.assign(updated, { [field]: payload[field] });
    updated.field_times[field] = editedAt;
  }
  if (editedAt > updated.updated_at) updated.updated_at = editedAt;
  const duplicate = findDuplicate(state, updated);
  if (duplicate) return duplicate;
  putAsset(state, updated);
  return null;
}

function deleteAsset(state: FleetState, change: AssetChange<'delete'>): Refusal {
  const asset = state.assets.get(change.payload.id);
  if (!asset) return ASSET_NOT_FOUND;
  if (asset.deleted_at) return refuseDeletedAsset(asset);
  putAsset(state, { ...asset, deleted_at: change.created_at });
  state.assetCount -= 1;
  for (const [bargeId, history] of state.towHistories) {
    const wasInTow = history.assignments.some(assignment => assignment.vessel_id === asset.id);
    if (wasInTow) putTowHistory(state, bargeId, history);
  }
  return null;
}

function moveBarge(state: FleetState, change: TowChange, userId: string): Refusal {
  const movedAt = change.created_at;
  const barge = state.assets.get(change.payload.barge_id);
  const vessel = state.assets.get(change.payload.vessel_id);
  if (!barge || !vessel) return ASSET_NOT_FOUND;
  if (barge.type !== 'barge' || vessel.type !== 'vessel') {
    return { code: 'invalid', message: 'payload: barge_id must be a barge and vessel_id a vessel' };
  }
  if (barge.deleted_at) return refuseDeletedAsset(barge);
  if (vessel.deleted_at && vessel.deleted_at <= movedAt) return refuseDeletedAsset(vessel);

  const { assignments = [], releases = [] } = state.towHistories.get(barge.id) ?? {};
  if (change.entity === 'tow_release') {
    const release = { vessel_id: vessel.id, released_at: movedAt, released_by: userId };
    putTowHistory(state, barge.id, { assignments, releases: [...releases, release] });
    return null;
  }
  if (state.usedIds.has(change.payload.id)) return ID_IN_USE;
  state.usedIds.add(change.payload.id);
  const assignment = { ...change.payload, assigned_by: userId, assigned_at: movedAt };
  putTowHistory(state, barge.id, { assignments: [...assignments, assignment], releases });
  return null;
}

function updateWorkspace(state: FleetState, change: WorkspaceChange): Refusal {
  if (change.created_at < (state.staleMinutesUpdatedAt ?? '')) return SUPERSEDED;
  state.staleMinutes = change.payload.stale_minutes;
  state.staleMinutesUpdatedAt = change.created_at;
  return null;
}

/** Substituted times increase strictly, which keeps a fast device's changes in order. */
function replaceFutureTime(state: FleetState, change: Change, nowMs: number): Change {
  if (Date.parse(change.created_at) <= nowMs) return change;
  state.lastSubstitutedTimeMs = Math.max(nowMs, state.lastSubstitutedTimeMs) + 1;
  return { ...change, created_at: toTimestamp(state.lastSubstitutedTimeMs) };
}

function executeChange(state: FleetState, change: Change, member: Member): Refusal {
  if (!hasPermission(member.role, getRequiredPermission(change))) {
    return { code: 'forbidden', message: 'Your role does not allow this' };
  }
  if (isTowChange(change)) return moveBarge(state, change, member.user_id);
  if (change.entity === 'workspace') return updateWorkspace(state, change);
  if (change.op === 'create') return createAsset(state, change);
  if (change.op === 'update') return updateAsset(state, change);
  return deleteAsset(state, change);
}

/** Applies `change` to `state`, or refuses it. A replay gets the first result again. */
export function applyChange(
  state: FleetState,
  change: Change,
  member: Member,
  nowMs: number,
): ChangeResult {
  const storedResult = state.results.get(change.id);
  if (storedResult) return storedResult;
  const refusal = executeChange(state, replaceFutureTime(state, change, nowMs), member);
  const result = refusal
    ? buildRefusal(change.id, refusal.code, refusal.message)
    : { id: change.id, status: 200 };
  state.results.set(change.id, result);
  return result;
}
