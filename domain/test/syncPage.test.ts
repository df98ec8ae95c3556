import { getPageProgress, getProgressPercent } from '../src';

const PAGE_ASSETS = Array(5).fill({ type: 'barge', id: 'id' });

it.each([
  [0, 200, 0],
  [199, 200, 99],
  [29, 100, 29],
  [200, 200, 100],
  [0, 0, 0],
])('%d of %d is %d percent', (fetched, total, expected) => {
  expect(getProgressPercent(fetched, total)).toBe(expected);
});

it('stays below the total when assets were added during the pull', () => {
  expect(getPageProgress({ fetched: 8, total: 10, nextSince: 1 }, PAGE_ASSETS, true).fetched).toBe(
    9,
  );
});

it('ends at the total when assets were deleted during the pull', () => {
  expect(getPageProgress({ fetched: 2, total: 10, nextSince: 1 }, PAGE_ASSETS, false).fetched).toBe(
    10,
  );
});
