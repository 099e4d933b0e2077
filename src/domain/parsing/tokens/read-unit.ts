import type { UnitSpelling } from '@domain/languages/word-values';
import { isCountUnit, type Unit, UNITS } from '@domain/measures/unit';
import { matchPhrase } from '@domain/text/phrase-index';

import type { TokenLine } from './token-line';

export interface UnitMatch {
  readonly unit: Unit;
  /** The index of the first token, which may be a modifier such as "heaped". */
  readonly startIndex: number;
  /** The index of the unit's own spelling. */
  readonly spellingIndex: number;
  readonly spellingEndIndex: number;
  readonly endIndex: number;
  readonly spelling: UnitSpelling;
  /** The "heaped" of "heaped tsp", or an empty string. */
  readonly modifiers: string;
}

const MAX_MODIFIER_COUNT = 2;
/** A larger number before "gr." is a weight: "400 gr. Dose". */
const MAX_SIZED_COUNT = 12;
const MAX_ABBREVIATION_LENGTH = 5;
const SENTENCE_START = /^[A-ZÀ-Þ]/;

/** The point of "tbsp. oil" belongs to the unit, and the point of "Add 200 g. Stir" to the sentence. */
function skipAbbreviationPoint(line: TokenLine, index: number, { singular, plural, unit }: UnitSpelling): number {
  if (!line.hasAt(index, '.') || line.getKey(index - 1).length > MAX_ABBREVIATION_LENGTH) return index;
  const nextToken = line.tokens[index + 1];
  // Text that starts with a number is an ingredient or a numbered step. Only a unit with a plural is a whole word.
  const mayEndSentence = !line.isNumber(0) || singular !== plural;
  if (nextToken === undefined) return index;
  if (!mayEndSentence || !SENTENCE_START.test(nextToken.text)) return index + 1;
  // The capital may be that of a food: "1 tsp. Dijon mustard", "250 gr. Mehl".
  const mayPrecedeFood = (unit.system === null && singular === plural) || line.hasAt(index - 1, 'pointedUnits');
  return mayPrecedeFood && !line.hasAt(index + 1, 'verbs', 'adverbs', 'determiners', 'statementWords')
    ? index + 1
    : index;
}

/** Where adjectives follow their noun, so may a modifier: "cucharada rasa de sal". */
function skipFinalModifier(line: TokenLine, index: number): number {
  if (line.lexicon.words.headPosition === 'last') return index;
  const endIndex = line.skip(index, 'unitModifiers');
  return endIndex === line.length || line.hasAt(endIndex, 'partitives') ? endIndex : index;
}

/** Returns whether the unit at `index` is the size of another: "thumb-sized piece", and the German "1 gr. Dose". */
function isSizeWord(line: TokenLine, index: number): boolean {
  if (!line.hasAt(index, 'unitModifiers') || Number(line.getKey(index - 1)) > MAX_SIZED_COUNT) return false;
  return isCountUnit(matchPhrase(line.tokens, line.skip(index, 'unitModifiers', '.'), line.lexicon.units)?.value.unit);
}

/** Returns the unit, with its modifiers, that starts at `startIndex`. */
export function readUnit(line: TokenLine, startIndex: number): UnitMatch | null {
  let spellingIndex = startIndex;
  let match = matchPhrase(line.tokens, spellingIndex, line.lexicon.units);
  for (let modifierCount = 0; match === null || isSizeWord(line, spellingIndex); modifierCount++) {
    if (!line.hasAt(spellingIndex, 'unitModifiers') || modifierCount === MAX_MODIFIER_COUNT) return null;
    spellingIndex = line.skip(spellingIndex, 'unitModifiers', '.');
    match = matchPhrase(line.tokens, spellingIndex, line.lexicon.units);
  }

  const { value: spelling, endIndex } = match;
  const { unit } = spelling;
  // Outside English, "in" is a preposition: "die übrigen 2 in Scheiben".
  if (unit.key === 'inch' && line.lexicon.language !== 'en' && line.hasAt(spellingIndex, 'boundaryWords')) return null;
  // "T-bone" and "cup-shaped" are words. "1-inch-thick" and "75ml-110ml" have units.
  const startsCompound = line.isJoiningHyphen(endIndex) && line.isWord(endIndex + 1);
  if (startsCompound && unit.kind !== 'length' && !line.isJoiningHyphen(startIndex - 1)) return null;
  // The apostrophe of "3 pounds' worth" belongs to the unit.
  const isPossessive = spelling.isPlural && line.hasAt(endIndex, "'") && !line.isAttached(endIndex + 1);
  const spellingEndIndex = isPossessive ? endIndex + 1 : skipAbbreviationPoint(line, endIndex, spelling);
  const unitEndIndex = skipFinalModifier(line, spellingEndIndex);
  return {
    // A capital T is a tablespoon and a small t a teaspoon. Letter case matters nowhere else.
    unit: unit.key === 'tsp' && line.tokens[spellingIndex]?.text === 'T' ? UNITS.tbsp : unit,
    startIndex,
    spellingIndex,
    spellingEndIndex,
    endIndex: unitEndIndex,
    modifiers: `${line.getText(startIndex, spellingIndex)} ${line.getText(spellingEndIndex, unitEndIndex)}`.trim(),
    spelling,
  };
}

/** Like `readUnit`, for a container or a portion only. */
export function readCountUnit(line: TokenLine, startIndex: number): UnitMatch | null {
  const match = readUnit(line, startIndex);
  return isCountUnit(match?.unit) ? match : null;
}
