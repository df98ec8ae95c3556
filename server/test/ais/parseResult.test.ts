import { MINUTE_MS } from '@towboard/domain';

import { validateReport } from '../../src/ais/parseResult';

const NOW_MS = Date.UTC(2027, 0, 7);

function buildReport(fields) {
  return {
    mmsi: '368000001',
    lat: 35,
    lon: -90,
    sog_knots: 6,
    cog_deg: 88,
    heading_deg: 90,
    reportedAtMs: NOW_MS,
    ...fields,
  };
}

it.each([
  [{ lat: 91 }, 'invalid_position'],
  [{ lat: -90.1 }, 'invalid_position'],
  [{ lon: 181 }, 'invalid_position'],
  [{ lon: -180.1 }, 'invalid_position'],
  [{ lat: 0, lon: 0 }, 'invalid_position'],
  [{ reportedAtMs: NaN }, 'invalid_time'],
  [{ reportedAtMs: -1 }, 'invalid_time'],
  [{ reportedAtMs: NOW_MS + 5 * MINUTE_MS + 1 }, 'future_time'],
])('rejects a report with %o as %s', (fields, reason) => {
  expect(validateReport(buildReport(fields), NOW_MS)).toBe(reason);
});

it.each([
  ['exactly 5 minutes ahead', { reportedAtMs: NOW_MS + 5 * MINUTE_MS }],
  ['on the equator', { lat: 0 }],
  ['on the prime meridian', { lon: 0 }],
])('accepts a report that is %s', (_description, fields) => {
  const report = buildReport(fields);

  expect(validateReport(report, NOW_MS)).toEqual(report);
});

it('converts "not available" values to null', () => {
  const report = buildReport({ sog_knots: 102.3, cog_deg: 360, heading_deg: 511 });

  expect(validateReport(report, NOW_MS)).toMatchObject({
    sog_knots: null,
    cog_deg: null,
    heading_deg: null,
  });
});
