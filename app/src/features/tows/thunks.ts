import { v7 as generateUuid } from 'uuid';

import type { Asset } from '@towboard/domain';

import type { FleetEntry } from '../../data/fleet/entries';
import { getReleasePositions } from '../../data/fleet/selectors';
import { enqueueChanges } from '../../data/queue/thunks';
import type { ChangeDraft } from '../../data/queue/types';
import type { AppThunk } from '../../data/types';

/** Picks `barges` up, or transfers them from their present tows. */
export function assignBarges(
  barges: readonly FleetEntry[],
  vessel: Asset,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const drafts = barges.map((barge): ChangeDraft => ({
      entity: 'tow_assignment',
      op: 'create',
      payload: { id: generateUuid(), barge_id: barge.asset.id, vessel_id: vessel.id },
      description: `Assign ${barge.asset.number} to ${vessel.number}`,
      lastKnownPositions: getReleasePositions(getState(), [barge]),
    }));
    return dispatch(enqueueChanges(drafts));
  };
}

export function dropBarges(barges: readonly FleetEntry[], vessel: Asset): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const drafts = barges.map((barge): ChangeDraft => ({
      entity: 'tow_release',
      op: 'create',
      payload: { barge_id: barge.asset.id, vessel_id: vessel.id },
      description: `Drop ${barge.asset.number} from ${vessel.number}`,
      lastKnownPositions: getReleasePositions(getState(), [barge]),
    }));
    return dispatch(enqueueChanges(drafts));
  };
}
