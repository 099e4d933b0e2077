import { createNotebookEvents, type NotebookEvents } from '@application/notebook/notebook-events';
import { createPhotoStorage, type PhotoStorage } from '@application/photos/photo-storage';
import { createTagStore, type TagStore } from '@application/tags/tag-store';
import type { DraftRepository } from '@domain/drafts/recipe-draft';
import { createIdGenerator, type IdGenerator } from '@domain/ids/id-generator';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';
import type { RecoveryRepository } from '@domain/recovery/recovery-report';
import type { SearchRepository } from '@domain/search/search-repository';
import type { ShoppingRepository } from '@domain/shopping/shopping-repository';
import type { BuiltInTagNames } from '@domain/tags/tag';
import type { Database } from '@infrastructure/sqlite/database';
import { createDraftRepository } from '@infrastructure/sqlite/draft-repository';
import { createRecipeRepository } from '@infrastructure/sqlite/recipe-repository';
import { createRecoveryRepository } from '@infrastructure/sqlite/recovery-repository';
import { createSearchRepository } from '@infrastructure/sqlite/search/search-repository';
import { createShoppingRepository } from '@infrastructure/sqlite/shopping-repository';
import { createTagRepository } from '@infrastructure/sqlite/tag-repository';

import { createLaunchServices, type LaunchServices } from './create-launch-services';
import type { DeviceServices } from './device-services';

/** What several features depend on. Each factory declares the part that it uses. */
export interface CoreServices extends DeviceServices, LaunchServices {
  readonly database: Database;
  readonly generateId: IdGenerator;
  readonly notebookEvents: NotebookEvents;
  readonly recipeRepository: RecipeRepository;
  readonly searchRepository: SearchRepository;
  readonly shoppingRepository: ShoppingRepository;
  readonly draftRepository: DraftRepository;
  readonly recoveryRepository: RecoveryRepository;
  readonly getBuiltInTagNames: () => BuiltInTagNames;
  readonly tagStore: TagStore;
  readonly photoStorage: PhotoStorage;
}

export async function createCoreServices(
  device: DeviceServices,
  database: Database,
  launchServices: LaunchServices = createLaunchServices(device),
): Promise<CoreServices> {
  await launchServices.pendingSettings;
  const base = {
    ...device,
    ...launchServices,
    database,
    generateId: createIdGenerator(device.getRandomBytes),
    notebookEvents: createNotebookEvents(launchServices.reportError),
    recipeRepository: createRecipeRepository(database),
    searchRepository: createSearchRepository(database),
    shoppingRepository: createShoppingRepository(database),
    draftRepository: createDraftRepository(database),
    recoveryRepository: createRecoveryRepository(database, device.databaseDirectory),
    getBuiltInTagNames: (): BuiltInTagNames => launchServices.getStrings().tags.builtInNames,
  };

  const tagStore = createTagStore({ ...base, tagRepository: createTagRepository(database) });
  await tagStore.getState().loadTags();
  return { ...base, tagStore, photoStorage: createPhotoStorage(base) };
}
