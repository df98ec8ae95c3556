import { type Asset, getAssetLabel, getOpenAssignment, isMoveChange } from '@towboard/domain';

import { describeCoordinate } from '../fleet/geography';
import { isSynced } from '../queue/delivery';
import { getSubjectKey, type Notice } from '../queue/types';
import type { RootState } from '../types';

function describeCachedBarge(state: RootState, barge: Asset, vesselId: string | undefined): string {
  const { assets, lastKnownPositions } = state.cache.tables;
  const vessel = assets.get(vesselId ?? '');
  if (vessel) return `${barge.number} is with ${getAssetLabel(vessel)}.`;
  const position = lastKnownPositions.get(barge.id);
  return `${barge.number} is not in a tow${position ? `, at ${describeCoordinate(state, position)}` : ''}.`;
}

/**
 * One notice for each barge whose last queued move is in the cache up to `since`, and showed
 * another tow than the cache has. A correction is skipped, because later moves can follow it.
 */
export function listContradictions(state: RootState, since: number): Notice[] {
  const { assets, assignments } = state.cache.tables;
  const moveItems = [...state.queue.changes.values()].filter(
    ({ change }) => change.entity === 'move' || isMoveChange(change),
  );
  const lastItems = new Map(moveItems.map(item => [getSubjectKey(item.change), item]));

  return [...lastItems].flatMap(([bargeId, item]) => {
    const { change } = item;
    const barge = assets.get(bargeId);
    if (!barge || !isSynced(item, since) || !isMoveChange(change) || change.replacedMoveId) {
      return [];
    }
    const shownVesselId = change.entity === 'tow_assignment' ? change.payload.vessel_id : undefined;
    const vesselId = getOpenAssignment(assignments.get(bargeId) ?? [])?.vessel_id;
    if (vesselId === shownVesselId) return [];
    const reason = describeCachedBarge(state, barge, vesselId);
    return { id: change.id, title: `${change.description}: overruled`, reason };
  });
}
