import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { StepContent } from '@domain/recipes/recipe-content';

import type { LabelKey } from './recipe-labels';

/** A line that its source marks as a section heading. */
export interface HeadingLine {
  readonly heading: string;
}

/** A value that has no field in a recipe, such as nutrition or difficulty. It goes to the notes. */
export interface ExtraField {
  /** Null if `text` holds its own label. */
  readonly label: LabelKey | null;
  readonly text: string;
}

/**
 * A recipe as another app or a web page holds it: free text of any length, with any field missing.
 * A string line may still turn out to be a heading ("Sauce:"), or carry a bullet or a number.
 */
export interface RawRecipe {
  readonly title?: string;
  readonly description?: string;
  readonly source?: string;
  readonly notes?: string;
  readonly yieldText?: string;
  /** Times are free text, such as "1 1/2 hr", "55", "PT20M" or "1 week". */
  readonly prepTime?: string;
  readonly cookTime?: string;
  readonly waitingTime?: string;
  readonly totalTime?: string;
  readonly ingredientLines?: readonly (string | HeadingLine | IngredientContent)[];
  readonly stepLines?: readonly (string | HeadingLine | StepContent)[];
  readonly extraFields?: readonly ExtraField[];
}
