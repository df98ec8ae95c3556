import { z } from 'zod';

import {
  APPLIED,
  ASSET_NOT_FOUND,
  type FleetState,
  ID_IN_USE,
  type Outcome,
  refuseDeletedAsset,
} from './fleetState';
import { coordinateSchema } from './geography';
import type { Move, MoveType } from './moves';
import { hasPermission } from './permissions';
import { changeEnvelopeSchema, idSchema, timestampSchema } from './validation';
import type { Member } from './workspaces';

const createEnvelopeSchema = changeEnvelopeSchema.extend({ op: z.literal('create') });
const movePayloadSchema = z.object({ barge_id: idSchema, occurred_at: timestampSchema.optional() });

export const moveChangeSchema = z.discriminatedUnion('entity', [
  createEnvelopeSchema.extend({
    entity: z.literal('tow_assignment'),
    payload: movePayloadSchema.extend({ id: idSchema, vessel_id: idSchema }),
  }),
  createEnvelopeSchema.extend({
    entity: z.literal('tow_release'),
    payload: movePayloadSchema
      .extend({ vessel_id: idSchema, ...coordinateSchema.partial().shape })
      .refine(
        ({ lat, lon }) => (lat === undefined) === (lon === undefined),
        'Give both lat and lon, or neither',
      ),
  }),
  createEnvelopeSchema.extend({
    entity: z.literal('placement'),
    payload: movePayloadSchema.extend(coordinateSchema.shape),
  }),
]);

export const voidChangeSchema = changeEnvelopeSchema.extend({
  entity: z.literal('move'),
  op: z.literal('delete'),
  payload: z.object({ id: idSchema }),
});

export type MoveChange = z.infer<typeof moveChangeSchema>;
export type VoidChange = z.infer<typeof voidChangeSchema>;

const MOVE_TYPES_BY_ENTITY: Record<MoveChange['entity'], MoveType> = {
  tow_assignment: 'assignment',
  tow_release: 'release',
  placement: 'placement',
};

export function isMoveChange(change: { entity: string }): change is MoveChange {
  return change.entity in MOVE_TYPES_BY_ENTITY;
}

export function getMoveId(change: MoveChange): string {
  return change.entity === 'tow_assignment' ? change.payload.id : change.id;
}

export function buildMove(change: MoveChange, userId: string): Move {
  const { payload, created_at: recordedAt } = change;
  const { vessel_id = null, lat = null, lon = null }: Partial<Move> = payload;
  return {
    barge_id: payload.barge_id,
    vessel_id,
    lat,
    lon,
    id: getMoveId(change),
    type: MOVE_TYPES_BY_ENTITY[change.entity],
    occurred_at:
      payload.occurred_at && payload.occurred_at < recordedAt ? payload.occurred_at : recordedAt,
    recorded_by: userId,
    recorded_at: recordedAt,
    voided_by: null,
    voided_at: null,
  };
}

export function canVoidMove(member: Member, move: Move): boolean {
  return move.recorded_by === member.user_id || hasPermission(member.role, 'voidAnyMove');
}

export function applyMoveChange(state: FleetState, change: MoveChange, member: Member): Outcome {
  const move = buildMove(change, member.user_id);
  const barge = state.assets.get(move.barge_id);
  const vessel = move.vessel_id === null ? null : state.assets.get(move.vessel_id);
  if (!barge || vessel === undefined) return ASSET_NOT_FOUND;
  if (barge.type !== 'barge' || vessel?.type === 'barge') {
    return { code: 'invalid', message: 'payload: barge_id must be a barge and vessel_id a vessel' };
  }
  if (barge.deleted_at) return refuseDeletedAsset(barge);
  if (vessel?.deleted_at && vessel.deleted_at <= move.occurred_at) {
    return refuseDeletedAsset(vessel);
  }
  if (state.usedIds.has(move.id)) return ID_IN_USE;
  state.usedIds.add(move.id);
  state.moves.set(move.id, move);
  return APPLIED;
}

export function applyVoidChange(state: FleetState, change: VoidChange, member: Member): Outcome {
  const move = state.moves.get(change.payload.id);
  const barge = move && state.assets.get(move.barge_id);
  if (!barge) return { code: 'move_not_found', message: 'The server doesn’t have that move' };
  if (!canVoidMove(member, move)) {
    return { code: 'forbidden', message: 'Crew can undo only their own moves' };
  }
  if (barge.deleted_at) return refuseDeletedAsset(barge);
  if (!move.voided_at) {
    state.moves.set(move.id, { ...move, voided_by: member.user_id, voided_at: change.created_at });
  }
  return APPLIED;
}
