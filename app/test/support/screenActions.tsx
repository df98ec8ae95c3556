import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeDevice } from '@towboard/dev/standIns/FakeDevice';

import { App } from '../../src/App';
import { createStore } from '../../src/data/store';
import { TestMap } from './TestMap';

// The app talks to a real HTTP server here, so its state updates occur outside any `act` call.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export function renderApp(device, apiUrl, serviceOverrides) {
  const services = { ...device.createServices(apiUrl), MapView: TestMap, ...serviceOverrides };
  render(<App services={services} store={createStore(services)} />);
}

export async function pressControl(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function openTab(name) {
  return pressControl(new RegExp(`^${name}(,|$)`));
}

export async function typeText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pressEnter(label) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent(input, 'submitEditing'));
}

export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Starts a fresh install and signs in. It does not wait for the first sync. */
export async function signIn(user, device = new FakeDevice(user.userId), serviceOverrides) {
  renderApp(device, user.apiUrl, serviceOverrides);
  await pressControl('Sign in with your company');
  return device;
}

export async function signInAndSync(user, ...options) {
  const device = await signIn(user, ...options);
  await screen.findByTestId('fleet-map');
  await waitUntilAbsent(/^Downloading|%$/);
  return device;
}

export async function restartApp(device, apiUrl) {
  screen.unmount();
  renderApp(device, apiUrl);
  await screen.findByTestId('fleet-map');
}

export async function openAsset(number) {
  await openTab('Fleet');
  await typeText('Search the fleet', number);
  await pressEnter('Search the fleet');
  await screen.findByRole('heading', { name: number });
}

/** Completes the open Where step with typed coordinates. */
export async function enterCoordinates(text) {
  await pressControl('Coordinates');
  await typeText('Latitude, longitude', text);
  await pressControl('Use this place');
}

/** A large layout height makes the picker's list mount 25 rows without scroll events. */
export async function mountAllRows() {
  const list = await screen.findByLabelText('Assets');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 360, height: 2000 } } });
  fireEvent(list, 'contentSizeChange', 360, 2000);
}

export function listMarkers() {
  return screen.queryAllByTestId('marker').map(({ props }) => ({
    label: props.accessibilityLabel,
    lat: props.coordinate.lat,
    lon: props.coordinate.lon,
  }));
}

export function waitForMarkers(expectedMarkers) {
  return waitFor(() => expect(listMarkers()).toMatchObject(expectedMarkers));
}
