import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Hero } from '../../../components/Hero';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { selectSession } from '../../../data/session/selectors';
import { discardUnreadableQueue, openSession } from '../../../data/session/thunks';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';

/** Unsent changes exist nowhere else, so only the user may discard an unreadable queue. */
export function QueueRecoveryScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!session) return null;
  return (
    <ScreenLayout>
      <Hero
        tile={{ icon: 'database-alert', tint: 'slate' }}
        title="Your unsent changes couldn’t be read"
        message="Nothing was deleted. Try again, or restart the phone and check for an update to Towboard."
      >
        <Button label="Try again" onPress={() => dispatch(openSession(session))} />
        <Button
          label="Continue without them"
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      </Hero>
      {isConfirming && (
        <ConfirmDialog
          title="Discard unsent changes?"
          message="Any change that hasn’t reached the server will be lost."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => dispatch(discardUnreadableQueue(session))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
