import { type ReactElement, useState } from 'react';

import {
  getFieldErrors,
  type ModuleId,
  moduleRequestFormSchema,
  normalizeContact,
} from '@towboard/domain';

import { ErrorText } from '../../../components/ErrorText';
import { FormLayout } from '../../../components/FormLayout';
import { ListBlock, ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectRequestableModules } from '../selectors';
import { requestModules } from '../thunks';

export function ModuleRequestScreen({ route }: ScreenProps<'ModuleRequest'>): ReactElement {
  const dispatch = useAppDispatch();
  const companyName = useAppSelector(state => state.cache.workspace?.name);
  const userEmail = useAppSelector(state => state.session.account?.user.email);
  // The list is fixed when the form opens, so that a sync does not move its rows.
  const [requestableModules] = useState(useAppSelector(selectRequestableModules));
  const initialIds = route.params ? [route.params.moduleId] : [];
  const [moduleIds, setModuleIds] = useState(initialIds);
  const [isListExpanded, setIsListExpanded] = useState(initialIds.length === 0);
  const [contactInfo, setContactInfo] = useState('');

  const { data, error } = moduleRequestFormSchema.safeParse({ moduleIds, contactInfo });
  const submission = useFormSubmission(data, values =>
    dispatch(requestModules(values.moduleIds, values.contactInfo)),
  );
  const errors = submission.wasAttempted ? getFieldErrors(error) : {};
  const listedModules = requestableModules.filter(
    ({ id }) => isListExpanded || initialIds.includes(id),
  );
  const selectedNames = requestableModules
    .filter(({ id }) => moduleIds.includes(id))
    .map(({ name }) => name);

  function toggleModule(moduleId: ModuleId): void {
    setModuleIds(ids =>
      ids.includes(moduleId) ? ids.filter(id => id !== moduleId) : [...ids, moduleId],
    );
  }

  return (
    <FormLayout
      title="Request contact"
      submitLabel="Send"
      submission={submission}
      hasUnsavedChanges={contactInfo !== '' || moduleIds.length > initialIds.length}
    >
      <ListGroup>
        <TextField
          label="Email or phone"
          placeholder="Optional"
          value={contactInfo}
          onChangeText={setContactInfo}
          onSubmitEditing={submission.submitForm}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          errorMessage={errors.contactInfo}
        />
        {userEmail && contactInfo !== userEmail && (
          <ListRow
            label="Use my email"
            labelVariant="strong"
            labelColor="primary"
            detail={userEmail}
            onPress={() => setContactInfo(userEmail)}
          />
        )}
      </ListGroup>
      <ListGroup header="Modules">
        {/* The group's footer is outside the viewport of a small screen. */}
        {errors.moduleIds && (
          <ListBlock>
            <ErrorText message={errors.moduleIds} />
          </ListBlock>
        )}
        {listedModules.map(platformModule => (
          <ListRow
            key={platformModule.id}
            tile={platformModule}
            label={platformModule.name}
            selection={{ role: 'checkbox', isChecked: moduleIds.includes(platformModule.id) }}
            onPress={() => toggleModule(platformModule.id)}
          />
        ))}
        {listedModules.length < requestableModules.length && (
          <ListRow
            label="Add more modules"
            labelVariant="strong"
            labelColor="primary"
            onPress={() => setIsListExpanded(true)}
          />
        )}
      </ListGroup>
      <ListGroup header="The vendor will receive" footer="Nothing else about you is sent.">
        <ListRow label="Company" value={companyName ?? 'Your company’s name'} />
        <ListRow label="Modules" value={selectedNames.join(', ') || 'None chosen'} />
        <ListRow label="Contact" value={normalizeContact(contactInfo) || 'None'} />
      </ListGroup>
    </FormLayout>
  );
}
