import Config from 'react-native-config';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Services } from '../types';
import { createConnectivity } from './connectivity';
import { createFilePicker } from './filePicker';
import { lifecycle } from './lifecycle';
import { createLocationService } from './location';
import { NativeMapView } from './NativeMapView';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';
import { createStorage } from './storage';
import { tokenStore } from './tokenStore';

export function createNativeServices(): Services {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  return {
    apiUrl,
    initialWindowMetrics,
    MapView: NativeMapView,
    storage: createStorage(),
    tokenStore,
    connectivity: createConnectivity(apiUrl),
    lifecycle,
    location: createLocationService(),
    signInBrowser,
    filePicker: createFilePicker(),
    sharing,
    getDeviceTime: () => Date.now(),
  };
}
