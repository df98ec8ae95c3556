import { readFile } from 'node:fs/promises';

import { formatCount, groupByKey } from '@towboard/domain';

import type { Database } from '../database';
import { parseMarkerFile } from './markerFile';
import { replaceMileMarkers } from './queries';

const MAX_LISTED_ROW_COUNT = 20;

/** Replaces the server's markers with those in `filePath`, and returns the report to print. */
export async function importMileMarkers(
  database: Database,
  filePath: string | undefined,
): Promise<string> {
  if (!filePath) throw new Error('Usage: npm run -s admin import-mile-markers FILE');
  const { markers, skippedRows } = parseMarkerFile(await readFile(filePath, 'utf8'));
  await replaceMileMarkers(database, markers);

  const waterwayCount = new Set(markers.map(marker => marker.river_name)).size;
  const lines = [`Loaded ${formatCount(markers.length)} markers on ${waterwayCount} waterways`];
  for (const [reason, rows] of groupByKey(skippedRows, row => row.reason)) {
    const rowNumbers = rows
      .slice(0, MAX_LISTED_ROW_COUNT)
      .map(row => row.rowNumber)
      .join(', ');
    const ellipsis = rows.length > MAX_LISTED_ROW_COUNT ? ', …' : '';
    lines.push(`Skipped ${formatCount(rows.length)} (${reason}): row ${rowNumbers}${ellipsis}`);
  }
  return `${lines.join('\n')}\n`;
}
