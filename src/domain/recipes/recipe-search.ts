import { cleanLine } from '@domain/text/clean-text';
import { foldText } from '@domain/text/fold-text';

import type { RecipeContent } from './recipe-content';

export const SORT_ORDERS = ['newest', 'title', 'quickest', 'lastCooked'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const MAX_SEARCH_LENGTH = 200;

/** All conditions combine with AND. */
export interface RecipeQuery {
  /** Results of `parseSearchTerms`. Each must be a substring of the recipe's search text. */
  readonly searchTerms: readonly string[];
  readonly tagId: string | null;
  readonly isFavouritesOnly: boolean;
  readonly sortOrder: SortOrder;
}

export function parseSearchTerms(searchText: string): string[] {
  const terms = cleanLine(foldText(searchText)).split(' ');
  return [...new Set(terms)].filter((term) => term !== '');
}

/** Returns the folded text that search terms are matched against. Line feeds keep a term from spanning two fields. */
export function buildSearchText(recipe: RecipeContent): string {
  const fields = [recipe.title, recipe.description];
  for (const { ingredients } of recipe.ingredientSections) {
    for (const { name, note } of ingredients) fields.push(name, note);
  }
  for (const { steps } of recipe.stepSections) {
    for (const { text } of steps) fields.push(text);
  }
  fields.push(recipe.notes, recipe.source);
  return foldText(fields.filter((field) => field !== null).join('\n'));
}
