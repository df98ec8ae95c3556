import type { ReactElement } from 'react';

import type { Position } from '@towboard/domain';

import { ListSeparator } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { selectNow } from '../../../data/clock/slice';
import type { FleetEntry } from '../../../data/fleet/entries';
import { formatTime, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { useAssetStatus } from '../hooks/useAssetStatus';

const MILES_PER_NAUTICAL_MILE = 1.15078;

function explainMissingPosition({ asset, towingVessel }: FleetEntry): string {
  if (asset.type === 'vessel') return `No AIS report has arrived for MMSI ${asset.mmsi}.`;
  if (towingVessel) return `${towingVessel.number} hasn’t reported a position.`;
  return 'Assign it to a vessel and it will follow that vessel.';
}

function describeSpeed({ sog_knots: knots = null }: Position): string {
  if (knots === null) return 'Speed not reported';
  return `${knots.toFixed(1)} kn (${(knots * MILES_PER_NAUTICAL_MILE).toFixed(1)} mph)`;
}

function describeDirection({
  heading_deg: heading = null,
  cog_deg: course = null,
}: Position): string {
  return joinDetails([
    heading === null ? 'Heading not reported' : `Heading ${heading}°`,
    course !== null && `Course ${Math.floor(course)}°`,
  ]);
}

export function PositionRows({ entry }: { entry: FleetEntry }): ReactElement {
  const nowMs = useAppSelector(selectNow);
  const { position, isLastKnown } = useAssetStatus(entry);
  if (!position) {
    return (
      <ListRow
        tile={{ icon: 'map-marker-off', tint: 'slate' }}
        label="No position yet"
        detail={explainMissingPosition(entry)}
      />
    );
  }
  return (
    <>
      <ListRow
        tile={{ icon: 'map-marker', tint: 'blue' }}
        label={`${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`}
        labelVariant="number"
        detail={`${isLastKnown ? 'Last known' : 'Reported'} ${formatTime(position.reported_at, nowMs)}`}
      />
      {/* The speed and heading of a last known position were the vessel's, and it has moved on. */}
      {!isLastKnown && (
        <>
          <ListSeparator />
          <ListRow
            tile={{ icon: 'speedometer', tint: 'indigo' }}
            label={describeSpeed(position)}
            detail={describeDirection(position)}
          />
        </>
      )}
    </>
  );
}
