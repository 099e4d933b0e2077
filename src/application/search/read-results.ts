import groupBy from 'lodash/groupBy';

import { buildPantry, listMissingNames } from '@domain/search/available-foods';
import { type FilterFood, listIncludedNames } from '@domain/search/filter-food';
import { createTermMatcher, isTitleMatch, locateMatches, type SearchResult } from '@domain/search/recipe-match';
import { isRankedByMissingFoods, type RecipeQuery } from '@domain/search/recipe-query';
import type { SearchTerm } from '@domain/search/search-terms';
import { foldText } from '@domain/text/fold-text';

import type { SearchDependencies } from './search-dependencies';

function convertFoodToTerm(food: FilterFood): SearchTerm {
  const forms = listIncludedNames(food, food.language);
  return { text: foldText(food.name), forms, phrases: null, isCompleteWord: true, tagIds: [], wholeWordTagIds: [] };
}

/** Returns the summaries of `recipeIds`, each with the reason why it matches `query`. */
export async function readResults(
  { searchRepository, shoppingRepository }: SearchDependencies,
  recipeIds: readonly string[],
  { searchTerms, filters }: RecipeQuery,
): Promise<SearchResult[]> {
  const summaries = await searchRepository.findSummaries(recipeIds);
  if (searchTerms.length === 0 && filters.availableFoods.length === 0) return summaries;

  const pantry = isRankedByMissingFoods(filters)
    ? buildPantry(filters.availableFoods, await shoppingRepository.readProfile())
    : null;
  const terms = pantry === null ? [...searchTerms, ...filters.availableFoods.map(convertFoodToTerm)] : searchTerms;
  const matchers = terms.map(createTermMatcher);
  const captionedIds = summaries
    .filter(({ title }) => {
      const foldedTitle = foldText(title);
      return !matchers.every((matcher) => isTitleMatch(foldedTitle, matcher));
    })
    .map(({ id }) => id);
  const foldedRecipes = await searchRepository.findFoldedRecipes(captionedIds);
  const fields = await searchRepository.findFields(foldedRecipes.flatMap((recipe) => locateMatches(recipe, matchers)));
  const fieldsById = new Map(Object.entries(groupBy(fields, 'recipeId')));

  const ingredientLists = await searchRepository.findIngredientLists(pantry === null ? [] : recipeIds);
  const missingNamesById = new Map(
    ingredientLists.map(({ id, ingredients }) => [id, pantry && listMissingNames(ingredients, pantry)]),
  );
  return summaries.map((summary) => ({
    ...summary,
    match: { terms, fields: fieldsById.get(summary.id) ?? [], missingNames: missingNamesById.get(summary.id) ?? null },
  }));
}
