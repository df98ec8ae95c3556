import { v7 as generateUuid } from 'uuid';

import {
  type Asset,
  type Coordinate,
  getAssetLabel,
  type Move,
  type MoveChange,
  type Timestamp,
} from '@towboard/domain';

import type { ChangeDraft } from '../../data/queue/types';
import type { MoveDetails } from './types';

export type AssetReference = Pick<Asset, 'id' | 'type' | 'number' | 'name'>;
type MoveDraft = Extract<ChangeDraft, { entity: MoveChange['entity'] }>;

export function buildAssignmentDraft(
  barge: AssetReference,
  vessel: AssetReference,
  occurredAt?: Timestamp,
): MoveDraft {
  return {
    entity: 'tow_assignment',
    op: 'create',
    payload: {
      id: generateUuid(),
      barge_id: barge.id,
      vessel_id: vessel.id,
      occurred_at: occurredAt,
    },
    description: `Assign ${barge.number} to ${getAssetLabel(vessel)}`,
  };
}

export function buildReleaseDraft(
  barge: AssetReference,
  vessel: AssetReference,
  { occurredAt, coordinate }: MoveDetails,
): MoveDraft {
  return {
    entity: 'tow_release',
    op: 'create',
    payload: {
      barge_id: barge.id,
      vessel_id: vessel.id,
      occurred_at: occurredAt,
      lat: coordinate?.lat,
      lon: coordinate?.lon,
    },
    description: `Drop ${barge.number} from ${getAssetLabel(vessel)}`,
  };
}

export function buildPlacementDraft(
  barge: AssetReference,
  { lat, lon }: Coordinate,
  occurredAt?: Timestamp,
): MoveDraft {
  return {
    entity: 'placement',
    op: 'create',
    payload: { barge_id: barge.id, occurred_at: occurredAt, lat, lon },
    description: `Set the location of ${barge.number}`,
  };
}

export function buildVoidDraft(move: Move, barge: AssetReference): ChangeDraft {
  return {
    entity: 'move',
    op: 'delete',
    payload: { id: move.id },
    bargeId: barge.id,
    description: `Undo a move of ${barge.number}`,
  };
}
