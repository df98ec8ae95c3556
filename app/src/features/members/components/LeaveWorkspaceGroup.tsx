import { type ReactElement, useState } from 'react';

import { canLeaveWorkspace } from '@towboard/domain';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { selectEntries } from '../../../data/fleet/selectors';
import { selectUnsentChanges } from '../../../data/queue/selectors';
import { selectMember } from '../../../data/session/selectors';
import type { RootState } from '../../../data/types';
import { formatQuantity } from '../../../formatting';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { leaveWorkspace } from '../thunks';

/** Null also before the members are synced, when only the server can tell. */
function selectRefusalReason(state: RootState): string | null {
  const members = [...state.cache.tables.members.values()];
  const member = members.find(({ user_id }) => user_id === selectMember(state)?.user_id);
  if (!member || canLeaveWorkspace(member, members, selectEntries(state).length)) return null;
  return members.length > 1
    ? 'You’re the only admin. To leave or change your role, make another member an admin first.'
    : 'You’re the only admin of this fleet. To leave, invite another admin or delete its assets first.';
}

function describeLeaving(unsentCount: number): string {
  const consequence =
    'The fleet is removed from this phone, and you’ll need a new invite to come back.';
  if (unsentCount === 0) return consequence;
  return `This phone has ${formatQuantity(unsentCount, 'unsent change')}, which leaving deletes. ${consequence}`;
}

export function LeaveWorkspaceGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const member = useAppSelector(selectMember);
  const refusalReason = useAppSelector(selectRefusalReason);
  const unsentCount = useAppSelector(state => selectUnsentChanges(state).length);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup footer={refusalReason ?? 'Leaving needs a signal.'}>
        <ListRow
          label="Leave workspace"
          labelColor={refusalReason ? 'secondaryText' : 'error'}
          onPress={refusalReason ? undefined : () => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && member && (
        <ConfirmDialog
          title="Leave this workspace?"
          message={describeLeaving(unsentCount)}
          confirmLabel={unsentCount > 0 ? 'Leave anyway' : 'Leave now'}
          isDestructive
          onConfirm={() => dispatch(leaveWorkspace(member.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
