import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type { Coordinate } from '@towboard/domain';

import type { LocationService } from '../types';

const DISTANCE_FILTER_METERS = 10;
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

export function createLocationService(): LocationService {
  const listeners = new Set<(coordinate: Coordinate) => void>();
  const permissionResolvers: ((isGranted: boolean) => void)[] = [];
  let isPermissionGranted: boolean | null = null;
  let watchId: number | null = null;

  function recordPermission(isGranted: boolean): void {
    isPermissionGranted = isGranted;
    for (const resolve of permissionResolvers.splice(0)) resolve(isGranted);
  }

  function handlePosition({ coords }: GeolocationResponse): void {
    recordPermission(true);
    for (const listener of listeners) listener({ lat: coords.latitude, lon: coords.longitude });
  }

  function handleWatchError(error: GeolocationError): void {
    recordPermission(error.code !== error.PERMISSION_DENIED);
  }

  async function updateWatch(): Promise<void> {
    // Android refuses a high-accuracy watch when the user allowed only an approximate location.
    const enableHighAccuracy =
      Platform.OS !== 'android' || (await PermissionsAndroid.check(FINE_LOCATION));
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
    if (listeners.size === 0) return;
    watchId = Geolocation.watchPosition(handlePosition, handleWatchError, {
      enableHighAccuracy,
      distanceFilter: DISTANCE_FILTER_METERS,
    });
  }

  async function requestAndroidPermission(): Promise<boolean> {
    const results = await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
    // A watch that started without the permission does not recover by itself.
    await updateWatch();
    return Object.values(results).includes('granted');
  }

  // requestAuthorization calls back only when the status changes. If an earlier watch has already
  // read the status, the result comes from that watch's events.
  function requestIosPermission(): Promise<boolean> {
    return new Promise(resolve => {
      if (isPermissionGranted === null) permissionResolvers.push(resolve);
      else resolve(isPermissionGranted);
      Geolocation.requestAuthorization(
        () => recordPermission(true),
        () => recordPermission(false),
      );
    });
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    requestPermission: Platform.OS === 'android' ? requestAndroidPermission : requestIosPermission,

    watchLocation(listener) {
      listeners.add(listener);
      void updateWatch();
      return () => {
        listeners.delete(listener);
        void updateWatch();
      };
    },
  };
}
