import { DEFAULT_DEVICE_STATE } from '../settings/deviceState';
import { isBackupReminderDue } from './isBackupReminderDue';

const JANUARY_1 = new Date(2027, 0, 1, 12).toISOString();
const FEBRUARY_1 = new Date(2027, 1, 1, 12).toISOString();

test.each([
  {
    condition: 'no unexported change',
    changedAt: null,
    dismissedAt: null,
    today: '2027-06-01',
    expected: false,
  },
  {
    condition: 'a change 30 days old',
    changedAt: JANUARY_1,
    dismissedAt: null,
    today: '2027-01-31',
    expected: false,
  },
  {
    condition: 'a change 31 days old',
    changedAt: JANUARY_1,
    dismissedAt: null,
    today: '2027-02-01',
    expected: true,
  },
  {
    condition: 'a dismissal 30 days old',
    changedAt: JANUARY_1,
    dismissedAt: FEBRUARY_1,
    today: '2027-03-03',
    expected: false,
  },
  {
    condition: 'a dismissal 31 days old',
    changedAt: JANUARY_1,
    dismissedAt: FEBRUARY_1,
    today: '2027-03-04',
    expected: true,
  },
])(
  'isBackupReminderDue with $condition returns $expected',
  ({ changedAt, dismissedAt, today, expected }) => {
    const state = {
      ...DEFAULT_DEVICE_STATE,
      firstUnexportedChangeAt: changedAt,
      backupReminderDismissedAt: dismissedAt,
    };
    expect(isBackupReminderDue(state, today)).toBe(expected);
  },
);
