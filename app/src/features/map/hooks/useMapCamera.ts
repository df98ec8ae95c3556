import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Bounds, Coordinate } from '@towboard/domain';

import { selectGroups } from '../../../data/fleet/selectors';
import { useAppSelector } from '../../../hooks/useStore';
import type { MapViewHandle } from '../../../services/mapTypes';
import { TAB_BAR_HEIGHT } from '../../../theme';
import { createViewport, fitCoordinates, type MapFrame, type Viewport } from '../viewport';

/** The search field and the tallest banner, which can appear after the map was fitted. */
const TOP_CONTROLS_DP = 180;
const LEGEND_DP = 150;
const QUICK_VIEW_DP = 420;
const SIDE_MARGIN_DP = 56;

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialBounds: Bounds;
  viewport: Viewport;
  handleViewportChange: (bounds: Bounds) => void;
  showCoordinates: (coordinates: readonly Coordinate[], minSpanDegrees?: number) => void;
  showAboveQuickView: (coordinate: Coordinate) => void;
  showFleet: () => void;
}

/** Fits the fleet when the user first sees positions. After that, no sync moves the map. */
export function useMapCamera(focus: Coordinate | undefined): MapCamera {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const frame: MapFrame = {
    width,
    height: height - TAB_BAR_HEIGHT - insets.bottom,
    top: insets.top + TOP_CONTROLS_DP,
    bottom: LEGEND_DP,
    side: SIDE_MARGIN_DP,
  };
  const groups = useAppSelector(selectGroups);
  const hasPositions = groups.length > 0;
  const isCovered = useAppSelector(
    ({ sync }) => sync.progress?.isComplete === false && !sync.isOverlayHidden,
  );
  const mapRef = useRef<MapViewHandle>(null);
  const wasFitted = useRef(hasPositions);
  const [initialBounds] = useState(getFleetBounds);
  const [viewport, setViewport] = useState(() => createViewport(initialBounds, width));

  function getFleetBounds(): Bounds {
    return fitCoordinates(
      groups.map(group => group.position),
      frame,
    );
  }

  function showCoordinates(coordinates: readonly Coordinate[], minSpanDegrees?: number): void {
    mapRef.current?.showBounds(fitCoordinates(coordinates, frame, minSpanDegrees));
  }

  function showFleet(): void {
    wasFitted.current = hasPositions;
    mapRef.current?.showBounds(getFleetBounds());
  }

  const handleFirstPositions = useEffectEvent(showFleet);
  useEffect(() => {
    if (hasPositions && !isCovered && !wasFitted.current) handleFirstPositions();
  }, [hasPositions, isCovered]);
  const showFocus = useEffectEvent(showCoordinates);
  useEffect(() => {
    if (focus) showFocus([focus]);
  }, [focus]);

  return {
    mapRef,
    initialBounds,
    viewport,
    handleViewportChange: bounds => setViewport(createViewport(bounds, width)),
    showCoordinates,
    showAboveQuickView: coordinate =>
      mapRef.current?.showBounds(fitCoordinates([coordinate], { ...frame, bottom: QUICK_VIEW_DP })),
    showFleet,
  };
}
