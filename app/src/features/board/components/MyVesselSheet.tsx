import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { SheetHeader, TallSheet } from '../../../components/Sheet';
import { saveMyVessel } from '../../../data/myVessel/slice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';
import { VesselPicker } from '../../moves/components/VesselPicker';
import { selectMyVessel } from '../selectors';

function MyVesselChoice({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const currentId = useAppSelector(state => selectMyVessel(state)?.asset.id);
  const [selectedId, setSelectedId] = useState(currentId);
  const { errorMessage, runTask } = useTask();

  function saveChoice(vesselId: string | null): void {
    runTask(() => dispatch(saveMyVessel(vesselId)).then(onClose));
  }

  return (
    <>
      <SheetHeader title="Which vessel is this phone on?" onClose={onClose} />
      <VesselPicker
        excludedVesselId={undefined}
        origin={undefined}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <ErrorText message={errorMessage} />
      {currentId !== undefined && (
        <Button
          label="This phone isn’t on a vessel"
          variant="plain"
          onPress={() => saveChoice(null)}
        />
      )}
      <Button
        label="Make it my vessel"
        isDisabled={!selectedId}
        onPress={() => saveChoice(selectedId ?? null)}
      />
    </>
  );
}

export function MyVesselSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <TallSheet onClose={onClose}>
      <MyVesselChoice onClose={onClose} />
    </TallSheet>
  );
}
