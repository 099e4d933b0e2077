import { InvalidRecordError, LimitExceededError } from '@domain/errors/errors';
import { PLAN_LIMITS, PlanLimitError } from '@domain/planning/plan-limits';
import { getMealScaleFactor, isRecipeMeal, selectUnlistedMeals } from '@domain/planning/planned-meal';

import { createPlanApp, FRIDAY, MONDAY, NEXT_MONDAY } from './plan-app';

it('keeps the meals of a week, by date and in the order added, after a relaunch', async () => {
  const app = await createPlanApp();
  await app.planRecipe(await app.addRecipe('Soup'));
  await app.planService.addTextMeal(FRIDAY, '  Bread ');
  await app.planService.addTextMeal(MONDAY, 'Leftovers');
  await app.planService.addTextMeal(NEXT_MONDAY, 'Eating out');
  app.terminateProcess();

  const relaunchedApp = await createPlanApp(app.device);

  expect(await relaunchedApp.listMealLines()).toEqual([`${MONDAY} Leftovers`, `${FRIDAY} Soup`, `${FRIDAY} Bread`]);
});

it('makes a moved meal the last one of its new date', async () => {
  const { planService, listMealLines } = await createPlanApp();
  const [mealId] = await planService.addTextMeal(MONDAY, 'Soup');
  await planService.addTextMeal(FRIDAY, 'Toast');

  await planService.setMealDate(mealId, FRIDAY);

  expect(await listMealLines()).toEqual([`${FRIDAY} Toast`, `${FRIDAY} Soup`]);
});

it('restores a removed meal at its position', async () => {
  const { planService, listMealLines } = await createPlanApp();
  const mealIds = await planService.addTextMeal(MONDAY, 'Toast');
  await planService.addTextMeal(MONDAY, 'Soup');
  const undoRemoval = await planService.removeMeals(mealIds);
  expect(await listMealLines()).toEqual([`${MONDAY} Soup`]);

  await undoRemoval();

  expect(await listMealLines()).toEqual([`${MONDAY} Toast`, `${MONDAY} Soup`]);
});

it('copies the preceding week once, with its servings, when asked twice', async () => {
  const { planService, addRecipe, planRecipe } = await createPlanApp();
  const soup = await addRecipe('Soup');
  await planRecipe(soup, FRIDAY, 1.5);
  await planService.addTextMeal(MONDAY, 'Leftovers');

  await Promise.all([planService.copyPrecedingWeek(NEXT_MONDAY), planService.copyPrecedingWeek(NEXT_MONDAY)]);

  expect(await planService.listWeekMeals(NEXT_MONDAY)).toMatchObject([
    { date: NEXT_MONDAY, title: 'Leftovers' },
    { date: '2027-01-15', recipeId: soup.id, servings: 6 },
  ]);
  expect(await planService.listWeekMeals(MONDAY)).toHaveLength(2);
});

it.each([
  ['its servings', { servings: 4 }, 4],
  ['its multiple of a recipe without a serving count', { servings: 1, hasServingCount: false }, 2],
])('keeps %s when the recipe is edited to serve 2', async (_description, fields, expectedFactor) => {
  const { planService, recipeService, addRecipe, planRecipe } = await createPlanApp();
  const soup = await addRecipe('Soup', [], fields);
  await planService.setMealScaleFactor(await planRecipe(soup), 2);

  await recipeService.saveRecipe({ ...soup, servings: 2, hasServingCount: true });

  const meals = await planService.listWeekMeals(MONDAY);
  expect(meals.filter(isRecipeMeal).map(getMealScaleFactor)).toEqual([expectedFactor]);
});

it("keeps a deleted recipe's meals as text, under its last title", async () => {
  const { planService, recipeService, addRecipe, planRecipe } = await createPlanApp();
  const soup = await addRecipe('Soup');
  await planRecipe(soup);
  await recipeService.saveRecipe({ ...soup, title: 'Leek soup' });

  await recipeService.deleteRecipes([soup.id]);

  expect(await planService.listWeekMeals(MONDAY)).toMatchObject([{ title: 'Leek soup', recipe: null }]);
});

it('restores a removed meal as text if its recipe has been deleted since', async () => {
  const { planService, recipeService, addRecipe, planRecipe } = await createPlanApp();
  const soup = await addRecipe('Soup');
  const undoRemoval = await planService.removeMeals([await planRecipe(soup)]);
  await recipeService.deleteRecipes([soup.id]);

  await undoRemoval();

  expect(await planService.listWeekMeals(MONDAY)).toMatchObject([{ title: 'Soup', recipe: null }]);
});

it('selects for the list only unlisted meals from today on that have ingredients', async () => {
  const { planService, addRecipe, planRecipe } = await createPlanApp();
  const soup = await addRecipe('Soup', ['2 leeks']);
  await planRecipe(soup, MONDAY);
  await planRecipe(await addRecipe('Toast'));
  await planService.addTextMeal(FRIDAY, 'Leftovers');
  const listedMealId = await planRecipe(soup);
  const expectedMealId = await planRecipe(soup);

  const meals = selectUnlistedMeals(await planService.listWeekMeals(MONDAY), FRIDAY, new Set([listedMealId]));

  expect(meals.map(({ id }) => id)).toEqual([expectedMealId]);
});

describe('limits', () => {
  it('adds none of the meals that would take a date past its limit', async () => {
    const { planService, addRecipe, listMealLines } = await createPlanApp();
    const request = { recipeId: (await addRecipe('Soup')).id, date: MONDAY, scaleFactor: 1 };
    await planService.addRecipeMeals(Array(PLAN_LIMITS.dailyMealCount - 1).fill(request));

    await expect(planService.addRecipeMeals([request, request])).rejects.toThrow(PlanLimitError);

    expect(await listMealLines()).toHaveLength(PLAN_LIMITS.dailyMealCount - 1);
  });

  it.each([
    ['blank text', MONDAY, ' ', InvalidRecordError],
    ['long text', MONDAY, 'a'.repeat(PLAN_LIMITS.titleLength + 1), LimitExceededError],
    ['a date that does not exist', '2027-02-30', 'Soup', InvalidRecordError],
  ])('refuses %s', async (_description, date, text, expectedError) => {
    const { planService } = await createPlanApp();

    await expect(planService.addTextMeal(date, text)).rejects.toThrow(expectedError);
  });
});
