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
import { useCoordinateSummary } from '../hooks/useCoordinateSummary';
import type { CoordinateInputProps } from '../types';

export function MapPointInput({ origin, onSelect }: CoordinateInputProps): ReactElement {
  const groups = useAppSelector(selectGroups);
  const [initialBounds] = useState(() =>
    frameCoordinates(origin ? [origin] : groups.map(group => group.position)),
  );
  const [coordinate, setCoordinate] = useState<Coordinate>();
  const summary = useCoordinateSummary(coordinate, origin);

  return (
    <>
      <AppText color="secondaryText" aria-live="polite">
        {summary ?? 'Tap the place on the map.'}
      </AppText>
      <Button
        label="Use this place"
        isDisabled={!coordinate}
        onPress={() => coordinate && onSelect(coordinate)}
      />
      <View style={styles.map}>
        <RiverMap
          initialBounds={initialBounds}
          markers={coordinate ? [createDotMarker(coordinate, 'Chosen place')] : []}
          isInteractive
          onMapPress={point => setCoordinate(roundCoordinate(point))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet has no height in its first frame, in which the map would fit its bounds to nothing.
  map: { flex: 1, minHeight: 240, borderRadius: CORNER_RADIUS, overflow: 'hidden' },
});
