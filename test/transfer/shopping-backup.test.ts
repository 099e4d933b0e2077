import omit from 'lodash/omit';

import { createShoppingStore } from '@application/shopping/shopping-store';
import { buildAddition } from '@domain/shopping/__tests__/list-builders';
import { createShoppingRepository } from '@infrastructure/sqlite/shopping-repository';

import { createTransferApp, importFile, shareBackup } from './transfer-app';

async function createShoppingApp() {
  const app = await createTransferApp();
  const { getState } = createShoppingStore({ ...app, shoppingRepository: createShoppingRepository(app.database) });
  return { app, getState };
}

it('restores contributions with their ids, the added meals, the aisle choices and the staples', async () => {
  const [source, target] = [await createShoppingApp(), await createShoppingApp()];
  await source.app.recipeRepository.saveRecipe(buildAddition([]).recipe);
  await source.app.settingsStore.getState().updateSettings({ unitSystem: 'metric' });
  await source
    .getState()
    .addRecipes([buildAddition(['1 cup flour', '2 egg yolks'], 'soup', { mealId: 'monday', scaleFactor: 2 })]);
  await source.getState().addText('zorbs');
  await source.getState().moveAisle('frozen', -2);
  await source.getState().updateProductChoice({ productKey: 'egg', name: 'eggs', aisle: 'baking', isStaple: true });

  await importFile(target.app, await shareBackup(source.app), 'replace');

  const listContributions = ({ getState }: typeof source) =>
    getState().items.flatMap((item) => item.contributions.map((contribution) => omit(contribution, 'recipeId')));
  expect(listContributions(target)).toEqual(listContributions(source));
  expect([...target.getState().sourceTitles.values()]).toEqual(['soup']);
  expect(target.getState().profile).toEqual(source.getState().profile);
});

it('merges the aisle order and the choices that the notebook lacks', async () => {
  const [source, target] = [await createShoppingApp(), await createShoppingApp()];
  await source.getState().moveAisle('frozen', -5);
  await source.getState().updateProductChoice({ productKey: 'egg', name: 'eggs', aisle: 'baking' });
  await source.getState().updateProductChoice({ productKey: 'rice', name: 'rice', isStaple: true });
  await target.getState().updateProductChoice({ productKey: 'egg', name: 'eggs', aisle: 'other' });

  await importFile(target.app, await shareBackup(source.app), 'merge');

  const { aisleOrder, productChoices } = target.getState().profile;
  expect(aisleOrder[0]).toBe('frozen');
  expect(productChoices).toMatchObject([
    { name: 'eggs', aisle: 'other' },
    { name: 'rice', isStaple: true },
  ]);
});
