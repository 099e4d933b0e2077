import type { RecipeSummary } from '@domain/recipes/recipe-repository';

import type { FieldLocation, FoldedRecipe, MatchedField } from './recipe-match';
import type { RecipeQuery } from './recipe-query';
import type { IngredientList, SearchContent } from './search-content';
import type { Vocabulary } from './spelling';

/** A method that takes `recipeIds` keeps their order, and ignores those that no longer exist. */
export interface SearchRepository {
  /**
   * Returns the first `limit` candidates, which may be `Infinity`, by rank and then in the sort order. It does not apply
   * `isPossibleDuplicate` or `avoidedFoods`, and takes any mention of an available food for a use of it.
   */
  readonly listCandidateIds: (query: RecipeQuery, limit: number) => Promise<string[]>;
  /** Returns the ids of recipes that share a title, apart from a bracket or a number at its end, or their ingredients. */
  readonly listDuplicateGroups: () => Promise<string[][]>;
  readonly findSummaries: (recipeIds: readonly string[]) => Promise<RecipeSummary[]>;
  readonly findIngredientLists: (recipeIds: readonly string[]) => Promise<IngredientList[]>;
  readonly findContents: (recipeIds: readonly string[]) => Promise<SearchContent[]>;
  readonly findFoldedRecipes: (recipeIds: readonly string[]) => Promise<FoldedRecipe[]>;
  /** Keeps the order of `locations`, and ignores those that no longer exist. */
  readonly findFields: (locations: readonly FieldLocation[]) => Promise<MatchedField[]>;
  readonly findIngredientTexts: (recipeIds: readonly string[]) => Promise<{ id: string; ingredientText: string }[]>;
  /** Returns the words of all titles, section titles and ingredient names. It may also have words that were deleted. */
  readonly readVocabulary: () => Promise<Vocabulary>;
}
