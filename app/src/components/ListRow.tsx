import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { usePalette } from '../hooks/usePalette';
import { type ColorName, PAGE_MARGIN } from '../theme';
import { AppText, type TextVariant } from './AppText';
import { Icon } from './Icon';
import { IconTile, type Tile } from './IconTile';

const SELECTION_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  switch: { checked: 'toggle-switch', unchecked: 'toggle-switch-off-outline' },
} as const;

export interface RowSelection {
  role: keyof typeof SELECTION_ICONS;
  isChecked: boolean;
}

interface Props {
  label: string;
  labelVariant?: TextVariant;
  labelColor?: ColorName;
  detail?: string;
  /** Shown under `detail`. */
  status?: ReactNode;
  value?: string;
  valueVariant?: TextVariant;
  /** Used instead of `value`. */
  accessory?: ReactNode;
  tile?: Tile;
  selection?: RowSelection;
  hasChevron?: boolean;
  onPress?: () => void;
}

function SelectionIcon({ role, isChecked }: RowSelection): ReactElement {
  const { checked, unchecked } = SELECTION_ICONS[role];
  return isChecked ? <Icon name={checked} color="primary" /> : <Icon name={unchecked} />;
}

export function ListRow(props: Props): ReactElement {
  const { label, detail, value, tile, selection, onPress } = props;
  const palette = usePalette();
  const isStacked = useHasLargeText();

  const content = (
    <>
      {selection && <SelectionIcon {...selection} />}
      {tile && <IconTile tile={tile} />}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={styles.labels}>
          <AppText variant={props.labelVariant} color={props.labelColor}>
            {label}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="small" color="secondaryText">
              {detail}
            </AppText>
          )}
          {props.status}
        </View>
        {value !== undefined && (
          <AppText
            variant={props.valueVariant}
            color="secondaryText"
            style={!isStacked && styles.value}
          >
            {value}
          </AppText>
        )}
        {props.accessory}
      </View>
      {props.hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: palette.pressed }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: 4 },
  labels: { flexShrink: 1, maxWidth: '100%', gap: 2 },
  value: { maxWidth: '70%', textAlign: 'right' },
  chevron: { marginHorizontal: -6 },
});
