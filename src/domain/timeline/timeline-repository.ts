import type { CustomStepLength } from '@domain/recipes/custom-step-lengths';
import type { Recipe } from '@domain/recipes/recipe';

import type { TimelineSession } from './timeline-session';

/** Calls take effect in the order in which they are made. */
export interface TimelineRepository {
  /** The session has no dishes if none is stored, or if all its recipes have been deleted. */
  readonly readSession: () => Promise<TimelineSession>;
  /** Replaces the stored session. Ignores a dish whose recipe has been deleted. */
  readonly saveSession: (session: TimelineSession) => Promise<void>;
  /** Stores what `getLengths` returns for the stored recipe, in one transaction. Ignores an unknown `recipeId`. */
  readonly updateStepLengths: (
    recipeId: string,
    getLengths: (recipe: Recipe) => readonly CustomStepLength[],
  ) => Promise<void>;
}
