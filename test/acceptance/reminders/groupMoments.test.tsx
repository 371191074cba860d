import { screen } from '@testing-library/react-native';

import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { listMomentLabels } from '../../support/screenQueries';
import { fillField, openPerson, tap } from '../../support/userActions';

const DINNER_LABEL = 'Dinner, Meeting, 11 January 2027';

/** Starts a moment on Ana's profile and opens the picker. */
async function startDinner() {
  await renderApp({ people: ['Ana', 'Ben', 'Chloé'].map((name) => buildPerson({ name })) });
  await openPerson('Ana');
  await tap('Add moment');
  await fillField('Title', 'Dinner');
  await tap('Add people');
}

async function readTimeline(name: string) {
  await tap('Back');
  await openPerson(name);
  await tap('Timeline');
  return listMomentLabels();
}

test('a moment for several people is on the timeline of exactly those people', async () => {
  await startDinner();
  await tap('Ben', 'Done', 'Save');
  expect(listMomentLabels()).toEqual([DINNER_LABEL]);
  expect(await readTimeline('Ben')).toEqual([DINNER_LABEL]);
  expect(await readTimeline('Chloé')).toEqual([]);
});

test('Undo removes the moment from every timeline', async () => {
  await startDinner();
  await tap('Ben', 'Done', 'Save', 'Undo');
  expect(listMomentLabels()).toEqual([]);
  expect(await readTimeline('Ben')).toEqual([]);
});

test('the picker searches without regard to accents', async () => {
  await startDinner();
  await fillField('Search by name', 'chloe');
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Chloé');
});

test('a moment for nobody blocks Save', async () => {
  await startDinner();
  await tap('Ana', 'Done', 'Save');
  expect(screen.getByText('Choose at least one person')).toBeOnTheScreen();
});
