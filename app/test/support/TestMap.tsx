import { useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

/** Renders each marker as a button, and exposes what a real map would draw as props. */
export function TestMap({
  ref,
  initialBounds,
  markers,
  lines,
  isFocused,
  isInteractive,
  onViewportChange,
  onMarkerPress,
  onMapPress,
}) {
  const [bounds, setBounds] = useState(initialBounds);
  useImperativeHandle(ref, () => ({
    showBounds(nextBounds) {
      setBounds(nextBounds);
      onViewportChange?.(nextBounds);
    },
  }));
  return (
    <View
      testID={isInteractive ? 'fleet-map' : 'track-map'}
      bounds={bounds}
      lines={lines}
      isFocused={isFocused}
      onMapPress={onMapPress}
    >
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          testID="marker"
          role="button"
          aria-label={marker.accessibilityLabel}
          coordinate={marker.coordinate}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}
