import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { tapNotification } from '../../support/systemEvents';
import { fillField, openPerson, tap } from '../../support/userActions';

const people = [buildPerson({ id: 'mara' })];

test('a notification about one person opens their profile', async () => {
  await tapNotification(await renderApp({ people }), 'mara');
  expect(screen.getByRole('heading', { name: 'Mara Test' })).toBeVisible();
});

test('the notification that launched the app opens its profile', async () => {
  const services = createFakeServices();
  // The device scheduler reports a pending tap during the subscription.
  services.notificationScheduler.subscribeToTaps = (listener) => {
    listener('mara');
    services.notificationScheduler.subscribeToTaps = () => () => {};
    return () => {};
  };
  await renderApp({ services, people });
  expect(screen.getByRole('heading', { name: 'Mara Test' })).toBeVisible();
});

test('a notification about several people opens Today', async () => {
  const services = await renderApp({ people });
  await openPerson('Mara Test');
  await tapNotification(services, null);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a notification about a deleted person opens Today', async () => {
  const services = await renderApp({ people });
  await tap('Settings');
  await tapNotification(services, 'deleted');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a notification does not discard typed text without a question', async () => {
  const services = await renderApp();
  await tap('Add your first person');
  await fillField('Name', 'Ben');
  await tapNotification(services, null);
  expect(screen.getByRole('heading', { name: /^Discard/ })).toBeVisible();
});
