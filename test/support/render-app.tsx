import { act, render, waitFor } from '@testing-library/react-native';
import once from 'lodash/once';

import { createApp } from '@bootstrap/create-app';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import type { Photo } from '@domain/photos/photo';
import { createImageFile } from '@test/builders/image-builders';
import type { RecipeFields } from '@test/builders/recipe-builders';

import { registerCleanup } from './cleanups';
import { createTestCoreServices, flushPromises } from './test-core-services';
import { createTestDevice, type TestDevice } from './test-device';
import { createTestProcess } from './test-process';

/** `lines` are ingredient lines, `tags` are tag names, and `photoCount` is the number of cover photos. */
export type SeedRecipe = RecipeFields & { lines?: string[]; tags?: string[]; photoCount?: number };

/** Returns a device on which an earlier launch has stored `recipes`. */
export async function createSeededDevice(recipes: readonly SeedRecipe[]): Promise<TestDevice> {
  const { device, tagStore, photoStorage, addRecipe, terminateProcess } = await createTestCoreServices();
  for (const { lines, tags = [], photoCount = 0, ...fields } of recipes) {
    const coverPhotos: Photo[] = [];
    while (coverPhotos.length < photoCount) coverPhotos.push(await photoStorage.addImage(await createImageFile()));
    const tagIds = (await tagStore.getState().findOrCreateTags(tags)).map((tag) => tag.id);
    await addRecipe({ ingredients: lines?.map((line) => parseIngredientLine(line)), tagIds, coverPhotos, ...fields });
  }
  terminateProcess();
  return device;
}

/** Starts the whole app on `device`, and resolves when the splash screen has gone. */
export async function launchApp(device = createTestDevice()) {
  const { services, terminateProcess } = createTestProcess(device);
  const App = createApp(services);
  device.system.isSplashScreenVisible = true;
  const { unmount } = await render(<App />);
  await act(flushPromises);
  await waitFor(() => expect(device.system.isSplashScreenVisible).toBe(false));

  /** Ends the process first, so that nothing is saved on the way out. */
  const killApp = once(async () => {
    terminateProcess();
    await unmount();
  });
  registerCleanup(killApp);

  async function relaunchApp() {
    await killApp();
    return launchApp(device);
  }

  return { device, killApp, relaunchApp };
}

export async function launchWithRecipes(...recipes: SeedRecipe[]) {
  return launchApp(await createSeededDevice(recipes));
}
