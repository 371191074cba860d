import { getCalendars } from 'expo-localization';

import type { Clock } from '../services/clock';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
};
