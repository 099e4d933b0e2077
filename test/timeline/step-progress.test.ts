import { getStepId, launchApp, launchDinner, relaunchApp, START } from './timeline-app';

it('stays on time if a step starts within its minute', async () => {
  const { app, chicken } = await launchDinner();
  await app.advanceMinutes(30.9);

  await app.timelineService.startStep(getStepId(chicken, 0));

  expect(app.getReadyOffset()).toBe(100);
});

it('keeps the followed schedule where a new one for the remaining steps would be late', async () => {
  const app = await launchApp();
  const recipes = [
    await app.addRecipe('Rice', 'Simmer for 30 minutes.'),
    await app.addRecipe('Beans', 'Boil for 20 minutes.', 'Fry for 5 minutes.'),
    await app.addRecipe('Bread', 'Stir for 10 minutes.', 'Rest for 5 minutes.', 'Knead for 35 minutes.'),
    await app.addRecipe('Pasta', 'Knead for 20 minutes.', 'Rest for 30 minutes.'),
  ];
  await app.timelineService.addDishes(recipes.map(({ id }) => id));
  await app.timelineService.setServingTime(START + 80);
  await app.timelineService.setLeadMinutes(recipes[2]!.id, 60);

  await app.timelineService.startStep(getStepId(recipes[2]!, 0));

  expect((await relaunchApp(app, 5)).getReadyOffset()).toBe(80);
});

it('delays the meal while a due step has not started', async () => {
  const { app } = await launchDinner();

  await app.advanceMinutes(40);

  expect(app.getTimeline()!.rows.map(({ start }) => start - START)).toEqual([40, 45, 95, 102]);
  expect(app.getReadyOffset()).toBe(110);
});

it('delays the meal while a step overruns', async () => {
  const { app, chicken } = await launchDinner();
  await app.advanceMinutes(30);
  await app.timelineService.startStep(getStepId(chicken, 0));

  await app.advanceMinutes(8);

  expect(app.getReadyOffset()).toBe(103);
});

it('recovers a delay when a step finishes early', async () => {
  const { app, chicken } = await launchDinner();
  await app.advanceMinutes(33);
  await app.timelineService.startStep(getStepId(chicken, 0));
  await app.advanceMinutes(2);

  await app.timelineService.finishStep(getStepId(chicken, 0));

  expect(app.getReadyOffset()).toBe(100);
});

it('stays on time after the serving time once every step has finished', async () => {
  const { app, chicken, beans } = await launchDinner();
  await app.advanceMinutes(100);
  await app.timelineService.finishStep(getStepId(chicken, 2));
  await app.timelineService.finishStep(getStepId(beans, 0));

  await app.advanceMinutes(5);

  expect(app.getReadyOffset()).toBe(100);
});

it('finishes the earlier steps of a dish when a later one starts, until that is reverted', async () => {
  const { app, chicken } = await launchDinner();

  await app.timelineService.startStep(getStepId(chicken, 2));
  expect(app.listStatuses(chicken)).toEqual(['finished', 'finished', 'running']);

  await app.timelineService.revertStep(getStepId(chicken, 2));
  expect(app.listStatuses(chicken)).toEqual(['pending', 'pending', 'pending']);
});

it('keeps the start of a step whose finish is reverted', async () => {
  const { app, chicken } = await launchDinner();
  await app.timelineService.startStep(getStepId(chicken, 0));
  await app.advanceMinutes(2);
  await app.timelineService.finishStep(getStepId(chicken, 0));

  await app.timelineService.revertStep(getStepId(chicken, 0));

  expect(app.getTimeline()!.currentRow).toMatchObject({ status: 'running', start: START });
});

it('makes the next step current while a wait runs', async () => {
  const { app, chicken } = await launchDinner();

  await app.timelineService.startStep(getStepId(chicken, 1));

  expect(app.getTimeline()!.currentRow).toMatchObject({ stepIndex: 2, status: 'pending' });
});

describe.each([
  ['a remark', 'You can also freeze the stock.'],
  ['another method', 'Air fryer: cook for 12 minutes.'],
])('a step that is %s', (_kind, text) => {
  async function launchAtSecondStep() {
    const app = await launchApp();
    const recipe = await app.addRecipe('Gratin', 'Bake for 20 minutes.', text, 'Rest for 5 minutes.');
    await app.timelineService.addDishes([recipe.id]);
    await app.timelineService.finishStep(getStepId(recipe, 0));
    return { app, recipe };
  }

  it('runs for one minute', async () => {
    const { app, recipe } = await launchAtSecondStep();

    await app.timelineService.startStep(getStepId(recipe, 1));

    expect(app.getReadyOffset()).toBe(6);
  });

  it('finishes when cook mode moves on', async () => {
    const { app, recipe } = await launchAtSecondStep();

    await app.timelineService.passStep(getStepId(recipe, 1));

    expect(app.listStatuses(recipe)).toEqual(['finished', 'finished', 'pending']);
  });
});

describe('timers', () => {
  async function startRoasting() {
    const dinner = await launchDinner();
    await dinner.app.advanceMinutes(35);
    await dinner.app.timelineService.startStep(getStepId(dinner.chicken, 1));
    return dinner;
  }

  it('start with their step', async () => {
    const { app, chicken } = await startRoasting();

    expect(app.timerStore.getState().timers).toMatchObject([{ stepId: getStepId(chicken, 1), durationSeconds: 3000 }]);
  });

  it('take the length that the cook has set', async () => {
    const { app, chicken } = await launchDinner();
    await app.timelineService.setStepLength(getStepId(chicken, 1), 60);

    await app.timelineService.startStep(getStepId(chicken, 1));

    expect(app.timerStore.getState().timers).toMatchObject([{ durationSeconds: 3600 }]);
  });

  it('do not start with a step that has other work first', async () => {
    const { app } = await launchDinner();
    const mash = await app.addRecipe('Mash', 'Peel and chop the potatoes. Boil for 20 minutes.');
    await app.timelineService.addDishes([mash.id]);

    await app.timelineService.startStep(getStepId(mash, 0));

    expect(app.timerStore.getState().timers).toEqual([]);
  });

  it('delay the meal when extended', async () => {
    const { app } = await startRoasting();
    const { timers, extendTimer } = app.timerStore.getState();

    await extendTimer(timers[0]!.id);

    expect(app.getReadyOffset()).toBe(101);
  });

  async function startRoastingTimer() {
    const { app, chicken } = await launchDinner();
    const offer = { durationSeconds: 3000, extraSeconds: 0, occurrenceIndex: 0, name: null };
    await app.timerStore.getState().startTimer({ ...offer, recipeId: chicken.id, stepId: getStepId(chicken, 1) });
    return { app, chicken };
  }

  it('start their step', async () => {
    const { app, chicken } = await startRoastingTimer();

    expect(app.listStatuses(chicken)).toEqual(['finished', 'running', 'pending']);
  });

  it.each([
    ['revert a step that they started if cancelled at once', startRoastingTimer, 0.5, 'pending'],
    ['leave their step running if cancelled later', startRoastingTimer, 5, 'running'],
    ['leave a step that the cook started running if cancelled', startRoasting, 0.5, 'running'],
  ])('%s', async (_description, startTimer, minutes, expectedStatus) => {
    const { app, chicken } = await startTimer();
    await app.advanceMinutes(minutes);
    const { timers, cancelTimer } = app.timerStore.getState();

    await cancelTimer(timers[0]!.id);

    expect(app.listStatuses(chicken)[1]).toBe(expectedStatus);
  });
});

describe('moving through cook mode', () => {
  it('changes nothing before a step is due', async () => {
    const { app, chicken } = await launchDinner();

    await app.timelineService.passStep(getStepId(chicken, 0));

    expect(app.listStatuses(chicken)).toEqual(['pending', 'pending', 'pending']);
  });

  it('finishes work that is due, until the cook moves back', async () => {
    const { app, chicken } = await launchDinner();
    await app.advanceMinutes(35);

    await app.timelineService.passStep(getStepId(chicken, 0));
    expect(app.listStatuses(chicken)).toEqual(['finished', 'pending', 'pending']);

    await app.timelineService.returnToStep(getStepId(chicken, 0));
    expect(app.listStatuses(chicken)).toEqual(['pending', 'pending', 'pending']);
  });

  it('starts a wait that is due', async () => {
    const { app, chicken } = await launchDinner();
    await app.advanceMinutes(35);
    await app.timelineService.passStep(getStepId(chicken, 0));

    await app.timelineService.passStep(getStepId(chicken, 1));

    expect(app.listStatuses(chicken)).toEqual(['finished', 'running', 'pending']);
  });
});

it('moves the work after a wait with the timer of its step', async () => {
  const app = await launchApp();
  const roast = await app.addRecipe('Roast', 'Roast for 50 minutes, then carve.');
  await app.timelineService.addDishes([roast.id]);
  await app.timelineService.startStep(getStepId(roast, 0));
  const { timers, pauseTimer } = app.timerStore.getState();

  await pauseTimer(timers[0].id);
  await app.advanceMinutes(5);

  expect(app.getTimeline()!.rows).toMatchObject([{ end: START + 55, work: [{ start: START + 55, end: START + 58 }] }]);
});
