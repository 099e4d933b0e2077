import uniq from 'lodash/uniq';

import type { IdGenerator } from '@domain/ids/id-generator';
import { getItemKey } from '@domain/ingredients/item-key';
import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { BUILT_IN_TAG_NAMES, getTagKey, type Tag } from '@domain/tags/tag';
import { foldText } from '@domain/text/fold-text';

import type { ManifestShoppingItem, ManifestTag, PhotoReference, PortableRecipe } from './manifest';
import { getImportedTitle } from './recipe-identity';

interface RecipeOptions {
  /** The stored photo of each reference. A reference without an entry is left out. */
  readonly storedPhotos: ReadonlyMap<PhotoReference, Photo>;
  readonly tagsByName: ReadonlyMap<string, Tag>;
  /** The folded titles of the recipes that stay in the notebook. */
  readonly existingTitleKeys: ReadonlySet<string>;
  readonly generateId: IdGenerator;
}

/** Returns a custom tag for each distinct spelling in `names`. */
export function buildImportedTags(names: readonly string[], generateId: IdGenerator): Map<string, Tag> {
  return new Map(uniq(names).map((name) => [name, { id: generateId(), name, builtIn: false }]));
}

/** Returns `recipe` with fresh ids. */
export function buildImportedRecipe(recipe: PortableRecipe, options: RecipeOptions): Recipe {
  const { storedPhotos, tagsByName, existingTitleKeys, generateId } = options;
  const { tags, coverPhotos, sections, ...fields } = recipe;
  const getPhotos = (references: readonly PhotoReference[]): Photo[] =>
    references.flatMap((reference) => storedPhotos.get(reference) ?? []);

  return {
    ...fields,
    id: generateId(),
    title: existingTitleKeys.has(foldText(recipe.title)) ? getImportedTitle(recipe.title) : recipe.title,
    tagIds: tags.flatMap((name) => tagsByName.get(name)?.id ?? []),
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

/** Returns `item` with a fresh id. `recipeIdsByManifestId` maps its sources to the imported recipes. */
export function buildImportedShoppingItem(
  item: ManifestShoppingItem,
  recipeIdsByManifestId: ReadonlyMap<string, string>,
  generateId: IdGenerator,
): ShoppingItem {
  return {
    ...item,
    id: generateId(),
    normalizedName: getItemKey(item.name),
    sourceRecipeIds: item.sourceRecipeIds.flatMap((manifestId) => recipeIdsByManifestId.get(manifestId) ?? []),
  };
}

/** Returns the names of this app's built-in tags that `tags` marks as hidden. */
export function listHiddenTagNames(tags: readonly ManifestTag[]): string[] {
  const hiddenKeys = new Set(tags.filter(({ isHidden }) => isHidden).map(({ name }) => getTagKey(name)));
  return BUILT_IN_TAG_NAMES.filter((name) => hiddenKeys.has(getTagKey(name)));
}
