import { applyChange, type ChangesReply, type Member, type ParsedChange } from '@towboard/domain';

import type { WorkspaceTransaction } from '../workspaces/queries';
import { loadFleetState } from './loadFleetState';
import { saveFleetState } from './saveFleetState';

/**
 * Loads the records that the changes concern, applies the domain's rules to them in memory, and
 * saves the difference, so 200 changes cost as many statements as one.
 */
export async function applyChanges(
  transaction: WorkspaceTransaction,
  member: Member,
  parsedChanges: ParsedChange[],
): Promise<ChangesReply> {
  const { database, workspaceId, version } = transaction;
  const nowMs = Date.now();
  const validChanges = parsedChanges.flatMap(({ change }) => change ?? []);

  const state = await loadFleetState(database, workspaceId, validChanges);
  const snapshot = {
    assets: new Map(state.assets),
    moves: new Map(state.moves),
    facilities: new Map(state.facilities),
    results: new Map(state.results),
  };
  const results = parsedChanges.map(({ change, refusal }) =>
    change ? applyChange(state, change, member, nowMs) : refusal,
  );
  await saveFleetState(transaction, state, snapshot);
  return { version, results };
}
