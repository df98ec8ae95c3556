import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Bounds, Coordinate } from '@towboard/domain';

import { selectGroups } from '../../../data/fleet/selectors';
import { useAppSelector } from '../../../hooks/useStore';
import type { MapViewHandle } from '../../../services/mapTypes';
import { createViewport, frameCoordinates, type Viewport } from '../viewport';

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialBounds: Bounds;
  viewport: Viewport;
  handleViewportChange: (bounds: Bounds) => void;
  showBounds: (bounds: Bounds) => void;
  showFleet: () => void;
}

/** Fits the fleet when the user first sees positions. After that, no sync moves the map. */
export function useMapCamera(focus: Coordinate | undefined): MapCamera {
  const { width } = useWindowDimensions();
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
    return frameCoordinates(groups.map(group => group.position));
  }

  function showFleet(): void {
    wasFitted.current = hasPositions;
    mapRef.current?.showBounds(getFleetBounds());
  }

  const handleFirstPositions = useEffectEvent(showFleet);
  useEffect(() => {
    if (hasPositions && !isCovered && !wasFitted.current) handleFirstPositions();
  }, [hasPositions, isCovered]);
  useEffect(() => {
    if (focus) mapRef.current?.showBounds(frameCoordinates([focus]));
  }, [focus]);

  return {
    mapRef,
    initialBounds,
    viewport,
    handleViewportChange: bounds => setViewport(createViewport(bounds, width)),
    showBounds: bounds => mapRef.current?.showBounds(bounds),
    showFleet,
  };
}
