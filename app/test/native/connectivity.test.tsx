import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from '../../src/services/native/connectivity';

// Only the native module is replaced, so the tests run NetInfo's own probing.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const API_URL = 'https://towboard.test';
const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

function setHealthReply(body, status = 200) {
  fetch.mockImplementation(async () => ({
    ok: status === 200,
    json: async () => JSON.parse(body),
  }));
}

async function startConnectivity(networkState, apiUrl = API_URL) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(networkState);
  const connectivity = createConnectivity(apiUrl);
  const reports = [];
  const unsubscribe = connectivity.subscribe(isOnline => reports.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { connectivity, reports, unsubscribe };
}

async function changeNetwork(networkState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
});

afterEach(() => jest.clearAllTimers());

it('probes only the health endpoint', async () => {
  await startConnectivity(WIFI);

  const requests = fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`);
  expect(new Set(requests)).toEqual(new Set([`GET ${API_URL}/health`]));
});

it('probes nothing when apiUrl is unset', async () => {
  await startConnectivity(WIFI, '');

  expect(fetch).not.toHaveBeenCalled();
});

it('is offline without a network', async () => {
  const { reports } = await startConnectivity(NO_NETWORK);

  expect(reports).toEqual([false]);
});

it('is online while a slow first probe is pending', async () => {
  const { reports } = await startConnectivity(CELLULAR);

  await jest.advanceTimersByTimeAsync(25_000);

  expect(reports).toEqual([true]);
});

it('goes offline when the probe times out', async () => {
  const { reports } = await startConnectivity(WIFI);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(reports).toEqual([true, false]);
});

it.each([
  ["a captive portal's page", '<html>Accept the terms</html>', 200],
  ["another service's JSON", '{"login":"required"}', 200],
  ['an error status', '{"status":"ok"}', 503],
])('goes offline when the probe receives %s', async (_description, body, status) => {
  setHealthReply(body, status);

  const { reports } = await startConnectivity(WIFI);

  expect(reports.at(-1)).toBe(false);
});

it('comes back online when a later probe succeeds', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  const { reports } = await startConnectivity(WIFI);

  setHealthReply('{"status":"ok"}');
  await jest.advanceTimersByTimeAsync(15_000);

  expect(reports).toEqual([true, false, true]);
});

it('is online on a new network before its probe ends', async () => {
  const { reports } = await startConnectivity(NO_NETWORK);

  await changeNetwork(CELLULAR);

  expect(reports).toEqual([false, true]);
});

it('goes offline when checkReachability fails', async () => {
  setHealthReply('{"status":"ok"}');
  const { connectivity, reports } = await startConnectivity(WIFI);

  fetch.mockRejectedValue(new TypeError('Network request failed'));
  connectivity.checkReachability();
  await jest.advanceTimersByTimeAsync(0);

  expect(reports).toEqual([true, false]);
});

it.each([
  ['iOS', WIFI],
  ['Android', { ...WIFI, isInternetReachable: true }],
])('stays offline while checkReachability is pending on %s', async (_platform, networkState) => {
  const { connectivity, reports } = await startConnectivity(networkState);
  await jest.advanceTimersByTimeAsync(30_000);

  connectivity.checkReachability();
  await jest.advanceTimersByTimeAsync(1000);

  expect(reports).toEqual([true, false]);
});

it('is online when the server answers on a network that Android has not validated', async () => {
  setHealthReply('{"status":"ok"}');
  const { reports } = await startConnectivity(WIFI);

  await changeNetwork({ ...WIFI, isInternetReachable: false });

  expect(reports.at(-1)).toBe(true);
});

it('emits the current state to a new subscriber', async () => {
  const { connectivity } = await startConnectivity(NO_NETWORK);
  const listener = jest.fn();

  connectivity.subscribe(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});

it('stops reporting after unsubscribe', async () => {
  const { reports, unsubscribe } = await startConnectivity(WIFI);

  unsubscribe();
  await changeNetwork(NO_NETWORK);

  expect(reports).toEqual([true]);
});
