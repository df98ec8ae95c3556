import { type ReactElement, useState } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectTow } from '../../../data/fleet/selectors';
import { formatQuantity } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { MOVE_TILES } from '../../fleet/appearance';
import type { MoveAction } from '../types';
import { HistoryRow } from './HistoryRow';
import { MoveSheet } from './MoveSheet';

export function VesselTowGroup({ entry }: { entry: FleetEntry }): ReactElement {
  const vessel = entry.asset;
  const towSize = useAppSelector(state => selectTow(state, vessel.id).length);
  const [kind, setKind] = useState<MoveAction['kind'] | null>(null);
  return (
    <>
      <ListGroup
        header={towSize > 0 ? `Tow of ${formatQuantity(towSize, 'barge')}` : 'No barges in tow'}
      >
        <ListRow
          tile={MOVE_TILES.assignment}
          label="Add barges"
          onPress={() => setKind('pickUp')}
        />
        {towSize > 0 && (
          <ListRow tile={MOVE_TILES.release} label="Drop barges" onPress={() => setKind('drop')} />
        )}
        {towSize > 0 && (
          <ListRow
            tile={{ icon: 'swap-horizontal', tint: 'indigo' }}
            label="Transfer barges"
            onPress={() => setKind('transfer')}
          />
        )}
        <HistoryRow assetId={vessel.id} />
      </ListGroup>
      {kind && <MoveSheet action={{ kind, vessel }} onClose={() => setKind(null)} />}
    </>
  );
}
