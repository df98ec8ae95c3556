import type { BoundingBox, LatLng, Region } from 'react-native-maps';

import type { Bounds, Coordinate } from '@towboard/domain';

const FULL_CIRCLE_DEGREES = 360;

/** Android reports a negative span for a viewport that crosses the antimeridian. */
function normalizeLonSpan(lonSpan: number): number {
  return lonSpan > 0 ? lonSpan : lonSpan + FULL_CIRCLE_DEGREES;
}

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCorners({ west, south, east, north }: Bounds): LatLng[] {
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}

export function toRegion({ west, south, east, north }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function getRegionBounds(region: Region): Bounds {
  const lonSpan = normalizeLonSpan(region.longitudeDelta);
  return {
    west: region.longitude - lonSpan / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + lonSpan / 2,
    north: region.latitude + region.latitudeDelta / 2,
  };
}

export function getBoxBounds({ southWest, northEast }: BoundingBox): Bounds {
  return {
    west: southWest.longitude,
    south: southWest.latitude,
    east: southWest.longitude + normalizeLonSpan(northEast.longitude - southWest.longitude),
    north: northEast.latitude,
  };
}
