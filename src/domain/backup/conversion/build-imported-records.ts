import uniq from 'lodash/uniq';

import type { IdGenerator } from '@domain/ids/id-generator';
import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { BUILT_IN_TAG_KEYS, getTagKey, type Tag } from '@domain/tags/tag';

import type { ManifestShoppingItem, ManifestTag, PhotoReference, PortableRecipe } from '../manifest';

interface RecipeOptions {
  /** The stored photo of each reference. A reference without an entry is left out. */
  readonly storedPhotos: ReadonlyMap<PhotoReference, Photo>;
  readonly tagIds: readonly string[];
  readonly generateId: IdGenerator;
}

/** Returns a tag for each distinct spelling in `names`: the one of `storedTags` with its key, or a new custom tag. */
export function buildImportedTags(
  names: readonly string[],
  storedTags: readonly Tag[],
  generateId: IdGenerator,
): Map<string, Tag> {
  const tagsByKey = new Map(storedTags.map((tag) => [getTagKey(tag.name), tag]));
  return new Map(
    uniq(names).map((name) => [name, tagsByKey.get(getTagKey(name)) ?? { id: generateId(), name, builtIn: false }]),
  );
}

/** Returns `recipe` with fresh ids. */
export function buildImportedRecipe(recipe: PortableRecipe, options: RecipeOptions): Recipe {
  const { storedPhotos, tagIds, generateId } = options;
  const { tags, coverPhotos, sections, ...fields } = recipe;
  const getPhotos = (references: readonly PhotoReference[]): Photo[] =>
    references.flatMap((reference) => storedPhotos.get(reference) ?? []);

  return {
    ...fields,
    id: generateId(),
    tagIds,
    coverPhotos: getPhotos(coverPhotos),
    ingredientSections: sections
      .filter((section) => section.kind === 'ingredient')
      .map(({ title, ingredients }) => ({
        id: generateId(),
        title,
        ingredients: ingredients.map(({ quantity, quantityMax, unit, name, note }) => ({
          id: generateId(),
          quantity,
          quantityMax,
          unit,
          name,
          note,
        })),
      })),
    stepSections: sections
      .filter((section) => section.kind === 'step')
      .map(({ title, steps }) => ({
        id: generateId(),
        title,
        steps: steps.map(({ text, timerSeconds, photos }) => ({
          id: generateId(),
          text,
          timerSeconds,
          photos: getPhotos(photos),
        })),
      })),
  };
}

/** Returns `record` with the id of its imported recipe, or with null if the file lacks that recipe. */
export function remapRecipeId<LinkedRecord extends { readonly recipeId: string | null }>(
  record: LinkedRecord,
  recipeIdsByManifestId: ReadonlyMap<string, string>,
): LinkedRecord {
  const { recipeId } = record;
  return { ...record, recipeId: recipeId === null ? null : (recipeIdsByManifestId.get(recipeId) ?? null) };
}

/** Returns `item` with a fresh id. `recipeIdsByManifestId` maps its sources to the imported recipes. */
export function buildImportedShoppingItem(
  item: ManifestShoppingItem,
  recipeIdsByManifestId: ReadonlyMap<string, string>,
  generateId: IdGenerator,
): ShoppingItem {
  return {
    ...item,
    id: generateId(),
    contributions: item.contributions.map((contribution) => remapRecipeId(contribution, recipeIdsByManifestId)),
  };
}

/** Returns the names of this app's built-in tags that `tags` marks as hidden. */
export function listHiddenTagNames(tags: readonly ManifestTag[]): string[] {
  const hiddenKeys = new Set(tags.filter(({ isHidden }) => isHidden).map(({ name }) => getTagKey(name)));
  return BUILT_IN_TAG_KEYS.filter((name) => hiddenKeys.has(getTagKey(name)));
}
