import { formatCsv, unescapeCsvCell } from '../src';

function formatCell(cell) {
  return formatCsv(['column'], [[cell]]).split('\r\n')[1];
}

it.each([
  '=1+1',
  '+1 555 0100',
  '-2',
  '@SUM(A1)',
  '=A1\nsecond line',
  '0012',
  '12E3',
  'MAR-12',
  '1-2',
])('keeps %j as text in a spreadsheet', text => {
  expect(formatCell(text)).toBe(`"'${text}"`);
});

it.each(['CBC-212', '368000001', -90.5])('writes %j unchanged', cell => {
  expect(formatCell(cell)).toBe(String(cell));
});

it.each(['=1+1', "'=1+1", "'Tis a barge"])('restores %j after formatting', text => {
  expect(unescapeCsvCell(formatCell(text).replaceAll('"', ''))).toBe(text);
});
