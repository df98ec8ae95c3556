import { DAY_MS, filterReport, isSuspectReport, mergeTrackPoints, MINUTE_MS } from '../src';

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

it.each([{ lat: 91 }, { lat: -90.1 }, { lon: 181 }, { lon: -180.1 }, { reportedAtMs: NaN }])(
  'drops a report with %o',
  fields => {
    expect(filterReport(buildReport(fields), NOW_MS)).toBeNull();
  },
);

it('keeps a report that is exactly 5 minutes ahead', () => {
  const report = buildReport({ reportedAtMs: NOW_MS + 5 * MINUTE_MS });

  expect(filterReport(report, NOW_MS)).toEqual(report);
});

it('drops a report that is more than 5 minutes ahead', () => {
  expect(
    filterReport(buildReport({ reportedAtMs: NOW_MS + 5 * MINUTE_MS + 1 }), NOW_MS),
  ).toBeNull();
});

it('turns "not available" values into null', () => {
  const report = filterReport(
    buildReport({ sog_knots: 102.3, cog_deg: 360, heading_deg: 511 }),
    NOW_MS,
  );

  expect(report).toMatchObject({ sog_knots: null, cog_deg: null, heading_deg: null });
});

it.each([
  [30, false],
  [30.1, true],
  [null, false],
])('a speed of %s knots is suspect: %s', (speed, expected) => {
  expect(isSuspectReport(buildReport({ sog_knots: speed }))).toBe(expected);
});

it('merges track points in time order without repeats', () => {
  const [first, second, third] = [10, 20, 30].map(seconds => [seconds, 35, -90]);

  expect(mergeTrackPoints([first, third], [second, third], 0)).toEqual([first, second, third]);
});

it('drops track points older than 24 hours', () => {
  const [expired, recent] = [10, 30].map(seconds => [seconds, 35, -90]);

  expect(mergeTrackPoints([expired], [recent], DAY_MS + 20_000)).toEqual([recent]);
});
