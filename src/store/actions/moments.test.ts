import { buildPerson, TODAY } from '../../../test/fixtures/records';
import { createBackupStore } from '../../../test/support/backupStore';
import { getMoments } from '../../domain/data/appData';
import { addMoments, recordContact } from './moments';

jest.useFakeTimers();

test('recordContact adds one Contact moment when called twice on a day', async () => {
  const store = await createBackupStore({ people: [buildPerson({ id: 'mara' })] });
  recordContact(store, 'mara');
  recordContact(store, 'mara');
  expect(getMoments(store.state.data, 'mara')).toMatchObject([{ kind: 'Contact', date: TODAY }]);
});

test('addMoments skips a person who no longer exists', async () => {
  const store = await createBackupStore({ people: [buildPerson({ id: 'mara' })] });
  addMoments(
    store,
    ['mara', 'deleted'],
    { kind: 'Meeting', date: TODAY, title: 'Dinner', note: null },
    'Added',
  );
  expect([...store.state.data.momentsByPersonId.keys()]).toEqual(['mara']);
});
