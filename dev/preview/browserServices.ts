import * as keyval from 'idb-keyval';

import type {
  Connectivity,
  KeyValueStorage,
  LocationService,
  PickedFile,
  Services,
  Sharing,
  Unsubscribe,
} from '@towboard/app/services/types';
import { MINUTE_MS } from '@towboard/domain';

import { requestAuthorization } from './browserSignIn';
import { PreviewMap } from './PreviewMap';

const API_URL = `${location.origin}/api`;
const REACHABILITY_INTERVAL_MS = 5000;
const BACKGROUND_INTERVAL_MS = 15 * MINUTE_MS;

function addListener(target: EventTarget, eventName: string, listener: () => void): Unsubscribe {
  target.addEventListener(eventName, listener);
  return () => target.removeEventListener(eventName, listener);
}

function createConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();

  async function checkReachability(): Promise<void> {
    const response = await fetch(`${API_URL}/health`).catch(() => null);
    for (const listener of listeners) listener(response?.ok === true);
  }

  setInterval(checkReachability, REACHABILITY_INTERVAL_MS);
  addListener(new BroadcastChannel('signal'), 'message', checkReachability);
  return {
    checkReachability,
    subscribe(listener) {
      listeners.add(listener);
      void checkReachability();
      return () => listeners.delete(listener);
    },
  };
}

const storage: KeyValueStorage = {
  getAllKeys: () => keyval.keys<string>(),
  async getMany(keys) {
    const values = await keyval.getMany<string | undefined>(keys);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: items => keyval.setMany(Object.entries(items)),
  removeMany: keys => keyval.delMany(keys),
};

const locationService: LocationService = {
  requestPermission: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        () => resolve(false),
      ),
    ),
  watchLocation(listener) {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      listener({ lat: coords.latitude, lon: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { name: file.name, byteCount: file.size, readBytes: () => file.bytes() } : null,
      );
    };
    input.click();
  });
}

const sharing: Sharing = {
  shareText: async text => window.alert(text),
  async shareFile(fileName, content, mimeType) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  copyText: text => void navigator.clipboard.writeText(text),
  readClipboardText: () => navigator.clipboard.readText(),
};

export function createBrowserServices(): Services {
  return {
    apiUrl: API_URL,
    initialWindowMetrics: null,
    MapView: PreviewMap,
    storage,
    secretStore: {
      getSecret: async name => localStorage.getItem(name),
      setSecret: async (name, value) => localStorage.setItem(name, value),
      deleteSecret: async name => localStorage.removeItem(name),
    },
    backgroundScheduler: {
      registerTask: task =>
        void setInterval(() => document.hidden && task(), BACKGROUND_INTERVAL_MS),
    },
    connectivity: createConnectivity(),
    lifecycle: {
      subscribe: listener =>
        addListener(document, 'visibilitychange', () => listener(!document.hidden)),
    },
    location: locationService,
    signInBrowser: { requestAuthorization },
    filePicker: { pickFile },
    sharing,
    getDeviceTime: () => Date.now(),
  };
}
