import { type ReactElement, useState } from 'react';

import {
  getFieldErrors,
  INVITE_CODE_LENGTH,
  inviteRedemptionSchema,
  newWorkspaceSchema,
} from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { LargeTitleHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { TextField } from '../../../components/TextField';
import { createWorkspace, joinWorkspace } from '../../../data/session/thunks';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { SignOutGroup } from '../components/SignOutGroup';

function CreateWorkspaceForm(): ReactElement {
  const dispatch = useAppDispatch();
  const [name, setName] = useState('');
  const { data, error } = newWorkspaceSchema.safeParse({ name });
  const submission = useFormSubmission(data, values => dispatch(createWorkspace(values.name)));
  return (
    <>
      <ListGroup
        errorMessage={submission.errorMessage}
        footer="You’ll be its admin, and can invite the others."
      >
        <TextField
          label="Company name"
          value={name}
          onChangeText={setName}
          onSubmitEditing={submission.submitForm}
          autoCapitalize="words"
          errorMessage={submission.wasAttempted ? getFieldErrors(error).name : null}
        />
      </ListGroup>
      <Button
        label="Create workspace"
        isBusy={submission.isSaving}
        onPress={submission.submitForm}
      />
    </>
  );
}

function JoinWorkspaceForm(): ReactElement {
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const { data, error } = inviteRedemptionSchema.safeParse({ code });
  const { wasAttempted, isSaving, errorMessage, submitForm } = useFormSubmission(data, values =>
    dispatch(joinWorkspace(values.code)),
  );
  return (
    <>
      <ListGroup footer={`Your admin gives you a code of ${INVITE_CODE_LENGTH} characters.`}>
        <TextField
          label="Invite code"
          isIdentifier
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submitForm}
          errorMessage={wasAttempted ? (getFieldErrors(error).code ?? errorMessage) : null}
        />
      </ListGroup>
      <Button label="Join workspace" isBusy={isSaving} onPress={submitForm} />
    </>
  );
}

export function WorkspaceSetupScreen(): ReactElement {
  const notice = useAppSelector(state => state.session.notice);
  const [choice, setChoice] = useState<'create' | 'join' | null>(null);
  return (
    <ScreenLayout header={<LargeTitleHeader title="Your workspace" />}>
      <AppText color={notice ? 'text' : 'secondaryText'}>
        {notice ?? 'A workspace holds one company’s fleet and its people.'}
      </AppText>
      <ListGroup>
        <ListRow
          label="Set up a new company"
          selection={{ role: 'radio', isChecked: choice === 'create' }}
          onPress={() => setChoice('create')}
        />
        <ListRow
          label="Join with an invite code"
          selection={{ role: 'radio', isChecked: choice === 'join' }}
          onPress={() => setChoice('join')}
        />
      </ListGroup>
      {choice === 'create' && <CreateWorkspaceForm />}
      {choice === 'join' && <JoinWorkspaceForm />}
      <SignOutGroup />
    </ScreenLayout>
  );
}
