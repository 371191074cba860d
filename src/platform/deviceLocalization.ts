import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Localization } from '../services/localization';

export const deviceLocalization: Localization = {
  getPreferences() {
    const [{ languageTag, measurementSystem }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
    return {
      languageTag,
      uses24HourClock: uses24hourClock ?? false,
      distanceUnit: usesMiles ? 'mile' : 'kilometer',
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
