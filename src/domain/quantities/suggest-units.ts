import { splitWordList } from '@domain/text/word-lists';

import { findUnit } from './units';

/** In descending order of use. */
const COMMON_UNITS = [
  ...splitWordList('g ml tsp tbsp cup kg l oz lb pinch clove can slice bunch sprig handful pack piece'),
  'fl oz',
];

const MAX_SUGGESTION_COUNT = 12;

/** Returns the common units that have a spelling starting with `typedText`; the most used ones for empty text. */
export function suggestUnits(typedText: string): readonly string[] {
  const prefix = typedText.trim().toLowerCase();
  const keyMatches = COMMON_UNITS.filter((key) => key.startsWith(prefix));
  if (keyMatches.length > 0) return keyMatches.slice(0, MAX_SUGGESTION_COUNT);
  return COMMON_UNITS.filter((key) => findUnit(key)?.spellings.some((spelling) => spelling.startsWith(prefix)));
}
