import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import {
  type Coordinate,
  findMileCoordinate,
  getWaterwayFullName,
  type Waterway,
} from '@towboard/domain';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SheetScrollView } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { selectRiverMile, selectWaterwayIndex } from '../../../data/fleet/geography';
import { selectGroups } from '../../../data/fleet/selectors';
import type { RootState } from '../../../data/types';
import { useAppSelector } from '../../../hooks/useStore';
import { useCoordinateSummary } from '../hooks/useCoordinateSummary';
import type { CoordinateInputProps } from '../types';

const MILE = /^-?\d*[.,]?\d+$/;

function describeMileError(text: string, waterway: Waterway): string {
  if (!MILE.test(text)) return 'Enter a mile, such as 117.7';
  const miles = waterway.reaches.flat().map(point => point.mile);
  return `${waterway.label} has no mile ${text}. Its markers run from ${Math.min(...miles)} to ${Math.max(...miles)}.`;
}

/** The waterway of `origin`, else that of some asset, else the longest. */
function selectLikelyWaterway(
  state: RootState,
  origin: Coordinate | undefined,
): Waterway | undefined {
  const reference = origin ?? selectGroups(state)[0]?.position;
  return (
    (reference && selectRiverMile(state, reference)?.waterway) ??
    selectWaterwayIndex(state).waterways[0]
  );
}

export function MileInput({ origin, onSelect }: CoordinateInputProps): ReactElement {
  const { waterways } = useAppSelector(selectWaterwayIndex);
  const [waterway, setWaterway] = useState(
    useAppSelector(state => selectLikelyWaterway(state, origin)),
  );
  const [text, setText] = useState('');
  const [wasAttempted, setWasAttempted] = useState(false);
  const mileText = text.trim();
  const coordinate =
    waterway && MILE.test(mileText)
      ? findMileCoordinate(waterway, Number(mileText.replace(',', '.')))
      : undefined;
  const summary = useCoordinateSummary(coordinate, origin);

  function submitCoordinate(): void {
    setWasAttempted(true);
    if (coordinate) onSelect(coordinate);
  }

  if (!waterway) {
    return (
      <SheetScrollView>
        <ListGroup header="Waterways, longest first">
          {waterways.map(option => (
            <ListRow
              key={option.name}
              label={option.label}
              value={getWaterwayFullName(option.name)}
              onPress={() => setWaterway(option)}
            />
          ))}
        </ListGroup>
      </SheetScrollView>
    );
  }
  return (
    <SheetScrollView>
      <ListGroup footer={summary}>
        <TextField
          label="River mile"
          placeholder="117.7"
          isIdentifier
          // The numeric keypad of iOS has no minus sign, and miles can be negative.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitCoordinate}
          errorMessage={wasAttempted && !coordinate ? describeMileError(mileText, waterway) : null}
        />
        <ListRow
          label="Waterway"
          value={waterway.label}
          hasChevron
          onPress={() => setWaterway(undefined)}
        />
      </ListGroup>
      <Button label="Use this place" onPress={submitCoordinate} />
    </SheetScrollView>
  );
}
