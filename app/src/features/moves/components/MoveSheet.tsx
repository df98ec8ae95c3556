import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { getAssetLabel, type MoveType } from '@towboard/domain';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SheetHeader, SheetStepHeader, TallSheet } from '../../../components/Sheet';
import { formatQuantity } from '../../../formatting';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { type MoveForm, useMoveForm } from '../hooks/useMoveForm';
import { getApproximateDropTime } from '../thunks';
import type { MoveAction } from '../types';
import { selectMoveWarning, selectOldReportNote } from '../warnings';
import { BargePicker } from './BargePicker';
import { type DetailField, MoveDetailEditor, MoveDetailRows } from './MoveDetailFields';
import { VesselPicker } from './VesselPicker';

const MOVE_TYPES: Record<MoveAction['kind'], MoveType> = {
  pickUp: 'assignment',
  transfer: 'assignment',
  drop: 'release',
  place: 'placement',
};

interface Props {
  action: MoveAction;
  onClose: () => void;
}

function getTitle({ kind, vessel, barge }: MoveAction): string {
  const vesselLabel = vessel && getAssetLabel(vessel);
  switch (kind) {
    case 'pickUp':
      return `Add to ${vesselLabel}`;
    case 'drop':
      return barge ? `Drop ${barge.number}` : `Drop from ${vesselLabel}`;
    case 'transfer':
      return barge ? `Assign ${barge.number} to` : `Transfer from ${vesselLabel}`;
    case 'place':
      return barge ? `Where is ${barge.number}?` : 'Set location';
  }
}

function getButtonLabel(
  { kind }: MoveAction,
  { barges, target, details }: MoveForm,
  isVesselStep: boolean,
): string {
  const quantity = formatQuantity(barges.length, 'barge');
  if (isVesselStep) return target ? `Assign to ${getAssetLabel(target)}` : 'Select a vessel';
  if (barges.length === 0) return 'Select barges';
  if (kind === 'place') return details.coordinate ? `Place ${quantity}` : 'Choose the place';
  return `${{ pickUp: 'Add', drop: 'Drop', transfer: 'Transfer' }[kind]} ${quantity}`;
}

function MoveSteps({ action, onClose }: Props): ReactElement {
  const { kind, vessel, barge } = action;
  const dispatch = useAppDispatch();
  const form = useMoveForm(action);
  const { barges, target, details, origin } = form;
  const [isVesselStep, setIsVesselStep] = useState(kind === 'transfer' && barge !== undefined);
  const [editedField, setEditedField] = useState<DetailField | null>(
    kind === 'place' && barge ? 'where' : null,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const warning = useAppSelector(
    state => selectMoveWarning(state, action, barges, target),
    shallowEqual,
  );
  const oldReportNote = useAppSelector(state =>
    kind === 'drop' && vessel && !details.coordinate
      ? selectOldReportNote(state, vessel, details.occurredAt)
      : undefined,
  );
  const submission = useFormSubmission(form.saveMove, saveMove => dispatch(saveMove).then(onClose));

  const needsVessel = kind === 'transfer' && !isVesselStep;
  const needsCoordinate = kind === 'place' && !details.coordinate;
  const canContinue =
    needsVessel || needsCoordinate ? barges.length > 0 : form.saveMove !== undefined;
  if (isConfirming && !(warning && canContinue)) setIsConfirming(false);

  function handleContinue(): void {
    if (!canContinue) return;
    if (needsVessel) setIsVesselStep(true);
    else if (needsCoordinate) setEditedField('where');
    else if (warning) setIsConfirming(true);
    else submission.submitForm();
  }

  // The vessel is cleared, so that a double tap on Transfer cannot save with an earlier choice.
  function returnToBarges(): void {
    form.setTargetId(undefined);
    setIsVesselStep(false);
  }

  if (editedField) {
    return (
      <MoveDetailEditor
        field={editedField}
        type={MOVE_TYPES[kind]}
        details={details}
        timeRange={form.timeRange}
        origin={origin}
        onChange={form.setDetails}
        onDone={() => setEditedField(null)}
      />
    );
  }
  return (
    <>
      {isVesselStep && !barge ? (
        <SheetStepHeader
          title={`Transfer ${formatQuantity(barges.length, 'barge')} to`}
          onBack={returnToBarges}
        />
      ) : (
        <SheetHeader title={getTitle(action)} onClose={onClose} />
      )}
      {isVesselStep && (
        <VesselPicker
          excludedVesselId={(vessel ?? barges[0]?.towingVessel)?.id}
          origin={origin}
          selectedId={target?.id}
          onSelect={form.setTargetId}
        />
      )}
      {!isVesselStep && !barge && (
        <BargePicker
          origin={vessel && origin}
          scope={form.scope}
          candidates={form.candidates}
          selectedIds={form.selectedIds}
          onSelectionChange={form.setSelectedIds}
          onSubmit={handleContinue}
        />
      )}
      {!needsVessel && (
        <MoveDetailRows
          type={MOVE_TYPES[kind]}
          details={details}
          defaultTimeLabel={
            kind === 'place' && barges.some(getApproximateDropTime) ? 'Since the drop' : undefined
          }
          footer={oldReportNote}
          errorMessage={form.errorMessage ?? submission.errorMessage}
          onEdit={setEditedField}
        />
      )}
      <Button
        label={getButtonLabel(action, form, isVesselStep)}
        isDisabled={!canContinue}
        isBusy={submission.isSaving}
        onPress={handleContinue}
      />
      {isConfirming && warning && (
        <ConfirmDialog
          {...warning}
          confirmLabel={target ? `Move to ${getAssetLabel(target)}` : 'Take out'}
          onConfirm={submission.submitForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Records a pick-up, a drop, a transfer or a placement. */
export function MoveSheet(props: Props): ReactElement {
  return (
    <TallSheet onClose={props.onClose}>
      <MoveSteps {...props} />
    </TallSheet>
  );
}
