import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';

import type { Bounds } from '@towboard/domain';

import type { MapViewProps } from '../mapTypes';
import { getBoxBounds, getRegionBounds, toCorners, toLatLng, toRegion } from './mapRegions';
import { NativeMarker } from './NativeMarker';

export function NativeMapView({
  ref,
  initialBounds,
  markers,
  lines,
  isDark,
  isInteractive,
  onViewportChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  // Kept until the map has moved: Android rebuilds the map each time that its screen reappears.
  const pendingBoundsRef = useRef<Bounds>(null);
  const [region, setRegion] = useState(() => toRegion(initialBounds));
  const colorScheme = isDark ? 'dark' : 'light';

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
      <MapView
        // Android reads userInterfaceStyle only on creation. The new map starts at the last region.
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
        onPress={({ nativeEvent: { coordinate } }) =>
          onMapPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
        onMapReady={handleMapReady}
        onRegionChangeComplete={handleRegionChange}
      >
        {lines.map(line => (
          <Polyline
            key={line.id}
            coordinates={line.coordinates.map(toLatLng)}
            strokeColor={line.color}
            strokeWidth={line.width}
          />
        ))}
        {markers.map(marker => (
          <NativeMarker
            // Android also reads zIndex only on creation.
            key={`${marker.id}:${marker.appearanceKey}:${marker.zIndex}`}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
