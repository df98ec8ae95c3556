import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from '@react-native-community/geolocation';

import { createLocationService } from '../../src/services/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const WATCH_ID = 1000;
const POSITION = { coords: { latitude: 37.08, longitude: -88.6 } };
const DENIAL = { code: 1, PERMISSION_DENIED: 1 };

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function startWatch() {
  const location = createLocationService();
  const listener = jest.fn();
  const unsubscribe = location.watchLocation(listener);
  await flushPromises();
  const [emitPosition, emitError, options] = Geolocation.watchPosition.mock.lastCall;
  return { location, listener, unsubscribe, emitPosition, emitError, options };
}

beforeEach(() => {
  jest.resetAllMocks();
  Geolocation.watchPosition.mockReturnValue(WATCH_ID);
});

afterEach(() => jest.restoreAllMocks());

it('reports each position as a coordinate', async () => {
  const { listener, emitPosition } = await startWatch();

  emitPosition(POSITION);

  expect(listener).toHaveBeenCalledWith({ lat: 37.08, lon: -88.6 });
});

it('does not prompt when a watch starts', async () => {
  await startWatch();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

it('reports nothing when the permission is denied', async () => {
  const { listener, emitError } = await startWatch();

  emitError(DENIAL);

  expect(listener).not.toHaveBeenCalled();
});

it('stops the watch when the last listener unsubscribes', async () => {
  const { unsubscribe } = await startWatch();

  unsubscribe();
  await flushPromises();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

describe('on iOS', () => {
  it('resolves to true when the user allows location', async () => {
    Geolocation.requestAuthorization.mockImplementation(onGranted => onGranted());

    expect(await createLocationService().requestPermission()).toBe(true);
  });

  it('resolves to false when the user denies location', async () => {
    Geolocation.requestAuthorization.mockImplementation((_onGranted, onDenied) => onDenied(DENIAL));

    expect(await createLocationService().requestPermission()).toBe(false);
  });

  it('resolves without a callback when a watch has seen the denial', async () => {
    const { location, emitError } = await startWatch();

    emitError(DENIAL);

    expect(await location.requestPermission()).toBe(false);
  });

  it('resolves without a callback when a watch receives a position', async () => {
    const { location, emitPosition } = await startWatch();

    const request = location.requestPermission();
    emitPosition(POSITION);

    expect(await request).toBe(true);
  });
});

describe('on Android', () => {
  function setPromptResult(fineResult, coarseResult) {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(fineResult === 'granted');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fineResult,
      'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
    });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['granted', 'granted', true],
    ['denied', 'granted', true],
    ['denied', 'denied', false],
    ['never_ask_again', 'never_ask_again', false],
  ])('with fine %s and coarse %s resolves to %s', async (fineResult, coarseResult, expected) => {
    setPromptResult(fineResult, coarseResult);

    expect(await createLocationService().requestPermission()).toBe(expected);
  });

  it('watches at low accuracy when only an approximate location is allowed', async () => {
    setPromptResult('denied', 'granted');

    const { options } = await startWatch();

    expect(options.enableHighAccuracy).toBe(false);
  });

  it('restarts a watch that began before the permission was granted', async () => {
    setPromptResult('denied', 'denied');
    const { location } = await startWatch();

    setPromptResult('granted', 'granted');
    await location.requestPermission();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
    expect(Geolocation.watchPosition.mock.lastCall[2].enableHighAccuracy).toBe(true);
  });
});
