import type { IdGenerator } from '@domain/ids/id-generator';
import type { Photo } from '@domain/photos/photo';

import type { Recipe } from './recipe';
import { appendTitleSuffix } from './recipe-title';

interface CopyOptions {
  /** The copy of each photo, by the id of the original. A photo without an entry is left out. */
  readonly photoCopies: ReadonlyMap<string, Photo>;
  readonly generateId: IdGenerator;
  readonly timestamp: string;
}

/** Returns a duplicate of `recipe` that shares no id and no photo file with it. */
export function copyRecipe(recipe: Recipe, { photoCopies, generateId, timestamp }: CopyOptions): Recipe {
  const getCopies = (photos: readonly Photo[]): Photo[] => photos.flatMap((photo) => photoCopies.get(photo.id) ?? []);

  return {
    ...recipe,
    id: generateId(),
    title: appendTitleSuffix(recipe.title, ' (copy)'),
    isFavourite: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastCookedAt: null,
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
