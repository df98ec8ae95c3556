import { appendToGroup } from './collections';
import { type Bounds, containsCoordinate, type Coordinate, getBounds } from './geography';
import { decodeReach, type EncodedWaterway, type MilePoint } from './mileMarkers';
import { getWaterwayLabel } from './waterwayNames';

const SECTION_SEGMENT_COUNT = 16;
const GRID_CELL_DEGREES = 0.5;

/** At least `MAX_RIVER_DISTANCE_MILES` of longitude, up to latitude 54. */
const SECTION_MARGIN_DEGREES = 0.05;

export interface Waterway {
  name: string;
  label: string;
  reaches: MilePoint[][];
  lengthMiles: number;
}

/** A short part of a reach. Consecutive sections share a point. */
export interface Section {
  waterway: Waterway;
  points: MilePoint[];
  /** Includes `SECTION_MARGIN_DEGREES`. */
  bounds: Bounds;
}

export interface WaterwayIndex {
  /** Longest first. */
  waterways: Waterway[];
  /** The sections of each reach are consecutive. */
  sections: Section[];
  sectionsByCell: Map<number, Section[]>;
}

function toGridIndex(degrees: number): number {
  return Math.floor(degrees / GRID_CELL_DEGREES);
}

function getCellKey(row: number, column: number): number {
  return row * toGridIndex(360) + column;
}

function decodeWaterway({ name, reaches: encodedReaches }: EncodedWaterway): Waterway {
  const reaches = encodedReaches.map(decodeReach);
  const lengthMiles = reaches.reduce(
    (sum, points) => sum + (points.at(-1)?.mile ?? 0) - (points[0]?.mile ?? 0),
    0,
  );
  return { name, label: getWaterwayLabel(name), reaches, lengthMiles };
}

function splitReach(waterway: Waterway, reach: MilePoint[]): Section[] {
  const sections: Section[] = [];
  for (let index = 0; index < Math.max(reach.length - 1, 1); index += SECTION_SEGMENT_COUNT) {
    const points = reach.slice(index, index + SECTION_SEGMENT_COUNT + 1);
    const bounds = getBounds(points, SECTION_MARGIN_DEGREES);
    if (bounds) sections.push({ waterway, points, bounds });
  }
  return sections;
}

export function createWaterwayIndex(encodedWaterways: Iterable<EncodedWaterway>): WaterwayIndex {
  const waterways = Array.from(encodedWaterways, decodeWaterway).sort(
    (left, right) => right.lengthMiles - left.lengthMiles,
  );
  const sections = waterways.flatMap(waterway =>
    waterway.reaches.flatMap(reach => splitReach(waterway, reach)),
  );
  const sectionsByCell = new Map<number, Section[]>();
  for (const section of sections) {
    const { west, south, east, north } = section.bounds;
    for (let row = toGridIndex(south); row <= toGridIndex(north); row += 1) {
      for (let column = toGridIndex(west); column <= toGridIndex(east); column += 1) {
        appendToGroup(sectionsByCell, getCellKey(row, column), section);
      }
    }
  }
  return { waterways, sections, sectionsByCell };
}

export function listSectionsNear(index: WaterwayIndex, coordinate: Coordinate): Section[] {
  const cellKey = getCellKey(toGridIndex(coordinate.lat), toGridIndex(coordinate.lon));
  return (index.sectionsByCell.get(cellKey) ?? []).filter(({ bounds }) =>
    containsCoordinate(bounds, coordinate),
  );
}
