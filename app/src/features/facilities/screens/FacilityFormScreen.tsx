import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { v7 as generateUuid } from 'uuid';

import {
  type Coordinate,
  DEFAULT_RADIUS_MILES,
  type Facility,
  facilityFieldsSchema,
  getFacilityNameError,
  getFieldErrors,
  MAX_FACILITY_COUNT,
} from '@towboard/domain';

import { ChipBar } from '../../../components/ChipBar';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorText } from '../../../components/ErrorText';
import { FormLayout } from '../../../components/FormLayout';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SheetHeader, TallSheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { selectFacilities } from '../../../data/fleet/facilities';
import { describeRiverPosition } from '../../../data/fleet/geography';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { usePermission } from '../../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { CoordinateEditor } from '../../coordinates/components/CoordinateEditor';
import { createFacility, deleteFacility, updateFacility } from '../thunks';

const RADIUS_CHOICES_MILES = [0.25, DEFAULT_RADIUS_MILES, 1, 2];

export function FacilityFormScreen({ route }: ScreenProps<'FacilityForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canDelete = usePermission('deleteFacilities');
  const facilities = useAppSelector(selectFacilities);
  const [id] = useState(() => route.params?.facilityId ?? generateUuid());
  const [original] = useState(facilities.get(id));
  const [name, setName] = useState(original?.name ?? '');
  const [coordinate, setCoordinate] = useState<Coordinate | undefined>(
    original ?? route.params?.coordinate,
  );
  const [radius, setRadius] = useState(original?.radius_miles ?? DEFAULT_RADIUS_MILES);
  const [initialValues] = useState({ name, coordinate, radius });
  const [overlay, setOverlay] = useState<'coordinate' | 'delete' | null>(null);
  const riverPosition = useAppSelector(
    state => coordinate && describeRiverPosition(state, coordinate),
  );

  const { data, error } = facilityFieldsSchema.safeParse({
    name,
    lat: coordinate?.lat,
    lon: coordinate?.lon,
    radius_miles: radius,
  });
  const duplicateError = getFacilityNameError(facilities.values(), { id, name });
  const isAtLimit = !facilities.has(id) && facilities.size >= MAX_FACILITY_COUNT;
  const submission = useFormSubmission(duplicateError || isAtLimit ? null : data, fields =>
    dispatch(original ? updateFacility(original, fields) : createFacility(id, fields)),
  );

  function selectCoordinate(selected: Coordinate): void {
    setCoordinate(selected);
    setOverlay(null);
  }

  async function deleteAndLeave(facility: Facility): Promise<void> {
    await dispatch(deleteFacility(facility));
    navigation.popTo('Tabs', { screen: 'BoardTab', params: { screen: 'Board', pop: true } });
  }

  return (
    <FormLayout
      title={original ? 'Edit location' : 'Add location'}
      submitLabel="Save"
      submission={submission}
      hasUnsavedChanges={
        overlay !== 'delete' && !shallowEqual({ name, coordinate, radius }, initialValues)
      }
    >
      {isAtLimit && (
        <ErrorText
          message={`A workspace holds at most ${MAX_FACILITY_COUNT} locations. Delete one first.`}
        />
      )}
      <ListGroup
        errorMessage={submission.wasAttempted && !coordinate ? 'Choose where it is' : null}
      >
        <TextField
          label="Name"
          placeholder="A fleeting area or a dock"
          autoCapitalize="words"
          autoFocus={!original}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submission.submitForm}
          errorMessage={
            duplicateError ?? (submission.wasAttempted ? getFieldErrors(error).name : null)
          }
        />
        <ListRow
          label={`Where: ${riverPosition ?? 'not chosen yet'}`}
          hasChevron
          onPress={() => setOverlay('coordinate')}
        />
      </ListGroup>
      <ListGroup
        header="Radius"
        footer="A barge that lies within this distance is at the location."
      >
        <ChipBar
          chips={[...new Set([...RADIUS_CHOICES_MILES, initialValues.radius])].map(miles => ({
            label: `${miles} mi`,
            isSelected: miles === radius,
            onPress: () => setRadius(miles),
          }))}
        />
      </ListGroup>
      {original && canDelete && (
        <ListGroup>
          <ListRow
            label="Delete location"
            labelColor="error"
            onPress={() => setOverlay('delete')}
          />
        </ListGroup>
      )}
      {overlay === 'coordinate' && (
        <TallSheet onClose={() => setOverlay(null)}>
          <SheetHeader title="Where" onClose={() => setOverlay(null)} />
          <CoordinateEditor
            offersFacilities={false}
            origin={coordinate}
            onSelect={selectCoordinate}
          />
        </TallSheet>
      )}
      {overlay === 'delete' && original && (
        <ConfirmDialog
          title={`Delete ${original.name}?`}
          message="Its barges stay where they are, without the name."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteAndLeave(original)}
          onClose={() => setOverlay(null)}
        />
      )}
    </FormLayout>
  );
}
