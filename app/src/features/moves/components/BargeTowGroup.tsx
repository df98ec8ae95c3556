import { type ReactElement, useState } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { FleetEntry } from '../../../data/fleet/entries';
import { useOpenAsset } from '../../../navigation/hooks';
import { MOVE_TILES } from '../../fleet/appearance';
import { BargeTowRow } from '../../fleet/components/BargeTowRow';
import type { MoveAction } from '../types';
import { HistoryRow } from './HistoryRow';
import { MoveSheet } from './MoveSheet';

export function BargeTowGroup({ entry }: { entry: FleetEntry }): ReactElement {
  const { asset: barge, towingVessel } = entry;
  const openAsset = useOpenAsset();
  const [action, setAction] = useState<MoveAction | null>(null);
  return (
    <>
      <ListGroup header="Tow">
        <BargeTowRow bargeId={barge.id} onVesselPress={openAsset} />
        <ListRow
          tile={MOVE_TILES.assignment}
          label={towingVessel ? 'Assign to another vessel' : 'Assign to a vessel'}
          onPress={() => setAction({ kind: 'transfer', barge })}
        />
        {towingVessel && (
          <ListRow
            tile={MOVE_TILES.release}
            label="Drop from tow"
            onPress={() => setAction({ kind: 'drop', barge, vessel: towingVessel })}
          />
        )}
        <ListRow
          tile={MOVE_TILES.placement}
          label="Set location"
          onPress={() => setAction({ kind: 'place', barge })}
        />
        <HistoryRow assetId={barge.id} />
      </ListGroup>
      {action && <MoveSheet action={action} onClose={() => setAction(null)} />}
    </>
  );
}
