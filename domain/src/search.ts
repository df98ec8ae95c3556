import { SEPARATOR_RUN } from './assets';
import { appendToGroup, flattenLists } from './collections';

/** Search ignores case, punctuation and spaces. Each field is one spelling of the same text. */
interface Spellings {
  literal: string;
  /** Without leading zeros. */
  unpadded: string;
  /** `unpadded` with each run of digits in brackets, so that "<400>" is not found in "<1400>". */
  bracketed: string;
}

export interface SearchKey extends Spellings {
  mmsi?: string | null;
}

interface Searchable {
  searchKey: SearchKey;
}

/** Surrounds each field of a key, so that one substring test finds an exact or a prefix match. */
const DELIMITER = '|';

const MATCH_RANKS = { exact: 0, wholeRunPrefix: 1, wholeRun: 2, prefix: 3, substring: 4 };

function normalizeText(text: string): Spellings {
  const words = text.toUpperCase().replace(SEPARATOR_RUN, ' ');
  const bracketed = words.replace(/0*(\d+)/g, '<$1>').replace(/ /g, '');
  return { literal: words.replace(/ /g, ''), unpadded: bracketed.replace(/[<>]/g, ''), bracketed };
}

/** Equal for numbers that differ only by leading zeros, spaces or punctuation. */
export function getUnpaddedNumber(number: string): string {
  return normalizeText(number).unpadded;
}

export function createSearchKey(fieldValues: readonly string[], mmsi?: string | null): SearchKey {
  const key = { literal: DELIMITER, unpadded: DELIMITER, bracketed: DELIMITER, mmsi };
  for (const { literal, unpadded, bracketed } of fieldValues.map(normalizeText)) {
    key.literal += literal + DELIMITER;
    key.unpadded += unpadded + DELIMITER;
    key.bracketed += bracketed + DELIMITER;
  }
  return key;
}

/**
 * Returns the matches in the order of `MATCH_RANKS`. Within a rank, a match with its zeros as typed
 * comes first, and otherwise `items` keep their order. An MMSI matches only in full.
 */
export function searchItems<Item extends Searchable>(
  items: readonly Item[],
  query: string,
): Item[] {
  const { literal, unpadded, bracketed } = normalizeText(query);
  if (literal === '') return [];
  const literalPrefix = DELIMITER + literal;
  const unpaddedPrefix = DELIMITER + unpadded;
  const literalField = literalPrefix + DELIMITER;
  const unpaddedField = unpaddedPrefix + DELIMITER;
  const hasDigits = bracketed !== unpadded;

  function getRank(key: SearchKey): number {
    const isWholeRun = hasDigits && key.bracketed.includes(bracketed);
    if (!key.literal.includes(literalPrefix) && !key.unpadded.includes(unpaddedPrefix)) {
      return isWholeRun ? MATCH_RANKS.wholeRun : MATCH_RANKS.substring;
    }
    if (key.literal.includes(literalField) || key.unpadded.includes(unpaddedField)) {
      return MATCH_RANKS.exact;
    }
    return isWholeRun ? MATCH_RANKS.wholeRunPrefix : MATCH_RANKS.prefix;
  }

  const matchesByRank = Object.keys(MATCH_RANKS).map(() => ({
    literal: [] as Item[],
    unpadded: [] as Item[],
  }));
  items.forEach(item => {
    const key = item.searchKey;
    if (key.mmsi === literal) matchesByRank[MATCH_RANKS.exact]?.literal.push(item);
    else if (key.literal.includes(literal)) matchesByRank[getRank(key)]?.literal.push(item);
    else if (key.unpadded.includes(unpadded)) matchesByRank[getRank(key)]?.unpadded.push(item);
  });
  return flattenLists(matchesByRank.flatMap(matches => [matches.literal, matches.unpadded]));
}

/** Finds the items with a field equal to a query, and prefers its zeros and digit runs as typed. */
export function createExactMatcher<Item extends Searchable>(
  items: readonly Item[],
): (query: string) => Item[] {
  const itemsByText = new Map<string, Item[]>();
  items.forEach(item => {
    const { literal, unpadded } = item.searchKey;
    for (const text of (literal === unpadded ? literal : literal + unpadded).split(DELIMITER)) {
      if (text !== '') appendToGroup(itemsByText, text, item);
    }
  });

  return query => {
    const spellings = normalizeText(query);
    let matches = [
      ...new Set(
        [spellings.literal, spellings.unpadded].flatMap(text => itemsByText.get(text) ?? []),
      ),
    ];
    for (const spelling of ['literal', 'bracketed'] as const) {
      const field = DELIMITER + spellings[spelling] + DELIMITER;
      const closerMatches = matches.filter(item => item.searchKey[spelling].includes(field));
      if (closerMatches.length > 0) matches = closerMatches;
    }
    return matches;
  };
}
