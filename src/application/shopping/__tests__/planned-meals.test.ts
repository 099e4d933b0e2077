import { buildAddition } from '@domain/shopping/__tests__/list-builders';

import { createFixture } from './store-fixture';

describe('planned meals', () => {
  const monday = buildAddition(['2 onions', '100 g rice', '1 leek', '1 tsp salt'], 'soup', { mealId: 'monday' });
  const tuesday = buildAddition(['1 onion'], 'stew', { mealId: 'tuesday', scaleFactor: 3 });

  it('adds several meals at their scales, without the excluded products', async () => {
    const { getState, expectRows } = await createFixture();
    await getState().addRecipes([monday, tuesday], ['salt']);
    await expectRows(['5 onions', '100 g rice', '1 leek']);
  });

  it('skips a meal that was added before its rows were cleared and the list was reloaded', async () => {
    const { getState, getItem, expectRows } = await createFixture();
    await getState().addRecipes([tuesday]);
    await getState().deleteItems([getItem('onions').id]);
    await getState().loadItems();

    await getState().addRecipes([tuesday]);

    await expectRows([]);
  });

  it('counts only the meals with a checked row as added after the list is cleared', async () => {
    const { getState, getItem } = await createFixture();
    await getState().addRecipes([monday, tuesday]);
    await getState().toggleItem(getItem('rice').id);

    await getState().clearList();

    expect(getState().profile.addedMealIds).toEqual(['monday']);
  });

  it('rescales only the unchecked rows, and restores no deleted or excluded row', async () => {
    const { getState, getItem, expectRows } = await createFixture();
    await getState().addRecipes([monday, tuesday], ['salt']);
    await getState().toggleItem(getItem('rice').id);
    await getState().deleteItems([getItem('leek').id]);

    await getState().rescaleMeal({ ...monday, scaleFactor: 2 });

    await expectRows(['7 onions', '[x] 100 g rice']);
  });

  it('inflects the name of a rescaled row', async () => {
    const { getState, expectRows } = await createFixture();
    await getState().addRecipes([tuesday]);
    await getState().rescaleMeal({ ...tuesday, scaleFactor: 1 });
    await expectRows(['1 onion']);
  });

  it('subtracts a removed meal, which then counts as not added', async () => {
    const { getState, expectRows } = await createFixture();
    await getState().addRecipes([monday, tuesday]);

    await getState().removeMeals(['monday']);

    await expectRows(['3 onions']);
    expect(getState().profile.addedMealIds).toEqual(['tuesday']);
  });

  it('undoes the removal of a meal whose recipe has been deleted since', async () => {
    const { getState, recipeRepository, expectRows } = await createFixture();
    await getState().addRecipes([tuesday]);
    const removal = await getState().removeMeals(['tuesday']);
    await recipeRepository.deleteRecipes(['stew']);

    await getState().undoRemoval(removal);

    await getState().loadItems();
    await expectRows(['3 onions']);
  });

  it('undoes the removal of a meal', async () => {
    const { getState, expectRows } = await createFixture();
    await getState().addRecipes([monday, tuesday], ['salt']);

    await getState().undoRemoval(await getState().removeMeals(['monday']));

    await expectRows(['5 onions', '100 g rice', '1 leek']);
    expect(getState().profile.addedMealIds).toContain('monday');
  });
});
