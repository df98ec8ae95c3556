import type { ReactElement } from 'react';
import { FlatList, type RefreshControlProps, StyleSheet } from 'react-native';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';

import { ListSeparator } from '../../../components/ListGroup';
import type { FleetEntry } from '../../../data/fleet/entries';
import { usePalette } from '../../../hooks/usePalette';
import { CORNER_RADIUS } from '../../../theme';
import { AssetRow, type AssetRowOptions } from './AssetRow';

interface Props extends AssetRowOptions {
  entries: readonly FleetEntry[];
  selectedIds?: ReadonlySet<string>;
  /** The list returns to its top when this changes. */
  scrollKey?: string;
  header?: ReactElement;
  emptyState?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
  isInSheet?: boolean;
}

/** A virtualized group of asset rows. */
export function AssetList({
  entries,
  selectedIds,
  scrollKey,
  header,
  emptyState,
  refreshControl,
  isInSheet,
  ...rowOptions
}: Props): ReactElement {
  const palette = usePalette();
  const listProps = {
    accessibilityLabel: 'Assets',
    data: entries,
    keyExtractor: (entry: FleetEntry): string => entry.asset.id,
    renderItem: ({ item }: { item: FleetEntry }): ReactElement => (
      <AssetRow entry={item} isSelected={selectedIds?.has(item.asset.id)} {...rowOptions} />
    ),
    ItemSeparatorComponent: ListSeparator,
    ListHeaderComponent: header,
    ListEmptyComponent: emptyState,
    keyboardShouldPersistTaps: 'handled' as const,
    keyboardDismissMode: 'on-drag' as const,
    windowSize: 7,
    style: styles.group,
    contentContainerStyle: [styles.rows, { backgroundColor: palette.surface }],
  };
  return isInSheet ? (
    <BottomSheetFlatList key={scrollKey} {...listProps} />
  ) : (
    <FlatList key={scrollKey} {...listProps} refreshControl={refreshControl} />
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: CORNER_RADIUS },
  rows: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
});
