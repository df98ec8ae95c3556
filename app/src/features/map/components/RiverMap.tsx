import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import type { Bounds, Coordinate } from '@towboard/domain';

import { selectWaterwayIndex } from '../../../data/fleet/geography';
import { useIsDark, usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import type { MapViewMarker, MapViewProps } from '../../../services/mapTypes';
import { FONTS, type Palette } from '../../../theme';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { createViewport, MAX_NATIVE_MARKER_COUNT } from '../viewport';
import { buildWaterwayLayer, type MileLabel } from '../waterwayLayer';

const RIVER_WIDTH = 2;
const TRACK_WIDTH = 3;
const LABEL_HEIGHT = 14;
const LABEL_CHARACTER_WIDTH = 6.2;

interface Props extends Omit<MapViewProps, 'lines' | 'isDark' | 'isFocused'> {
  track?: readonly Coordinate[];
}

function toLabelMarker({ text, coordinate }: MileLabel, palette: Palette): MapViewMarker {
  const colors = { color: palette.secondaryText, backgroundColor: palette.page };
  return {
    id: text,
    coordinate,
    view: (
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, colors]}>
        {text}
      </Text>
    ),
    width: Math.ceil((text.length + 1) * LABEL_CHARACTER_WIDTH),
    height: LABEL_HEIGHT,
    appearanceKey: palette.page,
    accessibilityLabel: `Mile marker ${text}`,
    zIndex: 0,
  };
}

/** The platform's map with the cached waterways, so that it is usable without tiles. */
export function RiverMap({ markers, track, onViewportChange, ...props }: Props): ReactElement {
  const { MapView } = useServices();
  const { width } = useWindowDimensions();
  const palette = usePalette();
  const isDark = useIsDark();
  const isFocused = useIsScreenFocused();
  const index = useAppSelector(selectWaterwayIndex);
  const [bounds, setBounds] = useState(props.initialBounds);
  const layer = useMemo(
    () => buildWaterwayLayer(index, createViewport(bounds, width)),
    [index, bounds, width],
  );

  const lines = useMemo(() => {
    const riverLines = layer.paths.map(path => ({
      ...path,
      color: palette.river,
      width: RIVER_WIDTH,
    }));
    if (!track || track.length < 2) return riverLines;
    return [
      ...riverLines,
      { id: 'track', coordinates: track, color: palette.primary, width: TRACK_WIDTH },
    ];
  }, [layer, track, palette]);
  const labelMarkers = layer.labels
    .slice(0, Math.max(MAX_NATIVE_MARKER_COUNT - markers.length, 0))
    .map(label => toLabelMarker(label, palette));

  function handleViewportChange(nextBounds: Bounds): void {
    setBounds(nextBounds);
    onViewportChange?.(nextBounds);
  }

  return (
    <MapView
      {...props}
      markers={[...labelMarkers, ...markers]}
      lines={lines}
      isDark={isDark}
      isFocused={isFocused}
      onViewportChange={handleViewportChange}
    />
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: FONTS.mono,
    fontSize: 10,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
    borderRadius: 3,
  },
});
