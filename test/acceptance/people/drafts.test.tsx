import { screen } from '@testing-library/react-native';

import { readStoredPeople } from '../../support/readStoredRecords';
import { renderApp, restartApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';

async function typeNewName() {
  const services = await renderApp();
  await tap('People', 'Add person');
  await fillField('Name', 'Mara');
  return services;
}

test('typed values return in the editor after the app was ended', async () => {
  const services = await typeNewName();

  await restartApp(services);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mara');
});

test('a draft returns when a crash truncated one of its files', async () => {
  const services = await typeNewName();
  await restartApp(services);
  await screen.unmount();
  await services.fileStorage.writeText({ directory: 'drafts', name: 'person.json' }, '{"per');

  await renderApp({ services });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mara');
});

test('a photo taken while the app was ended joins the restored draft', async () => {
  const services = await typeNewName();
  services.photoPicker.pickPhoto = () => new Promise(() => {});
  await tap('Add photo', 'Take a photo');
  await screen.unmount();
  services.photoPicker.pendingPhotoUri = 'file:///camera/photo.jpg';

  await renderApp({ services });
  await tap('Save');

  expect(await readStoredPeople(services)).toMatchObject([
    { name: 'Mara', photoUri: expect.stringMatching(/\.jpg$/) },
  ]);
});

test('the photo of a draft survives the clean-up at start', async () => {
  const services = await typeNewName();
  await tap('Add photo', 'Choose from gallery');

  await restartApp(services);
  await restartApp(services);

  expect(await services.fileStorage.listFileNames('photos')).toHaveLength(1);
});

test.each([[['Save']], [['Cancel', 'Discard']]])(
  'no draft returns after %j',
  async (controlNames) => {
    const services = await typeNewName();
    await tap(...controlNames);

    await restartApp(services);

    expect(screen.queryByLabelText('Name')).toBeNull();
  },
);
