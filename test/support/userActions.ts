import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

type Name = string | RegExp;

const CONTROL_ROLE = /^(button|tab|radio|checkbox)$/;

/** Taps each named control in turn, waiting for it to appear. A string matches the whole name. */
export async function tap(...names: Name[]) {
  for (const name of names) {
    await fireEvent.press(await screen.findByRole(CONTROL_ROLE, { name }));
    await advanceTime(0);
  }
}

export async function fillField(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setSwitch(label: Name, isOn: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
  await advanceTime(0);
}

/** Opens a profile from the People tab. */
export async function openPerson(name: string) {
  await tap('People', new RegExp(`^${name}(,|$)`));
}

/** Fills in the open Person Editor and saves, which leads to Person Detail. */
export async function savePersonWithBirthday(name: string, day: number, month: string, year = '') {
  await fillField('Name', name);
  await fillField('Day', String(day));
  await tap('Month', month);
  await fillField('Year', year);
  await tap('Save');
}
