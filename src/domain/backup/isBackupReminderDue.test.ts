import { DEFAULT_DEVICE_STATE } from '../settings/deviceState';
import { isBackupReminderDue } from './isBackupReminderDue';

const JANUARY_1 = new Date(2027, 0, 1, 12).toISOString();
const FEBRUARY_1 = new Date(2027, 1, 1, 12).toISOString();

test.each([
  ['no unexported change', null, null, '2027-06-01', false],
  ['a change 30 days old', JANUARY_1, null, '2027-01-31', false],
  ['a change 31 days old', JANUARY_1, null, '2027-02-01', true],
  ['a dismissal 30 days old', JANUARY_1, FEBRUARY_1, '2027-03-03', false],
  ['a dismissal 31 days old', JANUARY_1, FEBRUARY_1, '2027-03-04', true],
])(
  'isBackupReminderDue with %s',
  (_, firstUnexportedChangeAt, backupReminderDismissedAt, today, expected) => {
    const state = { ...DEFAULT_DEVICE_STATE, firstUnexportedChangeAt, backupReminderDismissedAt };
    expect(isBackupReminderDue(state, today)).toBe(expected);
  },
);
