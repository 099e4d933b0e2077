import { strToU8, zipSync } from 'fflate/browser';
import compact from 'lodash/compact';
import zip from 'lodash/zip';

import { FORMAT_VERSION } from '@domain/backup/manifest';
import { CARD_COLORS } from '@domain/recipes/card-style';
import { parseIngredientList, parseStepList } from '@domain/recipes/text/parse-lists';

import { DISH_IMAGE_SIZE, drawDish } from './draw-dish';
import { SAMPLE_BAKES } from './sample-bakes';
import { buildSampleList } from './sample-list';
import { SAMPLE_MEALS } from './sample-meals';
import { buildSamplePlan } from './sample-plan';
import type { SampleRecipe } from './sample-recipe';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Meals and bakes alternate, so that the first page of the grid shows both. */
const SAMPLE_RECIPES = compact(zip(SAMPLE_MEALS, SAMPLE_BAKES).flat());

function getRecipeId(index: number): string {
  return `sample-recipe-${String(index).padStart(7, '0')}`;
}

function buildManifestRecipe(sample: SampleRecipe, index: number): object {
  const { color, pattern, dish, ingredients, steps, cookingNote, ...fields } = sample;
  const createdAt = new Date(Date.now() - index * DAY_MS).toISOString();
  return {
    isFavourite: false,
    waitingMinutes: null,
    rating: null,
    earlierVersions: [],
    ...fields,
    id: getRecipeId(index),
    cardColor: CARD_COLORS[color],
    cardPattern: pattern,
    createdAt,
    updatedAt: createdAt,
    lastCookedAt: cookingNote === undefined ? null : createdAt,
    stepLengths: [],
    cookingLog: cookingNote === undefined ? [] : [{ id: 'sample-entry', cookedAt: createdAt, note: cookingNote }],
    coverPhotos: dish === undefined ? [] : [{ fileName: `${index}.jpg`, ...DISH_IMAGE_SIZE }],
    sections: [
      ...parseIngredientList(ingredients).map((section) => ({ ...section, kind: 'ingredient' })),
      ...parseStepList(steps).map((section) => ({
        kind: 'step',
        title: section.title,
        steps: section.steps.map((step) => ({ ...step, photos: [] })),
      })),
    ],
  };
}

/** Returns a full backup that holds the sample recipes. */
export async function buildSampleBackup(): Promise<Blob> {
  const manifest = {
    formatVersion: FORMAT_VERSION,
    kind: 'full',
    exportedAt: new Date().toISOString(),
    recipes: SAMPLE_RECIPES.map(buildManifestRecipe),
    tags: [],
    plannedMeals: buildSamplePlan(new Map(SAMPLE_RECIPES.map(({ title }, index) => [title, getRecipeId(index)]))),
    shoppingItems: buildSampleList(),
  };
  const entries: Record<string, Uint8Array> = { 'manifest.json': strToU8(JSON.stringify(manifest)) };
  for (const [index, { dish }] of SAMPLE_RECIPES.entries()) {
    if (dish !== undefined) entries[`photos/${index}.jpg`] = await drawDish(dish);
  }
  return new Blob([zipSync(entries, { level: 0 })]);
}
