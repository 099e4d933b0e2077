import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@application/errors/error-store';
import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { UndoAction } from '@application/notebook/undo-action';
import type { SettingsStore } from '@application/settings/settings-store';
import { DuplicateTagError } from '@domain/errors/errors';
import type { IdGenerator } from '@domain/ids/id-generator';
import {
  buildBuiltInTags,
  type BuiltInTagNames,
  findTagByName,
  getStoredTagName,
  getTagKey,
  type Tag,
} from '@domain/tags/tag';
import type { TagChanges, TagRepository } from '@domain/tags/tag-repository';
import { cleanLine } from '@domain/text/clean-text';

export interface TagState {
  readonly tags: readonly Tag[];
  /** `tags` without the hidden built-in tags. */
  readonly visibleTags: readonly Tag[];
  /** Seeds the built-in tags if necessary, and reads all tags. */
  readonly loadTags: () => Promise<void>;
  readonly countRecipesByTag: TagRepository['countRecipesByTag'];
  /** Returns the tags that have `names`, creating those that do not exist. */
  readonly findOrCreateTags: (names: readonly string[]) => Promise<Tag[]>;
  /** Rejects with `DuplicateTagError` if `name` is taken. */
  readonly createTag: (name: string) => Promise<void>;
  /** Rejects with `DuplicateTagError` if another tag has `name`. */
  readonly renameTag: (tagId: string, name: string) => Promise<void>;
  readonly deleteTag: (tagId: string) => Promise<void>;
  readonly deleteUnusedTags: TagRepository['deleteUnusedTags'];
  readonly mergeTag: TagRepository['mergeTag'];
  /** Applies `changes` in one transaction. */
  readonly updateRecipeTags: (recipeIds: readonly string[], changes: TagChanges) => Promise<UndoAction>;
  readonly setTagHidden: (tag: Tag, isHidden: boolean) => Promise<void>;
}

export type TagStore = StoreApi<TagState>;

interface Dependencies {
  readonly tagRepository: TagRepository;
  readonly settingsStore: SettingsStore;
  readonly notebookEvents: NotebookEvents;
  readonly generateId: IdGenerator;
  readonly reportError: ErrorReporter;
  readonly getBuiltInTagNames: () => BuiltInTagNames;
}

export function createTagStore(dependencies: Dependencies): TagStore {
  const { tagRepository, settingsStore, notebookEvents, generateId, reportError, getBuiltInTagNames } = dependencies;
  const { updateSettings } = settingsStore.getState();
  const { publishAfter } = notebookEvents;

  function assertNameIsUnique(name: string, otherTags: readonly Tag[]): void {
    const tag = findTagByName(otherTags, getStoredTagName(name, otherTags, getBuiltInTagNames()));
    if (tag !== undefined) throw new DuplicateTagError(`Name "${name}" is taken by tag "${tag.id}"`);
  }

  function setTags(tags: readonly Tag[]): void {
    const { hiddenTagNames } = settingsStore.getState().settings;
    store.setState({ tags, visibleTags: tags.filter((tag) => !(tag.builtIn && hiddenTagNames.includes(tag.name))) });
  }

  function reloadTags(): Promise<void> {
    return tagRepository.listTags().then(setTags);
  }

  const store = createStore<TagState>((_set, get) => ({
    tags: [],
    visibleTags: [],

    async loadTags() {
      await reloadTags();
      // The flag and the database are stored separately, so the flag alone does not prove that the tags exist.
      if (settingsStore.getState().settings.hasSeededTags && get().tags.length > 0) return;
      await tagRepository.insertMissingTags(buildBuiltInTags(generateId));
      await reloadTags();
      await updateSettings({ hasSeededTags: true }).catch(reportError);
    },

    countRecipesByTag: tagRepository.countRecipesByTag,

    async findOrCreateTags(names) {
      await tagRepository.insertMissingTags(
        names.map((name) => ({ id: generateId(), name: cleanLine(name), builtIn: false })),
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
      await tagRepository.renameTag(tagId, cleanLine(name));
      await reloadTags();
    },

    deleteTag: (tagId) => publishAfter('tagDeleted', tagRepository.deleteTag(tagId)),

    deleteUnusedTags: () => publishAfter('tagDeleted', tagRepository.deleteUnusedTags()),

    mergeTag: (sourceTagId, targetTagId) =>
      publishAfter('recipeSaved', tagRepository.mergeTag(sourceTagId, targetTagId)),

    async updateRecipeTags(recipeIds, changes) {
      const appliedChanges = await publishAfter('recipeSaved', tagRepository.updateRecipeTags(recipeIds, changes));
      return () => publishAfter('recipeSaved', tagRepository.revertRecipeTags(appliedChanges));
    },

    setTagHidden(tag, isHidden) {
      const otherNames = settingsStore.getState().settings.hiddenTagNames.filter((name) => name !== tag.name);
      return updateSettings({ hiddenTagNames: isHidden ? [...otherNames, tag.name] : otherNames });
    },
  }));

  notebookEvents.subscribe(['recipeSaved', 'tagDeleted', 'notebookImported'], reloadTags);
  settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    if (settings.hiddenTagNames !== previousSettings.hiddenTagNames) setTags(store.getState().tags);
  });
  return store;
}
