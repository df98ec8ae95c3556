import { Provider } from 'react-redux';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';

import { buildMileMarkers } from '@towboard/dev/testing/builders';
import { encodeWaterways, getBounds } from '@towboard/domain';

import { cacheReducer, mileMarkersReceived } from '../../src/data/cache/slice';
import { createDotMarker } from '../../src/features/map/components/mapViewMarkers';
import { RiverMap } from '../../src/features/map/components/RiverMap';
import { ServicesContext } from '../../src/hooks/useServices';
import { TestMap } from '../support/TestMap';

const CENTER = { lat: 35, lon: -90 };

function CenteredMap({ markers = [] }) {
  return <RiverMap initialBounds={getBounds([CENTER], 0.025)} markers={markers} isInteractive />;
}

function renderWithProviders(element) {
  const store = configureStore({ reducer: { cache: cacheReducer }, middleware: () => [] });
  store.dispatch(
    mileMarkersReceived({ version: '1', waterways: encodeWaterways(buildMileMarkers()) }),
  );
  render(
    <Provider store={store}>
      <ServicesContext.Provider value={{ MapView: TestMap }}>{element}</ServicesContext.Provider>
    </Provider>,
  );
}

it.each([
  [148, 2],
  [150, 0],
])(
  'stays within 150 native markers: %d markers leave %d mile labels',
  (markerCount, expectedLabelCount) => {
    const markers = Array.from({ length: markerCount }, (_, index) => ({
      ...createDotMarker(CENTER, 'Asset'),
      id: String(index),
    }));

    renderWithProviders(<CenteredMap markers={markers} />);

    expect(screen.getAllByTestId('marker')).toHaveLength(150);
    expect(screen.queryAllByText(/^LMR/)).toHaveLength(expectedLabelCount);
  },
);

describe('isFocused', () => {
  const Stack = createNativeStackNavigator();

  function renderNestedMap() {
    const navigation = createNavigationContainerRef();
    renderWithProviders(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="MapStack">
            {() => (
              <Stack.Navigator>
                <Stack.Screen name="Map" component={CenteredMap} />
              </Stack.Navigator>
            )}
          </Stack.Screen>
          <Stack.Screen name="Form">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    return navigation;
  }

  function getMap() {
    return screen.getByTestId('fleet-map', { includeHiddenElements: true });
  }

  it('is true without a navigation context', () => {
    renderWithProviders(<CenteredMap />);

    expect(getMap()).toHaveProp('isFocused', true);
  });

  it('is false while a screen of a parent navigator is focused', () => {
    const navigation = renderNestedMap();

    act(() => navigation.navigate('Form'));

    expect(getMap()).toHaveProp('isFocused', false);
  });

  it('is true again after going back', () => {
    const navigation = renderNestedMap();
    act(() => navigation.navigate('Form'));

    act(() => navigation.goBack());

    expect(getMap()).toHaveProp('isFocused', true);
  });
});
