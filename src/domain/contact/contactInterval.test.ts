import { buildCircle, buildPerson } from '../../../test/fixtures/records';
import type { Person } from '../people/person';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getContactInterval } from './contactInterval';

const weekly = buildCircle({ id: 'weekly', contactIntervalDays: 7 });
const quarterly = buildCircle({ id: 'quarterly', contactIntervalDays: 90 });
const disabled = buildCircle({ id: 'disabled', isContactReminderDisabled: true });
const unset = buildCircle({ id: 'unset' });

function getInterval(fields: Partial<Person>) {
  const circles = [quarterly, disabled, weekly, unset];
  return getContactInterval(buildPerson(fields), { circles, settings: DEFAULT_SETTINGS });
}

test('a person without a setting or a circle gets the default', () => {
  expect(getInterval({})).toEqual({ days: 30, source: 'default' });
});

test('a circle without a setting leaves the default', () => {
  expect(getInterval({ circleIds: ['unset'] })).toEqual({ days: 30, source: 'default' });
});

test('the interval of a person overrides a shorter interval of a circle', () => {
  expect(getInterval({ contactIntervalDays: 60, circleIds: ['weekly'] })).toEqual({
    days: 60,
    source: 'person',
  });
});

test('the interval of a person overrides a circle without reminders', () => {
  expect(getInterval({ contactIntervalDays: 60, circleIds: ['disabled'] }).days).toBe(60);
});

test('disabled reminders of a person override the interval of a circle', () => {
  expect(getInterval({ isContactReminderDisabled: true, circleIds: ['weekly'] })).toEqual({
    days: null,
    source: 'person',
  });
});

test('the shortest interval among the circles applies', () => {
  expect(getInterval({ circleIds: ['quarterly', 'weekly'] })).toEqual({ days: 7, source: weekly });
});

test('the interval of a circle overrides a shorter default', () => {
  expect(getInterval({ circleIds: ['quarterly'] }).days).toBe(90);
});

test('the interval of a circle overrides another circle without reminders', () => {
  expect(getInterval({ circleIds: ['disabled', 'quarterly'] }).source).toBe(quarterly);
});

test('a circle without reminders overrides the default', () => {
  expect(getInterval({ circleIds: ['disabled', 'unset'] })).toEqual({
    days: null,
    source: disabled,
  });
});
