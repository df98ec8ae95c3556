import { type ReactElement, useState } from 'react';

import { isLastAdmin, type Member } from '@towboard/domain';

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
import { LeaveWorkspaceGroup } from '../components/LeaveWorkspaceGroup';
import { MemberSheet } from '../components/MemberSheet';
import { ROLE_DESCRIPTIONS } from '../roles';
import { removeMember } from '../thunks';

export function MembersScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const canManage = usePermission('manageMembers');
  const ownUserId = useAppSelector(state => state.session.account?.user.id);
  const members = [...useAppSelector(state => state.cache.tables.members).values()];
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);

  function confirmRemoval(): void {
    setMemberToRemove(selectedMember);
    setSelectedMember(null);
  }

  function renderMember(member: Member): ReactElement {
    const isEditable = canManage && !isLastAdmin(member, members);
    return (
      <ListRow
        key={member.id}
        tile={ROLE_DESCRIPTIONS[member.role].tile}
        label={formatPersonName(member) + (member.user_id === ownUserId ? ' (you)' : '')}
        detail={joinDetails([capitalizeText(member.role), member.name && member.email])}
        hasChevron={isEditable}
        onPress={isEditable ? () => setSelectedMember(member) : undefined}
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
            ? 'Tap a member to change their role or remove them.'
            : 'Only admins can invite or remove members.'
        }
        items={members}
        renderItem={renderMember}
      />
      <LeaveWorkspaceGroup />
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onRemove={selectedMember.user_id === ownUserId ? undefined : confirmRemoval}
          onClose={() => setSelectedMember(null)}
        />
      )}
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
