import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import { assertAtMost } from '@domain/errors/limit-assertions';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';

import { type KeyGetter, matchRows } from './match-rows';
import { listIngredients, listSteps, type Recipe, type RecipeVersion } from './recipe';
import type { RecipeContent, StepContent } from './recipe-content';
import { RECIPE_LIMITS } from './recipe-limits';

/** Returns `ingredient` without its id. */
function extractIngredientContent(ingredient: IngredientContent): IngredientContent {
  const { quantity, quantityMax, unit, name, note } = ingredient;
  return { quantity, quantityMax, unit, name, note };
}

/** Returns only the text and numbers of `recipe`. */
export function extractRecipeContent(recipe: RecipeContent): RecipeContent {
  return {
    title: recipe.title,
    description: recipe.description,
    source: recipe.source,
    notes: recipe.notes,
    prepMinutes: recipe.prepMinutes,
    cookMinutes: recipe.cookMinutes,
    waitingMinutes: recipe.waitingMinutes,
    servings: recipe.servings,
    hasServingCount: recipe.hasServingCount,
    yieldText: recipe.yieldText,
    ingredientSections: recipe.ingredientSections.map(({ title, ingredients }) => ({
      title,
      ingredients: ingredients.map(extractIngredientContent),
    })),
    stepSections: recipe.stepSections.map(({ title, steps }) => ({
      title,
      steps: steps.map(({ text, timerSeconds }) => ({ text, timerSeconds })),
    })),
  };
}

/** Returns the earlier versions of `storedRecipe` once `newContent` has replaced its text. */
export function listVersionsAfterEdit(storedRecipe: Recipe, newContent: RecipeContent): readonly RecipeVersion[] {
  const { updatedAt: savedAt, earlierVersions } = storedRecipe;
  const content = extractRecipeContent(storedRecipe);
  if (isEqual(content, extractRecipeContent(newContent))) return earlierVersions;
  return [{ savedAt, content }, ...earlierVersions].slice(0, RECIPE_LIMITS.versionCount);
}

// Each list ends with a constant key, which pairs the remaining rows in order.
const SECTION_KEY_GETTERS: KeyGetter<{ readonly title: string | null }>[] = [({ title }) => title, () => null];
const STEP_KEY_GETTERS: KeyGetter<StepContent>[] = [({ text }) => text, () => null];
const INGREDIENT_KEY_GETTERS: KeyGetter<IngredientContent>[] = [
  (ingredient) => JSON.stringify(extractIngredientContent(ingredient)),
  ({ name }) => name,
  () => null,
];

/**
 * Returns `recipe` with the text of `content`. A matching row or section keeps its id, which timers and drafts refer to.
 * The photos of a step that `content` lacks follow the cover photos. Throws `LimitExceededError` if they do not fit.
 */
export function applyVersion(recipe: Recipe, content: RecipeContent, generateId: IdGenerator): Recipe {
  const versionIngredients = content.ingredientSections.flatMap((section) => section.ingredients);
  const versionSteps = content.stepSections.flatMap((section) => section.steps);
  const ingredientMatches = matchRows(versionIngredients, listIngredients(recipe), INGREDIENT_KEY_GETTERS);
  const stepMatches = matchRows(versionSteps, listSteps(recipe), STEP_KEY_GETTERS);
  const ingredientSectionMatches = matchRows(
    content.ingredientSections,
    recipe.ingredientSections,
    SECTION_KEY_GETTERS,
  );
  const stepSectionMatches = matchRows(content.stepSections, recipe.stepSections, SECTION_KEY_GETTERS);
  const removedSteps = difference(listSteps(recipe), [...stepMatches.values()]);
  const coverPhotos = [...recipe.coverPhotos, ...removedSteps.flatMap((step) => step.photos)];
  assertAtMost('coverPhotos.length', coverPhotos.length, Math.max(RECIPE_LIMITS.photoCount, recipe.coverPhotos.length));

  return {
    ...recipe,
    ...content,
    coverPhotos,
    ingredientSections: content.ingredientSections.map((section) => ({
      id: ingredientSectionMatches.get(section)?.id ?? generateId(),
      title: section.title,
      ingredients: section.ingredients.map((row) => ({ id: generateId(), ...ingredientMatches.get(row), ...row })),
    })),
    stepSections: content.stepSections.map((section) => ({
      id: stepSectionMatches.get(section)?.id ?? generateId(),
      title: section.title,
      steps: section.steps.map((row) => ({ id: generateId(), photos: [], ...stepMatches.get(row), ...row })),
    })),
  };
}
