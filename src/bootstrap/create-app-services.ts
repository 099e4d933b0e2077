import type { AppServices } from '@application/app-services';
import { createCookingStore } from '@application/cooking/cooking-store';
import { createDraftStore } from '@application/drafts/draft-store';
import { openEditorSession } from '@application/drafts/editor-session';
import { createRecipeListStore } from '@application/recipes/recipe-list-store';
import { createRecipeService } from '@application/recipes/recipe-service';
import { createShoppingStore } from '@application/shopping/shopping-store';
import { createTickStore } from '@application/timers/tick-store';
import { createTimerStore } from '@application/timers/timer-store';
import { createCookingRepository } from '@infrastructure/sqlite/cooking-repository';
import { openDatabase } from '@infrastructure/sqlite/database';
import { createShoppingRepository } from '@infrastructure/sqlite/shopping-repository';
import { createTimerRepository } from '@infrastructure/sqlite/timer-repository';
import { formatAlertText } from '@presentation/i18n/timer-text';

import { type CoreServices, createCoreServices } from './create-core-services';
import { createTransferServices } from './create-transfer-services';
import type { DeviceServices } from './device-services';

function createFeatureServices(core: CoreServices): AppServices {
  const { database } = core;
  const recipeService = createRecipeService(core);
  const draftStore = createDraftStore(core);
  const timerStore = createTimerStore({ ...core, timerRepository: createTimerRepository(database), formatAlertText });

  return {
    ...core,
    ...createTransferServices(core),
    recipeService,
    recipeListStore: createRecipeListStore(core, { isFavouritesOnly: false }),
    favouriteListStore: createRecipeListStore(core, { isFavouritesOnly: true }),
    draftStore,
    openEditorSession: (recipeId) => openEditorSession({ ...core, recipeService, draftStore }, recipeId),
    shoppingStore: createShoppingStore({ ...core, shoppingRepository: createShoppingRepository(database) }),
    cookingStore: createCookingStore({ ...core, recipeService, cookingRepository: createCookingRepository(database) }),
    timerStore,
    tickStore: createTickStore({ ...core, timerStore }),
  };
}

/** Opens the database, and loads what the first screen shows. */
export async function createAppServices(device: DeviceServices): Promise<AppServices> {
  const database = await openDatabase(await device.openSqlConnection());
  try {
    const services = createFeatureServices(await createCoreServices(device, database));
    await services.recipeListStore.getState().reloadPages();
    await services.favouriteListStore.getState().reloadPages();
    await services.shoppingStore.getState().loadItems();
    await services.cookingStore.getState().loadProgress();
    await services.timerStore.getState().loadTimers();
    return services;
  } catch (error) {
    await database.close();
    throw error;
  }
}
