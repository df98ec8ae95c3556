import { z } from 'zod';

import { APPLIED, type FleetState, type Outcome, SUPERSEDED } from './fleetState';
import { changeEnvelopeSchema } from './validation';
import { staleMinutesSchema } from './workspaces';

export const workspaceChangeSchema = changeEnvelopeSchema.extend({
  entity: z.literal('workspace'),
  op: z.literal('update'),
  payload: z.object({ stale_minutes: staleMinutesSchema }),
});

export type WorkspaceChange = z.infer<typeof workspaceChangeSchema>;

export function applyWorkspaceChange(state: FleetState, change: WorkspaceChange): Outcome {
  if (change.created_at < (state.staleMinutesUpdatedAt ?? '')) return SUPERSEDED;
  state.staleMinutes = change.payload.stale_minutes;
  state.staleMinutesUpdatedAt = change.created_at;
  return APPLIED;
}
