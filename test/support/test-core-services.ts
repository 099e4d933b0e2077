import { setImmediate } from 'node:timers/promises';

import { createRecipeService } from '@application/recipes/recipe-service';
import { createCoreServices } from '@bootstrap/create-core-services';
import type { DeviceServices } from '@bootstrap/device-services';
import type { Recipe } from '@domain/recipes/recipe';
import { openDatabase } from '@infrastructure/sqlite/database';
import { buildRecipe, type RecipeFields } from '@test/builders/recipe-builders';

import { interceptSqlConnection } from './storage-hooks';
import { createTestDevice, type TestDevice } from './test-device';

/** Resolves after the work that no caller awaits. The test device does all SQL and alert work in microtasks. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Returns one process's view of `device`. Once terminated, it receives no callback and makes no SQL or alert call. */
function createProcess(device: TestDevice): { services: DeviceServices; terminateProcess: () => void } {
  let isRunning = true;
  const disposers: (() => unknown)[] = [device.alarm.stopRinging];

  function registerDisposer(dispose: () => void): () => void {
    disposers.push(dispose);
    return dispose;
  }

  function guardCall<Parameters extends unknown[], Result>(call: (...parameters: Parameters) => Promise<Result>) {
    return (...parameters: Parameters) => (isRunning ? call(...parameters) : new Promise<never>(() => {}));
  }

  const { clock, appLifecycle, timerAlerts } = device;
  const services: DeviceServices = {
    ...device,
    async openSqlConnection() {
      const connection = await device.openSqlConnection();
      registerDisposer(connection.close);
      return interceptSqlConnection(connection, { ...device.hooks, beforeSql: guardCall(async () => {}) });
    },
    clock: { ...clock, startTimeout: (callback, delayMs) => registerDisposer(clock.startTimeout(callback, delayMs)) },
    appLifecycle: { ...appLifecycle, subscribe: (listener) => registerDisposer(appLifecycle.subscribe(listener)) },
    timerAlerts: {
      ...timerAlerts,
      scheduleAlert: guardCall(timerAlerts.scheduleAlert),
      cancelAlert: guardCall(timerAlerts.cancelAlert),
    },
  };

  return {
    services,
    terminateProcess() {
      isRunning = false;
      for (const dispose of disposers) dispose();
    },
  };
}

/** Launches the core services on `device`. To relaunch, call `terminateProcess` and pass the same device again. */
export async function createTestCoreServices(device: TestDevice = createTestDevice()) {
  const { services, terminateProcess } = createProcess(device);
  const coreServices = await createCoreServices(services, await openDatabase(await services.openSqlConnection()));

  /** Stores a recipe with exactly `fields`, including those that the editor does not set. */
  async function addRecipe(fields?: RecipeFields): Promise<Recipe> {
    const recipe = buildRecipe(fields);
    await coreServices.recipeRepository.saveRecipe(recipe);
    await coreServices.notebookEvents.publish('recipeSaved');
    return recipe;
  }

  return { ...coreServices, recipeService: createRecipeService(coreServices), device, addRecipe, terminateProcess };
}
