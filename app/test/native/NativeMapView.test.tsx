import { createRef } from 'react';
import { Text } from 'react-native';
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
  return { __esModule: true, default: MockMapView, Marker: MockMarker, Polyline: () => null };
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

  it('repeats an unfinished move when Android rebuilds the map', async () => {
    const ref = renderMapWithRef();
    await emitMapReady();
    ref.current.showBounds(HARBOR_BOUNDS);

    await emitMapReady();

    expect(getMap().fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a finished move when Android rebuilds the map', async () => {
    const ref = renderMapWithRef();
    await emitMapReady();
    ref.current.showBounds(HARBOR_BOUNDS);
    emitRegionChange(HARBOR_REGION);

    await emitMapReady();

    expect(getMap().fitToCoordinates).toHaveBeenCalledTimes(1);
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

  it.each([{ appearanceKey: 'stale' }, { zIndex: 2 }])('remounts a marker for %j', change => {
    render(buildMap());
    const firstMarker = getMarker();

    screen.rerender(buildMap({ markers: [buildMarker(change)] }));

    expect(getMarker()).not.toBe(firstMarker);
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

it('draws the lines in order', () => {
  const coordinates = [
    { lat: 36, lon: -89 },
    { lat: 38, lon: -88 },
  ];
  const lines = [
    { id: 'river', coordinates, color: '#4A86C5', width: 2 },
    { id: 'track', coordinates, color: '#12355B', width: 3 },
  ];

  render(buildMap({ lines }));

  expect(screen.UNSAFE_getAllByType(Polyline).map(line => line.props)).toMatchObject([
    { coordinates: HARBOR_CORNERS, strokeColor: '#4A86C5', strokeWidth: 2 },
    { coordinates: HARBOR_CORNERS, strokeColor: '#12355B', strokeWidth: 3 },
  ]);
});

describe('gestures', () => {
  it('reports the coordinate of a press on the map', () => {
    const onMapPress = jest.fn();
    render(buildMap({ onMapPress }));

    getMap().props.onPress({ nativeEvent: { coordinate: { latitude: 36, longitude: -89 } } });

    expect(onMapPress).toHaveBeenCalledWith({ lat: 36, lon: -89 });
  });

  it('does not capture gestures when it is not interactive', () => {
    render(buildMap({ isInteractive: false }));

    expect(screen.root).toHaveProp('pointerEvents', 'none');
  });
});
