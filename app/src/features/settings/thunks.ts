import type { Feedback } from '@towboard/domain';

import { toastShown } from '../../data/overlays/slice';
import { enqueueChanges } from '../../data/queue/thunks';
import type { AppThunk } from '../../data/types';

export function setStaleMinutes(staleMinutes: number): AppThunk<Promise<unknown>> {
  return enqueueChanges([
    {
      entity: 'workspace',
      op: 'update',
      payload: { stale_minutes: staleMinutes },
      description: `Set the stale threshold to ${staleMinutes} min`,
    },
  ]);
}

export function sendFeedback(payload: Feedback): AppThunk<Promise<unknown>> {
  return async dispatch => {
    await dispatch(
      enqueueChanges([{ entity: 'feedback', op: 'create', payload, description: 'Send feedback' }]),
    );
    dispatch(toastShown({ message: 'Thank you for your feedback.' }));
  };
}
