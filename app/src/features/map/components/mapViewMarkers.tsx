import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '@towboard/domain';

import type { MapViewMarker } from '../../../services/mapTypes';
import { LIGHT_PALETTE, TINTS } from '../../../theme';
import {
  type FleetMarker,
  isSilentVesselMarker,
  isTiedUpMarker,
  type MarkerAppearance,
} from '../markers';
import { getMarkerFrame } from '../markerSizes';
import { MarkerView } from './MarkerView';

const DOT_SIZE = 18;
const HALO_SIZE = 52;

function getZIndex(appearance: MarkerAppearance): number {
  if (isTiedUpMarker(appearance)) return 2;
  return isSilentVesselMarker(appearance) ? 4 : 3;
}

export function toMapViewMarker(
  { id, coordinate, appearance, accessibilityLabel }: FleetMarker,
  isDark: boolean,
): MapViewMarker {
  return {
    id,
    coordinate,
    view: <MarkerView appearance={appearance} />,
    ...getMarkerFrame(appearance),
    appearanceKey: JSON.stringify([appearance, isDark]),
    accessibilityLabel,
    zIndex: getZIndex(appearance),
  };
}

/** Its `zIndex` is above the mile labels, and below the fleet's markers, which receive the taps. */
export function createDotMarker(coordinate: Coordinate, accessibilityLabel: string): MapViewMarker {
  return {
    id: 'dot',
    coordinate,
    view: <View style={styles.dot} />,
    width: DOT_SIZE,
    height: DOT_SIZE,
    appearanceKey: 'dot',
    accessibilityLabel,
    zIndex: 1,
  };
}

/** Only this dot has a halo: in the point picker, one would intercept taps near the point. */
export function createUserLocationMarker(coordinate: Coordinate): MapViewMarker {
  return {
    ...createDotMarker(coordinate, 'You are here'),
    view: (
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    ),
    width: HALO_SIZE,
    height: HALO_SIZE,
    appearanceKey: 'halo',
  };
}

const styles = StyleSheet.create({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    backgroundColor: `${TINTS.blue}40`,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: LIGHT_PALETTE.surface,
    backgroundColor: TINTS.blue,
  },
});
