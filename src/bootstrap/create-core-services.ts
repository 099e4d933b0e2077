import { createErrorStore, type ErrorReporter, type ErrorStore } from '@application/errors/error-store';
import { createNotebookEvents, type NotebookEvents } from '@application/notebook/notebook-events';
import { createPhotoStorage, type PhotoStorage } from '@application/photos/photo-storage';
import { createSettingsStore, type SettingsStore } from '@application/settings/settings-store';
import { createTagStore, type TagStore } from '@application/tags/tag-store';
import type { DraftRepository } from '@domain/drafts/recipe-draft';
import { createIdGenerator, type IdGenerator } from '@domain/ids/id-generator';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';
import { createSettingsRepository } from '@infrastructure/settings/settings-repository';
import type { Database } from '@infrastructure/sqlite/database';
import { createDraftRepository } from '@infrastructure/sqlite/draft-repository';
import { createRecipeRepository } from '@infrastructure/sqlite/recipe-repository';
import { createTagRepository } from '@infrastructure/sqlite/tag-repository';

import type { DeviceServices } from './device-services';

/** What several features depend on. Each factory declares the part that it uses. */
export interface CoreServices extends DeviceServices {
  readonly database: Database;
  readonly generateId: IdGenerator;
  readonly errorStore: ErrorStore;
  readonly reportError: ErrorReporter;
  readonly notebookEvents: NotebookEvents;
  readonly settingsStore: SettingsStore;
  readonly recipeRepository: RecipeRepository;
  readonly draftRepository: DraftRepository;
  readonly tagStore: TagStore;
  readonly photoStorage: PhotoStorage;
}

export async function createCoreServices(device: DeviceServices, database: Database): Promise<CoreServices> {
  const errorStore = createErrorStore();
  const { reportError } = errorStore.getState();
  const settingsRepository = createSettingsRepository(device.keyValueStorage);
  const base = {
    ...device,
    database,
    generateId: createIdGenerator(device.getRandomBytes),
    errorStore,
    reportError,
    notebookEvents: createNotebookEvents(reportError),
    settingsStore: createSettingsStore(settingsRepository, await settingsRepository.loadSettings()),
    recipeRepository: createRecipeRepository(database),
    draftRepository: createDraftRepository(database),
  };

  const tagStore = createTagStore({ ...base, tagRepository: createTagRepository(database) });
  await tagStore.getState().loadTags();
  return { ...base, tagStore, photoStorage: createPhotoStorage(base) };
}
