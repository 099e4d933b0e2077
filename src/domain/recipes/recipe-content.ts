import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';

export interface StepContent {
  readonly text: string;
  readonly timerSeconds: number | null;
}

export interface IngredientSectionContent {
  readonly title: string | null;
  readonly ingredients: readonly IngredientContent[];
}

export interface StepSectionContent {
  readonly title: string | null;
  readonly steps: readonly StepContent[];
}

/** The text and numbers of a recipe, without ids, photos, tags or card style. */
export interface RecipeContent {
  readonly title: string;
  readonly description: string | null;
  readonly source: string | null;
  readonly notes: string | null;
  readonly prepMinutes: number | null;
  readonly cookMinutes: number | null;
  /** Time beyond prep and cook, such as rising or chilling. It may be days, and is not part of the total time. */
  readonly waitingMinutes: number | null;
  /** 1 when `hasServingCount` is false. */
  readonly servings: number;
  /** False when the recipe does not say how many it serves. It is then scaled by multiples only. */
  readonly hasServingCount: boolean;
  /** The yield as written, such as "Serves 4-6" or "900 g loaf", where it says more than `servings`. */
  readonly yieldText: string | null;
  readonly ingredientSections: readonly IngredientSectionContent[];
  readonly stepSections: readonly StepSectionContent[];
}

export type RecipeYield = Pick<RecipeContent, 'servings' | 'hasServingCount' | 'yieldText'>;

/** `servingCount` is null for a recipe that does not say how many it serves. */
export function createServingFields(servingCount: number | null): Omit<RecipeYield, 'yieldText'> {
  return { servings: servingCount ?? 1, hasServingCount: servingCount !== null };
}
