import type { Lexicon } from '@domain/languages/lexicon';
import type { UnitSpelling } from '@domain/languages/measure-lexicon';
import { type Unit, UNITS } from '@domain/measures/unit';
import { matchPhrase } from '@domain/text/phrase-index';
import { isJoiningHyphen, skipToken, type Token } from '@domain/text/tokenize';

export interface UnitMatch {
  readonly unit: Unit;
  /** The index of the first token, which may be a modifier such as "heaped". */
  readonly startIndex: number;
  /** The index of the unit's own spelling. */
  readonly spellingIndex: number;
  readonly endIndex: number;
  readonly spelling: UnitSpelling;
}

const MAX_MODIFIER_COUNT = 2;
const MAX_ABBREVIATION_LENGTH = 5;
const SENTENCE_START = /^[A-ZÀ-Þ]/;

/** The point of "tbsp. oil" belongs to the unit, and the point of "Add 200 g. Stir" to the sentence. */
function skipAbbreviationPoint(tokens: readonly Token[], index: number, { singular, plural }: UnitSpelling): number {
  if (tokens[index]?.key !== '.' || (tokens[index - 1]?.text.length ?? 0) > MAX_ABBREVIATION_LENGTH) return index;
  const nextToken = tokens[index + 1];
  // Text that starts with a number is an ingredient or a numbered step. Only a unit with a plural is a whole word.
  const mayEndSentence = tokens[0]?.kind !== 'number' || singular !== plural;
  return nextToken === undefined || (mayEndSentence && SENTENCE_START.test(nextToken.text)) ? index : index + 1;
}

/** Returns the unit, with the modifiers before it, that starts at `tokens[startIndex]`. */
export function readUnit(tokens: readonly Token[], startIndex: number, lexicon: Lexicon): UnitMatch | null {
  const { units, unitModifiers } = lexicon.measures;
  let spellingIndex = startIndex;
  let match = matchPhrase(tokens, spellingIndex, units);
  for (let modifierCount = 0; match === null; modifierCount++) {
    const modifier = matchPhrase(tokens, spellingIndex, unitModifiers);
    if (modifier === null || modifierCount === MAX_MODIFIER_COUNT) return null;
    spellingIndex = skipToken(tokens, modifier.endIndex, '.');
    match = matchPhrase(tokens, spellingIndex, units);
  }

  const { unit, isPlural } = match.value;
  // "T-bone" and "cup-shaped" are words. "1-inch-thick" and "75ml-110ml" have units.
  const startsCompound = isJoiningHyphen(tokens, match.endIndex) && tokens[match.endIndex + 1]?.kind === 'word';
  if (startsCompound && unit.kind !== 'length' && !isJoiningHyphen(tokens, startIndex - 1)) return null;
  // The apostrophe of "3 pounds' worth" belongs to the unit.
  const isPossessive = isPlural && tokens[match.endIndex]?.key === "'" && !tokens[match.endIndex + 1]?.isAttached;
  return {
    // A capital T is a tablespoon and a small t a teaspoon. Letter case matters nowhere else.
    unit: unit.key === 'tsp' && tokens[spellingIndex]?.text === 'T' ? UNITS.tbsp : unit,
    startIndex,
    spellingIndex,
    endIndex: isPossessive ? match.endIndex + 1 : skipAbbreviationPoint(tokens, match.endIndex, match.value),
    spelling: match.value,
  };
}
