import { type ReactElement, useState } from 'react';

import { ChipBar } from '../../../components/ChipBar';
import type { PlaceInputProps } from '../types';
import { CoordinateInput } from './CoordinateInput';
import { MapPointInput } from './MapPointInput';

const INPUTS = [
  { label: 'Map', Input: MapPointInput },
  { label: 'Coordinates', Input: CoordinateInput },
];

/** The body of a sheet step in which the user says where something is. */
export function PlaceEditor(props: PlaceInputProps): ReactElement {
  const [selected, setSelected] = useState(INPUTS[0]);
  const chips = INPUTS.map(input => ({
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
