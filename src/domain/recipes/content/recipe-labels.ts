import type { ImportMark } from '@domain/languages/import-marks';
import type { SharedTextLabels } from '@domain/languages/shared-text-labels';

/** The values that are written under a name into a recipe's notes or into shared text. */
export type LabelKey =
  | 'fullTitle'
  | 'continuedDescription'
  | 'source'
  | 'servings'
  | 'yield'
  | 'prepTime'
  | 'cookTime'
  | 'waitingTime'
  | 'totalTime'
  | 'fullSectionTitle'
  | 'fullIngredient'
  | 'moreIngredients'
  | 'continuedStep'
  | 'moreSteps'
  | 'tags'
  | 'otherText'
  | 'additionalTime'
  | 'author'
  | 'cookingMethod'
  | 'cost'
  | 'diet'
  | 'difficulty'
  | 'equipment'
  | 'keywords'
  | 'nutrition'
  | 'rating'
  | 'video';

/** The words, in the cook's language, that the app itself writes into a recipe, shared text or a file name. */
export interface RecipeLabels extends SharedTextLabels, Readonly<Record<LabelKey, string>> {
  /** The note of an ingredient that may be left out. */
  readonly optional: string;
  readonly wantToCookTag: string;
  /** Follows the title of a duplicate. */
  readonly copySuffix: string;
  readonly importMark: ImportMark;
  /** The start of a backup's file name. */
  readonly backupFileStem: string;
  /** The same for a file of several shared recipes. */
  readonly collectionFileStem: string;
  /** The file name of a recipe whose title is no valid one. */
  readonly recipeFileStem: string;
  readonly formatRecipeReference: (title: string) => string;
  readonly formatPhotoReference: (photoName: string) => string;
  /** Names a recipe that has no title after `ingredientNames`, which may be empty. */
  readonly formatFallbackTitle: (ingredientNames: readonly string[]) => string;
}

/** Returns `text` after its label, or under it if `text` has several lines. */
export function formatLabelledText(label: string, text: string): string {
  return `${label}:${text.includes('\n') ? '\n' : ' '}${text}`;
}

/** Removes from each line of `text` what may be a label of `formatLabelledText`, in any language. */
export function removeLabels(text: string): string {
  return text.replace(/^[^:\d\n]{1,40}:/gm, '');
}
