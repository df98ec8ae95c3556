import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { SheetScrollView } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useCoordinateSummary } from '../hooks/useCoordinateSummary';
import { parseCoordinate } from '../parseCoordinate';
import type { CoordinateInputProps } from '../types';

export function CoordinateInput({ origin, onSelect }: CoordinateInputProps): ReactElement {
  const [text, setText] = useState('');
  const [wasAttempted, setWasAttempted] = useState(false);
  const coordinate = parseCoordinate(text);
  const summary = useCoordinateSummary(coordinate, origin);

  function submitCoordinate(): void {
    setWasAttempted(true);
    if (coordinate) onSelect(coordinate);
  }

  return (
    <SheetScrollView>
      <ListGroup footer={summary ?? 'A longitude in the Americas is negative.'}>
        <TextField
          label="Latitude, longitude"
          placeholder="29.9429, -90.3142"
          isIdentifier
          keyboardType="numbers-and-punctuation"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitCoordinate}
          errorMessage={
            wasAttempted && !coordinate ? 'Enter decimal degrees, such as 29.9429, -90.3142' : null
          }
        />
      </ListGroup>
      <Button label="Use this place" onPress={submitCoordinate} />
    </SheetScrollView>
  );
}
