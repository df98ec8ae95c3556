import type { ReactElement } from 'react';

import { getAssetLabel } from '@towboard/domain';

import { ListRow } from '../../../components/ListRow';
import { StatusLabel } from '../../../components/StatusLabel';
import type { FleetEntry } from '../../../data/fleet/entries';
import { describeRiverPosition, describeTravel } from '../../../data/fleet/geography';
import { selectTow } from '../../../data/fleet/selectors';
import { formatQuantity, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { useOpenAsset } from '../../../navigation/hooks';
import { ASSET_TILES, UNSENT_STYLE } from '../../fleet/appearance';
import { FreshnessLabel } from '../../fleet/components/FreshnessLabel';
import { useAssetStatus } from '../../fleet/hooks/useAssetStatus';

/** Shows freshness only when the report is not fresh, so that the exceptions stand out. */
export function VesselBoardRow({ entry }: { entry: FleetEntry }): ReactElement {
  const openAsset = useOpenAsset();
  const { status, age, position, hasUnsentChanges } = useAssetStatus(entry);
  const towSize = useAppSelector(state => selectTow(state, entry.asset.id).length);
  const coordinate = useAppSelector(
    state =>
      position &&
      [describeRiverPosition(state, position), status !== 'lost' && describeTravel(state, position)]
        .filter(Boolean)
        .join(' '),
  );
  return (
    <ListRow
      tile={ASSET_TILES.vessel}
      label={getAssetLabel(entry.asset)}
      labelVariant="strong"
      detail={joinDetails([
        coordinate,
        towSize > 0 ? formatQuantity(towSize, 'barge') : 'no barges',
      ])}
      status={hasUnsentChanges && <StatusLabel {...UNSENT_STYLE} />}
      accessory={status !== 'fresh' && <FreshnessLabel status={status} age={age} />}
      hasChevron
      onPress={() => openAsset(entry.asset)}
    />
  );
}
