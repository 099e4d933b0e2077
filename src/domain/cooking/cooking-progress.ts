import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';

const EXPIRY_MS = 2 * MILLISECONDS_PER_DAY;

/** The fields of `CookingProgress` that the cook changes. */
export interface ProgressFields {
  readonly scaleFactor: number;
  /** May hold the id of an ingredient that an edit has deleted. */
  readonly checkedIngredientIds: readonly string[];
  /** Null until cook mode is opened. May be the id of a step that an edit has deleted. */
  readonly stepId: string | null;
}

export interface CookingProgress extends ProgressFields {
  readonly recipeId: string;
  readonly recipeTitle: string;
  readonly updatedAt: string;
}

export const INITIAL_PROGRESS_FIELDS: ProgressFields = { scaleFactor: 1, checkedIngredientIds: [], stepId: null };

export function isProgressEmpty({ scaleFactor, checkedIngredientIds, stepId }: ProgressFields): boolean {
  return scaleFactor === 1 && checkedIngredientIds.length === 0 && stepId === null;
}

export function isProgressExpired(progress: CookingProgress, now: number): boolean {
  return now - Date.parse(progress.updatedAt) >= EXPIRY_MS;
}
