import { hash } from 'node:crypto';

import { encodeWaterways, type MileMarker, type MileMarkersReply } from '@towboard/domain';

import { type Database, formatReplacements, queryRows } from '../database';

const VERSION_LENGTH = 12;

/** The version is a hash of the content, so importing the same file again causes no download. */
export async function replaceMileMarkers(
  database: Database,
  markers: readonly MileMarker[],
): Promise<void> {
  const waterways = JSON.stringify(encodeWaterways(markers));
  await database.query(
    `INSERT INTO mile_markers (version, waterways) VALUES ($1, $2)
     ON CONFLICT (is_singleton) DO UPDATE SET ${formatReplacements(['version', 'waterways'])}`,
    [hash('sha256', waterways).slice(0, VERSION_LENGTH), waterways],
  );
}

export async function getMileMarkers(database: Database): Promise<MileMarkersReply> {
  const [reply] = await queryRows<MileMarkersReply>(
    database,
    'SELECT version, waterways FROM mile_markers',
  );
  return reply ?? { version: null, waterways: [] };
}
