import { fireEvent, screen } from '@testing-library/react-native';

import { createSeededDevice, launchApp } from '@test/support/render-app';
import { openTab, pressButtons, pressControl, runAndFlush } from '@test/support/screen-actions';
import { advanceTime, MINUTE_MS } from '@test/support/timer-actions';

const PIE = {
  title: 'Pie',
  servings: 2,
  lines: ['200 g flour'],
  steps: [{ text: 'Knead the flour for 10 minutes.' }, { text: 'Bake the pie at 200°C for 40 minutes.' }],
};
const CUSTARD = { title: 'Custard', steps: [{ text: 'Bake the custard at 150°C for 30 minutes.' }] };

/** Launches at local noon on Thursday 7 January 2027. */
async function launchAtNoon() {
  const device = await createSeededDevice([PIE, CUSTARD]);
  device.clock.shiftWallClock(new Date(2027, 0, 7, 12).getTime() - device.clock.getNow());
  return launchApp(device);
}

async function startTwoDishes() {
  const app = await launchAtNoon();
  await pressButtons('Custard', 'Cook', 'Dishes and serving time', 'Set a serving time', 'As soon as possible');
  await pressButtons('Add a dish', 'Pie');
  return app;
}

it('offers the earliest time when a longer step makes the serving time too soon', async () => {
  await launchAtNoon();
  await pressButtons('Pie', 'Cook', 'Dishes and serving time', 'Set a serving time', 'Serve at 13:00');

  await pressButtons(/Bake the pie/, 'Longer', 'Longer', 'Longer', 'Close');
  expect(screen.getByText('13:00 is too soon')).toBeOnTheScreen();

  await pressButtons('Serve at 13:05');
  expect(screen.getByText('On time')).toBeOnTheScreen();
});

it('starts every dish of a planned day at its servings, and points out an oven clash', async () => {
  await launchAtNoon();
  await pressButtons('Pie', 'Recipe menu', 'Add to meal plan', 'More servings', 'Friday 8 January', 'Back');
  await openTab('Shopping');
  await pressControl('tab', 'Meal plan');
  await pressButtons('Add a meal on Friday 8 January', 'Custard');

  await pressButtons('Change Pie', 'Cook this day’s dishes', 'Serve at 19:00');
  expect(screen.getByText('200°C: Pie\n150°C: Custard')).toBeOnTheScreen();

  await pressButtons('Go to this step');
  expect(screen.getByText('300 g flour')).toBeOnTheScreen();
});

it('opens the timeline from a step alert', async () => {
  const { device } = await launchAtNoon();
  await pressButtons('Pie', 'Cook', 'Dishes and serving time', 'Set a serving time', 'Serve at 13:00');
  await pressControl('switch', 'Step alerts');
  await pressButtons('Close the timeline');

  await runAndFlush(() => device.timerAlerts.tapAlert(device.timerAlerts.getScheduledAlerts()[0]!));

  expect(screen.getByRole('heading', { name: 'Lunch' })).toBeOnTheScreen();
});

it('opens a dish in cook mode at the step that the timeline has reached', async () => {
  await startTwoDishes();
  await pressButtons(/^Start: Knead/, /^Done: Knead/, 'Close the timeline');

  await pressButtons('Resume', 'Pie');

  expect(await screen.findByRole('heading', { name: 'Step 2 of 2' })).toBeOnTheScreen();
});

describe('a dish whose first step has finished since cook mode showed it', () => {
  beforeEach(async () => {
    await startTwoDishes();
    await pressButtons('Go to this step', 'Close cook mode', /^Start: Knead/, /^Done: Knead/);
  });

  it('resumes at its next step', async () => {
    await pressButtons('Close the timeline', 'Resume', 'Pie');

    expect(await screen.findByRole('heading', { name: 'Step 2 of 2' })).toBeOnTheScreen();
  });

  it('opens at the finished step on request', async () => {
    await pressButtons(/^\d.*Knead/, 'Go to this step');

    expect(await screen.findByRole('heading', { name: 'Step 1 of 2' })).toBeOnTheScreen();
  });
});

describe('cook mode with two dishes', () => {
  const CUSTARD_BAR_NAME = /Custard.*Bake the custard/;

  async function startKneading() {
    const { device } = await startTwoDishes();
    await pressButtons('Go to this step', /^Start: Knead/);
    return device;
  }

  it('shows no other dish while the shown step is the current one', async () => {
    await startKneading();

    expect(screen.queryByRole('button', { name: CUSTARD_BAR_NAME })).toBeNull();
  });

  it('switches to the other dish when its step is next', async () => {
    const device = await startKneading();
    await pressButtons(/^Done: Knead/, 'Next step', /^Start: Bake the pie/);
    await advanceTime(device, 2 * MINUTE_MS);

    await pressButtons(CUSTARD_BAR_NAME);

    expect(await screen.findByRole('heading', { name: 'Custard' })).toBeOnTheScreen();
  });

  it('shows a step of the other dish that becomes due during the shown one', async () => {
    const device = await startKneading();
    await pressButtons('Custard', /^Start: Bake the custard/, /Pie.*12:00 · Knead/);

    await advanceTime(device, 30 * MINUTE_MS);

    expect(screen.getByText(/^time’s up · Bake the custard/)).toBeOnTheScreen();
  });
});

it("suggests today's planned meal as a dish, at its planned servings", async () => {
  await launchAtNoon();
  await pressButtons('Pie', 'Recipe menu', 'Add to meal plan', 'More servings', /^Thursday 7 January/, 'Back');

  await pressButtons('Custard', 'Cook', 'Dishes and serving time', 'Add a dish', 'Pie, 3 servings');

  expect(await screen.findByText('300 g flour')).toBeOnTheScreen();
});

it("shows a timer that starts from a step's sheet in that sheet", async () => {
  await startTwoDishes();
  await pressButtons(/^\d.*Bake the custard/);

  await pressControl('link', '30 minutes');

  expect(screen.getByRole('button', { name: 'Pause timer' })).toBeOnTheScreen();
});

describe("the timeline's menu", () => {
  beforeEach(async () => {
    await startTwoDishes();
    await pressButtons('Dishes and serving time');
  });

  it('finishes a meal that has pending steps', async () => {
    await pressButtons('Mark as cooked', 'Skip');

    expect(screen.getByText('Last cooked 7 Jan 2027')).toBeOnTheScreen();
  });

  it('clears the timeline, with Undo', async () => {
    await pressButtons('Clear the timeline', 'Back');
    expect(screen.queryByTestId('timeline-bar')).toBeNull();

    await pressButtons('Undo');

    expect(screen.getByTestId('timeline-bar')).toBeOnTheScreen();
  });
});

describe('finishing a meal', () => {
  beforeEach(async () => {
    await startTwoDishes();
    await pressButtons(/^\d.*Bake the pie/, 'Done', /^\d.*Bake the custard/, 'Done', 'Finish');
  });

  it('saves a note for each dish', async () => {
    const [custardField, pieField] = screen.getAllByLabelText('Note for next time');
    await fireEvent.changeText(custardField, 'Less sugar');
    await fireEvent.changeText(pieField, 'More salt');

    await pressButtons('Save');

    expect(screen.getByRole('button', { name: /Less sugar$/ })).toBeOnTheScreen();
    await pressButtons('Back', 'Pie');
    expect(screen.getByRole('button', { name: /More salt$/ })).toBeOnTheScreen();
  });

  it('returns to the timeline on "Keep cooking"', async () => {
    await pressButtons('Keep cooking');

    expect(screen.getByText('2 dishes')).toBeOnTheScreen();
  });
});
