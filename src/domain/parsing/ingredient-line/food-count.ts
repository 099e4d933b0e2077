import type { WordRange } from '@domain/foods/food';
import { getSingularWord } from '@domain/languages/singular-word';
import type { Term } from '@domain/languages/word-lists';
import { isWeightOrVolume } from '@domain/measures/unit';

import { findCountedNoun, isCountOf } from './counted-noun';
import { followsApproximation, type JoinedFields } from './joined-fields';
import { skipSize, skipSizedUnit } from './sizes';
import { isVerbForm, readWordSpan } from './word-spans';
import { skipApproximationBackward } from '../tokens/find-amounts';
import type { AmountSpan } from '../tokens/read-amount';

const MAX_NAME_TOKEN_COUNT = 24;
const MAX_FOOD_OFFSET = 3;

/** Returns whether `count` opens a clause about the line's own food: "(about 8 thighs)", "2 limes, 1 juiced", "(3)". */
function countsMainFood({ line, hasQuantity, mainUnit }: JoinedFields, count: AmountSpan, clause: WordRange): boolean {
  if (!hasQuantity || skipApproximationBackward(line, count.startIndex) > clause.startIndex) return false;
  const name = line.slice(0, Math.min(clause.startIndex, MAX_NAME_TOKEN_COUNT));
  if (count.endIndex === clause.endIndex) {
    // After prawns or flour, a bare number is a grade.
    const food = isWeightOrVolume(mainUnit) && line.hasAt(count.endIndex, ')') ? name.findFood()?.food : undefined;
    return food?.aisle === 'produce' && food.isCountable;
  }
  if (isVerbForm(readWordSpan(line, count.endIndex))) return mainUnit === null && name.length > 1;
  const noun = getSingularWord(line.getKey(count.endIndex));
  return line.isWord(count.endIndex) && name.listKeys().some((key) => getSingularWord(key) === noun);
}

/** Returns whether a number without a unit counts food, as opposed to minutes, degrees or a grade. */
export function isFoodCount(fields: JoinedFields, count: AmountSpan, clause: WordRange): boolean {
  const { line, nameIndex, hasQuantity, mainUnit } = fields;
  const { startIndex, endIndex } = count;
  const isInDigits = count.notation === 'digits';
  const skipCountedSize = count.notation === 'words' ? skipSize : skipSizedUnit;
  if (skipCountedSize(line, endIndex) > endIndex || (isInDigits && countsMainFood(fields, count, clause))) return true;
  // The brackets of "240 g (8) egg whites" stand between the count and its noun.
  if (startIndex === nameIndex + 1 && isWeightOrVolume(mainUnit) && line.hasAt(endIndex, ')'))
    return findCountedNoun(line, endIndex + 1) !== null;
  // "Zest of 2 limes and juice of 1" and "3 tbsp butter, plus 1 for the pan" leave out the noun.
  const isElliptic = endIndex === clause.endIndex || readWordSpan(line, endIndex).role === 'noteStart';
  const followsLink =
    line.hasBefore(startIndex, 'additionWords') ||
    line.hasBefore(line.skipBack(startIndex, 'fruitPartLinks'), 'fruitParts');
  if (hasQuantity && isInDigits && isElliptic && followsLink) return true;
  if (endIndex === clause.endIndex) return followsApproximation(line, count) && (isInDigits || count.quantity >= 1);
  const rest = line.slice(endIndex, clause.endIndex);
  if (line.isAttached(endIndex) || !isCountOf(count, rest)) return false;
  if (readWordSpan(line, endIndex).role === 'size' || findCountedNoun(line, endIndex) !== null) return true;

  // What joins or replaces a count is a count: "2 eggs plus 2 whites". So is the "1 more" after any amount.
  const links: Term[] = isInDigits ? ['sumLinks', 'alternativeWords'] : ['additionWords'];
  const hasMainUnit =
    mainUnit === null || mainUnit.kind === 'portion' || line.lexicon.foods.sameFoodWords.has(rest.getKey(0));
  if (line.hasBefore(startIndex, ...links) && hasQuantity && hasMainUnit) return true;
  // A grade such as "55 flour" is never a fraction.
  const nextFoods = isInDigits ? rest.slice(0, MAX_FOOD_OFFSET).listFoods() : [];
  return nextFoods.some(({ food }) => food.isCountable || count.quantity < 1);
}
