import type { Tag } from './tag';

export interface TagChanges {
  /** A stored tag replaces one of the same name. The others are inserted. */
  readonly addedTags: readonly Tag[];
  readonly removedTagIds: readonly string[];
}

export interface RecipeTag {
  readonly recipeId: string;
  readonly tagId: string;
  readonly position: number;
}

/** The rows that `updateRecipeTags` has inserted and deleted. */
export interface AppliedTagChanges {
  readonly createdTagIds: readonly string[];
  readonly addedRows: readonly RecipeTag[];
  readonly removedRows: readonly RecipeTag[];
}

export interface TagRepository {
  /** Returns the built-in tags in their seeded order, then the custom tags by name. */
  readonly listTags: () => Promise<Tag[]>;
  /** Returns the number of recipes by tag id, among `recipeIds` if given. An unused tag has no entry. */
  readonly countRecipesByTag: (recipeIds?: readonly string[]) => Promise<Map<string, number>>;
  /** Inserts those of `tags` whose key is not taken. */
  readonly insertMissingTags: (tags: readonly Tag[]) => Promise<void>;
  /** Does nothing to a built-in tag. */
  readonly renameTag: (tagId: string, name: string) => Promise<void>;
  /** Removes a custom tag from every recipe and deletes it. Does nothing to a built-in tag. */
  readonly deleteTag: (tagId: string) => Promise<void>;
  /** Deletes the custom tags that no recipe has. */
  readonly deleteUnusedTags: () => Promise<void>;
  /** Replaces a custom tag with another tag in every recipe and draft, and deletes it. Ignores a built-in source. */
  readonly mergeTag: (sourceTagId: string, targetTagId: string) => Promise<void>;
  /** Applies `changes` to each recipe, in one transaction. Added tags follow a recipe's other tags. */
  readonly updateRecipeTags: (recipeIds: readonly string[], changes: TagChanges) => Promise<AppliedTagChanges>;
  /** Skips recipes and tags that have since been deleted, and keeps a created tag that another recipe has since got. */
  readonly revertRecipeTags: (changes: AppliedTagChanges) => Promise<void>;
}
