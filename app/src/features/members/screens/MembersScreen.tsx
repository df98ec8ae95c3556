import { type ReactElement, useState } from 'react';

import { isLastAdmin, type Member } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { capitalizeText, formatPersonName, formatQuantity, joinDetails } from '../../../formatting';
import { usePermission } from '../../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { InviteGroup } from '../components/InviteGroup';
import { ROLE_DESCRIPTIONS } from '../roles';
import { removeMember } from '../thunks';

export function MembersScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const canManage = usePermission('manageMembers');
  const ownUserId = useAppSelector(state => state.session.account?.user.id);
  const members = [...useAppSelector(state => state.cache.tables.members).values()];
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);

  function renderMember(member: Member): ReactElement {
    const canRemove = canManage && !isLastAdmin(member, members);
    return (
      <ListRow
        key={member.id}
        tile={ROLE_DESCRIPTIONS[member.role].tile}
        label={formatPersonName(member) + (member.user_id === ownUserId ? ' (you)' : '')}
        detail={joinDetails([capitalizeText(member.role), member.name && member.email])}
        accessory={
          canRemove && (
            <AppText variant="smallStrong" color="error">
              Remove
            </AppText>
          )
        }
        onPress={canRemove ? () => setMemberToRemove(member) : undefined}
      />
    );
  }

  return (
    <ScreenLayout header={<StackHeader title="Members" />}>
      <SyncBanner />
      {canManage && <InviteGroup />}
      <PagedListGroup
        header={formatQuantity(members.length, 'member')}
        footer={
          canManage
            ? 'To change a role, remove the member and invite them again.'
            : 'Only admins can invite or remove members.'
        }
        items={members}
        renderItem={renderMember}
      />
      {memberToRemove && (
        <ConfirmDialog
          title={`Remove ${formatPersonName(memberToRemove)}?`}
          message="They lose access now. At its next sync, their phone deletes the fleet and any unsent changes."
          confirmLabel="Remove member"
          isDestructive
          onConfirm={() => dispatch(removeMember(memberToRemove.id))}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </ScreenLayout>
  );
}
