import { buildTimerRequest } from '@test/builders/timer-builders';
import { flushPromises } from '@test/support/test-core-services';
import { getStepId, launchDinner, relaunchApp, type TimelineApp } from '@test/timeline/timeline-app';

async function launchWithAlerts() {
  const { app, beans } = await launchDinner();
  await app.timelineService.setAlertsEnabled(true);
  await app.timerStore.getState().startTimer(buildTimerRequest({ recipeId: beans.id, stepId: getStepId(beans, 0) }));
  await flushPromises();
  return app;
}

async function findAlert({ device }: TimelineApp, kind: 'timer' | 'step') {
  await flushPromises();
  return device.timerAlerts.getScheduledAlerts().find((alert) => alert.kind === kind);
}

describe('a change of language', () => {
  let app: TimelineApp;

  beforeEach(async () => {
    app = await launchWithAlerts();
    await app.settingsStore.getState().updateSettings({ language: 'de' });
  });

  it('rewrites the notification of a running timer', async () => {
    expect((await findAlert(app, 'timer')).body).toBe('Dein Timer ist abgelaufen. Fry for 8 minutes.');
  });

  it('rewrites the step alerts', async () => {
    expect((await findAlert(app, 'step')).body).toBe('Chicken · Schritt 1');
  });

  it('renames the buttons and the channel', () => {
    expect(app.device.timerAlerts.labels).toMatchObject({ stop: 'Stopp', channelName: 'Timer' });
  });
});

it('rewrites a notification at launch if the phone language has changed', async () => {
  const app = await launchWithAlerts();
  app.device.deviceLocale.listLanguageTags = () => ['nl-NL'];

  const alert = await findAlert(await relaunchApp(app), 'timer');

  expect(alert.body).toBe('Je timer is afgelopen. Fry for 8 minutes.');
});
