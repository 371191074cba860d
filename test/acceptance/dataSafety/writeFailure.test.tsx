import { screen } from '@testing-library/react-native';

import { readStoredPeople } from '../../support/readStoredRecords';
import { renderApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';
import { readStoredCounts, renderAppWithAna } from './dataSafetySteps';

const MESSAGE = 'Could not save — storage may be full';

async function addPersonWhileStorageIsFull() {
  const services = await renderApp();
  const setItems = jest
    .spyOn(services.keyValueStorage, 'setItems')
    .mockRejectedValue(new Error('Disk full'));
  await tap('People', 'Add person');
  await fillField('Name', 'Mara');
  await tap('Save');
  return { services, freeStorage: () => setItems.mockRestore() };
}

test('a failed write shows the message and keeps the edit on screen', async () => {
  await addPersonWhileStorageIsFull();

  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
});

test('the message stays after a Retry that fails', async () => {
  await addPersonWhileStorageIsFull();

  await tap('Retry');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('a Retry that succeeds stores the edit and removes the message', async () => {
  const { services, freeStorage } = await addPersonWhileStorageIsFull();
  await screen.findByText(MESSAGE);
  freeStorage();

  await tap('Retry');

  expect(await readStoredPeople(services)).toMatchObject([{ name: 'Mara' }]);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

describe('after a failed write of "Talked today"', () => {
  async function failToRecordContact() {
    const services = await renderAppWithAna();
    services.keyValueStorage.maxTotalByteCount = 0;
    await tap(/Talked/);
    return services;
  }

  test('the banner stays while Retry fails', async () => {
    await failToRecordContact();

    await tap('Retry');

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('Retry saves the edit once there is space', async () => {
    const services = await failToRecordContact();
    services.keyValueStorage.maxTotalByteCount = Infinity;

    await tap('Retry');

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
    expect(await readStoredCounts(services)).toEqual({ personCount: 1, momentCount: 1 });
  });
});
