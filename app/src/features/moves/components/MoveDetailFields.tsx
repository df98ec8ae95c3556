import type { ReactElement } from 'react';

import type { Coordinate, MoveType } from '@towboard/domain';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SheetScrollView, SheetStepHeader } from '../../../components/Sheet';
import { selectNow } from '../../../data/clock/slice';
import { describeCoordinate } from '../../../data/fleet/geography';
import { formatTime } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { CoordinateEditor } from '../../coordinates/components/CoordinateEditor';
import type { MoveDetails, TimeRange } from '../types';
import { TimeEditor } from './TimeEditor';

export type DetailField = 'when' | 'where';

interface RowsProps {
  type: MoveType;
  details: MoveDetails;
  /** Names the time while `details.occurredAt` is undefined. */
  defaultTimeLabel?: string;
  footer?: string;
  errorMessage?: string | null;
  onEdit: (field: DetailField) => void;
}

export function MoveDetailRows({
  type,
  details,
  defaultTimeLabel = 'Now',
  footer,
  errorMessage,
  onEdit,
}: RowsProps): ReactElement {
  const nowMs = useAppSelector(selectNow);
  const locationText = useAppSelector(
    state => details.coordinate && describeCoordinate(state, details.coordinate),
  );
  return (
    <ListGroup footer={footer} errorMessage={errorMessage}>
      <ListRow
        label={`When: ${details.occurredAt ? formatTime(details.occurredAt, nowMs) : defaultTimeLabel}`}
        hasChevron
        onPress={() => onEdit('when')}
      />
      {type !== 'assignment' && (
        <ListRow
          label={`Where: ${locationText ?? (type === 'release' ? 'at the vessel' : 'not chosen yet')}`}
          hasChevron
          onPress={() => onEdit('where')}
        />
      )}
    </ListGroup>
  );
}

interface EditorProps {
  field: DetailField;
  type: MoveType;
  details: MoveDetails;
  timeRange: TimeRange;
  origin: Coordinate | undefined;
  onChange: (details: MoveDetails) => void;
  onDone: () => void;
}

/** The sheet step that a row of `MoveDetailRows` opens. */
export function MoveDetailEditor({
  field,
  type,
  details,
  timeRange,
  origin,
  onChange,
  onDone,
}: EditorProps): ReactElement {
  function selectCoordinate(coordinate: Coordinate | undefined): void {
    onChange({ ...details, coordinate });
    onDone();
  }

  if (field === 'when') {
    return (
      <>
        <SheetStepHeader title="When" onBack={onDone} />
        <SheetScrollView>
          <TimeEditor
            time={details.occurredAt}
            range={timeRange}
            onChange={occurredAt => onChange({ ...details, occurredAt })}
          />
          <Button label="Done" onPress={onDone} />
        </SheetScrollView>
      </>
    );
  }
  return (
    <>
      <SheetStepHeader title="Where" onBack={onDone} />
      {type === 'release' && details.coordinate && (
        <Button
          label="At the vessel"
          variant="secondary"
          onPress={() => selectCoordinate(undefined)}
        />
      )}
      <CoordinateEditor offersFacilities origin={origin} onSelect={selectCoordinate} />
    </>
  );
}
