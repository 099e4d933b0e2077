export interface DeviceLocale {
  /** Returns BCP 47 tags in the user's order of preference. A language that is set for this app comes first. */
  readonly listLanguageTags: () => readonly string[];
  /** Returns the first day of the phone's week, from 0 for Sunday to 6 for Saturday. */
  readonly getFirstWeekday: () => number;
  readonly uses24HourClock: () => boolean;
}
