import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createImageFile } from '@test/builders/image-builders';
import { registerCleanup } from '@test/support/cleanups';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import { pressButtons, pressControl } from '@test/support/screen-actions';
import { createTestCoreServices } from '@test/support/test-core-services';

it.each([
  [1260, 'Plus 21 h waiting'],
  [3000, 'Plus 2 days 2 h waiting'],
])('shows waitingMinutes %i as "%s"', async (waitingMinutes, expectedText) => {
  await launchWithRecipes({ title: 'Croissants', waitingMinutes });

  await pressButtons('Croissants');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Rate 4 stars', 'Your rating, 4 stars'],
  ['Remove rating of 2 stars', 'Your rating, none'],
])('after "%s" shows "%s"', async (buttonName, expectedName) => {
  await launchWithRecipes({ title: 'Croissants', rating: 2 });

  await pressButtons('Croissants', 'Your rating, 2 stars', buttonName);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('opens the address in the source in the browser', async () => {
  const { device } = await launchWithRecipes({ title: 'Dal', source: 'Dal Weekly, https://example.com/dal' });
  await pressButtons('Dal');

  await pressControl('link', /^Dal Weekly/);

  expect(device.system.openedUrls).toEqual(['https://example.com/dal']);
});

it.each([
  [699, 2],
  [700, 0],
])('at a width of %i points has %i segments that jump within the page', async (width, expectedCount) => {
  const window = Dimensions.get('window');
  registerCleanup(() => Dimensions.set({ window }));
  Dimensions.set({ window: { ...window, width } });
  await launchWithRecipes({ title: 'Dal', lines: ['200 g lentils'], steps: [{ text: 'Simmer.' }] });

  await pressButtons('Dal');

  expect(screen.queryAllByRole('tab', { name: /^(Ingredients|Steps) · 1$/ })).toHaveLength(expectedCount);
});

it('says in shared text that the recipe is scaled', async () => {
  const { device } = await launchWithRecipes({ title: 'Dal', servings: 2, lines: ['200 g lentils'] });

  await pressButtons('Dal', 'More servings', 'Recipe menu', 'Share as text');

  expect(device.sharing.sharedTexts[0]).toContain('Scaled from the original: 1½×');
});

it('prints the photo of a step inside that step', async () => {
  const { device, photoStorage, addRecipe, terminateProcess } = await createTestCoreServices();
  const photos = [await photoStorage.addImage(await createImageFile())];
  await addRecipe({ title: 'Dal', steps: [{ text: 'Rinse.' }, { text: 'Simmer.', photos }] });
  terminateProcess();
  await launchApp(device);

  await pressButtons('Dal', 'Recipe menu', /^Print/);

  await waitFor(() => expect(device.sharing.printedDocuments[0]).toContain('<span>Simmer.</span><div><img'));
});
