import { getAisle } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';
import { hasPhraseAt, hasPhraseBefore } from '@domain/text/phrase-index';

import { formatNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { findIngredientFood } from './ingredient-food';
import { createTokenLine, getLineText } from '../tokens/token-line';

const CLAUSE_BOUNDARIES = new Set(',;()');

function isTinned(ingredient: IngredientContent, language: Language): boolean {
  const product = findIngredientFood(ingredient, language);
  return product !== null && getAisle(product) === 'tins';
}

/**
 * Returns the text of the second food that the preparation of `ingredient` uses, or '': the "1 tbsp milk" of
 * "1 egg, beaten with 1 tbsp milk". The verb may also end the clause: "mit 1 EL Milch verquirlt".
 */
export function findAddedIngredientText(ingredient: IngredientContent, language: Language): string {
  const line = createTokenLine(ingredient.name + formatNote(ingredient.note), language);
  const { tokens } = line;
  const { additionLinks, additionVerbs, packingVerbs } = line.lexicon.ingredients;
  let verbIndex = -1;
  let linkIndex = -1;
  let lastLinkIndex = -1;
  for (let index = 0; index <= tokens.length; index++) {
    if (CLAUSE_BOUNDARIES.has(tokens[index]?.key ?? ',')) {
      // A verb that starts the name describes the product: "mixed beans in chilli sauce".
      if (verbIndex > 0 && linkIndex > 0) {
        if (hasPhraseAt(tokens, verbIndex, packingVerbs) && isTinned(ingredient, language)) return '';
        const endIndex = verbIndex > linkIndex ? verbIndex : index;
        // "In a spice grinder" names no food.
        const endsInEquipment = hasPhraseBefore(tokens, endIndex, line.lexicon.steps.equipmentWords);
        return getLineText(line, linkIndex + 1, endsInEquipment ? lastLinkIndex : endIndex);
      }
      [verbIndex, linkIndex] = [-1, -1];
    }
    if (verbIndex <= 0 && hasPhraseAt(tokens, index, additionVerbs)) verbIndex = index;
    if (!hasPhraseAt(tokens, index, additionLinks)) continue;
    if (linkIndex < 0) linkIndex = index;
    lastLinkIndex = index;
  }
  return '';
}
