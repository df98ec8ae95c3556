import { createSearchKey } from '@towboard/domain';

import { matchNumber, matchNumberList } from '../../src/features/moves/bargeMatching';

const SCOPE = {
  barges: ['CBC-20', 'CBC-0000202', 'CBC-46', 'CBX-2019'].map(number => ({
    asset: { number },
    searchKey: createSearchKey([number]),
  })),
  isCandidate: entry => entry.asset.number !== 'CBC-20',
  isWithinTow: false,
};

function summarizeMatch({ barges, problems }) {
  return { numbers: barges.map(barge => barge.asset.number), problems };
}

it.each([
  ['cbc 202', ['CBC-0000202'], []],
  ['cbx', ['CBX-2019'], []],
  ['CBC-20', [], ['Already in this tow: CBC-20']],
  ['cbc', [], ['More than one match: cbc']],
  ['ing', [], ['No match: ing']],
])('matches the typed text "%s" to %j', (text, numbers, problems) => {
  expect(summarizeMatch(matchNumber(text, SCOPE))).toEqual({ numbers, problems });
});

it('selects the exact matches in a list, and names the rest', () => {
  const result = matchNumberList('CBX 2019, CBC 46; CBX 201\r\nCBC 20\n', SCOPE);

  expect(summarizeMatch(result)).toEqual({
    numbers: ['CBX-2019', 'CBC-46'],
    problems: ['No match: CBX 201', 'Already in this tow: CBC-20'],
  });
});

it.each([
  ['an empty list', ' ,\n', 'Copy a list of barge numbers first'],
  ['an oversized list', 'CBC 46,'.repeat(3000), 'That list has more than 20,000 characters'],
])('selects nothing from %s', (_description, list, problem) => {
  expect(matchNumberList(list, SCOPE)).toEqual({ barges: [], problems: [problem] });
});
