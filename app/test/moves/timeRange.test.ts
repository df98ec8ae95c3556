import { DAY_MS, HOUR_MS, toTimestamp } from '@towboard/domain';

import { getTimeRange, stepTime } from '../../src/features/moves/timeRange';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

function getTime(hoursAgo) {
  return toTimestamp(NOW_MS - hoursAgo * HOUR_MS);
}

it('starts the range at most 7 days before the reference time', () => {
  expect(getTimeRange(NOW_MS, [getTime(500)])).toEqual({ minMs: NOW_MS - 7 * DAY_MS });
});

it('keeps the range strictly between the nearest neighbouring moves', () => {
  expect(getTimeRange(NOW_MS, [getTime(5), getTime(9)], [getTime(1), getTime(2)])).toEqual({
    minMs: NOW_MS - 5 * HOUR_MS + 1,
    maxMs: NOW_MS - 2 * HOUR_MS - 1,
  });
});

it.each([
  ['steps back from now', undefined, -1, getTime(1)],
  ['clamps a step to minMs', getTime(2), -24, getTime(3)],
  ['returns undefined for a step that reaches now', getTime(1), 2, undefined],
])('%s', (_description, time, stepHours, expected) => {
  const range = { minMs: NOW_MS - 3 * HOUR_MS };

  expect(stepTime(time, stepHours * HOUR_MS, range, NOW_MS)).toBe(expected);
});
