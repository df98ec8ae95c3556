import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { SheetScrollView } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { usePlaceSummary } from '../hooks/usePlaceSummary';
import { parseCoordinate } from '../parseCoordinate';
import type { PlaceInputProps } from '../types';

export function CoordinateInput({ origin, onSelect }: PlaceInputProps): ReactElement {
  const [text, setText] = useState('');
  const [wasAttempted, setWasAttempted] = useState(false);
  const place = parseCoordinate(text);
  const summary = usePlaceSummary(place, origin);

  function submitPlace(): void {
    setWasAttempted(true);
    if (place) onSelect(place);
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
          onSubmitEditing={submitPlace}
          errorMessage={
            wasAttempted && !place ? 'Enter decimal degrees, such as 29.9429, -90.3142' : null
          }
        />
      </ListGroup>
      <Button label="Use this place" onPress={submitPlace} />
    </SheetScrollView>
  );
}
