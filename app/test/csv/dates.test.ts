import { assignColumn } from '../../src/features/csv/plan/importPlan';
import { parseSheetTime } from '../../src/features/csv/sheet/dates';

it.each([
  ['2024-03-04', false, '2024-03-04T00:00'],
  ['3/4/24 2:30 PM', false, '2024-03-04T14:30'],
  ['3.4.2024 12:05 AM', true, '2024-04-03T00:05'],
  ['2024-03-04T14:30:00.123Z', false, '2024-03-04T14:30:00.123Z'],
])('parses "%s" with isDayFirst %s', (text, isDayFirst, expected) => {
  expect(parseSheetTime(text, isDayFirst)).toBe(new Date(expected).toISOString());
});

it.each(['2/30/2024', '13/1/2024', '2024-03-04 25:00', '45355', 'Monday'])('rejects "%s"', text => {
  expect(parseSheetTime(text, false)).toBeUndefined();
});

describe('assignColumn', () => {
  const sheet = { rows: [{ cells: ['B-1', '25/3/2024', '3/4/2024'] }] };

  it('detects isDayFirst in a newly assigned reported_at column', () => {
    const options = { columns: { number: 0 }, isDayFirst: false };

    expect(assignColumn(sheet, options, 'reported_at', 1).isDayFirst).toBe(true);
  });

  it('keeps isDayFirst when the column of another field changes', () => {
    const options = { columns: { reported_at: 2 }, isDayFirst: true };

    expect(assignColumn(sheet, options, 'number', 0).isDayFirst).toBe(true);
  });
});
