import type { CardStyle } from './card-style';
import type { Recipe } from './recipe';
import type { RecipeQuery } from './recipe-search';

/** What a card in the grid shows. */
export interface RecipeSummary extends CardStyle {
  readonly id: string;
  readonly title: string;
  readonly totalMinutes: number | null;
  readonly isFavourite: boolean;
  readonly coverFileName: string | null;
}

export interface PageRange {
  readonly offset: number;
  readonly limit: number;
}

/** The fields that change outside the editor. */
export type RecipePatch = Partial<Pick<Recipe, 'isFavourite' | 'cardColor' | 'cardPattern' | 'lastCookedAt'>>;

export interface RecipeRepository {
  readonly findRecipe: (recipeId: string) => Promise<Recipe | null>;
  /** Returns one page of matches. Recipes whose title holds every search term come first. */
  readonly listSummaries: (query: RecipeQuery, page: PageRange) => Promise<RecipeSummary[]>;
  /** Inserts or replaces `recipe` and deletes its draft, in one transaction. Unknown ids in `tagIds` are ignored. */
  readonly saveRecipe: (recipe: Recipe) => Promise<void>;
  readonly patchRecipe: (recipeId: string, patch: RecipePatch) => Promise<void>;
  /** Also deletes the recipe's timers, cooking progress and links from shopping items, but not its photo files. */
  readonly deleteRecipe: (recipeId: string) => Promise<void>;
  /** Returns those of `fileNames` that no recipe refers to. */
  readonly findUnreferencedFileNames: (fileNames: readonly string[]) => Promise<string[]>;
}
