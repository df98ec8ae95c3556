import { DAY_MS, isSuspectReport, mergeTrackPoints } from '../src';

it.each([
  [30, false],
  [30.1, true],
  [null, false],
])('a speed of %s knots is suspect: %s', (speed, expected) => {
  expect(isSuspectReport({ sog_knots: speed })).toBe(expected);
});

it('merges track points in time order without repeats', () => {
  const [first, second, third] = [10, 20, 30].map(seconds => [seconds, 35, -90]);

  expect(mergeTrackPoints([first, third], [second, third], 0)).toEqual([first, second, third]);
});

it('drops track points older than 24 hours', () => {
  const [expired, recent] = [10, 30].map(seconds => [seconds, 35, -90]);

  expect(mergeTrackPoints([expired], [recent], DAY_MS + 20_000)).toEqual([recent]);
});
