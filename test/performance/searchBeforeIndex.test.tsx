import { fireEvent, screen } from '@testing-library/react-native';

import { buildPerson } from '../fixtures/records';
import { buildFriends } from '../support/largeLists';
import { advanceTime, renderApp } from '../support/renderApp';
import { tap } from '../support/userActions';

/** Types before any timer has run, so that the search index cannot be complete. */
async function searchAtStartup(query: string) {
  const people = [
    ...buildFriends(),
    buildPerson({ name: 'Clara Weber' }),
    buildPerson({ name: 'Hugo Silva', interests: ['clarinet'] }),
  ];
  await renderApp({ people });
  await tap('People');
  await fireEvent.changeText(screen.getByLabelText('Search people'), query);
}

test('a search before the index is built shows name matches without waiting', async () => {
  await searchAtStartup('clar');
  expect(screen.getByLabelText(/^Clara Weber/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Hugo Silva/)).toBeNull();
});

test('a search before the index is built gains the other matches afterwards', async () => {
  await searchAtStartup('clar');
  await advanceTime(100);
  expect(screen.getByLabelText(/^Hugo Silva/)).toBeOnTheScreen();
});
