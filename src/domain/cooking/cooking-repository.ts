import type { CookingProgress } from './cooking-progress';

/** Calls take effect in the order in which they are made. */
export interface CookingRepository {
  /** Returns the progress of each recipe in the order started. */
  readonly listProgress: () => Promise<CookingProgress[]>;
  /** Inserts or updates `progress`. Rejects if its recipe does not exist. */
  readonly saveProgress: (progress: CookingProgress) => Promise<void>;
  readonly deleteProgress: (recipeId: string) => Promise<void>;
}
