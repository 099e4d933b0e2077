import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import type { Tag } from '@domain/tags/tag';

import type { ManifestHeader, ManifestPhoto, ManifestRecipe } from './manifest';
import type { NotebookSnapshot } from './notebook-repository';

export function indexTagNames(tags: readonly Tag[]): Map<string, string> {
  return new Map(tags.map(({ id, name }) => [id, name]));
}

/** Returns the manifest record of `recipe`, without `omittedPhotos`. */
export function buildManifestRecipe(
  recipe: Recipe,
  tagNamesById: ReadonlyMap<string, string>,
  omittedPhotos: readonly Photo[] = [],
): ManifestRecipe {
  const { tagIds, coverPhotos, ingredientSections, stepSections, ...fields } = recipe;
  const buildPhotos = (photos: readonly Photo[]): ManifestPhoto[] =>
    photos
      .filter((photo) => !omittedPhotos.includes(photo))
      .map(({ fileName, width, height }) => ({ fileName, width, height }));

  return {
    ...fields,
    tags: tagIds.flatMap((tagId) => tagNamesById.get(tagId) ?? []),
    coverPhotos: buildPhotos(coverPhotos),
    sections: [
      ...ingredientSections.map(({ title, ingredients }) => ({
        kind: 'ingredient' as const,
        title,
        ingredients: ingredients.map(({ quantity, quantityMax, unit, name, note }) => ({
          quantity,
          quantityMax,
          unit,
          name,
          note,
        })),
      })),
      ...stepSections.map(({ title, steps }) => ({
        kind: 'step' as const,
        title,
        steps: steps.map(({ text, timerSeconds, photos }) => ({ text, timerSeconds, photos: buildPhotos(photos) })),
      })),
    ],
  };
}

export function buildBackupHeader(
  { tags, shoppingItems }: NotebookSnapshot,
  hiddenTagNames: readonly string[],
  exportedAt: string,
): ManifestHeader {
  return {
    kind: 'full',
    exportedAt,
    tags: tags.map(({ name, builtIn }) => ({ name, builtIn, isHidden: builtIn && hiddenTagNames.includes(name) })),
    shoppingItems: shoppingItems.map(({ id, normalizedName, ...fields }) => fields),
  };
}

/** Returns `recipe` without the fields that describe its owner's use of it. */
export function removePersonalFields(recipe: Recipe): Recipe {
  return { ...recipe, isFavourite: false, lastCookedAt: null };
}
