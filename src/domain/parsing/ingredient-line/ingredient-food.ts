import { findFood } from '@domain/foods/find-food';
import type { FoodMatch, MeasureKind } from '@domain/foods/food';
import type { Language } from '@domain/languages/language';
import { isCountUnit, type UnitKey } from '@domain/measures/unit';
import { memoizeRecent } from '@domain/text/memoize-recent';

import { findAmountGroups } from '../tokens/find-amounts';
import { readUnit } from '../tokens/read-unit';
import { createTokenLine } from '../tokens/token-line';
import { formatNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';

/** Brackets that interrupt a name, as in "icing (powdered) sugar". Groups: the text before, the brackets, the rest. */
const INNER_BRACKETS = /^([^()]+) (\([^()]*\)) ([^()\d+]+)$/;

const MEASURE_KINDS: Readonly<Partial<Record<UnitKey, MeasureKind>>> = {
  tsp: 'teaspoon',
  dsp: 'spoon',
  tbsp: 'spoon',
  pinch: 'teaspoon',
  dash: 'teaspoon',
  'knife tip': 'teaspoon',
  can: 'tin',
  jar: 'tin',
  piece: 'count',
  stick: 'solid',
  stalk: 'solid',
  branch: 'solid',
  sprig: 'solid',
  pod: 'solid',
  clove: 'solid',
  cube: 'solid',
};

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
    return findFood(words, language, measureKind);
  },
  (text, language, measureKind) => `${language} ${measureKind} ${text}`,
);

/** Returns the food of `ingredient`, with the qualifiers in its unit, name and note, or null if the catalogue lacks it. */
export function findIngredientFood(
  { quantity, unit, name, note }: IngredientContent,
  language: Language,
): FoodMatch | null {
  const text = name.replace(INNER_BRACKETS, '$1 $3 $2') + formatNote(note);
  if (unit === null) return findMeasuredFood(text, language, quantity === null ? undefined : 'count');
  const unitLine = createTokenLine(unit, language);
  const unitMatch = readUnit(unitLine, 0);
  const modifiers = unit.slice(0, unitLine.tokens[unitMatch?.spellingIndex ?? 0]?.start);
  return findMeasuredFood(modifiers + text, language, unitMatch ? MEASURE_KINDS[unitMatch.unit.key] : undefined);
}
