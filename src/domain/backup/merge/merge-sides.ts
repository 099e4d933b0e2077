import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeDeletion } from '@domain/recipes/recipe-identity';

import type { ImportKind } from '../import-preview';
import type { PortableRecipe } from '../manifest';
import type { NotebookIndex } from '../notebook-index';

/** An image that is converted when it is stored has no size, and its `crc32` is null. */
export interface RemotePhoto {
  readonly crc32: number | null;
  readonly width?: number;
  readonly height?: number;
}

/** The readable photos of a file, by file name. */
export type RemotePhotos = ReadonlyMap<string, RemotePhoto>;

/** The file that is merged. Its origins are unique. */
export interface RemoteSide {
  readonly kind: ImportKind;
  readonly recipes: readonly PortableRecipe[];
  readonly deletions: readonly RecipeDeletion[];
  readonly photosByFileName: RemotePhotos;
}

/** The notebook that receives the file. */
export interface LocalSide extends NotebookIndex {
  /** The whole recipes that `listComparedRecipeIds` names. */
  readonly recipesById: ReadonlyMap<string, Recipe>;
  readonly photoFileNames: ReadonlySet<string>;
}

export function indexByOrigin<Item extends { readonly originId: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.originId, item]));
}
