/** Matched against `normalizeHeader`. An earlier pattern takes priority over a later one. */
const HEADER_PATTERNS = {
  number: [/^(barge|asset)(number|no|num|id)$/, /^number$/, /^(barge|(unit|vessel)(number|no))$/],
  prefix: [/^(barge)?prefix$/],
  type: [/^type$/, /^(asset|vessel|barge|equipment)type$/],
  name: [/^name$/, /^(asset|vessel|barge|boat)name$/],
  mmsi: [/^mmsi$/, /^(ais|vessel)?mmsi(number|no|num|id)?$/],
  notes: [/^notes$/, /^(note|comments?|remarks?)$/],
  towed_by: [/^(towedby|towboat|boat)$/],
  lat: [/^lat(itude)?$/],
  lon: [/^(lon|lng|long|longitude)$/],
  river: [/^(river|waterway)$/],
  mile: [/^((river)?mile|milemarker|mm)$/],
  location: [/^(location|fleetingarea)$/],
  reported_at: [/^(reportedat|since|arrived)$/],
};

export type ImportField = keyof typeof HEADER_PATTERNS;

export const IMPORT_FIELDS = Object.keys(HEADER_PATTERNS) as ImportField[];

/** The index of the column that feeds each field. One column may feed several. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export function normalizeHeader(cell: string): string {
  return cell
    .toLowerCase()
    .replace('#', 'number')
    .replace(/[^a-z0-9]/g, '');
}

export function detectColumns(headerCells: readonly string[]): ColumnMapping {
  // A column that is headed only "#" counts the rows.
  const headers = headerCells.map(cell => (cell === '#' ? '' : normalizeHeader(cell)));
  const columns: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const columnIndex = HEADER_PATTERNS[field]
      .map(pattern => headers.findIndex(header => pattern.test(header)))
      .find(index => index >= 0);
    if (columnIndex !== undefined) columns[field] = columnIndex;
  }
  return columns;
}

export function countKnownHeaders(cells: readonly string[]): number {
  return Object.keys(detectColumns(cells)).length;
}
