import Config from 'react-native-config';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Services } from '../types';
import { backgroundScheduler } from './backgroundScheduler';
import { createConnectivity } from './connectivity';
import { createFilePicker } from './filePicker';
import { lifecycle } from './lifecycle';
import { createLocationService } from './location';
import { NativeMapView } from './NativeMapView';
import { secretStore } from './secretStore';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';
import { createStorage } from './storage';

export function createNativeServices(): Services {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  return {
    apiUrl,
    initialWindowMetrics,
    MapView: NativeMapView,
    storage: createStorage(),
    secretStore,
    backgroundScheduler,
    connectivity: createConnectivity(apiUrl),
    lifecycle,
    location: createLocationService(),
    signInBrowser,
    filePicker: createFilePicker(),
    sharing,
    getDeviceTime: () => Date.now(),
  };
}
