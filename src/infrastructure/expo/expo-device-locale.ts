import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@domain/device/device-locale';

export const expoDeviceLocale: DeviceLocale = {
  listLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
