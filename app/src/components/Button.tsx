import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { type ColorName, CORNER_RADIUS, MIN_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';

type Variant = 'primary' | 'secondary' | 'plain' | 'destructive';

const COLORS: Record<Variant, { label: ColorName; fill?: ColorName }> = {
  primary: { label: 'onFill', fill: 'primary' },
  secondary: { label: 'primary', fill: 'primaryContainer' },
  plain: { label: 'primary' },
  destructive: { label: 'error' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxFontScale?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isLarge,
  isBusy,
  isDisabled,
  accessibilityLabel,
  maxFontScale,
}: Props): ReactElement {
  const palette = usePalette();
  const colors = COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isLarge && styles.large,
        colors.fill && { backgroundColor: palette[colors.fill] },
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[colors.label]} aria-hidden />}
      <AppText
        variant="strong"
        color={colors.label}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 76,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  large: { minHeight: 64 },
  label: { flexShrink: 1 },
  dimmed: { opacity: 0.55 },
});
