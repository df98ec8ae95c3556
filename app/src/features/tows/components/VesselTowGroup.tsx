import { type ReactElement, useCallback, useState } from 'react';

import type { Coordinate } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectTow } from '../../../data/fleet/selectors';
import type { AppThunk } from '../../../data/types';
import { formatQuantity } from '../../../formatting';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { DROP_TILE } from '../../fleet/appearance';
import { assignBarges, dropBarges } from '../thunks';
import { BargePicker } from './BargePicker';
import { TransferDialog } from './TransferDialog';
import { VesselPicker } from './VesselPicker';

type Step =
  | { name: 'idle' | 'add' | 'drop' | 'transfer' }
  | { name: 'confirmAdd' | 'pickVessel'; barges: FleetEntry[] };

export function VesselTowGroup({
  entry,
  origin,
}: {
  entry: FleetEntry;
  origin?: Coordinate;
}): ReactElement {
  const vessel = entry.asset;
  const dispatch = useAppDispatch();
  const towSize = useAppSelector(state => selectTow(state, vessel.id).length);
  const [step, setStep] = useState<Step>({ name: 'idle' });

  const isInTow = useCallback(
    (other: FleetEntry) => other.towingVessel?.id === vessel.id,
    [vessel.id],
  );
  const isOutsideTow = useCallback(
    (other: FleetEntry) => other.asset.type === 'barge' && !isInTow(other),
    [isInTow],
  );

  function closeStep(): void {
    setStep({ name: 'idle' });
  }

  async function saveMove(move: AppThunk<Promise<void>>): Promise<void> {
    await dispatch(move);
    closeStep();
  }

  async function handleAdd(barges: FleetEntry[]): Promise<void> {
    if (barges.some(barge => barge.towingVessel)) setStep({ name: 'confirmAdd', barges });
    else await saveMove(assignBarges(barges, vessel));
  }

  return (
    <>
      <ListGroup
        header={towSize > 0 ? `Tow of ${formatQuantity(towSize, 'barge')}` : 'No barges in tow'}
      >
        <ListRow
          tile={{ icon: 'plus', tint: 'blue' }}
          label="Add barges"
          onPress={() => setStep({ name: 'add' })}
        />
        {towSize > 0 && (
          <ListRow tile={DROP_TILE} label="Drop barges" onPress={() => setStep({ name: 'drop' })} />
        )}
        {towSize > 0 && (
          <ListRow
            tile={{ icon: 'swap-horizontal', tint: 'indigo' }}
            label="Transfer barges"
            onPress={() => setStep({ name: 'transfer' })}
          />
        )}
      </ListGroup>
      {(step.name === 'add' || step.name === 'confirmAdd') && (
        <BargePicker
          title={`Add to ${vessel.number}`}
          actionLabel="Add"
          isCandidate={isOutsideTow}
          origin={origin}
          onSubmit={handleAdd}
          onClose={closeStep}
        />
      )}
      {step.name === 'confirmAdd' && (
        <TransferDialog
          barges={step.barges}
          vessel={vessel}
          onConfirm={() => saveMove(assignBarges(step.barges, vessel))}
          // Cancel returns to the picker with its selection.
          onClose={() => setStep(current => (current.name === 'idle' ? current : { name: 'add' }))}
        />
      )}
      {step.name === 'drop' && (
        <BargePicker
          title={`Drop from ${vessel.number}`}
          actionLabel="Drop"
          isCandidate={isInTow}
          canSelectAll
          onSubmit={barges => saveMove(dropBarges(barges, vessel))}
          onClose={closeStep}
        />
      )}
      {step.name === 'transfer' && (
        <BargePicker
          title={`Transfer from ${vessel.number}`}
          actionLabel="Transfer"
          isCandidate={isInTow}
          canSelectAll
          onSubmit={barges => setStep({ name: 'pickVessel', barges })}
          onClose={closeStep}
        />
      )}
      {step.name === 'pickVessel' && (
        <VesselPicker
          title={`Transfer ${formatQuantity(step.barges.length, 'barge')} to`}
          excludedVesselId={vessel.id}
          origin={origin}
          onSelect={otherVessel => saveMove(assignBarges(step.barges, otherVessel))}
          onClose={closeStep}
        />
      )}
    </>
  );
}
