import {
  assetFieldsSchema,
  compareStrings,
  convertAssetNumber,
  describeDuplicate,
  getFieldErrors,
  getNumberSortKey,
} from '../src';

function listInvalidFields(fields) {
  const { error } = assetFieldsSchema.safeParse({ type: 'barge', number: 'B-1', ...fields });
  return Object.keys(getFieldErrors(error));
}

it('stores a number trimmed and in upper case', () => {
  expect(assetFieldsSchema.parse({ type: 'barge', number: ' bx-1234 ' }).number).toBe('BX-1234');
});

it('accepts fields at their maximum lengths', () => {
  expect(
    listInvalidFields({ number: 'A'.repeat(20), name: 'a'.repeat(80), notes: 'a'.repeat(1000) }),
  ).toEqual([]);
});

it('accepts an emoji in the notes', () => {
  expect(listInvalidFields({ notes: 'Loaded 🌽' })).toEqual([]);
});

it.each([
  ['an empty number', { number: ' ' }, 'number'],
  ['a number of 21 characters', { number: 'A'.repeat(21) }, 'number'],
  ['a number with a space', { number: 'CBC 212' }, 'number'],
  ['a number with a letter outside A-Z', { number: 'ß-1' }, 'number'],
  ['a name of 81 characters', { name: 'a'.repeat(81) }, 'name'],
  ['notes of 1,001 characters', { notes: 'a'.repeat(1001) }, 'notes'],
  ['a NUL character', { name: 'a\0b' }, 'name'],
  ['an unpaired surrogate', { notes: '\ud83c' }, 'notes'],
  ['a vessel without an MMSI', { type: 'vessel' }, 'mmsi'],
  ['an MMSI of 8 digits', { type: 'vessel', mmsi: '12345678' }, 'mmsi'],
  ['an MMSI of 10 digits', { type: 'vessel', mmsi: '1234567890' }, 'mmsi'],
  ['a barge with an MMSI', { mmsi: '123456789' }, 'mmsi'],
])('refuses %s', (_description, fields, expectedField) => {
  expect(listInvalidFields(fields)).toEqual([expectedField]);
});

it.each([
  ['CBC 212', 'CBC-212'],
  ['M/G-T 11B', 'M-G-T-11B'],
  ['c & c 0200701', 'C-C-0200701'],
  ['#12.', '12'],
  ['A--1', 'A--1'],
])('converts the number %s to %s', (text, expected) => {
  expect(convertAssetNumber(text)).toBe(expected);
});

it('sorts numbers in natural order', () => {
  const numbers = ['B-10', 'B-9', 'A-100', 'B-009A'];

  numbers.sort((left, right) => compareStrings(getNumberSortKey(left), getNumberSortKey(right)));

  expect(numbers).toEqual(['A-100', 'B-9', 'B-009A', 'B-10']);
});

it('names a duplicate by its number when it has no name', () => {
  expect(describeDuplicate('number', { number: 'BX-1', name: null })).toBe(
    'Number already used by BX-1',
  );
});
