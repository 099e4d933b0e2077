import type { WordRange } from '@domain/foods/food';
import type { Term } from '@domain/languages/word-lists';
import { getTimeUnits } from '@domain/languages/word-values';
import { isWeightOrVolume, type Unit } from '@domain/measures/unit';
import { matchPhrase } from '@domain/text/phrase-index';

import { type AmountGroup, skipApproximationBackward } from '../tokens/find-amounts';
import { type AmountSpan, hasUnit, type MeasureSpan } from '../tokens/read-amount';
import { readCountUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';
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
export interface JoinedFields {
  readonly line: TokenLine;
  /** The index of the name's first token. */
  readonly nameIndex: number;
  readonly hasQuantity: boolean;
  readonly mainUnit: Unit | null;
}

const MAX_CLAUSE_TOKEN_COUNT = 12;
/** From this quantity on, "C" means degrees Celsius and not cups. */
const MIN_CELSIUS = 20;
/** Allows for the adjectives of "2 litre shallow baking dish". */
const MAX_EQUIPMENT_OFFSET = 4;
const MAX_FOOD_OFFSET = 3;

/** Returns the tokens around `group`, as far as the nearest bracket or separator. */
export function findClause(line: TokenLine, group: AmountGroup): WordRange {
  const isInClause = (index: number): boolean =>
    line.getKey(index) !== '' && !line.hasAt(index, line.isAttached(index) ? '()[];,' : '()[];,-');
  let { startIndex, endIndex } = group;
  while (isInClause(startIndex - 1) && group.startIndex - startIndex < MAX_CLAUSE_TOKEN_COUNT) startIndex--;
  while (isInClause(endIndex) && endIndex - group.endIndex < MAX_CLAUSE_TOKEN_COUNT) endIndex++;
  return { startIndex, endIndex };
}

export function followsApproximation(line: TokenLine, { startIndex }: AmountSpan): boolean {
  return skipApproximationBackward(line, startIndex) < startIndex;
}

/** The count of the line itself is not among the tokens. */
function isSizeAfterCount({ line, nameIndex, hasQuantity, mainUnit }: JoinedFields, group: AmountGroup): boolean {
  const startsName = group.startIndex === line.skip(nameIndex, '(');
  return startsName ? hasQuantity && mainUnit === null : followsCount(line, group);
}

function isFixed(fields: JoinedFields, group: AmountGroup, clause: WordRange): boolean {
  const { line } = fields;
  const [amount] = group.amounts;
  const { endIndex, unit, notation } = amount;
  if (notation === 'foreignWords' || startsProductName(line, amount)) return true;
  if (findLengthEndIndex(line, amount) !== null) return fields.hasQuantity || !isAmountByLength(line, amount);
  if (notation === 'article' && !(isWeightOrVolume(unit) && followsApproximation(line, amount))) return true;
  // The fraction of "2 half chickens" is the size of each.
  const isPieceFraction = notation === 'words' && amount.quantity < 1 && !isWeightOrVolume(unit);
  if (isPieceFraction && isSizeAfterCount(fields, group)) return true;
  if (!hasUnit(amount)) {
    const isTime = matchPhrase(line.tokens, endIndex, getTimeUnits()) !== null;
    return isTime || /^[%°]/.test(line.getKey(endIndex)) || line.isJoiningHyphen(endIndex);
  }
  // "In one piece" is a manner of speaking.
  if (notation === 'words' && amount.unit.key === 'piece' && endIndex === clause.endIndex) return true;
  if (amount.quantity >= MIN_CELSIUS && line.getKey(amount.unitMatch.spellingIndex) === 'c') return true;
  const searchEndIndex = Math.min(clause.endIndex, group.endIndex + MAX_EQUIPMENT_OFFSET);
  const isEquipment = line.includes('equipmentAndTinWords', group.endIndex, searchEndIndex);
  return isEquipment && isSizeAfterCount(fields, group) && readCountUnit(line, line.skip(group.endIndex, ')')) === null;
}

/** Returns whether a number without a unit counts food, as opposed to minutes, degrees or a grade. */
function isFoodCount(
  { line, nameIndex, hasQuantity, mainUnit }: JoinedFields,
  count: AmountSpan,
  clause: WordRange,
): boolean {
  const { startIndex, endIndex } = count;
  const isInDigits = count.notation === 'digits';
  const skipCountedSize = count.notation === 'words' ? skipSize : skipSizedUnit;
  if (skipCountedSize(line, endIndex) > endIndex) return true;
  // The brackets of "240 g (8) egg whites" stand between the count and its noun.
  if (startIndex === nameIndex + 1 && isWeightOrVolume(mainUnit) && line.hasAt(endIndex, ')'))
    return findCountedNoun(line, endIndex + 1) !== null;
  if (endIndex === clause.endIndex) return followsApproximation(line, count) && (isInDigits || count.quantity >= 1);
  const rest = line.slice(endIndex, clause.endIndex);
  if (line.isAttached(endIndex) || !isCountOf(count, rest)) return false;
  if (readWordSpan(line, endIndex).role === 'size' || findCountedNoun(line, endIndex) !== null) return true;

  // What joins or replaces a count is a count: "2 eggs plus 2 whites". So is the "1 more" after any amount.
  const links: Term[] = isInDigits ? ['sumLinks', 'alternativeWords'] : ['additionWords'];
  const hasMainUnit = mainUnit === null || line.lexicon.foods.sameFoodWords.has(rest.getKey(0));
  if (line.hasBefore(startIndex, ...links) && hasQuantity && hasMainUnit) return true;
  // A grade such as "55 flour" is never a fraction.
  const nextFoods = isInDigits ? rest.slice(0, MAX_FOOD_OFFSET).listFoods() : [];
  return nextFoods.some(({ food }) => food.isCountable || count.quantity < 1);
}

function isPieceSize(fields: JoinedFields, group: AmountGroup, amount: MeasureSpan): boolean {
  if (!isWeightOrVolume(amount.unit)) return isMultipack(fields.line, amount);
  // In "200 g (7 oz) cubes of beef" the brackets restate the main amount.
  const restatesMain = isWeightOrVolume(fields.mainUnit) && group.startIndex <= fields.nameIndex + 1;
  return !restatesMain && (isAttributive(fields.line, group) || isSizeAfterCount(fields, group));
}

/** Returns the role of `group`, which is in the name or the note of `fields`. */
export function getAmountRole(fields: JoinedFields, group: AmountGroup): AmountRole {
  const { line, hasQuantity, mainUnit } = fields;
  const [amount] = group.amounts;
  const clause = findClause(line, group);
  const isAfter = (term: Term): boolean => line.includes(term, clause.startIndex, group.startIndex);
  const isBefore = (term: Term): boolean => line.includes(term, group.endIndex, clause.endIndex);

  if (isFixed(fields, group, clause)) return 'fixed';
  if (isAfter('totals') || isBefore('totals')) return 'equivalent';
  if (!hasUnit(amount) && !isFoodCount(fields, amount, clause))
    return amount.notation === 'digits' ? 'unknown' : 'fixed';
  // In "je 1 TL Salz und Pfeffer", the prefix refers to the foods.
  const hasSizePrefix = isAfter('sizePrefixes') && (hasQuantity || group.startIndex > 1);
  if (hasSizePrefix || isBefore('sizeSuffixes') || (hasUnit(amount) && isPieceSize(fields, group, amount)))
    return 'size';
  if (isAfter('alternativeWords')) return 'alternative';
  if (isAfter('sumLinks') || isAfter('additionLinks')) return 'addition';
  if (mainUnit?.kind === 'container') return 'size';
  return hasQuantity ? 'equivalent' : 'main';
}
