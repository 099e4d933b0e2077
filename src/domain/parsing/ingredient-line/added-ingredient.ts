import range from 'lodash/range';

import { getAisle } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';

import { joinNameAndNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { findIngredientFood } from './ingredient-food';

function isTinned(ingredient: IngredientContent, language: Language): boolean {
  const product = findIngredientFood(ingredient, language);
  return product !== null && getAisle(product) === 'tins';
}

/**
 * Returns the text of the second food that the preparation of `ingredient` uses, or '': the "1 tbsp milk" of
 * "1 egg, beaten with 1 tbsp milk". The verb may also end the clause: "mit 1 EL Milch verquirlt".
 */
export function findAddedIngredientText(ingredient: IngredientContent, language: Language): string {
  const line = joinNameAndNote(ingredient, language);
  for (let startIndex = 0, endIndex = 0; endIndex <= line.length; endIndex++) {
    if (endIndex < line.length && !line.hasAt(endIndex, ',;()')) continue;
    // A verb that starts the name describes the product: "mixed beans in chilli sauce".
    const verbIndex = line.indexOf('additionVerbs', Math.max(startIndex, 1), endIndex);
    const linkIndex = line.indexOf('additionLinks', startIndex, endIndex);
    startIndex = endIndex;
    if (verbIndex === -1 || linkIndex < 1) continue;
    if (line.hasAt(verbIndex, 'packingVerbs') && isTinned(ingredient, language)) return '';
    const foodEndIndex = verbIndex > linkIndex ? verbIndex : endIndex;
    const lastLinkIndex = range(linkIndex, endIndex).findLast((index) => line.hasAt(index, 'additionLinks'));
    // "In a spice grinder" names no food.
    return line.getText(linkIndex + 1, line.hasBefore(foodEndIndex, 'equipmentWords') ? lastLinkIndex : foodEndIndex);
  }
  return '';
}
