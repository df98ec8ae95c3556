import polyline from '@mapbox/polyline';

import { groupByKey } from './collections';
import { type Coordinate, getDistanceMiles } from './geography';

const MAX_JOINED_MILE_DIFFERENCE = 5;
const MAX_GROUND_MILES_PER_MILE = 1.5;
const COORDINATE_DECIMAL_COUNT = 4;
const MILE_DECIMAL_COUNT = 3;

export interface MilePoint extends Coordinate {
  mile: number;
}

export interface MileMarker extends MilePoint {
  river_name: string;
}

/** A reach is a run of joined markers, in order of mile. */
interface EncodedReach {
  polyline: string;
  /** The first marker's mile, and then each marker's difference from the one before. */
  mile_deltas: number[];
}

export interface EncodedWaterway {
  name: string;
  reaches: EncodedReach[];
}

export interface MileMarkersReply {
  /** Null while the server has no markers. */
  version: string | null;
  waterways: EncodedWaterway[];
}

function roundMile(mile: number): number {
  return Math.round(mile * 10 ** MILE_DECIMAL_COUNT) / 10 ** MILE_DECIMAL_COUNT;
}

/** `candidates` has two markers where a mile is listed for each of two channels. */
function findSuccessor(marker: MilePoint, candidates: MilePoint[]): MilePoint | undefined {
  const [nearest] = [...candidates].sort(
    (left, right) => getDistanceMiles(marker, left) - getDistanceMiles(marker, right),
  );
  if (!nearest) return undefined;
  const mileDifference = nearest.mile - marker.mile;
  const isJoined =
    mileDifference <= MAX_JOINED_MILE_DIFFERENCE &&
    getDistanceMiles(marker, nearest) <= MAX_GROUND_MILES_PER_MILE * mileDifference;
  return isJoined ? nearest : undefined;
}

/** Joins one waterway's markers into reaches. A marker without neighbours is a reach of one. */
function joinMarkers(markers: MilePoint[]): MilePoint[][] {
  const sortedMarkers = [...markers].sort((left, right) => left.mile - right.mile);
  const markersByMile = [...groupByKey(sortedMarkers, marker => marker.mile).values()];
  const reaches: MilePoint[][] = [];
  const reachesByLastMarker = new Map<MilePoint, MilePoint[]>();

  markersByMile.forEach((mileMarkers, index) => {
    for (const marker of mileMarkers) {
      const reach = reachesByLastMarker.get(marker) ?? [marker];
      if (reach.length === 1) reaches.push(reach);
      const successor = findSuccessor(marker, markersByMile[index + 1] ?? []);
      if (!successor) continue;
      reach.push(successor);
      reachesByLastMarker.set(successor, reach);
    }
  });
  return reaches;
}

function encodeReach(points: MilePoint[]): EncodedReach {
  return {
    polyline: polyline.encode(
      points.map(({ lat, lon }) => [lat, lon]),
      COORDINATE_DECIMAL_COUNT,
    ),
    mile_deltas: points.map(({ mile }, index) => roundMile(mile - (points[index - 1]?.mile ?? 0))),
  };
}

export function decodeReach(reach: EncodedReach): MilePoint[] {
  let mile = 0;
  return polyline.decode(reach.polyline, COORDINATE_DECIMAL_COUNT).map((point, index) => {
    mile = roundMile(mile + (reach.mile_deltas[index] ?? 0));
    return { lat: point[0], lon: point[1], mile };
  });
}

export function encodeWaterways(markers: readonly MileMarker[]): EncodedWaterway[] {
  return Array.from(
    groupByKey(markers, marker => marker.river_name),
    ([name, riverMarkers]) => ({
      name,
      reaches: joinMarkers(riverMarkers).map(encodeReach),
    }),
  );
}
