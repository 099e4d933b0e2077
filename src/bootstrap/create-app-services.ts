import type { AppServices } from '@application/app-services';
import { createDraftStore } from '@application/editor/draft-store';
import { openEditorSession } from '@application/editor/editor-session';
import { createRecipeListStore } from '@application/recipes/recipe-list-store';
import { createRecipeSelectionStore } from '@application/recipes/recipe-selection-store';
import { createRecipeService } from '@application/recipes/recipe-service';
import { createLeftoverFiles } from '@application/recovery/leftover-files';
import { createRecoveryStore } from '@application/recovery/recovery-store';
import { createShoppingStore } from '@application/shopping/shopping-store';
import { createTickStore } from '@application/timers/tick-store';
import { createTimerStore } from '@application/timers/timer-store';
import { setFoodTableReader } from '@domain/foods/catalogue/food-tables';
import { openDatabase } from '@infrastructure/sqlite/database';
import { createTimerRepository } from '@infrastructure/sqlite/timer-repository';
import { createAlertWording } from '@presentation/i18n/timer-text';

import { createCookingServices } from './create-cooking-services';
import { type CoreServices, createCoreServices } from './create-core-services';
import { createLaunchServices, type LaunchServices } from './create-launch-services';
import { createPlanServices } from './create-plan-services';
import { createTransferServices } from './create-transfer-services';
import type { DeviceServices } from './device-services';

function createFeatureServices(core: CoreServices): AppServices {
  const { database } = core;
  const transferServices = createTransferServices(core);
  const shoppingStore = createShoppingStore(core);
  const planServices = createPlanServices(core, shoppingStore);
  const recipeService = createRecipeService({
    ...core,
    onRecipeRevised: (recipe) => planServices.planService.reviseListedMeals(recipe).catch(core.reportError),
  });
  const draftStore = createDraftStore({ ...core, recipeService });
  const timerStore = createTimerStore({
    ...core,
    timerRepository: createTimerRepository(database),
    getAlertWording: () => createAlertWording(core.getStrings()),
  });

  return {
    ...core,
    ...transferServices,
    ...createCookingServices({ ...core, recipeService, timerStore }),
    ...planServices,
    recoveryStore: createRecoveryStore({ ...core, ...transferServices }),
    leftoverFiles: createLeftoverFiles(core),
    recipeService,
    recipeListStore: createRecipeListStore(core, { isFavouritesOnly: false }),
    favouriteListStore: createRecipeListStore(core, { isFavouritesOnly: true }),
    pickerListStore: createRecipeListStore(core, { isFavouritesOnly: false }),
    selectionStore: createRecipeSelectionStore(),
    draftStore,
    openEditorSession: (recipeId) => openEditorSession({ ...core, recipeService, draftStore }, recipeId),
    shoppingStore,
    timerStore,
    tickStore: createTickStore({ ...core, timerStore }),
  };
}

/** Opens the database, and loads what the first screen shows. */
export async function createAppServices(
  device: DeviceServices,
  launchServices: LaunchServices = createLaunchServices(device),
): Promise<AppServices> {
  const { maintenanceStore } = launchServices;
  // Opening the database can run a migration, which looks up foods.
  setFoodTableReader(device.readFoodTable);
  const database = await openDatabase(device, (maintenance) => maintenanceStore.setState({ maintenance }));
  try {
    const services = createFeatureServices(await createCoreServices(device, database, launchServices));
    await services.recipeListStore.getState().reloadPages();
    await services.favouriteListStore.getState().reloadPages();
    await services.shoppingStore.getState().loadItems();
    // The timeline comes first, because it keeps cooking progress from expiring and alerts from being cancelled.
    await services.timelineStore.getState().loadSession().catch(services.reportError);
    await services.cookingStore.getState().loadProgress();
    await services.timerStore.getState().loadTimers();
    await services.recoveryStore.getState().loadReport();
    return services;
  } catch (error) {
    await database.close();
    throw error;
  }
}
