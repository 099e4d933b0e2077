import { buildRecipe, type RecipeFields } from '@test/builders/recipe-builders';

import { listStepPlans } from '../../step-plans';

export function listPlans(texts: string[], fields: RecipeFields = {}) {
  return listStepPlans(buildRecipe({ steps: texts.map((text) => ({ text })), ...fields }));
}

export function listMinutes(texts: string[], fields?: RecipeFields) {
  return listPlans(texts, fields).map(({ minutes }) => minutes);
}
