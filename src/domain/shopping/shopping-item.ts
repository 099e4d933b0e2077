import type { Language } from '@domain/languages/language';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { RecipeView } from '@domain/recipes/view/recipe-view';

import type { ShoppingAmount } from './shopping-amount';

/** A product with its amounts, in the words of one line. */
export interface ShoppingEntry {
  readonly name: string;
  /** Shown in brackets after the name; empty if there is none. */
  readonly remark: string;
  readonly amounts: readonly ShoppingAmount[];
  /** The language of a typed `name` that would otherwise be read in another. */
  readonly language?: Language;
}

/** A copy of a recipe's line, so that a contribution can be shown and rescaled after its recipe has changed. */
export interface ContributionSource {
  /** Unscaled. */
  readonly ingredient: IngredientContent;
  readonly view: RecipeView;
  /** The index among the products that the line names. */
  readonly productIndex: number;
}

/** What one line adds to a row. `amounts` is empty if a migrated or edited amount replaces it. */
export interface Contribution extends ShoppingEntry {
  /** Stays the same through merges, backups and restores. */
  readonly id: string;
  readonly addedAt: string;
  readonly recipeId: string | null;
  readonly mealId: string | null;
  /** Null for typed, edited and migrated text. */
  readonly source: ContributionSource | null;
}

/** A row of the list. `summarizeItem` derives what it shows. */
export interface ShoppingItem {
  readonly id: string;
  readonly checked: boolean;
  /** The latest `addedAt` of the contributions. */
  readonly addedAt: string;
  readonly checkedAt: string | null;
  /** At least one, oldest first. The first decides the product. */
  readonly contributions: readonly Contribution[];
}

/** Returns a contribution that belongs to no recipe. */
export function createOwnContribution(entry: ShoppingEntry, id: string, addedAt: string): Contribution {
  return { ...entry, id, addedAt, recipeId: null, mealId: null, source: null };
}
