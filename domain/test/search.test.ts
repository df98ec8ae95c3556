import { createSearchKey, searchItems } from '../src';

function searchTexts(texts, query) {
  const items = texts.map(text => ({ text, searchKey: createSearchKey([text]) }));
  return searchItems(items, query).map(item => item.text);
}

it.each([
  ['cbc 212', 'CBC-212'],
  ['CBC212', 'CBC-212'],
  ['m/g t11b', 'M-G-T-11B'],
  ['ing 6562', 'ING-0006562'],
  ['ing 00', 'ING-0006562'],
  ['b 007', 'B-7'],
  ['étoile', 'Belle Étoile'],
])('finds "%s" in %s', (query, text) => {
  expect(searchTexts([text, 'OTHER-9'], query)).toEqual([text]);
});

it('ranks exact, whole-run prefix, whole-run, prefix and substring matches in that order', () => {
  const expected = ['CBC-101', 'CBC-101B', 'ACBC-101', 'CBC-1013', 'ACBC-1013'];

  expect(searchTexts([...expected].reverse(), 'cbc 101')).toEqual(expected);
});

it('ranks a zero-padded whole run of digits above a partial run', () => {
  expect(searchTexts(['CBC-1400', 'CBY-0000400'], '400')).toEqual(['CBY-0000400', 'CBC-1400']);
});

it('matches an MMSI only in full', () => {
  const items = [{ searchKey: createSearchKey(['MV-ALTON'], '368000001') }];

  expect(searchItems(items, '368000001')).toEqual(items);
  expect(searchItems(items, '368')).toEqual([]);
});

it('ranks the number with the same leading zeros as the query first', () => {
  expect(searchTexts(['B-1', 'B-01'], 'b01')).toEqual(['B-01', 'B-1']);
});

it('does not ignore zeros inside a number', () => {
  expect(searchTexts(['B-101'], 'b 11')).toEqual([]);
});

it('matches nothing for punctuation alone', () => {
  expect(searchTexts(['B-1'], '-|')).toEqual([]);
});
