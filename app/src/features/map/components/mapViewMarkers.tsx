import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '@towboard/domain';

import type { MapViewMarker } from '../../../services/mapTypes';
import { LIGHT_PALETTE, TINTS } from '../../../theme';
import type { FleetMarker } from '../markers';
import { getMarkerSize, MarkerView } from './MarkerView';

const USER_DOT_SIZE = 18;
const USER_HALO_SIZE = 52;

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
export function createUserMarker(coordinate: Coordinate): MapViewMarker {
  return {
    id: 'user',
    coordinate,
    view: (
      <View style={styles.userHalo}>
        <View style={styles.userDot} />
      </View>
    ),
    width: USER_HALO_SIZE,
    height: USER_HALO_SIZE,
    appearanceKey: 'user',
    accessibilityLabel: 'You are here',
    zIndex: 0,
  };
}

const styles = StyleSheet.create({
  userHalo: {
    width: USER_HALO_SIZE,
    height: USER_HALO_SIZE,
    borderRadius: USER_HALO_SIZE / 2,
    backgroundColor: `${TINTS.blue}40`,
    alignItems: 'center',
    justifyContent: 'center',
  },
  userDot: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    borderRadius: USER_DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: LIGHT_PALETTE.surface,
    backgroundColor: TINTS.blue,
  },
});
