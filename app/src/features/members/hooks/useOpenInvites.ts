import { useEffect, useState } from 'react';

import type { Invite } from '@towboard/domain';

import { describeError } from '../../../data/errorMessages';
import { selectIsOffline } from '../../../data/sync/selectors';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { listOpenInvites } from '../thunks';

export type OpenInvitesState =
  | { status: 'loading' | 'offline' }
  | { status: 'failed'; errorMessage: string }
  | { status: 'loaded'; invites: Invite[] };

/** Invites are not cached: a code grants access, and the next user of the phone may be crew. */
export function useOpenInvites(): { state: OpenInvitesState; reloadInvites: () => void } {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const members = useAppSelector(({ cache }) => cache.tables.members);
  const [state, setState] = useState<OpenInvitesState>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  // Depends on `members`: a join uses an invite, and a removal or demotion cancels some.
  useEffect(() => {
    if (isOffline) return;
    let isCurrent = true;
    dispatch(listOpenInvites()).then(
      invites => isCurrent && setState({ status: 'loaded', invites }),
      (error: unknown) =>
        isCurrent && setState({ status: 'failed', errorMessage: describeError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOffline, members, reloadCount]);

  function reloadInvites(): void {
    setState({ status: 'loading' });
    setReloadCount(count => count + 1);
  }

  return { state: isOffline ? { status: 'offline' } : state, reloadInvites };
}
