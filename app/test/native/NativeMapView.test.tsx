import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { NativeMapView } from '../../src/services/native/NativeMapView';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    fitToCoordinates = jest.fn();
    getMapBoundaries = jest.fn(async () => ({
      southWest: { latitude: 28, longitude: -92 },
      northEast: { latitude: 40, longitude: -88 },
    }));
    render() {
      return this.props.children;
    }
  }
  class MockMarker extends Component {
    redraw = jest.fn();
    render() {
      return this.props.children;
    }
  }
  class MockPolyline extends Component {
    render() {
      return null;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: MockMarker, Polyline: MockPolyline };
});

const FLEET_BOUNDS = { west: -92, south: 30, east: -88, north: 38 };
const HARBOR_BOUNDS = { west: -89, south: 36, east: -88, north: 38 };
const HARBOR_REGION = { latitude: 37, longitude: -88.5, latitudeDelta: 2, longitudeDelta: 1 };
const HARBOR_CORNERS = [
  { latitude: 36, longitude: -89 },
  { latitude: 38, longitude: -88 },
];

function buildMarker(overrides) {
  return {
    id: 'marker-1',
    coordinate: { lat: 37, lon: -88.5 },
    view: <Text>15</Text>,
    width: 48,
    height: 48,
    appearanceKey: 'fresh',
    accessibilityLabel: 'MV-1 with 15 barges',
    zIndex: 1,
    ...overrides,
  };
}

function buildMap(props) {
  return (
    <NativeMapView
      initialBounds={FLEET_BOUNDS}
      markers={[buildMarker()]}
      lines={[]}
      isDark={false}
      isFocused
      isInteractive
      {...props}
    />
  );
}

function getMap() {
  return screen.UNSAFE_getByType(MapView).instance;
}

function getMarker() {
  return screen.UNSAFE_getByType(Marker).instance;
}

async function emitMapReady() {
  await act(() => getMap().props.onMapReady());
}

function emitRegionChange(region) {
  act(() => getMap().props.onRegionChangeComplete(region));
}

afterEach(() => jest.restoreAllMocks());

describe('viewport', () => {
  it('opens on initialBounds and ignores later values', () => {
    render(buildMap({ initialBounds: HARBOR_BOUNDS }));

    screen.rerender(buildMap({ initialBounds: FLEET_BOUNDS }));

    expect(getMap().props.initialRegion).toEqual(HARBOR_REGION);
  });

  it('reports the visible bounds when the map is ready', async () => {
    const onViewportChange = jest.fn();
    render(buildMap({ onViewportChange }));

    await emitMapReady();

    expect(onViewportChange).toHaveBeenCalledWith({ west: -92, south: 28, east: -88, north: 40 });
  });

  it('reports initialBounds when the visible bounds cannot be read', async () => {
    const onViewportChange = jest.fn();
    render(buildMap({ onViewportChange }));
    getMap().getMapBoundaries.mockRejectedValue(new Error('E_MAP_BOUNDARIES'));

    await emitMapReady();

    expect(onViewportChange).toHaveBeenCalledWith(FLEET_BOUNDS);
  });

  it('reports the bounds after a pan', async () => {
    const onViewportChange = jest.fn();
    render(buildMap({ onViewportChange }));
    await emitMapReady();

    emitRegionChange(HARBOR_REGION);

    expect(onViewportChange).toHaveBeenLastCalledWith(HARBOR_BOUNDS);
  });

  it('reports west < east for bounds that cross the antimeridian', async () => {
    const onViewportChange = jest.fn();
    render(buildMap({ onViewportChange }));
    await emitMapReady();

    emitRegionChange({ latitude: 0, longitude: 175, latitudeDelta: 20, longitudeDelta: -340 });

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({ west: 165, east: 185 });
  });

  it('preserves the viewport when a switch to dark mode remounts the map', async () => {
    render(buildMap());
    await emitMapReady();
    emitRegionChange(HARBOR_REGION);
    const lightMap = getMap();

    screen.rerender(buildMap({ isDark: true }));

    expect(getMap()).not.toBe(lightMap);
    expect(getMap().props).toMatchObject({
      userInterfaceStyle: 'dark',
      initialRegion: HARBOR_REGION,
    });
  });
});

describe('showBounds', () => {
  function renderMapWithRef() {
    const ref = createRef();
    render(buildMap({ ref }));
    return ref;
  }

  it('animates a ready map', async () => {
    const ref = renderMapWithRef();
    await emitMapReady();

    ref.current.showBounds(HARBOR_BOUNDS);

    expect(getMap().fitToCoordinates.mock.calls).toEqual([[HARBOR_CORNERS, { animated: true }]]);
  });

  it('defers calls until the map is ready, and applies only the last', async () => {
    const ref = renderMapWithRef();
    ref.current.showBounds(FLEET_BOUNDS);
    ref.current.showBounds(HARBOR_BOUNDS);
    emitRegionChange(getMap().props.initialRegion);

    await emitMapReady();

    expect(getMap().fitToCoordinates.mock.calls).toEqual([[HARBOR_CORNERS, { animated: false }]]);
  });

  it('defers a call until the map that dark mode remounted is ready', async () => {
    const ref = renderMapWithRef();
    await emitMapReady();
    screen.rerender(buildMap({ ref, isDark: true }));
    ref.current.showBounds(HARBOR_BOUNDS);

    await emitMapReady();

    expect(getMap().fitToCoordinates.mock.calls).toEqual([[HARBOR_CORNERS, { animated: false }]]);
  });
});

describe('screen focus', () => {
  const ref = createRef();

  async function renderReadyMap(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    render(buildMap({ ref }));
    await emitMapReady();
  }

  function setFocus(isFocused) {
    screen.rerender(buildMap({ ref, isFocused }));
  }

  it.each([
    ['android', 0],
    ['ios', 1],
  ])('on %s, leaves %i maps mounted after a blur', async (platform, expectedCount) => {
    await renderReadyMap(platform);

    setFocus(false);

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(expectedCount);
  });

  it('restores the region, and does not repeat a finished move', async () => {
    await renderReadyMap('android');
    ref.current.showBounds(FLEET_BOUNDS);
    emitRegionChange(HARBOR_REGION);
    setFocus(false);

    setFocus(true);
    await emitMapReady();

    expect(getMap().props.initialRegion).toEqual(HARBOR_REGION);
    expect(getMap().fitToCoordinates).not.toHaveBeenCalled();
  });

  it('repeats a move that the blur interrupted', async () => {
    await renderReadyMap('android');
    ref.current.showBounds(HARBOR_BOUNDS);
    setFocus(false);

    setFocus(true);
    await emitMapReady();

    expect(getMap().fitToCoordinates.mock.calls).toEqual([[HARBOR_CORNERS, { animated: false }]]);
  });

  it('applies a showBounds call made while the map was unmounted', async () => {
    await renderReadyMap('android');
    setFocus(false);
    ref.current.showBounds(HARBOR_BOUNDS);

    setFocus(true);
    emitRegionChange(getMap().props.initialRegion);
    await emitMapReady();

    expect(getMap().fitToCoordinates.mock.calls).toEqual([[HARBOR_CORNERS, { animated: false }]]);
  });
});

describe('markers', () => {
  it('centres a marker on its coordinate, with view tracking off', () => {
    render(buildMap());

    expect(getMarker().props).toMatchObject({
      coordinate: { latitude: 37, longitude: -88.5 },
      anchor: { x: 0.5, y: 0.5 },
      tracksViewChanges: false,
    });
  });

  it('redraws a marker once its view has a layout', () => {
    render(buildMap());

    fireEvent(screen.getByLabelText('MV-1 with 15 barges'), 'layout');

    expect(getMarker().redraw).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['android', { appearanceKey: 'stale' }],
    ['android', { zIndex: 2 }],
    ['ios', { width: 40 }],
    ['ios', { height: 80 }],
  ])('on %s, remounts a marker for %j', (platform, change) => {
    jest.replaceProperty(Platform, 'OS', platform);
    render(buildMap());
    const firstMarker = getMarker();

    screen.rerender(buildMap({ markers: [buildMarker(change)] }));

    expect(getMarker()).not.toBe(firstMarker);
  });

  it('on ios, updates the view and zIndex without a remount', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(buildMap());
    const firstMarker = getMarker();
    const change = { appearanceKey: 'stale', view: <Text>16</Text>, zIndex: 2 };

    screen.rerender(buildMap({ markers: [buildMarker(change)] }));

    expect(firstMarker.props.zIndex).toBe(2);
    expect(screen.getByText('16')).toBeOnTheScreen();
  });

  it('keeps the order of the children when markers is reordered', () => {
    const [first, second] = [buildMarker({ id: 'a' }), buildMarker({ id: 'b' })];
    render(buildMap({ markers: [first, second] }));

    screen.rerender(buildMap({ markers: [second, first] }));

    const ids = screen.UNSAFE_getAllByType(Marker).map(marker => marker.props.identifier);
    expect(ids).toEqual(['a', 'b']);
  });

  it('converts anchorX to anchor and centerOffset', () => {
    render(buildMap({ markers: [buildMarker({ width: 100, anchorX: 0.25 })] }));

    expect(getMarker().props).toMatchObject({
      anchor: { x: 0.25, y: 0.5 },
      centerOffset: { x: 25, y: 0 },
    });
  });

  it('moves a marker without remounting it', () => {
    render(buildMap());
    const firstMarker = getMarker();

    screen.rerender(buildMap({ markers: [buildMarker({ coordinate: { lat: 36, lon: -89 } })] }));

    expect(firstMarker.props.coordinate).toEqual({ latitude: 36, longitude: -89 });
  });

  it('reports the id of a pressed marker', () => {
    const onMarkerPress = jest.fn();
    render(buildMap({ onMarkerPress }));

    fireEvent.press(screen.getByRole('button', { name: 'MV-1 with 15 barges' }));

    expect(onMarkerPress).toHaveBeenCalledWith('marker-1');
  });
});

describe('lines', () => {
  const coordinates = [
    { lat: 36, lon: -89 },
    { lat: 38, lon: -88 },
  ];
  const river = { id: 'river', coordinates, color: '#4A86C5', width: 2 };
  const track = { id: 'track', coordinates, color: '#12355B', width: 3 };
  const extendedCoordinates = [...coordinates, { lat: 39, lon: -88 }];

  function getLastLine() {
    return screen.UNSAFE_getAllByType(Polyline).at(-1).instance;
  }

  it('draws the lines in order', () => {
    render(buildMap({ lines: [river, track] }));

    expect(screen.UNSAFE_getAllByType(Polyline).map(line => line.props)).toMatchObject([
      { coordinates: HARBOR_CORNERS, strokeColor: '#4A86C5', strokeWidth: 2 },
      { coordinates: HARBOR_CORNERS, strokeColor: '#12355B', strokeWidth: 3 },
    ]);
  });

  it.each([
    ['added', [river, { ...river, id: 'tributary' }]],
    ['extended', [{ ...river, coordinates: extendedCoordinates }]],
  ])('remounts the last line when another is %s', (_, rivers) => {
    render(buildMap({ lines: [river, track] }));
    const firstTrack = getLastLine();

    screen.rerender(buildMap({ lines: [...rivers, track] }));

    expect(getLastLine()).not.toBe(firstTrack);
  });

  it('extends the last line without remounting it', () => {
    render(buildMap({ lines: [river, track] }));
    const firstTrack = getLastLine();

    screen.rerender(buildMap({ lines: [river, { ...track, coordinates: extendedCoordinates }] }));

    expect(firstTrack.props.coordinates).toHaveLength(3);
  });
});

describe('gestures', () => {
  it('reports the coordinate of a press on the map', () => {
    const onMapPress = jest.fn();
    render(buildMap({ onMapPress }));

    getMap().props.onPress({ nativeEvent: { coordinate: { latitude: 36, longitude: -89 } } });

    expect(onMapPress).toHaveBeenCalledWith({ lat: 36, lon: -89 });
  });

  it('does not let a point of interest intercept a press', () => {
    render(buildMap());

    expect(getMap().props.poiClickEnabled).toBe(false);
  });

  it('does not capture gestures when it is not interactive', () => {
    render(buildMap({ isInteractive: false }));

    expect(screen.root).toHaveProp('pointerEvents', 'none');
  });
});
