import { createExactMatcher, formatCount, groupByKey, searchItems } from '@towboard/domain';

import type { FleetEntry } from '../../data/fleet/entries';

const LIST_SEPARATOR = /[,;\t\r\n]/;
const MAX_LIST_LENGTH = 20_000;

export interface BargeScope {
  /** Every barge in the fleet. */
  barges: readonly FleetEntry[];
  isCandidate: (entry: FleetEntry) => boolean;
  /** True when the candidates are the barges of one tow, and false when they are all the others. */
  isWithinTow: boolean;
}

export interface MatchResult {
  barges: FleetEntry[];
  /** One line for each reason, with the numbers that were not selected for it. */
  problems: string[];
}

export function isNumberList(text: string): boolean {
  return LIST_SEPARATOR.test(text);
}

export function describeExclusion({ isWithinTow }: BargeScope): string {
  return isWithinTow ? 'Not in this tow' : 'Already in this tow';
}

function classifyMatches(
  lookups: { text: string; matches: FleetEntry[] }[],
  scope: BargeScope,
): MatchResult {
  const barges: FleetEntry[] = [];
  const misses: { reason: string; text: string }[] = [];
  for (const {
    text,
    matches: [match, ...others],
  } of lookups) {
    if (!match) misses.push({ reason: 'No match', text });
    else if (others.length > 0) misses.push({ reason: 'More than one match', text });
    else if (!scope.isCandidate(match)) {
      misses.push({ reason: describeExclusion(scope), text: match.asset.number });
    } else barges.push(match);
  }
  const problems = Array.from(
    groupByKey(misses, miss => miss.reason),
    ([reason, group]) => `${reason}: ${group.map(miss => miss.text).join(', ')}`,
  );
  return { barges, problems };
}

/** What Enter selects: the single exact match, or else the only match. */
export function matchNumber(text: string, scope: BargeScope): MatchResult {
  const allMatches = searchItems(scope.barges, text);
  const exactMatches = createExactMatcher(allMatches)(text);
  const partialMatches = scope.isWithinTow ? allMatches.filter(scope.isCandidate) : allMatches;
  return classifyMatches(
    [{ text, matches: exactMatches.length > 0 ? exactMatches : partialMatches }],
    scope,
  );
}

/** What a pasted list selects: exact matches only. */
export function matchNumberList(list: string, scope: BargeScope): MatchResult {
  if (list.length > MAX_LIST_LENGTH) {
    return {
      barges: [],
      problems: [`That list has more than ${formatCount(MAX_LIST_LENGTH)} characters`],
    };
  }
  const texts = list
    .split(LIST_SEPARATOR)
    .map(text => text.trim())
    .filter(Boolean);
  if (texts.length === 0) return { barges: [], problems: ['Copy a list of barge numbers first'] };
  const findMatches = createExactMatcher(scope.barges);
  return classifyMatches(
    texts.map(text => ({ text, matches: findMatches(text) })),
    scope,
  );
}
