import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Coordinate, roundCoordinate } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { selectGroups } from '../../../data/fleet/selectors';
import { useAppSelector } from '../../../hooks/useStore';
import { CORNER_RADIUS } from '../../../theme';
import { createDotMarker } from '../../map/components/mapViewMarkers';
import { RiverMap } from '../../map/components/RiverMap';
import { frameCoordinates } from '../../map/viewport';
import { usePlaceSummary } from '../hooks/usePlaceSummary';
import type { PlaceInputProps } from '../types';

export function MapPointInput({ origin, onSelect }: PlaceInputProps): ReactElement {
  const groups = useAppSelector(selectGroups);
  const [initialBounds] = useState(() =>
    frameCoordinates(origin ? [origin] : groups.map(group => group.position)),
  );
  const [place, setPlace] = useState<Coordinate>();
  const summary = usePlaceSummary(place, origin);

  return (
    <>
      <AppText color="secondaryText" aria-live="polite">
        {summary ?? 'Tap the place on the map.'}
      </AppText>
      <Button label="Use this place" isDisabled={!place} onPress={() => place && onSelect(place)} />
      <View style={styles.map}>
        <RiverMap
          initialBounds={initialBounds}
          markers={place ? [createDotMarker(place, 'Chosen place')] : []}
          isInteractive
          onMapPress={coordinate => setPlace(roundCoordinate(coordinate))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet has no height in its first frame, in which the map would fit its bounds to nothing.
  map: { flex: 1, minHeight: 240, borderRadius: CORNER_RADIUS, overflow: 'hidden' },
});
