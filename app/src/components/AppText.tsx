import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { type ColorName, FONTS } from '../theme';

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      style={[variants[variant], { color: palette[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  largeTitle: { fontFamily: FONTS.bold, fontSize: 32, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 20, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 16 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 13 },
  small: { fontFamily: FONTS.regular, fontSize: 13 },
  largeNumber: { fontFamily: FONTS.mono, fontSize: 24 },
  number: { fontFamily: FONTS.mono, fontSize: 16 },
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
