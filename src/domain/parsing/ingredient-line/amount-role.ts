import { isCountUnit, isWeightOrVolume, type Unit } from '@domain/measures/unit';
import { hasPhraseAt, hasPhraseBefore, hasPhraseBetween, type PhraseIndex } from '@domain/text/phrase-index';
import { isJoiningHyphen, skipToken } from '@domain/text/tokenize';

import { findCountedNoun, isCountOf, startsProductName } from './counted-noun';
import {
  findLengthEndIndex,
  followsCount,
  isAmountByLength,
  isAttributive,
  isMultipack,
  skipSize,
  skipSizedUnit,
} from './sizes';
import { readWordSpan } from './word-spans';
import type { AmountGroup } from '../tokens/find-amounts';
import { type AmountSpan, hasUnit, type MeasureSpan } from '../tokens/read-amount';
import { readUnit } from '../tokens/read-unit';
import { listLineFoods, skipApproximationBackward, sliceLine, type TokenLine } from '../tokens/token-line';

/**
 * What a number in an ingredient states.
 *
 * - `main`: the amount of the line.
 * - `equivalent`: the amount before it, in other terms: "(about 2 lemons)".
 * - `addition`: more of this food or of another: "plus 1 tbsp", "mixed with 2 tsp water".
 * - `alternative`: the amount of a substitute: "or ⅓ cup oil".
 * - `size`: that of one pack, piece or addition. It is converted, and not scaled.
 * - `fixed`: a length, a temperature, a percentage, equipment or part of a name. It stays as written.
 * - `unknown`: a number without evidence for any of these. It stays as written.
 */
export type AmountRole = 'main' | 'equivalent' | 'addition' | 'alternative' | 'size' | 'fixed' | 'unknown';

/** An ingredient's fields, joined into one line. */
export interface IngredientLine extends TokenLine {
  /** The index of the name's first token. */
  readonly nameIndex: number;
  readonly hasQuantity: boolean;
  readonly mainUnit: Unit | null;
}

/** The tokens around an amount, as far as the nearest bracket or separator. */
interface Clause {
  readonly startIndex: number;
  readonly endIndex: number;
}

const CLAUSE_SEPARATORS = new Set('()[];,');
const MAX_CLAUSE_TOKEN_COUNT = 12;
/** From this quantity on, "C" means degrees Celsius and not cups. */
const MIN_CELSIUS = 20;
/** Allows for the adjectives of "2 litre shallow baking dish". */
const MAX_EQUIPMENT_OFFSET = 4;
const MAX_FOOD_OFFSET = 3;

export function findClause({ tokens }: TokenLine, group: AmountGroup): Clause {
  const isInClause = (index: number): boolean => {
    const token = tokens[index];
    return token !== undefined && !CLAUSE_SEPARATORS.has(token.key) && (token.key !== '-' || token.isAttached);
  };
  let { startIndex, endIndex } = group;
  while (isInClause(startIndex - 1) && group.startIndex - startIndex < MAX_CLAUSE_TOKEN_COUNT) startIndex--;
  while (isInClause(endIndex) && endIndex - group.endIndex < MAX_CLAUSE_TOKEN_COUNT) endIndex++;
  return { startIndex, endIndex };
}

export function followsApproximation(line: TokenLine, { startIndex }: AmountSpan): boolean {
  return skipApproximationBackward(line, startIndex) < startIndex;
}

function isFixed(line: IngredientLine, group: AmountGroup, clause: Clause): boolean {
  const { tokens, lexicon } = line;
  const [amount] = group.amounts;
  const { endIndex, unit, notation } = amount;
  if (notation === 'foreignWords' || startsProductName(line, amount)) return true;
  if (findLengthEndIndex(line, amount) !== null) return line.hasQuantity || !isAmountByLength(line, amount);
  if (notation === 'article' && !(isWeightOrVolume(unit) && followsApproximation(line, amount))) return true;
  // The fraction of "2 half chickens" is the size of each.
  const isPieceFraction = notation === 'words' && amount.quantity < 1 && !isWeightOrVolume(unit);
  if (isPieceFraction && isSizeAfterCount(line, group)) return true;
  if (unit === null) {
    const hasOtherUnit =
      hasPhraseAt(tokens, endIndex, lexicon.times.units) || /^[%°]/.test(tokens[endIndex]?.key ?? '');
    return hasOtherUnit || isJoiningHyphen(tokens, endIndex);
  }
  // "In one piece" is a manner of speaking.
  if (notation === 'words' && unit.key === 'piece' && endIndex === clause.endIndex) return true;
  if (amount.quantity >= MIN_CELSIUS && tokens[amount.unitMatch?.spellingIndex ?? 0]?.key === 'c') return true;
  const searchEndIndex = Math.min(clause.endIndex, group.endIndex + MAX_EQUIPMENT_OFFSET);
  return (
    isSizeAfterCount(line, group) &&
    !isCountUnit(readUnit(tokens, skipToken(tokens, group.endIndex, ')'), lexicon)?.unit) &&
    hasPhraseBetween(tokens, group.endIndex, searchEndIndex, lexicon.steps.equipmentAndTinWords)
  );
}

/** Returns whether a number without a unit counts food, as opposed to minutes, degrees or a grade. */
function isFoodCount(line: IngredientLine, count: AmountSpan, clause: Clause): boolean {
  const { tokens, lexicon } = line;
  const { endIndex } = count;
  const isInDigits = count.notation === 'digits';
  const skipCountedSize = count.notation === 'words' ? skipSize : skipSizedUnit;
  if (skipCountedSize(line, endIndex) > endIndex) return true;
  // The brackets of "240 g (8) egg whites" stand between the count and its noun.
  if (count.startIndex === line.nameIndex + 1 && isWeightOrVolume(line.mainUnit) && tokens[endIndex]?.key === ')')
    return findCountedNoun(line, endIndex + 1) !== null;
  if (endIndex === clause.endIndex) return followsApproximation(line, count) && (isInDigits || count.quantity >= 1);
  if (tokens[endIndex]?.isAttached || !isCountOf(count, sliceLine(line, endIndex, clause.endIndex))) return false;
  if (readWordSpan(line, endIndex).role === 'size' || findCountedNoun(line, endIndex) !== null) return true;
  // What joins or replaces a count is a count: "2 eggs plus 2 whites". So is the "1 more" after any amount.
  const { additionWords, alternativeWords, conjunctions } = lexicon.measures;
  const links = isInDigits ? [additionWords, alternativeWords, conjunctions] : [additionWords];
  const isLinked = links.some((phrases) => hasPhraseBefore(tokens, count.startIndex, phrases));
  const hasMainUnit = line.mainUnit === null || lexicon.foods.sameFoodWords.has(tokens[endIndex]?.key ?? '');
  if (isLinked && line.hasQuantity && hasMainUnit) return true;
  const nextWords = sliceLine(line, endIndex, Math.min(clause.endIndex, endIndex + MAX_FOOD_OFFSET));
  // A grade such as "55 flour" is never a fraction.
  return isInDigits && listLineFoods(nextWords).some(({ food }) => food.isCountable || count.quantity < 1);
}

/** The count of the line itself is not among the tokens. */
function isSizeAfterCount(line: IngredientLine, group: AmountGroup): boolean {
  const startsName = group.startIndex === skipToken(line.tokens, line.nameIndex, '(');
  return startsName ? line.hasQuantity && line.mainUnit === null : followsCount(line, group);
}

function isPieceSize(line: IngredientLine, group: AmountGroup, amount: MeasureSpan): boolean {
  if (!isWeightOrVolume(amount.unit)) return isMultipack(line, amount);
  // In "200 g (7 oz) cubes of beef" the brackets restate the main amount.
  const restatesMain = isWeightOrVolume(line.mainUnit) && group.startIndex <= line.nameIndex + 1;
  return !restatesMain && (isAttributive(line, group) || isSizeAfterCount(line, group));
}

/** Returns the role of `group`, which is in the name or the note of `line`. */
export function getAmountRole(line: IngredientLine, group: AmountGroup): AmountRole {
  const { tokens, lexicon } = line;
  const { totals, sizePrefixes, sizeSuffixes, additionLinks } = lexicon.ingredients;
  const [amount] = group.amounts;
  const clause = findClause(line, group);
  const isAfter = (phrases: PhraseIndex): boolean =>
    hasPhraseBetween(tokens, clause.startIndex, group.startIndex, phrases);
  const isBefore = (phrases: PhraseIndex): boolean =>
    hasPhraseBetween(tokens, group.endIndex, clause.endIndex, phrases);

  if (isFixed(line, group, clause)) return 'fixed';
  if (isAfter(totals) || isBefore(totals)) return 'equivalent';
  if (!hasUnit(amount) && !isFoodCount(line, amount, clause)) return amount.notation === 'digits' ? 'unknown' : 'fixed';
  // In "je 1 TL Salz und Pfeffer", the prefix refers to the foods.
  const hasSizePrefix = isAfter(sizePrefixes) && (line.hasQuantity || group.startIndex > 1);
  if (hasSizePrefix || isBefore(sizeSuffixes) || (hasUnit(amount) && isPieceSize(line, group, amount))) return 'size';
  if (isAfter(lexicon.measures.alternativeWords)) return 'alternative';
  if (isAfter(lexicon.measures.additionWords) || isAfter(lexicon.measures.conjunctions) || isAfter(additionLinks))
    return 'addition';
  if (line.mainUnit?.kind === 'container') return 'size';
  return line.hasQuantity ? 'equivalent' : 'main';
}
