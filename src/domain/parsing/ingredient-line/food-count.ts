import type { WordRange } from '@domain/foods/food';
import { getSingularWord } from '@domain/languages/singular-word';
import { isWeightOrVolume } from '@domain/measures/unit';

import { findCountedNoun, isCountOf } from './counted-noun';
import { followsApproximation, type JoinedFields } from './joined-fields';
import { skipSize, skipSizedUnit } from './sizes';
import { isAdjective, readWordSpan } from './word-spans';
import { skipApproximationBackward } from '../tokens/find-amounts';
import type { AmountSpan } from '../tokens/read-amount';

/** A larger number without a noun is a grade or a weight, as in "flour 405" and "mince 500". */
export const MAX_BARE_COUNT = 36;
const MAX_NAME_TOKEN_COUNT = 24;
const MAX_FOOD_OFFSET = 3;

/** Returns whether `count` opens a clause about the line's own food: "(about 8 thighs)", "(1 red, 1 juiced)", "(3)". */
function countsMainFood({ line, mainUnit }: JoinedFields, count: AmountSpan, clause: WordRange): boolean {
  if (skipApproximationBackward(line, count.startIndex) > clause.startIndex) return false;
  const name = line.slice(0, Math.min(clause.startIndex, MAX_NAME_TOKEN_COUNT));
  if (count.endIndex === clause.endIndex) {
    // After prawns or flour, a bare number is a grade.
    const food = isWeightOrVolume(mainUnit) && line.hasAt(count.endIndex, ')') ? name.findFood()?.food : undefined;
    return food?.aisle === 'produce' && food.isCountable;
  }
  if (isAdjective(line, readWordSpan(line, count.endIndex))) return name.length > 1;
  const noun = getSingularWord(line.getKey(count.endIndex));
  return line.isWord(count.endIndex) && name.listKeys().map(getSingularWord).includes(noun);
}

/** What joins or replaces an amount is one, also without its noun: "plus 1 for the pan", "(or 2)", "and juice of 1". */
function followsLink({ line, mainUnit }: JoinedFields, { notation, startIndex, endIndex }: AmountSpan): boolean {
  if (notation !== 'digits') return line.hasBefore(startIndex, 'additionWords') && line.isWord(endIndex);
  // "Flour 0 or 1" offers another grade.
  if (line.isNumber(startIndex - 2)) return false;
  if (line.hasBefore(startIndex, 'conjunctions')) return !isWeightOrVolume(mainUnit) && line.isWord(endIndex);
  return line.hasBefore(line.skipBack(startIndex, 'fruitPartLinks'), 'additionWords', 'alternativeWords', 'fruitParts');
}

/** Returns whether a number without a unit counts food, as opposed to minutes, degrees or a grade. */
export function isFoodCount(fields: JoinedFields, count: AmountSpan, clause: WordRange): boolean {
  const { line, nameIndex, hasQuantity, mainUnit } = fields;
  const { startIndex, endIndex } = count;
  const isInDigits = count.notation === 'digits';
  const skipCountedSize = count.notation === 'words' ? skipSize : skipSizedUnit;
  if (skipCountedSize(line, endIndex) > endIndex) return true;
  // The brackets of "240 g (8) egg whites" stand between the count and its noun.
  if (startIndex === nameIndex + 1 && isWeightOrVolume(mainUnit) && line.hasAt(endIndex, ')'))
    return findCountedNoun(line, endIndex + 1) !== null;
  const rest = line.slice(endIndex, clause.endIndex);
  if (rest.isAttached(0) || !isCountOf(count, rest)) return false;
  const mayOmitNoun = hasQuantity && count.quantity <= MAX_BARE_COUNT;
  if (mayOmitNoun && (followsLink(fields, count) || (isInDigits && countsMainFood(fields, count, clause)))) return true;
  if (rest.length === 0) return followsApproximation(line, count) && (isInDigits || count.quantity >= 1);
  if (readWordSpan(rest, 0).role === 'size' || findCountedNoun(line, endIndex) !== null) return true;
  // A grade such as "55 flour" is never a fraction.
  const nextFoods = isInDigits ? rest.slice(0, MAX_FOOD_OFFSET).listFoods() : [];
  return nextFoods.some(({ food }) => food.isCountable || count.quantity < 1);
}
