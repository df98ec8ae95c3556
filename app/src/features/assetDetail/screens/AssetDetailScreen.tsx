import type { ReactElement } from 'react';

import { getAssetLabel } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ListBlock, ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectEntriesById, selectTow } from '../../../data/fleet/selectors';
import { usePermission } from '../../../hooks/usePermission';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { AssetSummary } from '../../fleet/components/AssetSummary';
import { DeletedAssetMessage } from '../../fleet/components/DeletedAssetMessage';
import { PositionRows } from '../../fleet/components/PositionRows';
import { useAssetStatus } from '../../fleet/hooks/useAssetStatus';
import { TrackMap } from '../../map/components/TrackMap';
import { BargeTowGroup } from '../../moves/components/BargeTowGroup';
import { VesselTowGroup } from '../../moves/components/VesselTowGroup';
import { ShareButton } from '../../sharing/ShareButton';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { DeleteAssetGroup } from '../components/DeleteAssetGroup';
import { FacilityGroup } from '../components/FacilityGroup';
import { NearbyGroup } from '../components/NearbyGroup';
import { TowGrid } from '../components/TowGrid';

function AssetDetails({ entry }: { entry: FleetEntry }): ReactElement {
  const { asset } = entry;
  const canDelete = usePermission('deleteAssets');
  const { position, isLastKnown = false } = useAssetStatus(entry);
  const TowGroup = asset.type === 'vessel' ? VesselTowGroup : BargeTowGroup;

  return (
    <>
      <AssetSummary entry={entry} />
      <FacilityGroup entry={entry} />
      <TowGroup entry={entry} />
      <TowGrid vesselId={asset.id} />
      <ListGroup header={position ? 'Position and 24-hour track' : 'Position'}>
        {position && <TrackMap entry={entry} location={{ position, isLastKnown }} />}
        <PositionRows entry={entry} />
        {asset.mmsi && (
          <ListRow
            tile={{ icon: 'radio-tower', tint: 'slate' }}
            label="MMSI"
            value={asset.mmsi}
            valueVariant="number"
          />
        )}
      </ListGroup>
      {asset.notes !== '' && (
        <ListGroup header="Notes">
          <ListBlock>
            <AppText selectable>{asset.notes}</AppText>
          </ListBlock>
        </ListGroup>
      )}

      {position && <NearbyGroup entry={entry} origin={position} />}
      {canDelete && <DeleteAssetGroup asset={asset} />}
    </>
  );
}

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>): ReactElement {
  const { assetId } = route.params;
  const navigation = useAppNavigation();
  const canEdit = usePermission('editAssets');
  const entry = useAppSelector(state => selectEntriesById(state).get(assetId));

  const tow = useAppSelector(state => selectTow(state, assetId));

  const header = (
    <StackHeader title={entry ? getAssetLabel(entry.asset) : 'Asset'}>
      {entry && <ShareButton title={getAssetLabel(entry.asset)} entries={[entry, ...tow]} />}
      {entry && canEdit && (
        <IconButton
          icon="pencil"
          label="Edit"
          onPress={() => navigation.navigate('AssetForm', { assetId })}
        />
      )}
    </StackHeader>
  );
  return (
    <ScreenLayout header={header}>
      <SyncBanner />
      {entry ? <AssetDetails entry={entry} /> : <DeletedAssetMessage assetId={assetId} />}
    </ScreenLayout>
  );
}
