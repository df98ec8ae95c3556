import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import L from 'leaflet';

import { useServices } from '@towboard/app/hooks/useServices';
import type { MapViewMarker, MapViewProps } from '@towboard/app/services/mapTypes';
import type { Bounds } from '@towboard/domain';

import { createBaseLayer, DARK_COLORS, LIGHT_COLORS } from './baseLayer';

function toLeafletBounds({ west, south, east, north }: Bounds): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

function PreviewMarker({
  map,
  marker,
  onPress,
}: {
  map: L.Map;
  marker: MapViewMarker;
  onPress: () => void;
}): ReactElement {
  const { width, height, zIndex, anchorX = 0.5 } = marker;
  const { lat, lon } = marker.coordinate;
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const icon = L.divIcon({
      html: element,
      className: '',
      iconSize: [width, height],
      iconAnchor: [anchorX * width, height / 2],
    });
    const layer = L.marker([lat, lon], {
      icon,
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, element, lat, lon, width, height, anchorX, zIndex]);
  return createPortal(
    <div role="button" aria-label={marker.accessibilityLabel} onClick={onPress}>
      {marker.view}
    </div>,
    element,
  );
}

export function PreviewMap(props: MapViewProps): ReactElement {
  const { ref, markers, lines, isDark, onMarkerPress } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const requestedBounds = useRef<Bounds | null>(props.initialBounds);
  const [map, setMap] = useState<L.Map | null>(null);
  const { connectivity } = useServices();
  // A phone without signal has no map tiles.
  const [hasBaseMap, setHasBaseMap] = useState(false);
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  /** A map in a hidden tab has no size, so the requested bounds wait until it is shown. */
  function applyRequestedBounds(target: L.Map | null): void {
    if (!target?.getContainer().clientWidth) return;
    target.invalidateSize();
    if (requestedBounds.current) {
      target.fitBounds(toLeafletBounds(requestedBounds.current), { animate: false });
    }
    requestedBounds.current = null;
  }

  const reportViewport = useEffectEvent((bounds: L.LatLngBounds) => {
    props.onViewportChange?.({
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    });
  });

  const reportPress = useEffectEvent(({ lat, lng }: L.LatLng) =>
    props.onMapPress?.({ lat, lon: lng }),
  );

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const options = {
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      zoomSnap: 0,
      maxZoom: 20,
    };
    const createdMap = L.map(containerRef.current, options);
    createdMap.on('moveend', () => reportViewport(createdMap.getBounds()));
    createdMap.on('click', event => reportPress(event.latlng.wrap()));
    const observer = new ResizeObserver(() => applyRequestedBounds(createdMap));
    observer.observe(containerRef.current);
    setMap(createdMap);
    return () => {
      observer.disconnect();
      createdMap.remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    showBounds(bounds) {
      requestedBounds.current = bounds;
      applyRequestedBounds(map);
    },
  }));

  useEffect(() => connectivity.subscribe(setHasBaseMap), [connectivity]);

  useEffect(() => {
    if (!map || !hasBaseMap) return undefined;
    const layer = createBaseLayer(colors).addTo(map);
    return () => void layer.remove();
  }, [map, colors, hasBaseMap]);

  useEffect(() => {
    if (!map) return undefined;
    const polylines = lines.map(({ coordinates, color, width }) =>
      L.polyline(
        coordinates.map(({ lat, lon }) => [lat, lon]),
        { color, weight: width, interactive: false },
      ),
    );
    const layer = L.layerGroup(polylines).addTo(map);
    return () => void layer.remove();
  }, [map, lines]);

  return (
    <div
      ref={containerRef}
      style={{
        position: 'absolute',
        inset: 0,
        zIndex: 0,
        background: hasBaseMap ? colors.water : colors.land,
      }}
    >
      {map &&
        markers.map(marker => (
          <PreviewMarker
            key={marker.id}
            map={map}
            marker={marker}
            onPress={() => onMarkerPress?.(marker.id)}
          />
        ))}
    </div>
  );
}
