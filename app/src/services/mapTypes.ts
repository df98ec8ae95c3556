import type { ReactElement, Ref } from 'react';

import type { Bounds, Coordinate } from '@towboard/domain';

export interface MapViewMarker {
  id: string;
  coordinate: Coordinate;
  /** A view of exactly `width` × `height` dp, centred vertically on `coordinate`. */
  view: ReactElement;
  width: number;
  height: number;
  /** The fraction of `width` that lies left of `coordinate`. The default is 0.5. */
  anchorX?: number;
  /** Changes whenever `view` would draw differently. */
  appearanceKey: string;
  accessibilityLabel: string;
  zIndex: number;
}

export interface MapViewLine {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
}

export interface MapViewHandle {
  /** Moves the viewport so that all of `bounds` is visible. Deferred until the map is ready. */
  showBounds(bounds: Bounds): void;
}

/** A map only draws. Grouping, colours and labels are computed in `features/map`. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Read once, when the map mounts. */
  initialBounds: Bounds;
  markers: readonly MapViewMarker[];
  /** Drawn beneath the markers, the last above the others. Each has at least two coordinates. */
  lines: readonly MapViewLine[];
  isDark: boolean;
  /** False while another screen or tab covers the map's screen. */
  isFocused: boolean;
  /** False for a mini map inside a scrolling screen, which must not capture gestures. */
  isInteractive: boolean;
  /** Called when the map is ready and after each pan or zoom. `west` is always below `east`. */
  onViewportChange?: (bounds: Bounds) => void;
  onMarkerPress?: (markerId: string) => void;
  /** A press on a marker can also call it, with the marker's coordinate. */
  onMapPress?: (coordinate: Coordinate) => void;
}
