import type { ImportField } from './sheet/columns';

export const FIELD_LABELS: Record<ImportField, string> = {
  number: 'Number',
  prefix: 'Number prefix',
  type: 'Type',
  name: 'Name',
  mmsi: 'MMSI',
  notes: 'Notes',
  towed_by: 'Towed by',
  lat: 'Latitude',
  lon: 'Longitude',
  river: 'River',
  mile: 'Mile',
  location: 'Location',
  reported_at: 'There since',
};
