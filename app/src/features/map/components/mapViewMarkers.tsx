import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '@towboard/domain';

import type { MapViewMarker } from '../../../services/mapTypes';
import { LIGHT_PALETTE, TINTS } from '../../../theme';
import type { FleetMarker } from '../markers';
import { getMarkerSize, MarkerView } from './MarkerView';

const DOT_SIZE = 18;
const HALO_SIZE = 52;

export function toMapViewMarker(
  { id, cluster, appearance, accessibilityLabel }: FleetMarker,
  isDark: boolean,
): MapViewMarker {
  return {
    id,
    coordinate: cluster.coordinate,
    view: <MarkerView appearance={appearance} />,
    ...getMarkerSize(appearance),
    appearanceKey: JSON.stringify([appearance, isDark]),
    accessibilityLabel,
    zIndex: appearance.isLastKnown ? 1 : 2,
  };
}

/** Has the lowest `zIndex`, so that a vessel marker at the same coordinate receives the taps. */
export function createDotMarker(coordinate: Coordinate, accessibilityLabel: string): MapViewMarker {
  return {
    id: 'dot',
    coordinate,
    view: (
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    ),
    width: HALO_SIZE,
    height: HALO_SIZE,
    appearanceKey: 'dot',
    accessibilityLabel,
    zIndex: 0,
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
