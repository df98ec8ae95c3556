import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { selectNow } from '../../../data/clock/slice';
import type { AssetLocation, FleetEntry } from '../../../data/fleet/entries';
import { selectAssignments, selectStaleMinutes } from '../../../data/fleet/selectors';
import { useIsDark } from '../../../hooks/usePalette';
import { useAppSelector } from '../../../hooks/useStore';
import { useShowOnMap } from '../../../navigation/hooks';
import type { MapViewHandle } from '../../../services/mapTypes';
import { createGroupCluster } from '../clusters';
import { buildMarker } from '../markers';
import { getTrackCoordinates } from '../track';
import { frameCoordinates } from '../viewport';
import { toMapViewMarker } from './mapViewMarkers';
import { RiverMap } from './RiverMap';

/** The mini map of Asset Detail. A tap shows the position on the Fleet Map. */
export function TrackMap({
  entry,
  location,
}: {
  entry: FleetEntry;
  location: AssetLocation;
}): ReactElement {
  const showOnMap = useShowOnMap();
  const isDark = useIsDark();
  const mapRef = useRef<MapViewHandle>(null);
  const nowMs = useAppSelector(selectNow);
  const staleMinutes = useAppSelector(selectStaleMinutes);
  const tracks = useAppSelector(state => state.cache.tables.tracks);
  const assignments = useAppSelector(selectAssignments);

  const coordinates = getTrackCoordinates(
    entry.asset,
    location.position,
    { tracks, assignments },
    nowMs,
  );
  const { west, south, east, north } = frameCoordinates(coordinates);
  const cluster = createGroupCluster({
    ...location,
    id: entry.asset.id,
    reportedAtMs: Date.parse(location.position.reported_at),
    entries: [entry],
  });

  useEffect(
    () => mapRef.current?.showBounds({ west, south, east, north }),
    [west, south, east, north],
  );

  return (
    <Pressable
      role="button"
      aria-label="Show on the fleet map"
      onPress={() => showOnMap(location.position)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <View style={styles.map}>
        <RiverMap
          ref={mapRef}
          initialBounds={{ west, south, east, north }}
          markers={[toMapViewMarker(buildMarker(cluster, nowMs, staleMinutes), isDark)]}
          track={coordinates}
          isInteractive={false}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, pointerEvents: 'none' },
  pressed: { opacity: 0.7 },
});
