import { type ReactElement, useState } from 'react';
import { v7 as generateUuid } from 'uuid';

import {
  type Asset,
  ASSET_TYPES,
  convertAssetNumber,
  EDITABLE_ASSET_FIELDS,
  type EditableAssetField,
  editableAssetFieldsSchema,
} from '@towboard/domain';

import { ErrorText } from '../../../components/ErrorText';
import { FormLayout } from '../../../components/FormLayout';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { selectAssets, selectIdentifierIndex } from '../../../data/fleet/selectors';
import { capitalizeText } from '../../../formatting';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { createAsset, updateAsset } from '../thunks';
import { type AssetInput, validateAssetInput } from '../validation';

interface FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
}

function getInitialInput(asset: Asset | undefined): AssetInput {
  const { type = 'barge', number = '', name, mmsi, notes = '' } = asset ?? {};
  return { type, number, name: name ?? '', mmsi: mmsi ?? '', notes };
}

/** "CBC-212" for "CBC 212". Null when the text needs no conversion, or when none would be valid. */
function suggestNumber(text: string): string | null {
  const { number: numberSchema } = editableAssetFieldsSchema.shape;
  if (numberSchema.safeParse(text).success) return null;
  return numberSchema.safeParse(convertAssetNumber(text)).data ?? null;
}

export function AssetFormScreen({ route }: ScreenProps<'AssetForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [assetId] = useState(() => route.params?.assetId ?? generateUuid());
  const currentAsset = useAppSelector(state => selectAssets(state).get(assetId));
  const identifierIndex = useAppSelector(selectIdentifierIndex);
  const [original] = useState(currentAsset);
  const initialInput = getInitialInput(original);
  const [input, setInput] = useState(initialInput);

  const isVessel = input.type === 'vessel';
  const wasDeleted = original !== undefined && !currentAsset;
  const suggestedNumber = suggestNumber(input.number);
  const { fields, errors } = validateAssetInput(
    { ...input, mmsi: isVessel ? input.mmsi : '' },
    identifierIndex,
    assetId,
  );
  const submission = useFormSubmission(wasDeleted ? null : fields, values =>
    dispatch(original ? updateAsset(original, values) : createAsset(assetId, values)),
  );
  const { submitForm } = submission;

  function updateInput(update: Partial<AssetInput>): void {
    setInput(previous => ({ ...previous, ...update }));
  }

  function getFieldProps(field: EditableAssetField): FieldProps {
    // An empty field or a half-typed MMSI is not a mistake until the user tries to save.
    const isUnfinished = input[field] === '' || (field === 'mmsi' && input.mmsi.length < 9);
    return {
      value: input[field],
      onChangeText: text => updateInput({ [field]: text }),
      errorMessage: submission.wasAttempted || !isUnfinished ? errors[field] : undefined,
    };
  }

  function openNewAsset(): void {
    navigation.popTo('Tabs', {
      screen: 'FleetTab',
      params: { screen: 'AssetDetail', params: { assetId }, initial: false },
    });
  }

  return (
    <FormLayout
      title={original ? `Edit ${original.type}` : 'Add asset'}
      submitLabel={wasDeleted ? null : 'Save'}
      submission={submission}
      hasUnsavedChanges={EDITABLE_ASSET_FIELDS.some(field => input[field] !== initialInput[field])}
      onSaved={original ? undefined : openNewAsset}
    >
      {wasDeleted && (
        <ErrorText
          message={`${original.number} is no longer in the fleet, so it can’t be edited.`}
        />
      )}
      {!original && (
        <ListGroup>
          {ASSET_TYPES.map(type => (
            <ListRow
              key={type}
              label={capitalizeText(type)}
              selection={{ role: 'radio', isChecked: input.type === type }}
              onPress={() => updateInput({ type })}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup
        footer={
          isVessel
            ? 'The MMSI links the vessel to its AIS transmitter.'
            : 'A barge takes its position from the vessel that tows it.'
        }
      >
        <TextField
          label="Number"
          isIdentifier
          autoFocus={!original}
          onSubmitEditing={submitForm}
          {...getFieldProps('number')}
        />
        {suggestedNumber !== null && (
          <ListRow
            label={`Use ${suggestedNumber}`}
            labelVariant="strong"
            labelColor="primary"
            onPress={() => updateInput({ number: suggestedNumber })}
          />
        )}
        <TextField
          label="Name"
          placeholder="Optional"
          autoCapitalize="words"
          onSubmitEditing={submitForm}
          {...getFieldProps('name')}
        />
        {isVessel && (
          <TextField
            label="MMSI"
            isIdentifier
            placeholder="9 digits"
            keyboardType="number-pad"
            onSubmitEditing={submitForm}
            {...getFieldProps('mmsi')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <TextField label="Notes" placeholder="Optional" multiline {...getFieldProps('notes')} />
      </ListGroup>
    </FormLayout>
  );
}
