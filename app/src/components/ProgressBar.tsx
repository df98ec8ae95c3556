import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '../hooks/usePalette';

const BAR_HEIGHT = 10;

export function ProgressBar({
  label,
  percent,
  valueText,
}: {
  label: string;
  percent: number;
  valueText: string;
}): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${percent}%, ${valueText}`}
      style={styles.bar}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} fill={palette.primaryContainer} />
        <Rect width={`${percent}%`} height={BAR_HEIGHT} fill={palette.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' } });
