import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../fakes/fakeServices';
import { advanceTime } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';

/** Fills in the open Person Editor and saves, which leads to Person Detail. */
export async function savePersonWithBirthday(name: string, day: number, month: string, year = '') {
  await fillField('Name', name);
  await fillField('Day', String(day));
  await tap('Month', month);
  await fillField('Year', year);
  await tap('Save');
}

/** Returns the accessible names of the matching buttons, in screen order. */
export function listButtonNames(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Sets the clock and brings the app to the foreground. */
export async function resumeAppAt({ clock, appLifecycle }: FakeServices, now: Date) {
  clock.now = now;
  await act(() => appLifecycle.emitState('foreground'));
  await advanceTime(0);
}
