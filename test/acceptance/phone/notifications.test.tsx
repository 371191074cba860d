import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { queryHeading } from '../../support/screenQueries';
import { tapNotification } from '../../support/systemEvents';
import { fillField, tap } from '../../support/userActions';
import { openMomentEditor } from './phoneSteps';

test('a tap before the app has started opens the profile', async () => {
  const services = createFakeServices();
  services.notificationScheduler.emitTap('mara');

  await renderApp({ services, people: [buildPerson({ id: 'mara' })] });

  expect(queryHeading('Mara Test')).toBeOnTheScreen();
});

test('a tap closes an open sheet and opens the profile', async () => {
  await tapNotification(await openMomentEditor(), 'mara');

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
});

test('a tap keeps the text of a sheet when the user keeps editing', async () => {
  const services = await openMomentEditor();
  await fillField('Title', 'Picnic');

  await tapNotification(services, null);
  await tap('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Picnic');
});

test('a tap opens Today after the user discards the text of a sheet', async () => {
  const services = await openMomentEditor();
  await fillField('Title', 'Picnic');

  await tapNotification(services, null);
  await tap('Discard');

  expect(queryHeading('Today')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Settings offers the system prompt while Android reports a denial before it', async () => {
    const services = createFakeServices();
    services.notificationScheduler.isAndroid = true;
    await renderApp({ services });

    await tap('Settings', /^Notifications/, 'Allow notifications');

    expect(services.notificationScheduler.permission).toBe('granted');
  });
}
