import { type ReactElement, useMemo } from 'react';

import type { Coordinate } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { type FleetEntry, getPositionSourceId } from '../../../data/fleet/entries';
import { selectDistanceMeasure } from '../../../data/fleet/geography';
import { listEntriesByDistance } from '../../../data/fleet/groups';
import { selectGroups } from '../../../data/fleet/selectors';
import { useAppSelector } from '../../../hooks/useStore';
import { useOpenAsset } from '../../../navigation/hooks';
import { AssetRow } from '../../fleet/components/AssetRow';

const NEARBY_BARGE_COUNT = 8;

export function NearbyGroup({
  entry,
  origin,
}: {
  entry: FleetEntry;
  origin: Coordinate;
}): ReactElement | null {
  const openAsset = useOpenAsset();
  const groups = useAppSelector(selectGroups);
  const measureDistance = useAppSelector(selectDistanceMeasure);
  const barges = useMemo(
    () =>
      listEntriesByDistance(groups, position => measureDistance(origin, position))
        .filter(
          other =>
            other.asset.type === 'barge' &&
            getPositionSourceId(other) !== getPositionSourceId(entry),
        )
        .slice(0, NEARBY_BARGE_COUNT),
    [groups, measureDistance, origin, entry],
  );
  if (barges.length === 0) return null;
  return (
    <ListGroup
      header="Nearby"
      footer="The closest barges outside this tow, in miles along the river where both are on the same one."
    >
      {barges.map(barge => (
        <AssetRow key={barge.asset.id} entry={barge} origin={origin} onPress={openAsset} />
      ))}
    </ListGroup>
  );
}
