import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { selectUnsentChanges } from '../../../data/queue/selectors';
import { signOut } from '../../../data/session/thunks';
import { formatPersonName, formatQuantity } from '../../../formatting';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) return 'You’ll need a signal to sign in again.';
  return `This phone has ${formatQuantity(unsentCount, 'unsent change')}. It goes on sending under your name when it has a signal, whoever signs in next.`;
}

export function SignOutGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(state => state.session.account?.user);
  const unsentCount = useAppSelector(state => selectUnsentChanges(state).length);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup footer={user && `Signed in as ${formatPersonName(user)}`}>
        <ListRow label="Sign out" labelColor="error" onPress={() => setIsConfirming(true)} />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message={describeSignOut(unsentCount)}
          confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out now'}
          isDestructive
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
