import pg from 'pg';

import { type AisReport, HOUR_MS, TRACK_DURATION_MS, TRACK_INTERVAL_MS } from '@towboard/domain';

import { encodeNmeaLines } from './encodeNmea';
import { getRiverPosition } from './river';

const REPORT_INTERVAL_MS = 2000;
const SPEED_KNOTS = 7;
const SPEED_MILES_PER_HOUR = 8.06;

/** Spreads vessels with consecutive MMSIs along the river. */
const MILES_PER_MMSI = 137;

export function simulateReport(mmsi: string, reportedAtMs: number): AisReport {
  const travelledMiles =
    Number(mmsi) * MILES_PER_MMSI + (reportedAtMs / HOUR_MS) * SPEED_MILES_PER_HOUR;
  const { lat, lon, courseDegrees } = getRiverPosition(travelledMiles);
  return {
    mmsi,
    lat,
    lon,
    sog_knots: SPEED_KNOTS,
    cog_deg: courseDegrees,
    heading_deg: Math.floor(courseDegrees),
    reportedAtMs,
  };
}

function simulateTrack(mmsi: string, nowMs: number): AisReport[] {
  return Array.from({ length: TRACK_DURATION_MS / TRACK_INTERVAL_MS }, (_, index) =>
    simulateReport(mmsi, nowMs - index * TRACK_INTERVAL_MS),
  );
}

/** Posts NMEA for every vessel in the database. A new vessel first gets a day of history. */
export function startAisSimulator(
  databaseUrl: string,
  serverUrl: string,
  ingestToken: string,
): { stop(): Promise<void> } {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  pool.on('error', error => console.warn(`AIS simulator: ${error.message}`));
  let knownVesselIds = new Set<string>();

  async function postReports(): Promise<void> {
    const { rows: vessels } = await pool.query<{ id: string; mmsi: string }>(
      "SELECT id, mmsi FROM assets WHERE type = 'vessel' AND deleted_at IS NULL",
    );
    const nowMs = Date.now();
    const reports = vessels.flatMap(({ id, mmsi }) =>
      knownVesselIds.has(id) ? simulateReport(mmsi, nowMs) : simulateTrack(mmsi, nowMs),
    );
    const response = await fetch(`${serverUrl}/ais/positions`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${ingestToken}` },
      body: encodeNmeaLines(reports),
    });
    await response.arrayBuffer();
    knownVesselIds = new Set(vessels.map(vessel => vessel.id));
  }

  // Like a real receiver, it loses its reports while the server is stopped.
  const timer = setInterval(() => postReports().catch(() => undefined), REPORT_INTERVAL_MS);
  return {
    async stop() {
      clearInterval(timer);
      await pool.end();
    },
  };
}
