import { applyAssetChange } from './assetChanges';
import { buildRefusal, type Change, type ChangeResult, getRequiredPermission } from './changes';
import { applyFacilityChange } from './facilityChanges';
import type { FleetState, Outcome } from './fleetState';
import { applyMoveChange, applyVoidChange } from './moveChanges';
import { hasPermission } from './permissions';
import { toTimestamp } from './time';
import { applyWorkspaceChange } from './workspaceChanges';
import type { Member } from './workspaces';

/** Substituted times increase strictly, so changes with a future `created_at` keep their order. */
function replaceFutureTime(state: FleetState, change: Change, nowMs: number): Change {
  if (Date.parse(change.created_at) <= nowMs) return change;
  state.lastSubstitutedTimeMs = Math.max(nowMs, state.lastSubstitutedTimeMs) + 1;
  return { ...change, created_at: toTimestamp(state.lastSubstitutedTimeMs) };
}

function executeChange(state: FleetState, change: Change, member: Member): Outcome {
  if (!hasPermission(member.role, getRequiredPermission(change))) {
    return { code: 'forbidden', message: 'Your role does not allow this' };
  }
  switch (change.entity) {
    case 'asset':
      return applyAssetChange(state, change);
    case 'tow_assignment':
    case 'tow_release':
    case 'placement':
      return applyMoveChange(state, change, member);
    case 'move':
      return applyVoidChange(state, change, member);
    case 'facility':
      return applyFacilityChange(state, change);
    case 'workspace':
      return applyWorkspaceChange(state, change);
  }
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
  const outcome = executeChange(state, replaceFutureTime(state, change, nowMs), member);
  const result = outcome.code
    ? buildRefusal(change.id, outcome.code, outcome.message)
    : { id: change.id, status: 200, ...outcome };
  state.results.set(change.id, result);
  return result;
}
