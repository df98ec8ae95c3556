import type { Asset, Coordinate, Timestamp } from '@towboard/domain';

import type { FleetEntry } from '../../data/fleet/entries';

/** What the user chose in When and Where. */
export interface MoveDetails {
  /** Undefined means now. */
  occurredAt?: Timestamp;
  /** Undefined means at the vessel. */
  coordinate?: Coordinate;
}

export interface TimeRange {
  minMs: number;
  /** Undefined means now. */
  maxMs?: number;
}

export interface MoveAction {
  kind: 'pickUp' | 'drop' | 'transfer' | 'place';
  /** The vessel that picks up, or the one that the barges leave. */
  vessel?: Asset;
  /** Set when the action is for this barge alone, so that the picker is skipped. */
  barge?: Asset;
  /** The picker lists these first. */
  suggestedBarges?: readonly FleetEntry[];
}
