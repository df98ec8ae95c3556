import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../hooks/usePalette';
import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../../../theme';
import { SORT_FIELDS, type SortField, type SortOrder } from '../selectors';

const FIELD_LABELS: Record<SortField, string> = {
  number: 'Number',
  type: 'Type',
  freshness: 'Freshness',
  lastUpdate: 'Updated',
};

interface Props {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

/** A second tap on the selected field reverses the order. */
export function SortBar({ order, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.options}
    >
      {SORT_FIELDS.map(field => {
        const isSelected = field === order.field;
        const isReversed = isSelected && order.isReversed;
        return (
          <Pressable
            key={field}
            role="button"
            aria-label={`Sort by ${FIELD_LABELS[field].toLowerCase()}${isReversed ? ', reversed' : ''}`}
            aria-selected={isSelected}
            onPress={() => onChange({ field, isReversed: isSelected && !isReversed })}
            style={({ pressed }) => [
              styles.option,
              isSelected && { backgroundColor: palette.primaryContainer },
              pressed && { backgroundColor: palette.pressed },
            ]}
          >
            <AppText variant="smallStrong" color={isSelected ? 'primary' : 'secondaryText'}>
              {FIELD_LABELS[field]}
            </AppText>
            {isSelected && (
              <Icon name={isReversed ? 'arrow-up' : 'arrow-down'} size={16} color="primary" />
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  options: { flexGrow: 1 },
  option: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
