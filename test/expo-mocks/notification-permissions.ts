import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSystemDialog } from './system-dialog';

/** `dismissed` is Android's Back button, which leaves the permission as it was. */
type PromptAnswer = 'granted' | 'denied' | 'dismissed';

/** Gives the mock of expo-notifications the permissions of iOS, or `NotificationPermissionsModule.kt` on Android 14. */
export function installNotificationPermissions() {
  const notifications = jest.mocked(Notifications);
  const isAndroid = Platform.OS === 'android';
  const prompt = createSystemDialog<PromptAnswer>();
  const exactAlarmSetting = createSystemDialog<boolean>();
  const state = { granted: false, remainingPromptCount: isAndroid ? 2 : 1, hasExactAlarms: !isAndroid };

  function getResponse() {
    const { granted, remainingPromptCount } = state;
    const canAskAgain = remainingPromptCount > 0;
    const missingStatus = canAskAgain && !isAndroid ? 'undetermined' : 'denied';
    return { status: granted ? 'granted' : missingStatus, granted, canAskAgain } as never;
  }

  notifications.getPermissionsAsync.mockImplementation(async () => getResponse());
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    if (state.granted || state.remainingPromptCount === 0) return getResponse();
    const answer = await prompt.waitForResult();
    state.granted = answer === 'granted';
    if (answer === 'denied') state.remainingPromptCount -= 1;
    return getResponse();
  });
  notifications.getExactAlarmPermissionsAsync.mockImplementation(
    async () => ({ granted: state.hasExactAlarms }) as never,
  );
  notifications.requestExactAlarmPermissionsAsync.mockImplementation(async () => {
    state.hasExactAlarms ||= await exactAlarmSetting.waitForResult();
    return { granted: state.hasExactAlarms } as never;
  });

  return {
    answerPrompt: prompt.deliverResult,
    closeExactAlarmSetting: exactAlarmSetting.deliverResult,
    /** Changes the system's settings, of which the app receives no event. */
    grantAllPermissions: () => void Object.assign(state, { granted: true, hasExactAlarms: true }),
  };
}
