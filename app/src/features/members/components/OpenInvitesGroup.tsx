import { type ReactElement, useState } from 'react';

import type { Invite } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { capitalizeText, joinDetails } from '../../../formatting';
import { formatInviteCode, formatInviteExpiry } from '../formatting';
import type { OpenInvitesState } from '../hooks/useOpenInvites';
import { ROLE_DESCRIPTIONS } from '../roles';

const EMPTY_LABELS = {
  loading: 'Loading invites…',
  offline: 'Open invites show when you have a signal.',
  loaded: 'No open invites',
};

interface Props {
  state: OpenInvitesState;
  onRetry: () => void;
  onRevoke: (invite: Invite) => Promise<void>;
}

export function OpenInvitesGroup({ state, onRetry, onRevoke }: Props): ReactElement {
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite | null>(null);
  const invites = state.status === 'loaded' ? state.invites : [];
  const hasFailed = state.status === 'failed';
  return (
    <>
      <ListGroup header="Open invites" errorMessage={hasFailed ? state.errorMessage : null}>
        {hasFailed && <ListRow label="Try again" labelColor="primary" onPress={onRetry} />}
        {!hasFailed && invites.length === 0 && (
          <ListRow label={EMPTY_LABELS[state.status]} labelColor="secondaryText" />
        )}
        {invites.map(invite => (
          <ListRow
            key={invite.code}
            tile={ROLE_DESCRIPTIONS[invite.role].tile}
            label={formatInviteCode(invite)}
            detail={joinDetails([capitalizeText(invite.role), formatInviteExpiry(invite)])}
            accessory={
              <AppText variant="smallStrong" color="error">
                Revoke
              </AppText>
            }
            onPress={() => setInviteToRevoke(invite)}
          />
        ))}
      </ListGroup>
      {inviteToRevoke && (
        <ConfirmDialog
          title={`Revoke ${formatInviteCode(inviteToRevoke)}?`}
          message="Nobody will be able to join with this code."
          confirmLabel="Revoke invite"
          isDestructive
          onConfirm={() => onRevoke(inviteToRevoke)}
          onClose={() => setInviteToRevoke(null)}
        />
      )}
    </>
  );
}
