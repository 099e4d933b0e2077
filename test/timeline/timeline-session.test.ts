import { DiskFullError } from '@domain/errors/errors';
import { listSteps } from '@domain/recipes/recipe';
import { findOvenClashes } from '@domain/timeline/oven-clashes';
import { DishLimitError, MAX_DISH_COUNT } from '@domain/timeline/timeline-session';
import { buildStep, buildStepSection } from '@test/builders/recipe-builders';
import { failSql } from '@test/support/storage-hooks';

import { getStepId, launchApp, launchDinner, MINUTE_MS, relaunchApp, START, type TimelineApp } from './timeline-app';

const DAY_MINUTES = 24 * 60;

const listTitles = (app: TimelineApp) => app.getTimeline()?.dishes.map(({ recipe }) => recipe.title);

describe('adding dishes', () => {
  it('ignores a repeated recipe and one without steps', async () => {
    const { app, beans } = await launchDinner();
    const wine = await app.addRecipe('Wine');

    await app.timelineService.addDishes([beans.id, wine.id]);

    expect(listTitles(app)).toEqual(['Chicken', 'Beans']);
  });

  it('keeps the step that cook mode has reached', async () => {
    const app = await launchApp();
    const soup = await app.addRecipe('Soup', 'Chop.', 'Fry.', 'Simmer.');
    await app.cookingStore.getState().setCurrentStep(soup, getStepId(soup, 2));

    await app.timelineService.addDishes([soup.id]);

    expect(app.listStatuses(soup)).toEqual(['finished', 'finished', 'pending']);
  });

  it('ignores the step in cook mode when it replaces the dishes', async () => {
    const app = await launchApp();
    const soup = await app.addRecipe('Soup', 'Chop.', 'Fry.');
    await app.cookingStore.getState().setCurrentStep(soup, getStepId(soup, 1));

    await app.timelineService.replaceDishes([soup.id]);

    expect(app.listStatuses(soup)).toEqual(['pending', 'pending']);
  });

  it('adds none past the limit', async () => {
    const { app } = await launchDinner();
    const recipes = await Promise.all(Array.from({ length: MAX_DISH_COUNT - 1 }, () => app.addRecipe('Dip', 'Stir.')));

    await expect(app.timelineService.addDishes(recipes.map(({ id }) => id))).rejects.toThrow(DishLimitError);

    expect(listTitles(app)).toEqual(['Chicken', 'Beans']);
  });
});

it('restores the serving time and the progress when clearing is undone', async () => {
  const { app, chicken, beans } = await launchDinner();
  await app.timelineService.finishStep(getStepId(chicken, 0));
  const { serveAt, rows } = app.getTimeline()!;

  const undoRemoval = await app.timelineService.removeDishes([chicken.id, beans.id]);
  expect(app.getTimeline()).toBeNull();

  await undoRemoval();
  expect(app.getTimeline()).toMatchObject({ serveAt, rows });
});

describe('stopping a recipe', () => {
  async function stopChicken() {
    const { app, chicken } = await launchDinner();
    await app.cookingStore.getState().setScaleFactor(chicken, 2);
    return { app, undoStop: await app.timelineService.stopCooking(chicken.id) };
  }

  it('clears its progress and removes its dish', async () => {
    const { app } = await stopChicken();

    expect(app.cookingStore.getState().progressList).toEqual([]);
    expect(listTitles(app)).toEqual(['Beans']);
  });

  it('restores both when it is undone', async () => {
    const { app, undoStop } = await stopChicken();

    await undoStop();

    expect(app.cookingStore.getState().progressList).toMatchObject([{ scaleFactor: 2 }]);
    expect(listTitles(app)).toEqual(['Beans', 'Chicken']);
  });
});

it('keeps a change in memory if the disk is full', async () => {
  const { app, chicken } = await launchDinner();
  failSql(app.device.hooks, /INTO timeline/, new DiskFullError());

  await expect(app.timelineService.finishStep(getStepId(chicken, 0))).rejects.toThrow(DiskFullError);

  expect(app.listStatuses(chicken)).toEqual(['finished', 'pending', 'pending']);
});

describe('a relaunch', () => {
  it('restores the whole timeline', async () => {
    const { app, chicken, beans } = await launchDinner();
    await app.timelineService.startStep(getStepId(chicken, 1));
    await app.timelineService.setLeadMinutes(beans.id, 20);
    await app.timelineService.setAlertsEnabled(true);

    expect((await relaunchApp(app)).getTimeline()).toEqual(app.getTimeline());
  });

  it('keeps the scale of a meal that is days away', async () => {
    const { app, chicken } = await launchDinner();
    await app.cookingStore.getState().setScaleFactor(chicken, 2);
    await app.timelineService.setServingTime(START + 4 * DAY_MINUTES);

    const relaunchedApp = await relaunchApp(app, 3 * DAY_MINUTES);

    expect(relaunchedApp.getReadyOffset()).toBe(4 * DAY_MINUTES);
    expect(relaunchedApp.cookingStore.getState().progressList).toMatchObject([{ scaleFactor: 2 }]);
  });

  it('opens the notebook even if the timeline fails to load', async () => {
    const { app } = await launchDinner();
    failSql(app.device.hooks, /FROM timeline$/, new Error('Injected read failure'));

    expect((await relaunchApp(app)).getTimeline()).toBeNull();
  });

  it('drops a timeline a day after its meal', async () => {
    const { app } = await launchDinner();

    expect((await relaunchApp(app, DAY_MINUTES)).getTimeline()).toBeNull();
  });
});

describe('a change of the clock', () => {
  it('forwards delays the meal within a minute', async () => {
    const { app } = await launchDinner();

    app.device.clock.shiftWallClock(60 * MINUTE_MS);
    await app.advanceMinutes(1);

    expect(app.getReadyOffset()).toBe(131);
  });

  it('backwards leaves no finished step in the future', async () => {
    const { app, chicken } = await launchDinner();
    await app.timelineService.finishStep(getStepId(chicken, 0));

    app.device.clock.shiftWallClock(-60 * MINUTE_MS);
    await app.advanceMinutes(1);

    expect(app.getTimeline()!.rows[0]).toMatchObject({ status: 'finished', end: START - 59 });
    expect(app.getReadyOffset()).toBe(100);
  });
});

describe('a change of a recipe', () => {
  it('keeps the progress around inserted steps', async () => {
    const { app, chicken } = await launchDinner();
    await app.timelineService.startStep(getStepId(chicken, 1));
    const steps = [buildStep({ text: 'Season.' }), ...listSteps(chicken), buildStep({ text: 'Chill for 1 hour.' })];

    await app.recipeService.saveRecipe({ ...chicken, stepSections: [buildStepSection(steps)] });

    expect(app.listStatuses(chicken)).toEqual(['finished', 'finished', 'running', 'pending', 'pending']);
    expect(app.getReadyOffset()).toBe(125);
  });

  it('removes a dish that has no steps left', async () => {
    const { app, chicken } = await launchDinner();

    await app.recipeService.saveRecipe({ ...chicken, stepSections: [] });

    expect(listTitles(app)).toEqual(['Beans']);
  });

  it('removes a deleted dish', async () => {
    const { app, chicken } = await launchDinner();

    await app.recipeService.deleteRecipes([chicken.id]);

    expect(listTitles(app)).toEqual(['Beans']);
  });

  it('does not pass the serving time of deleted dishes to the next timeline', async () => {
    const { app, chicken, beans } = await launchDinner();
    await app.recipeService.deleteRecipes([chicken.id, beans.id]);

    await app.timelineService.addDishes([(await app.addRecipe('Soup', 'Stir.')).id]);

    expect(app.getTimeline()).toMatchObject({ serveAt: null });
  });
});

describe('the oven', () => {
  async function addPie(temperature: string) {
    const { app } = await launchDinner();
    const pie = await app.addRecipe('Pie', `Preheat the oven to ${temperature}.`, 'Bake for 20 minutes.');
    await app.timelineService.addDishes([pie.id]);
    return { app, pie };
  }

  const listClashes = (app: TimelineApp) =>
    findOvenClashes(app.getTimeline()!.rows).map((clash) => clash.map(({ temperature }) => temperature.degrees));

  it('clashes at two temperatures', async () => {
    expect(listClashes((await addPie('160°C')).app)).toEqual([[200, 160]]);
  });

  it('lists a clash only if it involves a further dish', async () => {
    const { app } = await addPie('160°C');

    await app.timelineService.addDishes([(await app.addRecipe('Pizza', 'Bake at 240°C for 30 minutes.')).id]);

    expect(listClashes(app)).toEqual([
      [200, 240],
      [200, 160],
    ]);
  });

  it('does not clash at one temperature in two scales', async () => {
    expect(listClashes((await addPie('400°F')).app)).toEqual([]);
  });

  it('does not clash once a dish is ready early enough', async () => {
    const { app, pie } = await addPie('160°C');

    await app.timelineService.setLeadMinutes(pie.id, 65);

    expect(listClashes(app)).toEqual([]);
  });
});
