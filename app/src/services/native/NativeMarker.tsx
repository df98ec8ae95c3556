import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';

import type { MapViewMarker } from '../mapTypes';
import { toLatLng } from './mapRegions';

interface NativeMarkerProps {
  marker: MapViewMarker;
  onPress?: (markerId: string) => void;
}

/** Android draws the view once, as a bitmap. Give the component a new key to draw it again. */
export function NativeMarker({ marker, onPress }: NativeMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const { anchorX = 0.5 } = marker;
  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={toLatLng(marker.coordinate)}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{ x: anchorX, y: 0.5 }}
      centerOffset={{ x: (0.5 - anchorX) * marker.width, y: 0 }}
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
