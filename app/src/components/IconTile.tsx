import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tint, TINTS } from '../theme';
import { Icon, type IconName } from './Icon';

export interface Tile {
  icon: IconName;
  tint: Tint;
}

export function IconTile({ tile, size = 32 }: { tile: Tile; size?: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: TINTS[tile.tint] }]}>
      <Icon name={tile.icon} size={size * 0.625} color="onTint" />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
