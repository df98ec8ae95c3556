import type { ReactElement } from 'react';

import { formatCount, LOST_AFTER_HOURS } from '@towboard/domain';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import {
  type PositionStatus,
  selectKnownStaleMinutes,
  selectStatusCounts,
  selectTypeCounts,
} from '../../../data/fleet/selectors';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { ASSET_TILES, STATUS_STYLES } from '../../fleet/appearance';

/** What the AIS tracking module does for this workspace, from the cache. */
export function TrackingFigures(): ReactElement {
  const navigation = useAppNavigation();
  const typeCounts = useAppSelector(selectTypeCounts);
  const statusCounts = useAppSelector(selectStatusCounts);
  const staleMinutes = useAppSelector(selectKnownStaleMinutes);

  function renderStatus(status: PositionStatus, detail: string): ReactElement {
    return (
      <ListRow
        label={STATUS_STYLES[status].label}
        labelVariant="strong"
        labelColor={STATUS_STYLES[status].color}
        detail={detail}
        value={formatCount(statusCounts[status])}
      />
    );
  }

  return (
    <>
      <Button
        label="Open the map"
        onPress={() => navigation.navigate('MapTab', { screen: 'FleetMap', pop: true })}
      />
      <ListGroup header="Your fleet">
        <ListRow tile={ASSET_TILES.vessel} label="Vessels" value={formatCount(typeCounts.vessel)} />
        <ListRow tile={ASSET_TILES.barge} label="Barges" value={formatCount(typeCounts.barge)} />
        <ListRow
          tile={{ icon: 'link-variant', tint: 'blue' }}
          label="Barges in tow"
          value={formatCount(typeCounts.bargeInTow)}
        />
      </ListGroup>
      <ListGroup header="Positions">
        {renderStatus(
          'fresh',
          staleMinutes ? `Up to ${staleMinutes} min old` : 'Time limit not downloaded yet',
        )}
        {renderStatus('stale', `Up to ${LOST_AFTER_HOURS} hours old`)}
        {renderStatus('lost', `More than ${LOST_AFTER_HOURS} hours old`)}
        {renderStatus('lastKnown', 'Where a barge was left')}
        {renderStatus('unknown', 'Not on the map yet')}
      </ListGroup>
    </>
  );
}
