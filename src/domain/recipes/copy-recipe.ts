import type { IdGenerator } from '@domain/ids/id-generator';
import type { Photo } from '@domain/photos/photo';

import { EMPTY_COOKING_HISTORY } from './cooking-log';
import type { Recipe } from './recipe';
import { createIdentity } from './recipe-identity';
import { appendTitleSuffix } from './recipe-title';

interface CopyOptions {
  /** The copy of each photo, by the id of the original. A photo without an entry is left out. */
  readonly photoCopies: ReadonlyMap<string, Photo>;
  readonly generateId: IdGenerator;
  readonly titleSuffix: string;
  readonly timestamp: string;
}

/** Returns a duplicate of `recipe` that shares no id and no photo file with it. */
export function copyRecipe(recipe: Recipe, { photoCopies, generateId, titleSuffix, timestamp }: CopyOptions): Recipe {
  const getCopies = (photos: readonly Photo[]): Photo[] => photos.flatMap((photo) => photoCopies.get(photo.id) ?? []);

  return {
    ...recipe,
    ...createIdentity(generateId),
    id: generateId(),
    title: appendTitleSuffix(recipe.title, titleSuffix),
    isFavourite: false,
    rating: null,
    changeCounts: {},
    createdAt: timestamp,
    updatedAt: timestamp,
    ...EMPTY_COOKING_HISTORY,
    earlierVersions: [],
    coverPhotos: getCopies(recipe.coverPhotos),
    ingredientSections: recipe.ingredientSections.map((section) => ({
      ...section,
      id: generateId(),
      ingredients: section.ingredients.map((ingredient) => ({ ...ingredient, id: generateId() })),
    })),
    stepSections: recipe.stepSections.map((section) => ({
      ...section,
      id: generateId(),
      steps: section.steps.map((step) => ({ ...step, id: generateId(), photos: getCopies(step.photos) })),
    })),
  };
}
