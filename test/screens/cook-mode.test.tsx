import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { registerCleanup } from '@test/support/cleanups';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  listCheckboxLabels,
  openTab,
  performGesture,
  pressButtons,
  pressControl,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';

const MINUTE_MS = 60_000;

const CAKE = {
  title: 'Cake',
  lines: ['4 eggs', '200 g sugar', '1 cup milk'],
  steps: [
    { text: 'Whisk the eggs with 100 g of the sugar.' },
    { text: 'Bake in a 20 cm tin at 350°F for 30 to 35 minutes.' },
    { text: 'Turn out.' },
  ],
};
const CURRY = {
  title: 'Curry',
  lines: ['2 onions', '400 ml stock'],
  steps: [{ text: 'Fry the onions for 8 minutes.' }, { text: 'Simmer with the stock.', timerSeconds: 1200 }],
};
const RICE = { title: 'Rice', lines: ['300 g rice'], steps: [{ text: 'Steam for twelve minutes.' }] };

const swipeStep = (translationX: number) => performGesture('step-swipe', { translationX });

function expectTexts(...texts: (string | RegExp)[]): void {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

function expectChips(...texts: string[]): void {
  const chips = screen.queryAllByTestId('recipe-chip');
  expect(chips).toHaveLength(texts.length);
  chips.forEach((chip, index) => expect(chip).toHaveTextContent(texts[index]));
}

function pressChip(index: number): Promise<void> {
  return runAndFlush(() => fireEvent.press(screen.getAllByTestId('recipe-chip')[index]));
}

async function openCake(...buttonNames: string[]) {
  const app = await launchWithRecipes(CAKE, RICE);
  await pressButtons('Cake', ...buttonNames);
  return app;
}

describe('three recipes with four timers', () => {
  async function startRecipes() {
    const app = await launchWithRecipes(CAKE, CURRY, RICE);
    await pressButtons('Cake', 'Cook', 'Next step', 'Start 30 min timer', 'Close cook mode', 'Back');
    await pressButtons('Curry', 'Cook', 'Start 8 min timer', 'Next step', 'Start 20 min timer', 'Close cook mode');
    await pressButtons('Back', 'Rice', 'Cook', 'Start 12 min timer');
    return app;
  }

  async function finishRecipe({ chipIndex, timerCount }) {
    await pressChip(chipIndex);
    for (let timerIndex = 0; timerIndex < timerCount; timerIndex++) {
      await runAndFlush(() => fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss timer' })[0]));
    }
    await pressButtons('Finish', 'Skip');
  }

  it("shows each recipe's next timer on its chip", async () => {
    await startRecipes();

    expectChips('Cake·30:00', 'Curry·8:00', 'Rice·12:00');
  });

  it('counts the time that passed while the app was killed', async () => {
    const { device, killApp } = await startRecipes();
    await killApp();
    device.clock.skipTime(10 * MINUTE_MS);

    await launchApp(device);
    await pressButtons('Curry', 'Resume');

    expectTexts('10:00', '2 min ago');
    expectChips('Cake·20:00', 'Curry·Done', 'Rice·2:00');
  });

  it('switches to the step that a recipe had before a relaunch', async () => {
    await (await startRecipes()).relaunchApp();
    await pressButtons('Curry', 'Resume');

    await pressChip(0);

    expectTexts('Step 2 of 3');
  });

  it('shows the remaining recipe without chips when the others are finished', async () => {
    const { device } = await startRecipes();
    await runAndFlush(() => device.clock.advanceTime(20 * MINUTE_MS));

    await finishRecipe({ chipIndex: 2, timerCount: 1 });
    await finishRecipe({ chipIndex: 1, timerCount: 2 });

    expectChips();
    expectTexts('Step 2 of 3', '10:00');
  });
});

describe('a relaunch', () => {
  it('keeps the servings and the checked ingredients', async () => {
    const { relaunchApp } = await openCake('More servings', 'More servings');
    await pressControl('checkbox', '6 eggs');

    await relaunchApp();
    await pressButtons('Cake');

    expect(screen.getByLabelText('Servings: 6')).toBeOnTheScreen();
    expect(listCheckboxLabels({ checked: true })).toEqual(['6 eggs']);
  });

  it('resumes at the same step and scale', async () => {
    const { relaunchApp } = await launchWithRecipes(CURRY);
    await pressButtons('Curry', 'Scale', '½×', 'Cook', 'Next step');

    await relaunchApp();
    await pressButtons('Curry', 'Resume');

    expectTexts('Step 2 of 2', 'Scaled to ½×', '200 ml stock');
  });
});

describe('cook mode', () => {
  it('moves one step on a swipe, and stops at each end', async () => {
    await openCake('Cook');

    for (const [translationX, expectedStepNumber] of [
      [200, 1],
      [-40, 1],
      [-200, 2],
      [-200, 3],
      [-200, 3],
      [200, 2],
    ]) {
      await swipeStep(translationX);
      expectTexts(`Step ${expectedStepNumber} of 3`);
    }
  });

  it('shows the scaled ingredients of a step', async () => {
    await openCake('Scale', '2×', 'Cook');
    expectTexts('Whisk the eggs with 100 g (200 g) of the sugar.', '8 eggs', '400 g sugar');
    expect(screen.queryByText(/milk/)).toBeNull();
  });

  it('scales no size, temperature or time', async () => {
    await openCake('Scale', '2×', 'Cook', 'Next step');

    expectTexts(CAKE.steps[1].text, 'Start 30 min timer');
  });

  it('shares its checked ingredients with Recipe detail', async () => {
    await openCake();
    await pressControl('checkbox', '4 eggs');
    await pressButtons('Cook', 'All ingredients');
    expect(listCheckboxLabels({ checked: true })).toEqual(['4 eggs']);

    await pressControl('checkbox', '1 cup milk');
    await pressButtons('Close', 'Close cook mode');

    expect(listCheckboxLabels({ checked: true })).toEqual(['4 eggs', '1 cup milk']);
  });

  it("shows another recipe's timer in the banner", async () => {
    await openCake('Cook', 'Next step', 'Start 30 min timer', 'Close cook mode', 'Back', 'Rice', 'Cook');

    expect(screen.getByTestId('timer-banner')).toHaveTextContent(/Cake · step 2.*30:00/);
  });

  it('switches recipe and closes on a phone in landscape', async () => {
    const window = Dimensions.get('window');
    registerCleanup(() => Dimensions.set({ window }));
    Dimensions.set({ window: { ...window, width: 844, height: 390 } });
    await openCake('Cook', 'Close cook mode', 'Back', 'Rice', 'Cook');

    await pressChip(0);
    expectTexts('Step 1 of 3', '4 eggs');

    await pressButtons('Close cook mode');
    expectTexts('Resume');
  });

  it('clears the scale, the checks and the step on Finish', async () => {
    await openCake('Scale', '2×');
    await pressControl('checkbox', '8 eggs');

    await pressButtons('Cook', 'Next step', 'Next step', 'Finish', 'Skip');

    expect(listCheckboxLabels({ checked: false })).toEqual(CAKE.lines);
    await pressButtons('Cook');
    expectTexts('Step 1 of 3');
  });

  it('shows the date of cooking after Finish', async () => {
    await openCake();
    expect(screen.queryByText(/Last cooked/)).toBeNull();

    await pressButtons('Cook', 'Next step', 'Next step', 'Finish', 'Skip');

    expectTexts(/^Last cooked \d Jan 2027$/);
  });

  it.each([
    [['Finish', 'Keep cooking']],
    [['All ingredients', 'Stop cooking', 'Undo']],
    [['Close cook mode', 'Recipe menu', 'Stop cooking', 'Undo', 'Resume']],
  ])('restores the step and the scale after %j', async (buttonNames) => {
    await openCake('Scale', '2×', 'Cook', 'Next step', 'Next step');

    await pressButtons(...buttonNames);

    expectTexts('Step 3 of 3', 'Scaled to 2×');
  });

  it('returns from the next recipe to the finished one on "Keep cooking"', async () => {
    await openCake('Cook', 'Close cook mode', 'Back', 'Rice', 'Cook', 'Finish');
    expect(screen.getByText('Step 1 of 3', { includeHiddenElements: true })).toBeOnTheScreen();

    await pressButtons('Keep cooking');

    expectTexts('Step 1 of 1');
    expectChips('Cake', 'Rice');
  });

  it('keeps the screen on here and on Recipe detail only', async () => {
    const { device } = await launchWithRecipes(CAKE);
    const requestCounts = [device.system.keepScreenOnCount];

    for (const buttonName of ['Cake', 'Cook', 'Close cook mode', 'Back']) {
      await pressButtons(buttonName);
      requestCounts.push(device.system.keepScreenOnCount);
    }

    expect(requestCounts).toEqual([0, 1, 1, 1, 0]);
  });
});

describe('scaling', () => {
  it.each([
    ['½×', 2, ['2 eggs', '100 g sugar', '½ cup milk']],
    ['3×', 12, ['12 eggs', '600 g sugar', '3 cups milk']],
  ])('applies and marks %s', async (multiple, expectedServings, expectedLines) => {
    await openCake('Scale', multiple);

    expectTexts(`Scaled to ${multiple}`);
    expect(screen.getByLabelText(`Servings: ${expectedServings}`)).toBeOnTheScreen();
    expect(listCheckboxLabels()).toEqual(expectedLines);
  });

  it('resets with one tap', async () => {
    await openCake('Scale', '3×');

    await pressButtons('Reset');

    expect(screen.queryByText(/Scaled to/)).toBeNull();
    expect(listCheckboxLabels()).toEqual(CAKE.lines);
  });

  it('refuses an available amount that is not one number', async () => {
    await openCake('Scale', 'I have…', '4 eggs');

    await typeText('How many do you have?', 'some');
    await pressButtons('Scale recipe');

    expectTexts(/Use one number/);
  });

  it('scales by an ingredient', async () => {
    await openCake('Scale', 'I have…', '4 eggs');

    await typeText('How many do you have?', '3');
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual(['3 eggs', '150 g sugar', '¾ cup milk']);
  });

  it('scales by the whole of an amount in pounds and ounces', async () => {
    await launchWithRecipes({ title: 'Mash', lines: ['1 lb 12 oz potatoes', '1 egg'] });
    await pressButtons('Mash', 'Scale', 'I have…', '1 lb 12 oz potatoes');

    await typeText('How much do you have (lb)?', '3.5');
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual(['3 lb 8 oz potatoes', '2 eggs']);
  });

  it('offers preset factors and no stepper for a recipe without a serving count', async () => {
    await launchWithRecipes({ ...RICE, servings: 1, hasServingCount: false, yieldText: '1 pot' });

    await pressButtons('Rice', 'Scale', '2×');

    expect(screen.queryByRole('button', { name: 'More servings' })).toBeNull();
    expectTexts('Yield: 2 × 1 pot', '600 g rice');
  });
});

describe('units', () => {
  it('converts amounts and oven temperatures, and returns to the written ones', async () => {
    await openCake('Units: As written');
    await pressControl('radio', 'Metric');
    expect(listCheckboxLabels()).toEqual(['4 eggs', '200 g sugar', '240 ml milk']);
    expectTexts(/at 350°F \(180°C\) for/);

    await pressButtons('Units: Metric');
    await pressControl('radio', 'As written');
    expect(listCheckboxLabels()).toEqual(CAKE.lines);
  });

  it('shows the same amount on Recipe detail, in cook mode and on the shopping list', async () => {
    await openCake('Scale', '2×', 'Units: As written');
    await pressControl('radio', 'US');
    expectTexts(/^≈ 2 cups sugar/);

    await pressButtons('Cook');
    expectTexts(/^≈ 2 cups sugar/);

    await pressButtons('Close cook mode', 'Add to shopping list', /^Add 3/, 'Back');
    await openTab('Shopping');
    expectTexts(/^≈ 2 cups sugar/);
  });
});
