import type { Tag } from './tag';

export interface TagRepository {
  /** Returns the built-in tags in their seeded order, then the custom tags by name. */
  readonly listTags: () => Promise<Tag[]>;
  /** Returns the number of recipes by tag id. An unused tag has no entry. */
  readonly countRecipesByTag: () => Promise<Map<string, number>>;
  /** Inserts those of `tags` whose key is not taken. */
  readonly insertMissingTags: (tags: readonly Tag[]) => Promise<void>;
  /** Does nothing to a built-in tag. */
  readonly renameTag: (tagId: string, name: string) => Promise<void>;
  /** Removes a custom tag from every recipe and deletes it. Does nothing to a built-in tag. */
  readonly deleteTag: (tagId: string) => Promise<void>;
}
