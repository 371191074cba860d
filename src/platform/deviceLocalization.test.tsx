import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { deviceLocalization } from './deviceLocalization';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function getPreferences(locale: object, calendar: object) {
  (getLocales as jest.Mock).mockReturnValue([locale]);
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
  return deviceLocalization.getPreferences();
}

test.each([
  ['us', 'mile'],
  ['uk', 'mile'],
  ['metric', 'kilometer'],
  [null, 'kilometer'],
])('the measurement system %s uses the %s', (measurementSystem, expected) => {
  expect(getPreferences({ measurementSystem }, {}).distanceUnit).toBe(expected);
});

test.each([
  [Weekday.SUNDAY, 0],
  [Weekday.SATURDAY, 6],
  [null, 1],
])("the library's first weekday %s becomes %d", (firstWeekday, expected) => {
  expect(getPreferences({}, { firstWeekday }).firstWeekday).toBe(expected);
});
