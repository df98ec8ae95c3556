import type { ReactElement } from 'react';

import { getAssetLabel, MINUTE_MS, type Position, REPORT_WINDOW_MS } from '@towboard/domain';

import { ListSeparator } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { selectNow } from '../../../data/clock/slice';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectMemberName } from '../../../data/session/selectors';
import { formatCoordinate, formatMph, formatTime, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { useAssetStatus } from '../hooks/useAssetStatus';

function explainApproximation({ reported_at: reportedAt }: Position, nowMs: number): string {
  return `No AIS report from within ${REPORT_WINDOW_MS / MINUTE_MS} minutes of the move has arrived, so this is the position from ${formatTime(reportedAt, nowMs)}. Use Set location to correct it.`;
}

function explainMissingPosition({ asset, towingVessel }: FleetEntry): string {
  if (asset.type === 'vessel') return `No AIS report has arrived for MMSI ${asset.mmsi}.`;
  if (towingVessel) return `${getAssetLabel(towingVessel)} hasn’t reported a position.`;
  return 'Set its location, or assign it to a vessel.';
}

function describeSpeed({ sog_knots: knots = null }: Position): string {
  if (knots === null) return 'Speed not reported';
  return `${knots.toFixed(1)} kn (${formatMph(knots)})`;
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
  const reporterName = useAppSelector(
    state => position?.reported_by && selectMemberName(state, position.reported_by),
  );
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
        label={formatCoordinate(position)}
        labelVariant="number"
        detail={joinDetails([
          `${isLastKnown ? 'Last known' : 'Reported'} ${formatTime(position.reported_at, nowMs)}`,
          reporterName && `Stated by ${reporterName}`,
        ])}
      />
      {position.is_approximate && (
        <>
          <ListSeparator />
          <ListRow
            tile={{ icon: 'map-marker-question', tint: 'slate' }}
            label="Approximate"
            detail={explainApproximation(position, nowMs)}
          />
        </>
      )}
      {/* The speed and heading of a last known position describe the vessel, not the barge. */}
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
