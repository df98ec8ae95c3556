import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';

import type { Bounds } from '@towboard/domain';

import type { MapViewLine, MapViewMarker, MapViewProps } from '../mapTypes';
import { getBoxBounds, getRegionBounds, toCorners, toLatLng, toRegion } from './mapRegions';
import { NativeMarker } from './NativeMarker';

/**
 * Android reads a marker's view and `zIndex` only on creation. On iOS a remount makes every marker
 * flicker, so only a new size causes one: the native frame never shrinks, and moves as it grows.
 */
function getMarkerKey({ id, appearanceKey, zIndex, width, height }: MapViewMarker): string {
  return Platform.OS === 'android'
    ? `${id}:${appearanceKey}:${zIndex}`
    : `${id}:${width}:${height}`;
}

/** Fabric reorders children by removing and inserting them, which flickers like a remount. */
function sortMarkers(markers: readonly MapViewMarker[]): MapViewMarker[] {
  return [...markers].sort((left, right) => (left.id < right.id ? -1 : 1));
}

/**
 * An added polyline, and on iOS an updated one, is drawn above the existing ones. The last line
 * therefore remounts whenever the extent of another changes.
 */
function getLineKey(line: MapViewLine, lines: readonly MapViewLine[]): string {
  if (line !== lines.at(-1)) return line.id;
  const extents = lines
    .slice(0, -1)
    .map(({ id, coordinates }) => [id, coordinates.length, coordinates[0], coordinates.at(-1)]);
  return JSON.stringify([line.id, extents]);
}

export function NativeMapView({
  ref,
  initialBounds,
  markers,
  lines,
  isDark,
  isFocused,
  isInteractive,
  onViewportChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  // Kept until the map has moved, so that the next mount applies an unfinished or deferred move.
  const pendingBoundsRef = useRef<Bounds>(null);
  const [region, setRegion] = useState(() => toRegion(initialBounds));
  const colorScheme = isDark ? 'dark' : 'light';
  // Android detaches a covered screen. Reattaching a map leaks its renderer, can drop its markers
  // and restores each polyline's first coordinates. A new map starts at `region` instead.
  const isMounted = isFocused || Platform.OS !== 'android';

  useLayoutEffect(() => {
    isReadyRef.current = false;
  }, [isMounted, colorScheme]);

  // Unlike animateToRegion, fitToCoordinates never suppresses the region event on iOS.
  function applyPendingBounds(isAnimated: boolean): void {
    if (!isReadyRef.current || !pendingBoundsRef.current) return;
    mapRef.current?.fitToCoordinates(toCorners(pendingBoundsRef.current), { animated: isAnimated });
  }

  async function handleMapReady(): Promise<void> {
    isReadyRef.current = true;
    applyPendingBounds(false);
    if (!onViewportChange) return;
    // Neither platform guarantees a region event for the first viewport.
    const box = await mapRef.current?.getMapBoundaries().catch(() => null);
    onViewportChange(box ? getBoxBounds(box) : getRegionBounds(region));
  }

  function handleRegionChange(nextRegion: Region): void {
    if (!isReadyRef.current) return;
    pendingBoundsRef.current = null;
    setRegion(nextRegion);
    onViewportChange?.(getRegionBounds(nextRegion));
  }

  useImperativeHandle(ref, () => ({
    showBounds(bounds): void {
      pendingBoundsRef.current = bounds;
      applyPendingBounds(true);
    },
  }));

  return (
    <View style={styles.container} pointerEvents={isInteractive ? 'auto' : 'none'}>
      {isMounted && (
        <MapView
          // Android reads userInterfaceStyle only on creation.
          key={colorScheme}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          userInterfaceStyle={colorScheme}
          initialRegion={region}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          toolbarEnabled={false}
          // Otherwise Android sends a press on a place name to onPoiClick instead of onPress.
          poiClickEnabled={false}
          onPress={({ nativeEvent: { coordinate } }) =>
            onMapPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
          }
          onMapReady={handleMapReady}
          onRegionChangeComplete={handleRegionChange}
        >
          {lines.map(line => (
            <Polyline
              key={getLineKey(line, lines)}
              coordinates={line.coordinates.map(toLatLng)}
              strokeColor={line.color}
              strokeWidth={line.width}
            />
          ))}
          {sortMarkers(markers).map(marker => (
            <NativeMarker key={getMarkerKey(marker)} marker={marker} onPress={onMarkerPress} />
          ))}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
