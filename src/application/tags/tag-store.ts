import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { SettingsStore } from '@application/settings/settings-store';
import { DuplicateTagError } from '@domain/errors/errors';
import { assertInRange } from '@domain/errors/limit-assertions';
import type { IdGenerator } from '@domain/ids/id-generator';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { BUILT_IN_TAG_NAMES, getTagKey, type Tag } from '@domain/tags/tag';
import type { TagRepository } from '@domain/tags/tag-repository';
import { cleanLine } from '@domain/text/clean-text';

export interface TagState {
  readonly tags: readonly Tag[];
  /** `tags` without the hidden built-in tags. */
  readonly visibleTags: readonly Tag[];
  /** Seeds the built-in tags if necessary, and reads all tags. */
  readonly loadTags: () => Promise<void>;
  readonly countRecipesByTag: () => Promise<Map<string, number>>;
  /** Returns the tags that have `names`, creating those that do not exist. */
  readonly findOrCreateTags: (names: readonly string[]) => Promise<Tag[]>;
  /** Rejects with `DuplicateTagError` if `name` is taken. */
  readonly createTag: (name: string) => Promise<void>;
  /** Rejects with `DuplicateTagError` if another tag has `name`. */
  readonly renameTag: (tagId: string, name: string) => Promise<void>;
  readonly deleteTag: (tagId: string) => Promise<void>;
  readonly setTagHidden: (tag: Tag, isHidden: boolean) => Promise<void>;
}

export type TagStore = StoreApi<TagState>;

interface Dependencies {
  readonly tagRepository: TagRepository;
  readonly settingsStore: SettingsStore;
  readonly notebookEvents: NotebookEvents;
  readonly generateId: IdGenerator;
}

function parseTagName(text: string): string {
  const name = cleanLine(text);
  assertInRange('Tag name length', name.length, { min: 1, max: RECIPE_LIMITS.tagNameLength });
  return name;
}

function assertNameIsUnique(name: string, otherTags: readonly Tag[]): void {
  const key = getTagKey(name);
  if (otherTags.some((tag) => getTagKey(tag.name) === key)) throw new DuplicateTagError(`Tag key "${key}" is taken`);
}

export function createTagStore({ tagRepository, settingsStore, notebookEvents, generateId }: Dependencies): TagStore {
  const { updateSettings } = settingsStore.getState();

  function setTags(tags: readonly Tag[]): void {
    const { hiddenTagNames } = settingsStore.getState().settings;
    store.setState({ tags, visibleTags: tags.filter((tag) => !(tag.builtIn && hiddenTagNames.includes(tag.name))) });
  }

  async function reloadTags(): Promise<void> {
    setTags(await tagRepository.listTags());
  }

  const store = createStore<TagState>((_set, get) => ({
    tags: [],
    visibleTags: [],

    async loadTags() {
      await reloadTags();
      // The flag and the database are stored separately, so the flag alone does not prove that the tags exist.
      if (settingsStore.getState().settings.hasSeededTags && get().tags.length > 0) return;
      await tagRepository.insertMissingTags(
        BUILT_IN_TAG_NAMES.map((name) => ({ id: generateId(), name, builtIn: true })),
      );
      await reloadTags();
      await updateSettings({ hasSeededTags: true });
    },

    countRecipesByTag: tagRepository.countRecipesByTag,

    async findOrCreateTags(names) {
      await tagRepository.insertMissingTags(
        names.map((name) => ({ id: generateId(), name: parseTagName(name), builtIn: false })),
      );
      await reloadTags();
      const keys = new Set(names.map(getTagKey));
      return get().tags.filter((tag) => keys.has(getTagKey(tag.name)));
    },

    async createTag(name) {
      assertNameIsUnique(name, get().tags);
      await get().findOrCreateTags([name]);
    },

    async renameTag(tagId, name) {
      const otherTags = get().tags.filter((tag) => tag.id !== tagId);
      assertNameIsUnique(name, otherTags);
      await tagRepository.renameTag(tagId, parseTagName(name));
      await reloadTags();
    },

    async deleteTag(tagId) {
      await tagRepository.deleteTag(tagId);
      await notebookEvents.publish('tagDeleted');
    },

    async setTagHidden(tag, isHidden) {
      const otherNames = settingsStore.getState().settings.hiddenTagNames.filter((name) => name !== tag.name);
      await updateSettings({ hiddenTagNames: isHidden ? [...otherNames, tag.name] : otherNames });
    },
  }));

  notebookEvents.subscribe(['tagDeleted', 'notebookImported'], reloadTags);
  settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    if (settings.hiddenTagNames !== previousSettings.hiddenTagNames) setTags(store.getState().tags);
  });
  return store;
}
