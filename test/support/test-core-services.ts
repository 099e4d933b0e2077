import { setImmediate } from 'node:timers/promises';

import { createRecipeService } from '@application/recipes/recipe-service';
import { createCoreServices } from '@bootstrap/create-core-services';
import type { Recipe } from '@domain/recipes/recipe';
import { openDatabase } from '@infrastructure/sqlite/database';
import { buildRecipe, type RecipeFields } from '@test/builders/recipe-builders';

import { createTestDevice, type TestDevice } from './test-device';
import { createTestProcess } from './test-process';

/** Resolves after the work that no caller awaits. The test device does all SQL and alert work in microtasks. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Launches the core services on `device`. To relaunch, call `terminateProcess` and pass the same device again. */
export async function createTestCoreServices(device: TestDevice = createTestDevice()) {
  const { services, terminateProcess } = createTestProcess(device);
  const coreServices = await createCoreServices(services, await openDatabase(services));

  /** Stores a recipe with exactly `fields`, including those that the editor does not set. */
  async function addRecipe(fields?: RecipeFields): Promise<Recipe> {
    const recipe = buildRecipe(fields);
    await coreServices.recipeRepository.saveRecipe(recipe);
    await coreServices.notebookEvents.publish('recipeSaved');
    return recipe;
  }

  return { ...coreServices, recipeService: createRecipeService(coreServices), device, addRecipe, terminateProcess };
}
