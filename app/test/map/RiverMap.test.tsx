import { Provider } from 'react-redux';
import { configureStore } from '@reduxjs/toolkit';
import { render, screen } from '@testing-library/react-native';

import { buildMileMarkers } from '@towboard/dev/testing/builders';
import { encodeWaterways, getBounds } from '@towboard/domain';

import { cacheReducer, mileMarkersReceived } from '../../src/data/cache/slice';
import { createDotMarker } from '../../src/features/map/components/mapViewMarkers';
import { RiverMap } from '../../src/features/map/components/RiverMap';
import { ServicesContext } from '../../src/hooks/useServices';
import { TestMap } from '../support/TestMap';

const CENTER = { lat: 35, lon: -90 };

it.each([
  [148, 2],
  [150, 0],
])(
  'stays within 150 native markers: %d markers leave %d mile labels',
  (markerCount, expectedLabelCount) => {
    const store = configureStore({ reducer: { cache: cacheReducer }, middleware: () => [] });
    store.dispatch(
      mileMarkersReceived({ version: '1', waterways: encodeWaterways(buildMileMarkers()) }),
    );
    const markers = Array.from({ length: markerCount }, (_, index) => ({
      ...createDotMarker(CENTER, 'Asset'),
      id: String(index),
    }));

    render(
      <Provider store={store}>
        <ServicesContext.Provider value={{ MapView: TestMap }}>
          <RiverMap initialBounds={getBounds([CENTER], 0.025)} markers={markers} isInteractive />
        </ServicesContext.Provider>
      </Provider>,
    );

    expect(screen.getAllByTestId('marker')).toHaveLength(150);
    expect(screen.queryAllByText(/^LMR/)).toHaveLength(expectedLabelCount);
  },
);
