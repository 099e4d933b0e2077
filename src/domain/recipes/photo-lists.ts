import type { Photo } from '@domain/photos/photo';

import type { Recipe, RecipeInput } from './recipe';

/** The cover photos at index 0, then the photos of each step at its number. */
export type PhotoLists<Item = Photo> = readonly (readonly Item[])[];

export function getPhotoLists(recipe: RecipeInput): PhotoLists {
  return [recipe.coverPhotos, ...recipe.stepSections.flatMap(({ steps }) => steps.map(({ photos }) => photos))];
}

/** A list that `photoLists` lacks becomes empty. */
export function setPhotoLists(recipe: Recipe, photoLists: PhotoLists): Recipe {
  let listIndex = 0;
  return {
    ...recipe,
    coverPhotos: photoLists[listIndex] ?? [],
    stepSections: recipe.stepSections.map((section) => ({
      ...section,
      steps: section.steps.map((step) => ({ ...step, photos: photoLists[++listIndex] ?? [] })),
    })),
  };
}
