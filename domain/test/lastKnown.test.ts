import { findReportNear, MILES_PER_DEGREE, MINUTE_MS, toTimestamp } from '../src';

function buildReport(minute, milesNorth) {
  return {
    lat: 35 + milesNorth / MILES_PER_DEGREE,
    lon: -90,
    reported_at: toTimestamp(minute * MINUTE_MS),
  };
}

it('skips a report that is 1.1 miles, at 32 knots, from both neighbours', () => {
  const reports = [buildReport(0, 0), buildReport(1.8, 1.1), buildReport(3.6, 0)];

  expect(findReportNear(reports, reports[1].reported_at)).toBe(reports[0]);
});

it.each([
  ['under a mile from its neighbours', [buildReport(0, 0), buildReport(1, 0.9), buildReport(2, 0)]],
  [
    'under 30 knots from its neighbours',
    [buildReport(0, 0), buildReport(9, 5), buildReport(18, 0)],
  ],
  ['far from only one neighbour', [buildReport(0, 0), buildReport(1, 5), buildReport(2, 5)]],
])('keeps a report that is %s', (_description, reports) => {
  expect(findReportNear(reports, reports[1].reported_at)).toBe(reports[1]);
});
