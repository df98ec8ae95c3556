import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { FLOATING_SHADOW, MIN_TARGET_SIZE } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFloating?: boolean;
}

export function IconButton({ icon, label, onPress, isFloating }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isFloating && { backgroundColor: palette.surface, boxShadow: FLOATING_SHADOW },
        pressed && { backgroundColor: palette.pressed },
      ]}
    >
      <Icon name={icon} color="primary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
