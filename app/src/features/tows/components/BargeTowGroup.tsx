import { type ReactElement, useState } from 'react';

import type { Asset, Coordinate } from '@towboard/domain';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { FleetEntry } from '../../../data/fleet/entries';
import { useAppDispatch } from '../../../hooks/useStore';
import { useOpenAsset } from '../../../navigation/hooks';
import { DROP_TILE } from '../../fleet/appearance';
import { assignBarges, dropBarges } from '../thunks';
import { BargeTowRow } from './BargeTowRow';
import { TransferDialog } from './TransferDialog';
import { VesselPicker } from './VesselPicker';

type Step =
  { name: 'idle' | 'pickVessel' | 'confirmDrop' } | { name: 'confirmTransfer'; vessel: Asset };

export function BargeTowGroup({
  entry,
  origin,
}: {
  entry: FleetEntry;
  origin?: Coordinate;
}): ReactElement {
  const { asset, towingVessel } = entry;
  const dispatch = useAppDispatch();
  const openAsset = useOpenAsset();
  const [step, setStep] = useState<Step>({ name: 'idle' });

  function closeStep(): void {
    setStep({ name: 'idle' });
  }

  async function handleVesselSelect(vessel: Asset): Promise<void> {
    if (towingVessel) return setStep({ name: 'confirmTransfer', vessel });
    await dispatch(assignBarges([entry], vessel));
    closeStep();
  }

  return (
    <>
      <ListGroup header="Tow">
        <BargeTowRow bargeId={asset.id} onVesselPress={openAsset} />
        <ListRow
          tile={{ icon: 'link-variant', tint: 'blue' }}
          label={towingVessel ? 'Assign to another vessel' : 'Assign to a vessel'}
          onPress={() => setStep({ name: 'pickVessel' })}
        />
        {towingVessel && (
          <ListRow
            tile={DROP_TILE}
            label="Drop from tow"
            onPress={() => setStep({ name: 'confirmDrop' })}
          />
        )}
      </ListGroup>
      {step.name === 'pickVessel' && (
        <VesselPicker
          title={`Assign ${asset.number} to`}
          excludedVesselId={towingVessel?.id}
          origin={origin}
          onSelect={handleVesselSelect}
          onClose={closeStep}
        />
      )}
      {step.name === 'confirmTransfer' && (
        <TransferDialog
          barges={[entry]}
          vessel={step.vessel}
          onConfirm={() => dispatch(assignBarges([entry], step.vessel))}
          onClose={closeStep}
        />
      )}
      {step.name === 'confirmDrop' && towingVessel && (
        <ConfirmDialog
          title={`Drop ${asset.number}?`}
          message={`It stays on the map where ${towingVessel.number} is now.`}
          confirmLabel="Drop"
          onConfirm={() => dispatch(dropBarges([entry], towingVessel))}
          onClose={closeStep}
        />
      )}
    </>
  );
}
