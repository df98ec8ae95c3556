import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatCount } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { FloatingCard } from '../../../components/FloatingCard';
import { Icon } from '../../../components/Icon';
import {
  POSITION_STATUSES,
  type PositionStatus,
  selectStatusCounts,
} from '../../../data/fleet/selectors';
import { usePalette } from '../../../hooks/usePalette';
import { useAppSelector } from '../../../hooks/useStore';
import { STATUS_STYLES } from '../../fleet/appearance';

/** Five columns have to fit in 360 dp. */
const MAX_FONT_SCALE = 1.15;

interface Props {
  filter: PositionStatus | null;
  onFilterChange: (filter: PositionStatus | null) => void;
}

/** A tap on a count filters the map by it, and a second tap ends the filter. */
export function Legend({ filter, onFilterChange }: Props): ReactElement {
  const palette = usePalette();
  const counts = useAppSelector(selectStatusCounts);
  return (
    <FloatingCard style={styles.legend}>
      {POSITION_STATUSES.map(status => {
        const { label, icon, color: statusColor } = STATUS_STYLES[status];
        const isSelected = status === filter;
        const color = isSelected ? 'onFill' : statusColor;
        return (
          <Pressable
            key={status}
            role="button"
            aria-label={`${label}: ${formatCount(counts[status])}`}
            aria-selected={isSelected}
            onPress={() => onFilterChange(isSelected ? null : status)}
            style={({ pressed }) => [
              styles.item,
              isSelected && { backgroundColor: palette[statusColor] },
              pressed && styles.pressed,
            ]}
          >
            <View style={styles.count}>
              <Icon name={icon} size={15} color={color} />
              <AppText variant="strong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatCount(counts[status])}
              </AppText>
            </View>
            <AppText
              variant="small"
              color={isSelected ? color : 'secondaryText'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row' },
  item: { flexGrow: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  pressed: { opacity: 0.6 },
});
