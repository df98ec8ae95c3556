import { type ReactElement, useState } from 'react';

import { ChipBar } from '../../../components/ChipBar';
import { selectFacilities } from '../../../data/fleet/facilities';
import { useAppSelector } from '../../../hooks/useStore';
import type { CoordinateInputProps } from '../types';
import { CoordinateInput } from './CoordinateInput';
import { FacilityInput } from './FacilityInput';
import { MapPointInput } from './MapPointInput';
import { MileInput } from './MileInput';

const INPUTS = {
  Location: FacilityInput,
  Mile: MileInput,
  Map: MapPointInput,
  Coordinates: CoordinateInput,
};

interface Props extends CoordinateInputProps {
  offersFacilities: boolean;
}

/** The body of a sheet step in which the user says where something is. */
export function CoordinateEditor({ offersFacilities, ...props }: Props): ReactElement {
  const hasFacilities = useAppSelector(state => selectFacilities(state).size > 0);
  const hasWaterways = useAppSelector(state => state.cache.tables.waterways.size > 0);
  const labels: (keyof typeof INPUTS)[] = ['Map', 'Coordinates'];
  if (hasWaterways) labels.unshift('Mile');
  if (hasFacilities && offersFacilities) labels.unshift('Location');
  const [selectedLabel, setSelectedLabel] = useState(labels[0] ?? 'Map');
  const Input = INPUTS[selectedLabel];
  return (
    <>
      <ChipBar
        chips={labels.map(label => ({
          label,
          isSelected: label === selectedLabel,
          onPress: () => setSelectedLabel(label),
        }))}
      />
      <Input {...props} />
    </>
  );
}
