import { memo, type ReactElement } from 'react';

import { type Asset, type Coordinate, getAssetLabel } from '@towboard/domain';

import { ListRow, type RowSelection } from '../../../components/ListRow';
import { StatusLabel } from '../../../components/StatusLabel';
import type { FleetEntry } from '../../../data/fleet/entries';
import { measureMiles } from '../../../data/fleet/geography';
import { selectTow } from '../../../data/fleet/selectors';
import { formatMiles, formatQuantity, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { ASSET_TILES, UNSENT_STYLE } from '../appearance';
import { useAssetStatus } from '../hooks/useAssetStatus';
import { FreshnessLabel } from './FreshnessLabel';

export interface AssetRowOptions {
  onPress: (asset: Asset) => void;
  /** Shows the distance from here. */
  origin?: Coordinate;
  selectionRole?: RowSelection['role'];
  /** Set when all rows of the list are in one tow or at one facility, which they then omit. */
  hasSharedLocation?: boolean;
}

interface Props extends AssetRowOptions {
  entry: FleetEntry;
  /** Makes the row selectable. */
  isSelected?: boolean;
}

export const AssetRow = memo(function AssetRow({
  entry,
  onPress,
  origin,
  isSelected,
  selectionRole = 'checkbox',
  hasSharedLocation,
}: Props): ReactElement {
  const { asset, towingVessel } = entry;
  const { status, position, isLastKnown, age, locationText, hasUnsentChanges } =
    useAssetStatus(entry);
  const distance = useAppSelector(
    state => origin && position && formatMiles(measureMiles(state, origin, position)),
  );
  const towSize = useAppSelector(state => selectTow(state, asset.id).length);
  const label = getAssetLabel(asset);
  const bargeName = asset.type === 'barge' && asset.name;
  const approximation = position?.is_approximate && 'approximate';
  const rowProps = {
    label,
    labelVariant: label === asset.number ? ('number' as const) : ('strong' as const),
    status: hasUnsentChanges && <StatusLabel {...UNSENT_STYLE} />,
    selection:
      isSelected === undefined ? undefined : { role: selectionRole, isChecked: isSelected },
    onPress: (): void => onPress(asset),
  };

  if (hasSharedLocation) {
    return (
      <ListRow
        {...rowProps}
        detail={joinDetails([bargeName, approximation])}
        value={towingVessel ? undefined : age}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      tile={rowProps.selection ? undefined : ASSET_TILES[asset.type]}
      detail={joinDetails([
        locationText,
        approximation,
        isLastKnown && `last known · ${age}`,
        distance && `${distance} away`,
        towSize > 0 && formatQuantity(towSize, 'barge'),
        towingVessel && `With ${getAssetLabel(towingVessel)}`,
        bargeName,
      ])}
      accessory={!isLastKnown && <FreshnessLabel status={status} age={age} />}
    />
  );
});
