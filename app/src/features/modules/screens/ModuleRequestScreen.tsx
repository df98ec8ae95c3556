import { type ReactElement, useState } from 'react';

import { getFieldErrors, type ModuleId, moduleRequestFormSchema } from '@towboard/domain';

import { FormLayout } from '../../../components/FormLayout';
import { ListGroup } from '../../../components/ListGroup';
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
      <ListGroup header="Modules" errorMessage={errors.moduleIds}>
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
      </ListGroup>
      <ListGroup header="The vendor will receive" footer="Nothing else about you is sent.">
        <ListRow label="Company" value={companyName ?? 'Your company’s name'} />
        <ListRow label="Modules" value={selectedNames.join(', ') || 'None chosen'} />
        <ListRow label="Contact" value={contactInfo.trim() || 'None'} />
      </ListGroup>
    </FormLayout>
  );
}
