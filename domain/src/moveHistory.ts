import { z } from 'zod';

import { findReportNear } from './lastKnown';
import type { Move } from './moves';
import type { Position } from './positions';
import { createLimitSchema, omitEmptyParameter } from './queryParameters';
import type { Timestamp } from './time';
import { idSchema } from './validation';

const DEFAULT_MOVE_PAGE_SIZE = 100;

/** A move as `GET /moves` lists it. `lat` and `lon` are stated, or else derived from AIS. */
export interface ListedMove extends Move {
  is_stated: boolean;
  is_approximate: boolean;
  /** The `occurred_at` of the barge's neighbouring moves that are not voided. */
  previous_occurred_at: Timestamp | null;
  next_occurred_at: Timestamp | null;
}

export interface MovePage {
  moves: ListedMove[];
  cursor: string | null;
}

export const moveQuerySchema = z.object({
  asset_id: idSchema,
  cursor: z.preprocess(omitEmptyParameter, idSchema.optional()),
  limit: createLimitSchema(DEFAULT_MOVE_PAGE_SIZE),
});

export type MoveQuery = z.infer<typeof moveQuerySchema>;

/** Where `move` happened. `reports` are its vessel's, and `lastKnown` is the barge's after it. */
export function locateMove(
  move: Move,
  reports: readonly Position[],
  lastKnown: Position | null | undefined,
): Pick<ListedMove, 'lat' | 'lon' | 'is_stated' | 'is_approximate'> {
  if (move.lat !== null) {
    return { lat: move.lat, lon: move.lon, is_stated: true, is_approximate: false };
  }
  const hasSetLastKnown = !move.voided_at && lastKnown?.occurred_at === move.occurred_at;
  const position = hasSetLastKnown ? lastKnown : findReportNear(reports, move.occurred_at);
  const { lat = null, lon = null, is_approximate = false } = position ?? {};
  return { lat, lon, is_stated: false, is_approximate };
}
