import {
  type Asset,
  clipTrack,
  type Coordinate,
  getBargeTrack,
  type Position,
  TRACK_DURATION_MS,
} from '@towboard/domain';

import type { CacheTables } from '../../data/cache/tables';

/** The last 24 hours of an asset's track, drawn up to its `position`. */
export function getTrackCoordinates(
  asset: Asset,
  position: Position,
  { tracks, assignments }: Pick<CacheTables, 'tracks' | 'assignments'>,
  nowMs: number,
): Coordinate[] {
  const points =
    asset.type === 'vessel'
      ? (tracks.get(asset.id) ?? [])
      : getBargeTrack(assignments.get(asset.id) ?? [], vesselId => tracks.get(vesselId) ?? []);
  const recentPoints = clipTrack(
    points,
    nowMs - TRACK_DURATION_MS,
    Date.parse(position.reported_at),
  );
  return [
    ...recentPoints.map(([, lat, lon]) => ({ lat, lon })),
    { lat: position.lat, lon: position.lon },
  ];
}
