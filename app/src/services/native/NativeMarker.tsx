import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';

import type { MapViewMarker } from '../mapTypes';
import { toLatLng } from './mapRegions';

// Google Maps anchors a marker at its bottom edge by default. Apple Maps centres it.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMarkerProps {
  marker: MapViewMarker;
  onPress?: (markerId: string) => void;
}

/** Android draws the view once, as a bitmap. Give the component a new key to draw it again. */
export function NativeMarker({ marker, onPress }: NativeMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={toLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={false}
      onPress={() => onPress?.(marker.id)}
    >
      <View
        accessible
        accessibilityLabel={marker.accessibilityLabel}
        accessibilityRole={onPress ? 'button' : 'image'}
        // Both platforms size the marker by its first native child, so it must not be flattened.
        collapsable={false}
        style={{ width: marker.width, height: marker.height }}
        // Android takes its first bitmap before the children have a layout.
        onLayout={() => markerRef.current?.redraw()}
      >
        {marker.view}
      </View>
    </Marker>
  );
}
