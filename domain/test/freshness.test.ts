import { getAgeMinutes, getFreshness } from '../src';

it.each([
  [0, 'fresh'],
  [15, 'fresh'],
  [15.01, 'stale'],
  [360, 'stale'],
  [360.01, 'lost'],
])('with a 15-minute threshold, an age of %d minutes is %s', (ageMinutes, expected) => {
  expect(getFreshness(ageMinutes, 15)).toBe(expected);
});

it('clamps a negative age to 0', () => {
  expect(getAgeMinutes(120_000, 0)).toBe(0);
});
