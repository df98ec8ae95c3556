import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListBlock, ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { HEADER_MAX_FONT_SCALE, StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectEntriesById, selectTow } from '../../../data/fleet/selectors';
import { capitalizeText } from '../../../formatting';
import { usePermission } from '../../../hooks/usePermission';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation, useOpenAsset } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { AssetRow } from '../../fleet/components/AssetRow';
import { AssetSummary } from '../../fleet/components/AssetSummary';
import { DeletedAssetMessage } from '../../fleet/components/DeletedAssetMessage';
import { PositionRows } from '../../fleet/components/PositionRows';
import { useAssetStatus } from '../../fleet/hooks/useAssetStatus';
import { TrackMap } from '../../map/components/TrackMap';
import { BargeTowGroup } from '../../moves/components/BargeTowGroup';
import { VesselTowGroup } from '../../moves/components/VesselTowGroup';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { DeleteAssetGroup } from '../components/DeleteAssetGroup';
import { NearbyGroup } from '../components/NearbyGroup';

function AssetDetails({ entry }: { entry: FleetEntry }): ReactElement {
  const { asset } = entry;
  const openAsset = useOpenAsset();
  const canDelete = usePermission('deleteAssets');
  const tow = useAppSelector(state => selectTow(state, asset.id));
  const { position, isLastKnown = false } = useAssetStatus(entry);
  const TowGroup = asset.type === 'vessel' ? VesselTowGroup : BargeTowGroup;

  return (
    <>
      <AssetSummary entry={entry} />
      <TowGroup entry={entry} />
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
      <PagedListGroup
        header="Barges in this tow"
        items={tow}
        renderItem={barge => <AssetRow key={barge.asset.id} entry={barge} onPress={openAsset} />}
      />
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

  const header = (
    <StackHeader title={capitalizeText(entry?.asset.type ?? 'asset')}>
      {entry && canEdit && (
        <Button
          label="Edit"
          variant="plain"
          maxFontScale={HEADER_MAX_FONT_SCALE}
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
