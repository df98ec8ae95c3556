import ggencoder from 'ggencoder';

import { type AisReport, SECOND_MS } from '@towboard/domain';
import { calculateChecksum } from '@towboard/server/ais/nmeaLine';

/** A class A position sentence without a tag block. */
export function encodeSentence(report: Omit<AisReport, 'reportedAtMs'>): string {
  const { mmsi, lat, lon } = report;
  const motion = {
    sog: report.sog_knots ?? 102.3,
    cog: report.cog_deg ?? 360,
    hdg: report.heading_deg ?? 511,
  };
  return new ggencoder.AisEncode({ aistype: 1, mmsi, lat, lon, ...motion }).nmea;
}

export function addTagBlock(tags: string, sentence: string): string {
  return `\\${tags}*${calculateChecksum(tags)}\\${sentence}`;
}

/** One line for each report, with its time in a tag block. */
export function encodeNmeaLines(reports: readonly AisReport[]): string {
  return reports
    .map(
      report =>
        `${addTagBlock(`c:${report.reportedAtMs / SECOND_MS}`, encodeSentence(report))}\r\n`,
    )
    .join('');
}
