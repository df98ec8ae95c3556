import { SEPARATOR_RUN } from './assets';
import { flattenLists } from './collections';

/** Search ignores case, punctuation and spaces; `unpadded` also ignores leading zeros. */
export interface SearchKey {
  literal: string;
  unpadded: string;
}

/** Surrounds each field of a key, so that one substring test finds an exact or a prefix match. */
const DELIMITER = '|';

const RANK_COUNT = 6;

function normalizeText(text: string): SearchKey {
  const words = text.toUpperCase().replace(SEPARATOR_RUN, ' ');
  return {
    literal: words.replace(/ /g, ''),
    unpadded: words.replace(/(^|\D)0+(?=\d)/g, '$1').replace(/ /g, ''),
  };
}

export function createSearchKey(fieldValues: readonly string[]): SearchKey {
  const key = { literal: DELIMITER, unpadded: DELIMITER };
  for (const { literal, unpadded } of fieldValues.map(normalizeText)) {
    key.literal += literal + DELIMITER;
    key.unpadded += unpadded + DELIMITER;
  }
  return key;
}

/**
 * Returns exact matches, then prefix matches, then substring matches. Within each kind, a match
 * with its zeros as typed comes first, and otherwise `items` keep their order.
 */
export function searchItems<Item extends { searchKey: SearchKey }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const { literal, unpadded } = normalizeText(query);
  if (literal === '') return [];
  const literalPrefix = DELIMITER + literal;
  const unpaddedPrefix = DELIMITER + unpadded;
  const literalField = literalPrefix + DELIMITER;
  const unpaddedField = unpaddedPrefix + DELIMITER;

  function getRank(key: SearchKey): number {
    if (key.literal.includes(literalField)) return 0;
    if (key.unpadded.includes(unpaddedField)) return 1;
    if (key.literal.includes(literalPrefix)) return 2;
    if (key.unpadded.includes(unpaddedPrefix)) return 3;
    return key.literal.includes(literal) ? 4 : 5;
  }

  const matchesByRank = Array.from({ length: RANK_COUNT }, (): Item[] => []);
  for (const item of items) {
    const key = item.searchKey;
    if (key.literal.includes(literal) || key.unpadded.includes(unpadded)) {
      matchesByRank[getRank(key)]?.push(item);
    }
  }
  return flattenLists(matchesByRank);
}
