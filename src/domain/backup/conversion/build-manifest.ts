import { EMPTY_COOKING_HISTORY } from '@domain/recipes/cooking-log';

import type { ManifestHeader, ManifestPhoto, ManifestRecipe, SerializedRecipe } from '../manifest';
import type { NotebookSnapshot } from '../notebook-repository';

function updateRecord(json: string, getChanges: (record: ManifestRecipe) => Partial<ManifestRecipe>): string {
  const record = JSON.parse(json) as ManifestRecipe;
  return JSON.stringify({ ...record, ...getChanges(record) });
}

/** Returns the JSON of `recipe` with only the photos of `digestsByFileName`, and with those digests. */
export function applyPhotoDigests(recipe: SerializedRecipe, digestsByFileName: ReadonlyMap<string, string>): string {
  if (recipe.photos.every(({ fileName, sha256 }) => digestsByFileName.get(fileName) === sha256)) return recipe.json;

  const updatePhotos = (photos: readonly ManifestPhoto[]): ManifestPhoto[] =>
    photos.flatMap((photo) => {
      const sha256 = digestsByFileName.get(photo.fileName);
      return sha256 === undefined ? [] : { ...photo, sha256 };
    });

  return updateRecord(recipe.json, ({ coverPhotos, sections }) => ({
    coverPhotos: updatePhotos(coverPhotos),
    sections: sections.map((section) =>
      section.kind === 'step'
        ? { ...section, steps: section.steps.map((step) => ({ ...step, photos: updatePhotos(step.photos) })) }
        : section,
    ),
  }));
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
export function removePersonalFields(recipe: SerializedRecipe): SerializedRecipe {
  const json = updateRecord(recipe.json, () => ({
    ...EMPTY_COOKING_HISTORY,
    isFavourite: false,
    rating: null,
    changeCounts: {},
    stepLengths: [],
    earlierVersions: [],
  }));
  return { ...recipe, json };
}
