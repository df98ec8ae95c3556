import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Asset, Coordinate } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { ListRow, type RowSelection } from '../../../components/ListRow';
import { StatusLabel } from '../../../components/StatusLabel';
import type { FleetEntry } from '../../../data/fleet/entries';
import { measureMiles } from '../../../data/fleet/places';
import { selectTow } from '../../../data/fleet/selectors';
import { formatMiles, formatQuantity, joinDetails } from '../../../formatting';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useAppSelector } from '../../../hooks/useStore';
import { ASSET_TILES, STATUS_STYLES, UNSENT_STYLE } from '../appearance';
import { useAssetStatus } from '../hooks/useAssetStatus';

interface Props {
  entry: FleetEntry;
  onPress: (asset: Asset) => void;
  /** Shows the distance from here. */
  origin?: Coordinate;
  /** Makes the row selectable. */
  isSelected?: boolean;
  selectionRole?: RowSelection['role'];
}

function describeTow({ asset, towingVessel }: FleetEntry, towSize: number): string {
  if (asset.type === 'vessel') {
    return towSize > 0 ? `${formatQuantity(towSize, 'barge')} in tow` : 'No tow';
  }
  return towingVessel ? `With ${towingVessel.number}` : 'Not in a tow';
}

export const AssetRow = memo(function AssetRow({
  entry,
  onPress,
  origin,
  isSelected,
  selectionRole = 'checkbox',
}: Props): ReactElement {
  const { asset } = entry;
  const { status, position, isLastKnown, age, locationText, hasUnsentChanges } =
    useAssetStatus(entry);
  const distance = useAppSelector(
    state => origin && position && formatMiles(measureMiles(state, origin, position)),
  );
  const towSize = useAppSelector(state => selectTow(state, asset.id).length);
  const hasLargeText = useHasLargeText();
  const isSelectable = isSelected !== undefined;
  const isDropped = isLastKnown && !entry.towingVessel;

  return (
    <ListRow
      label={asset.number}
      labelVariant="number"
      detail={joinDetails([
        locationText,
        distance,
        asset.name,
        !isDropped && describeTow(entry, towSize),
        isLastKnown && (position?.is_approximate ? 'Last known, approximate' : 'Last known'),
      ])}
      status={hasUnsentChanges && <StatusLabel {...UNSENT_STYLE} />}
      tile={isSelectable ? undefined : ASSET_TILES[asset.type]}
      selection={isSelectable ? { role: selectionRole, isChecked: isSelected } : undefined}
      accessory={
        <View style={hasLargeText ? styles.inlineStatus : styles.status}>
          <StatusLabel {...STATUS_STYLES[status]} />
          {age !== undefined && (
            <AppText variant="small" color="secondaryText">
              {age}
            </AppText>
          )}
        </View>
      }
      onPress={() => onPress(asset)}
    />
  );
});

const styles = StyleSheet.create({
  inlineStatus: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  status: { alignItems: 'flex-end', gap: 3 },
});
