import { getAisle } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';

import { joinNameAndNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { findIngredientFood } from './ingredient-food';
import { listClauses } from './line-clauses';

/** The result is read as a line of its own, which may add a food in turn. This bound keeps that linear. */
const MAX_CLAUSE_TOKEN_COUNT = 60;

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
  if (!line.includes('additionVerbs')) return '';
  for (const [clauseIndex, clause] of listClauses(line).entries()) {
    // A verb that starts the name describes the product: "mixed beans in chilli sauce".
    const minIndex = clauseIndex === 0 ? 1 : 0;
    const verbIndex = clause.indexOf('additionVerbs', minIndex);
    const linkIndex = clause.indexOf('additionLinks');
    if (verbIndex === -1 || linkIndex < minIndex || clause.length > MAX_CLAUSE_TOKEN_COUNT) continue;
    if (clause.hasAt(verbIndex, 'packingVerbs') && isTinned(ingredient, language)) return '';
    const endIndex = verbIndex > linkIndex ? verbIndex : clause.length;
    const lastLinkIndex = clause.tokens.findLastIndex((_, index) => clause.hasAt(index, 'additionLinks'));
    // "In a spice grinder" names no food.
    return clause.getText(linkIndex + 1, clause.hasBefore(endIndex, 'equipmentWords') ? lastLinkIndex : endIndex);
  }
  return '';
}
