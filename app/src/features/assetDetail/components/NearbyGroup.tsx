import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import type { Coordinate } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { type FleetEntry, getPositionSourceId } from '../../../data/fleet/entries';
import { listEntriesNear } from '../../../data/fleet/places';
import type { RootState } from '../../../data/types';
import { useAppSelector } from '../../../hooks/useStore';
import { useOpenAsset } from '../../../navigation/hooks';
import { AssetRow } from '../../fleet/components/AssetRow';

const NEARBY_BARGE_COUNT = 8;

function selectNearbyBarges(state: RootState, entry: FleetEntry, origin: Coordinate): FleetEntry[] {
  return listEntriesNear(state, origin)
    .filter(
      other =>
        other.asset.type === 'barge' && getPositionSourceId(other) !== getPositionSourceId(entry),
    )
    .slice(0, NEARBY_BARGE_COUNT);
}

export function NearbyGroup({
  entry,
  origin,
}: {
  entry: FleetEntry;
  origin: Coordinate;
}): ReactElement | null {
  const openAsset = useOpenAsset();
  const barges = useAppSelector(state => selectNearbyBarges(state, entry, origin), shallowEqual);
  if (barges.length === 0) return null;
  return (
    <ListGroup
      header="Nearby"
      footer="The closest barges outside this tow, in straight-line statute miles."
    >
      {barges.map(barge => (
        <AssetRow key={barge.asset.id} entry={barge} origin={origin} onPress={openAsset} />
      ))}
    </ListGroup>
  );
}
