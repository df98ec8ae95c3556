import { z } from 'zod';

import {
  APPLIED,
  ASSET_NOT_FOUND,
  type FleetState,
  ID_IN_USE,
  type Outcome,
  refuseDeletedAsset,
} from './fleetState';
import { resolveAssignments, type TowHistory } from './tows';
import { changeEnvelopeSchema, idSchema } from './validation';

export const towChangeSchema = z.discriminatedUnion('entity', [
  changeEnvelopeSchema.extend({
    entity: z.literal('tow_assignment'),
    op: z.literal('create'),
    payload: z.object({ id: idSchema, barge_id: idSchema, vessel_id: idSchema }),
  }),
  changeEnvelopeSchema.extend({
    entity: z.literal('tow_release'),
    op: z.literal('create'),
    payload: z.object({ barge_id: idSchema, vessel_id: idSchema }),
  }),
]);

export type TowChange = z.infer<typeof towChangeSchema>;

export function isTowChange(change: { entity: string }): change is TowChange {
  return change.entity === 'tow_assignment' || change.entity === 'tow_release';
}

function putTowHistory(state: FleetState, bargeId: string, history: TowHistory): void {
  const assignments = resolveAssignments(history, id => state.assets.get(id)?.deleted_at);
  state.towHistories.set(bargeId, { assignments, releases: history.releases });
}

export function endVesselAssignments(state: FleetState, vesselId: string): void {
  for (const [bargeId, history] of state.towHistories) {
    const wasInTow = history.assignments.some(assignment => assignment.vessel_id === vesselId);
    if (wasInTow) putTowHistory(state, bargeId, history);
  }
}

export function applyTowChange(state: FleetState, change: TowChange, userId: string): Outcome {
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
    return APPLIED;
  }
  if (state.usedIds.has(change.payload.id)) return ID_IN_USE;
  state.usedIds.add(change.payload.id);
  const assignment = { ...change.payload, assigned_by: userId, assigned_at: movedAt };
  putTowHistory(state, barge.id, { assignments: [...assignments, assignment], releases });
  return APPLIED;
}
