import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Button } from '../../../components/Button';
import { SheetStepHeader } from '../../../components/Sheet';
import { selectQueuedMoves } from '../../../data/fleet/selectors';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  type DetailField,
  MoveDetailEditor,
  MoveDetailRows,
} from '../../moves/components/MoveDetailFields';
import { correctMoves } from '../../moves/corrections';
import { getTimeRange } from '../../moves/timeRange';
import type { MoveDetails } from '../../moves/types';
import { getMoveCoordinate, listNeighbourTimes, type MoveGroup } from '../moveGroups';

interface Props {
  moves: MoveGroup;
  onBack: () => void;
  onSaved: () => void;
}

export function CorrectionStep({ moves, onBack, onSaved }: Props): ReactElement {
  const [move] = moves;
  const dispatch = useAppDispatch();
  const queuedMoves = useAppSelector(selectQueuedMoves);
  const [origin] = useState(getMoveCoordinate(move));
  const initialDetails = {
    occurredAt: move.occurred_at,
    coordinate: move.is_stated ? origin : undefined,
  };
  const [details, setDetails] = useState<MoveDetails>(initialDetails);
  const [editedField, setEditedField] = useState<DetailField | null>(null);
  const isChanged = !shallowEqual(details, initialDetails);
  const submission = useFormSubmission(details, values =>
    dispatch(correctMoves(moves, values)).then(onSaved),
  );

  if (editedField) {
    const neighbours = moves.map(groupMove => listNeighbourTimes(groupMove, queuedMoves));
    const timeRange = getTimeRange(
      Date.parse(move.occurred_at),
      neighbours.flatMap(times => times.earlier),
      neighbours.flatMap(times => times.later),
    );
    return (
      <MoveDetailEditor
        field={editedField}
        type={move.type}
        details={details}
        timeRange={timeRange}
        origin={origin}
        onChange={setDetails}
        onDone={() => setEditedField(null)}
      />
    );
  }
  return (
    <>
      <SheetStepHeader title="Change time or place" onBack={onBack} />
      <MoveDetailRows
        type={move.type}
        details={details}
        footer="The original stays in the history, marked as undone."
        errorMessage={submission.errorMessage}
        onEdit={setEditedField}
      />
      <Button
        label="Save correction"
        isDisabled={!isChanged}
        isBusy={submission.isSaving}
        onPress={submission.submitForm}
      />
    </>
  );
}
