// jest-expo has no mock of this library's Android modules, so the library cannot load under that preset.

export const AndroidAudioContentType = { SONIFICATION: 4 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, MAX: 7 };
export const AndroidNotificationPriority = { MAX: 'max' };
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const getExactAlarmPermissionsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ status: 'undetermined', granted: false, canAskAgain: true }));
export const getPresentedNotificationsAsync = jest.fn();
export const requestExactAlarmPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
