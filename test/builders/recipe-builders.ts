import { randomFillSync } from 'node:crypto';

import { createIdGenerator } from '@domain/ids/id-generator';
import type { Ingredient } from '@domain/parsing/ingredient-line/ingredient';
import { DEFAULT_CARD_STYLE } from '@domain/recipes/card-style';
import type { IngredientSection, Recipe, Step, StepSection } from '@domain/recipes/recipe';
import { createIdentity } from '@domain/recipes/recipe-identity';

export const generateId = createIdGenerator((byteCount) => randomFillSync(new Uint8Array(byteCount)));

export function buildIngredient(fields: Partial<Ingredient> = {}): Ingredient {
  return { id: generateId(), quantity: null, quantityMax: null, unit: null, name: 'salt', note: null, ...fields };
}

export function buildStep(fields: Partial<Step> = {}): Step {
  return { id: generateId(), text: 'Stir.', timerSeconds: null, photos: [], ...fields };
}

export function buildIngredientSection(
  ingredients: readonly Ingredient[],
  title: string | null = null,
): IngredientSection {
  return { id: generateId(), title, ingredients };
}

export function buildStepSection(steps: readonly Step[], title: string | null = null): StepSection {
  return { id: generateId(), title, steps };
}

/** `ingredients` and `steps` are shorthand for one untitled section. */
export type RecipeFields = Partial<Recipe> & { ingredients?: Partial<Ingredient>[]; steps?: Partial<Step>[] };

export function buildRecipe({ ingredients, steps, ...fields }: RecipeFields = {}): Recipe {
  return {
    id: generateId(),
    title: 'Tomato Soup',
    description: null,
    source: null,
    notes: null,
    prepMinutes: null,
    cookMinutes: null,
    waitingMinutes: null,
    rating: null,
    ...createIdentity(generateId),
    earlierVersions: [],
    cookingLog: [],
    stepLengths: [],
    changeCounts: {},
    servings: 4,
    hasServingCount: true,
    yieldText: null,
    isFavourite: false,
    ...DEFAULT_CARD_STYLE,
    createdAt: '2027-01-02T10:00:00.000Z',
    updatedAt: '2027-01-02T10:00:00.000Z',
    lastCookedAt: null,
    tagIds: [],
    coverPhotos: [],
    ingredientSections: ingredients ? [buildIngredientSection(ingredients.map(buildIngredient))] : [],
    stepSections: steps ? [buildStepSection(steps.map(buildStep))] : [],
    ...fields,
  };
}
