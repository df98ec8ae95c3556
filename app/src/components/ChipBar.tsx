import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface Chip {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A row of small buttons, which scrolls when large text leaves no room. */
export function ChipBar({ chips }: { chips: readonly Chip[] }): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ label, accessibilityLabel, icon, isSelected, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={accessibilityLabel ?? label}
          aria-selected={isSelected}
          onPress={onPress}
          style={({ pressed }) => [
            styles.chip,
            isSelected && { backgroundColor: palette.primaryContainer },
            pressed && { backgroundColor: palette.pressed },
          ]}
        >
          <AppText variant="smallStrong" color={isSelected ? 'primary' : 'secondaryText'}>
            {label}
          </AppText>
          {icon && <Icon name={icon} size={16} color={isSelected ? 'primary' : 'secondaryText'} />}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1 },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
