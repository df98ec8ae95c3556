import { type ReactElement, useState } from 'react';

import { ChipBar } from '../../../components/ChipBar';
import { useAppSelector } from '../../../hooks/useStore';
import type { PlaceInputProps } from '../types';
import { CoordinateInput } from './CoordinateInput';
import { MapPointInput } from './MapPointInput';
import { MileInput } from './MileInput';

const INPUTS = [
  { label: 'Mile', Input: MileInput },
  { label: 'Map', Input: MapPointInput },
  { label: 'Coordinates', Input: CoordinateInput },
];

/** The body of a sheet step in which the user says where something is. */
export function PlaceEditor(props: PlaceInputProps): ReactElement {
  const hasWaterways = useAppSelector(state => state.cache.tables.waterways.size > 0);
  const inputs = INPUTS.filter(({ Input }) => Input !== MileInput || hasWaterways);
  const [selected, setSelected] = useState(inputs[0]);
  const chips = inputs.map(input => ({
    label: input.label,
    isSelected: input === selected,
    onPress: () => setSelected(input),
  }));
  return (
    <>
      <ChipBar chips={chips} />
      {selected && <selected.Input {...props} />}
    </>
  );
}
