import Papa from 'papaparse';

import { type Coordinate, coordinateSchema, type MileMarker } from '@towboard/domain';

/** In order of preference: `LON` and `LAT` have typing errors that `X` and `Y` lack. */
const COORDINATE_COLUMNS = [
  ['X', 'Y'],
  ['LONGITUDE1', 'LATITUDE1'],
  ['LON', 'LAT'],
] as const;

type Row = Partial<Record<string, string>>;

export interface MarkerFile {
  markers: MileMarker[];
  skippedRows: { rowNumber: number; reason: string }[];
}

function readNumber(row: Row, column: string): number {
  return Number(row[column]?.trim() || NaN);
}

/** Skips a pair that is not in degrees, as `X` and `Y` are in a Web Mercator export. */
function readCoordinate(row: Row): Coordinate | undefined {
  // Every marker is in the western hemisphere, and the file has a longitude of the wrong sign.
  return COORDINATE_COLUMNS.map(([lonColumn, latColumn]) => ({
    lat: readNumber(row, latColumn),
    lon: -Math.abs(readNumber(row, lonColumn)),
  })).find(
    coordinate =>
      coordinateSchema.safeParse(coordinate).success &&
      coordinate.lat !== 0 &&
      coordinate.lon !== 0,
  );
}

/** Returns the reason when the row is not a marker. */
function readMarker(row: Row): MileMarker | string {
  const riverName = row.RIVER_NAME?.trim().toUpperCase();
  const mile = readNumber(row, 'MILE');
  const coordinate = readCoordinate(row);
  if (!riverName) return 'RIVER_NAME is empty';
  if (!Number.isFinite(mile)) return 'MILE is not a number';
  if (!coordinate) return 'no coordinate in decimal degrees';
  return { river_name: riverName, mile, ...coordinate };
}

/** Reads either edition of the Corps of Engineers' CSV. Throws when `text` has no marker. */
export function parseMarkerFile(text: string): MarkerFile {
  const {
    data: [header = [], ...records],
    errors,
  } = Papa.parse<string[]>(text, { delimiter: ',' });
  const columns = header.map(name => name.trim().toUpperCase());
  const missingColumns = ['RIVER_NAME', 'MILE'].filter(name => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(
      `The first row has no comma-separated column ${missingColumns.join(' or ')}. ` +
        'Expected the River Mile Markers CSV as published',
    );
  }
  if (errors[0]) throw new Error(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);

  const file: MarkerFile = { markers: [], skippedRows: [] };
  records.forEach((cells, index) => {
    if (cells.join('').trim() === '') return;
    const row = Object.fromEntries(columns.map((name, columnIndex) => [name, cells[columnIndex]]));
    const result =
      cells.length === columns.length ? readMarker(row) : 'the cell count differs from the header';
    if (typeof result === 'string') file.skippedRows.push({ rowNumber: index + 2, reason: result });
    else file.markers.push(result);
  });
  if (file.markers.length === 0) {
    throw new Error(
      `The file has no usable row: ${file.skippedRows[0]?.reason ?? 'it ends after the header'}`,
    );
  }
  return file;
}
