import type { ReactElement } from 'react';
import { FlatList, type RefreshControlProps, StyleSheet } from 'react-native';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';

import type { Asset, Coordinate } from '@towboard/domain';

import { ListSeparator } from '../../../components/ListGroup';
import type { FleetEntry } from '../../../data/fleet/entries';
import { usePalette } from '../../../hooks/usePalette';
import { CORNER_RADIUS } from '../../../theme';
import { AssetRow } from './AssetRow';

interface Props {
  entries: readonly FleetEntry[];
  onPress: (asset: Asset) => void;
  origin?: Coordinate;
  selectedIds?: ReadonlySet<string>;
  emptyState?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
  isInSheet?: boolean;
}

/** A virtualized group of asset rows. */
export function AssetList({
  entries,
  onPress,
  origin,
  selectedIds,
  emptyState,
  refreshControl,
  isInSheet,
}: Props): ReactElement {
  const palette = usePalette();
  const listProps = {
    accessibilityLabel: 'Assets',
    data: entries,
    keyExtractor: (entry: FleetEntry): string => entry.asset.id,
    renderItem: ({ item }: { item: FleetEntry }): ReactElement => (
      <AssetRow
        entry={item}
        origin={origin}
        isSelected={selectedIds?.has(item.asset.id)}
        onPress={onPress}
      />
    ),
    ItemSeparatorComponent: ListSeparator,
    ListEmptyComponent: emptyState,
    keyboardShouldPersistTaps: 'handled' as const,
    keyboardDismissMode: 'on-drag' as const,
    windowSize: 7,
    style: styles.group,
    contentContainerStyle: [styles.rows, { backgroundColor: palette.surface }],
  };
  return isInSheet ? (
    <BottomSheetFlatList {...listProps} />
  ) : (
    <FlatList {...listProps} refreshControl={refreshControl} />
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: CORNER_RADIUS },
  rows: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
});
