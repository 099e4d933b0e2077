import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { installNotificationManager } from '@test/expo-mocks/notification-manager';
import { pressButtons, runAndFlush } from '@test/support/screen-actions';

import { createPhone, launchPhone } from './launch-phone';

const EGGS = { title: 'Eggs', steps: [{ text: 'Boil.', timerSeconds: 360 }] };
const DURATION_MS = 360_000;
const PERMISSION_MESSAGE = /Timer alerts need permission/;

const getBanner = () => screen.getByTestId('timer-banner');
const startTimer = () => pressButtons('Eggs', 'Start 6 min timer');

async function launchWithPermissions() {
  const phone = await createPhone(EGGS);
  phone.notifications.grantAllPermissions();
  return { ...phone, ...(await phone.launchApp()) };
}

describe('the permission prompt', () => {
  async function openPrompt() {
    const phone = await launchPhone(EGGS);
    await startTimer();
    return phone;
  }

  it('leaves one notification scheduled for the end of the timer when it is granted', async () => {
    const { notifications, clock } = await openPrompt();

    await runAndFlush(() => notifications.answerPrompt('granted'));

    expect(notifications.listRequests()).toMatchObject([
      { content: { title: 'Boil · Eggs' }, trigger: { date: clock.getNow() + DURATION_MS } },
    ]);
  });

  it.each(Platform.OS === 'android' ? ['denied', 'dismissed'] : ['denied'])(
    'leaves an explanation in the banner when it is %s',
    async (answer) => {
      const { notifications } = await openPrompt();

      await runAndFlush(() => notifications.answerPrompt(answer));

      expect(getBanner()).toHaveTextContent(PERMISSION_MESSAGE);
    },
  );

  it('is overridden by a later grant in the system settings', async () => {
    const { notifications, appState } = await openPrompt();
    await runAndFlush(() => notifications.answerPrompt('denied'));
    await runAndFlush(() => appState.setState('background'));
    notifications.grantAllPermissions();

    await runAndFlush(() => appState.setState('active'));

    expect(getBanner()).not.toHaveTextContent(PERMISSION_MESSAGE);
  });

  it('lets the timer ring in the app if its call never settles', async () => {
    const { clock, audio } = await openPrompt();

    await runAndFlush(() => clock.advanceTime(DURATION_MS));

    expect(audio.listAudiblePlayers()).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    it.each([
      ['granted', true, 0],
      ['denied', false, 1],
    ])(
      'is followed by the exact-alarm setting, whose warning reflects that it is %s',
      async (_answer, isGranted, expectedCount) => {
        const { notifications, appState } = await openPrompt();
        await runAndFlush(() => notifications.answerPrompt('granted'));
        await pressButtons('Allow');
        await runAndFlush(() => appState.setState('background'));

        await runAndFlush(() => notifications.closeExactAlarmSetting(isGranted));
        await runAndFlush(() => appState.setState('active'));

        expect(screen.queryAllByText(/Timer alerts may be late/)).toHaveLength(expectedCount);
      },
    );
  }
});

describe('scheduling', () => {
  it('is undone when the timer is cancelled', async () => {
    const { notifications } = await launchWithPermissions();
    await startTimer();
    expect(notifications.listRequests()).toHaveLength(1);

    await pressButtons('Cook', 'Cancel timer');

    expect(notifications.listRequests()).toEqual([]);
  });

  it('shows the banner when the system refuses it', async () => {
    const { notifications } = await launchWithPermissions();
    notifications.failScheduling();

    await startTimer();

    expect(getBanner()).toHaveTextContent(PERMISSION_MESSAGE);
  });

  it('lets the timer finish in the app if its call never settles', async () => {
    const { notifications, clock } = await launchWithPermissions();
    notifications.suspendScheduling();
    await startTimer();

    await runAndFlush(() => clock.advanceTime(DURATION_MS));

    expect(getBanner()).toHaveTextContent(/Done/);
  });
});

describe("a timer's notification", () => {
  async function countDeliverySounds(): Promise<number> {
    const manager = installNotificationManager();
    await manager.deliverNotification('timer-1');
    return manager.soundCount;
  }

  it('rings during launch, before the app can', async () => {
    const { launchApp } = await createPhone(EGGS);

    const [, soundCount] = await Promise.all([launchApp(), countDeliverySounds()]);

    expect(soundCount).toBe(1);
  });

  it.each([
    ['active', 0],
    ['background', 1],
  ] as const)('plays, in the %s state, %i sounds', async (state, expectedCount) => {
    const { appState } = await launchWithPermissions();

    await runAndFlush(() => appState.setState(state));

    expect(await countDeliverySounds()).toBe(expectedCount);
  });
});

describe('a notification of a killed app', () => {
  async function launchFromNotification(actionIdentifier?: string) {
    const { notifications, clock, killApp, launchApp } = await launchWithPermissions();
    await startTimer();
    await killApp();
    clock.skipTime(DURATION_MS);
    notifications.respondToNotification(actionIdentifier);
    await launchApp();
  }

  it('opens its recipe on a tap', async () => {
    await launchFromNotification();

    expect(screen.getByRole('heading', { name: 'Eggs' })).toBeOnTheScreen();
  });

  it('runs its timer for another minute on "+1 min"', async () => {
    await launchFromNotification('extend');

    expect(getBanner()).toHaveTextContent(/1:00/);
  });

  it('removes its timer on "Stop"', async () => {
    await launchFromNotification('stop');

    expect(screen.queryByTestId('timer-banner')).toBeNull();
  });
});
