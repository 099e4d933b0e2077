import type { CardColorName, CardPattern } from '@domain/recipes/card-style';

import type { Dish } from './draw-dish';

export interface SampleRecipe {
  readonly title: string;
  readonly description?: string;
  readonly notes?: string;
  readonly cookingNote?: string;
  readonly rating?: number;
  readonly prepMinutes: number;
  readonly cookMinutes?: number;
  readonly waitingMinutes?: number;
  readonly servings: number;
  readonly isFavourite?: boolean;
  readonly tags: readonly string[];
  readonly color: CardColorName;
  readonly pattern: CardPattern;
  /** The cover picture. */
  readonly dish?: Dish;
  /** One a line, as for "Paste a list". */
  readonly ingredients: string;
  readonly steps: string;
}
