import sumBy from 'lodash/sumBy';

import type { PortableRecipe } from './manifest';

export interface RowCounts {
  readonly ingredientCount: number;
  readonly stepCount: number;
}

export function countRecipeRows({ sections }: PortableRecipe): RowCounts {
  return {
    ingredientCount: sumBy(sections, (section) => (section.kind === 'ingredient' ? section.ingredients.length : 0)),
    stepCount: sumBy(sections, (section) => (section.kind === 'step' ? section.steps.length : 0)),
  };
}
