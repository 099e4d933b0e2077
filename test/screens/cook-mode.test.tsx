import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { registerCleanup } from '@test/support/cleanups';
import { CAKE, expectTexts, openCake, RICE } from '@test/support/cooking-actions';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  listCheckboxLabels,
  performGesture,
  pressButtons,
  pressControl,
  runAndFlush,
} from '@test/support/screen-actions';

const MINUTE_MS = 60_000;

const CURRY = {
  title: 'Curry',
  lines: ['2 onions', '400 ml stock'],
  steps: [{ text: 'Fry the onions for 8 minutes.' }, { text: 'Simmer with the stock.', timerSeconds: 1200 }],
};

const swipeStep = (translationX: number) => performGesture('step-swipe', { translationX });

function expectChips(...texts: string[]): void {
  const chips = screen.queryAllByTestId('recipe-chip');
  expect(chips).toHaveLength(texts.length);
  chips.forEach((chip, index) => expect(chip).toHaveTextContent(texts[index]));
}

function pressChip(index: number): Promise<void> {
  return runAndFlush(() => fireEvent.press(screen.getAllByTestId('recipe-chip')[index]));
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
