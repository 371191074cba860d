export interface LocalePreferences {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  distanceUnit: 'kilometer' | 'mile';
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
}
