import type { Photo } from '@domain/photos/photo';
import { EMPTY_COOKING_HISTORY } from '@domain/recipes/cooking-log';
import type { Recipe } from '@domain/recipes/recipe';
import type { Tag } from '@domain/tags/tag';

import type { ManifestHeader, ManifestPhoto, WrittenRecipe } from '../manifest';
import type { NotebookSnapshot } from '../notebook-repository';

export function indexTagNames(tags: readonly Tag[]): Map<string, string> {
  return new Map(tags.map(({ id, name }) => [id, name]));
}

/** Returns the manifest record of `recipe`. With `digestsByFileName`, it has only those photos, with those digests. */
export function buildManifestRecipe(
  recipe: Recipe,
  tagNamesById: ReadonlyMap<string, string>,
  digestsByFileName?: ReadonlyMap<string, string>,
): WrittenRecipe {
  const { tagIds, coverPhotos, ingredientSections, stepSections, ...fields } = recipe;
  const buildPhotos = (photos: readonly Photo[]): ManifestPhoto[] =>
    photos.flatMap(({ fileName, width, height, crc32, sha256: storedSha256 }) => {
      const sha256 = digestsByFileName === undefined ? storedSha256 : digestsByFileName.get(fileName);
      return sha256 === undefined ? [] : { fileName, width, height, crc32, sha256 };
    });

  return {
    ...fields,
    tags: tagIds.flatMap((tagId) => tagNamesById.get(tagId) ?? []),
    coverPhotos: buildPhotos(coverPhotos),
    sections: [
      ...ingredientSections.map(({ title, ingredients }) => ({
        kind: 'ingredient',
        title,
        ingredients: ingredients.map(({ quantity, quantityMax, unit, name, note }) => ({
          quantity: quantity ?? undefined,
          quantityMax: quantityMax ?? undefined,
          unit: unit ?? undefined,
          name,
          note: note ?? undefined,
        })),
      })),
      ...stepSections.map(({ title, steps }) => ({
        kind: 'step',
        title,
        steps: steps.map(({ text, timerSeconds, photos }) => ({
          text,
          timerSeconds: timerSeconds ?? undefined,
          photos: buildPhotos(photos),
        })),
      })),
    ],
  };
}

export function buildBackupHeader(
  { tags, shoppingItems, shoppingProfile, plannedMeals, deletions, deletedEntryIds }: NotebookSnapshot,
  hiddenTagNames: readonly string[],
  exportedAt: string,
): ManifestHeader {
  return {
    kind: 'full',
    exportedAt,
    tags: tags.map(({ name, builtIn }) => ({ name, builtIn, isHidden: builtIn && hiddenTagNames.includes(name) })),
    shoppingItems: shoppingItems.map(({ id, ...fields }) => fields),
    shoppingProfile,
    plannedMeals,
    deletions,
    deletedEntryIds,
  };
}

/** Returns `recipe` without the fields that describe its owner's use of it. */
export function removePersonalFields(recipe: Recipe): Recipe {
  return {
    ...recipe,
    ...EMPTY_COOKING_HISTORY,
    isFavourite: false,
    rating: null,
    changeCounts: {},
    stepLengths: [],
    earlierVersions: [],
  };
}
