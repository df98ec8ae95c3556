import { type ReactElement, useState } from 'react';

import { type Invite, INVITE_LIFETIME_DAYS, type Role, ROLES } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';
import { formatInviteCode } from '../formatting';
import { useOpenInvites } from '../hooks/useOpenInvites';
import { ROLE_DESCRIPTIONS } from '../roles';
import { createInvite, revokeInvite } from '../thunks';
import { OpenInvitesGroup } from './OpenInvitesGroup';

const VALIDITY = `A code works once, for ${INVITE_LIFETIME_DAYS} days.`;

export function InviteGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const companyName = useAppSelector(state => state.cache.workspace?.name ?? 'us');
  const [lastInvite, setLastInvite] = useState<Invite | null>(null);
  const { isRunning, errorMessage, runTask } = useTask();
  const { state, reloadInvites } = useOpenInvites();

  function shareInvite(invite: Invite): Promise<void> {
    return sharing.shareText(
      `Join ${companyName} on Towboard with the invite code ${formatInviteCode(invite)}. ${VALIDITY}`,
    );
  }

  async function inviteMember(role: Role): Promise<void> {
    setLastInvite(null);
    const invite = await dispatch(createInvite(role));
    setLastInvite(invite);
    reloadInvites();
    await shareInvite(invite);
  }

  async function revokeAndReload({ code }: Invite): Promise<void> {
    await dispatch(revokeInvite(code));
    if (code === lastInvite?.code) setLastInvite(null);
    reloadInvites();
  }

  return (
    <>
      <ListGroup
        header="Invite"
        errorMessage={errorMessage}
        footer={`${VALIDITY} Inviting needs a signal.`}
      >
        {ROLES.map(role => {
          const { tile, inviteLabel, summary } = ROLE_DESCRIPTIONS[role];
          return (
            <ListRow
              key={role}
              tile={tile}
              label={inviteLabel}
              detail={summary}
              onPress={() => runTask(() => inviteMember(role))}
            />
          );
        })}
        {isRunning && !lastInvite && <ListRow label="Getting a code…" labelColor="secondaryText" />}
        {lastInvite && (
          <ListRow
            label={formatInviteCode(lastInvite)}
            labelVariant="largeNumber"
            detail={`New ${lastInvite.role} code. Tap to share it again.`}
            onPress={() => runTask(() => shareInvite(lastInvite))}
          />
        )}
      </ListGroup>
      <OpenInvitesGroup state={state} onRetry={reloadInvites} onRevoke={revokeAndReload} />
    </>
  );
}
