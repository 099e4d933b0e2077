import { findFood } from '@domain/foods/find-food';
import type { FoodMatch, MeasureKind } from '@domain/foods/food';
import { getFoodIndex } from '@domain/foods/food-index';
import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import { isCountUnit, type UnitKey } from '@domain/measures/unit';
import { toLookupKey } from '@domain/text/lookup-key';
import { memoizeRecent } from '@domain/text/memoize-recent';

import { formatNote } from './format-ingredient';
import { createUnparsedIngredient, type IngredientContent } from './ingredient';
import { skipFruitParts } from './word-spans';
import { findAmountGroups } from '../tokens/find-amounts';
import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { getFinalUnit } from '../tokens/unit-text';

/** Brackets that interrupt a name, as in "icing (powdered) sugar". Groups: the text before, the brackets, the rest. */
const INNER_BRACKETS = /^([^()]+) (\([^()]*\)) ([^()\d+]+)$/;

const MEASURE_UNITS: readonly (readonly [MeasureKind, readonly UnitKey[]])[] = [
  ['teaspoon', ['tsp', 'pinch', 'dash', 'knife tip']],
  ['spoon', ['dsp', 'tbsp']],
  ['tin', ['can', 'jar']],
  ['count', ['piece']],
  ['solid', ['stick', 'stalk', 'branch', 'sprig', 'pod', 'clove', 'cube', 'bunch', 'head']],
];

/** Returns the index of the fruit in "(30 ml) juice from 1 lime", or 0 if `line` takes no part from a fruit. */
export function findFruitIndex(line: TokenLine): number {
  const startIndex = line.skipBrackets(0);
  const tokenCount = skipFruitParts(line.slice(startIndex));
  return tokenCount === 0 ? 0 : startIndex + tokenCount;
}

/** Memoised, because scaling, conversion and the shopping list each ask about the same line. */
const findMeasuredFood = memoizeRecent(
  (text: string, language: Language, measureKind: MeasureKind | undefined): FoodMatch | null => {
    const line = createTokenLine(text, language);
    const words = line.listKeys();
    // `findFood` ignores an empty word, so a measure does not become a qualifier.
    for (const { amounts } of findAmountGroups(line)) {
      for (const { unit, startIndex, endIndex } of amounts) {
        if (unit !== null && !isCountUnit(unit)) words.fill('', startIndex, endIndex);
      }
    }
    const fruitIndex = line.lexicon.words.headPosition === 'last' ? findFruitIndex(line) : 0;
    const fruit = fruitIndex > 0 ? findFood([...words].fill('', 0, fruitIndex), language, measureKind) : null;
    if (fruit === null) return findFood(words, language, measureKind);
    // "Juice from 2 limes" counts limes, and "1 tbsp juice from a lime" measures lime juice.
    const partWord = line.getKey(line.indexOf('fruitParts'));
    const part = [fruit.name.singular, fruit.name.plural]
      .map((name) => getFoodIndex(language).get(toLookupKey(name + partWord)))
      .find(Boolean);
    return measureKind === 'count' ? fruit : { ...fruit, ...part };
  },
  (text, language, measureKind) => `${language} ${measureKind} ${text}`,
);

/** Returns the food of `ingredient`, with the qualifiers in its unit, name and note, or null if the catalogue lacks it. */
export function findIngredientFood(ingredient: IngredientContent, language: Language): FoodMatch | null {
  const { quantity, unit, name, note } = ingredient;
  const text = name.replace(INNER_BRACKETS, '$1 $3 $2') + formatNote(note);
  if (unit === null) return findMeasuredFood(text, language, quantity === null ? undefined : 'count');
  const match = getFinalUnit(unit, getLexicon(language));
  const measure = MEASURE_UNITS.find(([, unitKeys]) => match && unitKeys.includes(match.unit.key));
  return findMeasuredFood(`${match?.modifiers ?? ''} ${text}`.trimStart(), language, measure?.[0]);
}

export function findTextFood(text: string, language: Language): FoodMatch | null {
  return findIngredientFood(createUnparsedIngredient(text), language);
}
