import type { ReactElement } from 'react';

import { type Asset, getAssetLabel } from '@towboard/domain';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ContentSheet, SheetHeader } from '../../../components/Sheet';
import { selectEntriesById, selectTow } from '../../../data/fleet/selectors';
import { formatQuantity, joinAssetNumbers } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { ASSET_TILES } from '../../fleet/appearance';
import { AssetSummary } from '../../fleet/components/AssetSummary';
import { BargeTowRow } from '../../fleet/components/BargeTowRow';
import { DeletedAssetMessage } from '../../fleet/components/DeletedAssetMessage';
import { PositionRows } from '../../fleet/components/PositionRows';

const LISTED_BARGE_COUNT = 3;

interface Props {
  assetId: string;
  onOpenAsset: (asset: Asset) => void;
  onClose: () => void;
}

function VesselTowRow({ vesselId }: { vesselId: string }): ReactElement {
  const tow = useAppSelector(state => selectTow(state, vesselId));
  const numbers = tow.slice(0, LISTED_BARGE_COUNT).map(barge => barge.asset.number);
  return (
    <ListRow
      tile={ASSET_TILES.barge}
      label={tow.length > 0 ? `${formatQuantity(tow.length, 'barge')} in tow` : 'No barges in tow'}
      detail={joinAssetNumbers(numbers) + (tow.length > numbers.length ? ', …' : '')}
    />
  );
}

export function QuickView({ assetId, onOpenAsset, onClose }: Props): ReactElement {
  const entry = useAppSelector(state => selectEntriesById(state).get(assetId));
  return (
    <ContentSheet hasBackdrop={false} onClose={onClose}>
      <SheetHeader title={entry ? getAssetLabel(entry.asset) : 'Asset'} onClose={onClose} />
      {entry ? (
        <>
          <AssetSummary entry={entry} />
          <ListGroup>
            {entry.asset.type === 'vessel' ? (
              <VesselTowRow vesselId={assetId} />
            ) : (
              <BargeTowRow bargeId={assetId} onVesselPress={onOpenAsset} />
            )}
            <PositionRows entry={entry} />
          </ListGroup>
          <Button label="Open details" onPress={() => onOpenAsset(entry.asset)} />
        </>
      ) : (
        <DeletedAssetMessage assetId={assetId} />
      )}
    </ContentSheet>
  );
}
