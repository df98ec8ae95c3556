import { type ReactElement, useState } from 'react';

import { type Member, ROLES } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ContentSheet } from '../../../components/Sheet';
import { capitalizeText, formatPersonName } from '../../../formatting';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';
import { ROLE_DESCRIPTIONS } from '../roles';
import { changeMemberRole } from '../thunks';

interface Props {
  member: Member;
  /** Absent for the user's own record, which "Leave workspace" removes. */
  onRemove?: () => void;
  onClose: () => void;
}

export function MemberSheet({ member, onRemove, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [selectedRole, setSelectedRole] = useState(member.role);
  const { isRunning, errorMessage, runTask } = useTask();

  async function saveRole(): Promise<void> {
    await dispatch(changeMemberRole(member.id, selectedRole));
    onClose();
  }

  return (
    <ContentSheet onClose={onClose}>
      <AppText variant="title" role="heading">
        {formatPersonName(member)}
      </AppText>
      <ListGroup
        errorMessage={errorMessage}
        footer={
          member.role === 'admin' ? 'Another role cancels this admin’s open invites.' : undefined
        }
      >
        {ROLES.map(role => (
          <ListRow
            key={role}
            label={capitalizeText(role)}
            detail={ROLE_DESCRIPTIONS[role].summary}
            selection={{ role: 'radio', isChecked: role === selectedRole }}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </ListGroup>
      <Button
        label="Change role"
        isBusy={isRunning}
        isDisabled={selectedRole === member.role}
        onPress={() => runTask(saveRole)}
      />
      {onRemove && (
        <Button label="Remove from workspace" variant="destructive" onPress={onRemove} />
      )}
    </ContentSheet>
  );
}
