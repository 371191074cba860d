import { buildMoment, buildPerson, TODAY } from '../../../test/fixtures/records';
import { createTestStore } from '../../../test/support/testStore';
import { getMoments, toAppRecords } from '../../domain/data/appData';
import { addMoments, recordContact, updateMoment } from './moments';

jest.useFakeTimers();

test('recordContact adds one Contact moment when called twice on a day', async () => {
  const store = await createTestStore({ people: [buildPerson({ id: 'mara' })] });
  recordContact(store, 'mara');
  recordContact(store, 'mara');
  expect(getMoments(store.state.data, 'mara')).toMatchObject([{ kind: 'Contact', date: TODAY }]);
});

test('addMoments skips a person who no longer exists', async () => {
  const store = await createTestStore({ people: [buildPerson({ id: 'mara' })] });
  addMoments(
    store,
    ['mara', 'deleted'],
    { kind: 'Meeting', date: TODAY, title: 'Dinner', note: null },
    'Added',
  );
  expect([...store.state.data.momentsByPersonId.keys()]).toEqual(['mara']);
});

describe('updateMoment after an Undo during the edit', () => {
  const fields = { kind: 'Call', date: TODAY, title: 'Edited', note: null } as const;
  const editedMoment = buildMoment({ personId: 'mara' });

  test('updates the moment on the timeline that now holds it', async () => {
    const store = await createTestStore({
      people: [buildPerson({ id: 'mara' }), buildPerson({ id: 'noe' })],
      moments: [{ ...editedMoment, personId: 'noe' }],
    });

    updateMoment(store, editedMoment, fields);

    expect(toAppRecords(store.state.data).moments).toMatchObject([
      { personId: 'noe', title: 'Edited' },
    ]);
  });

  test('adds no moment when its person no longer exists', async () => {
    const store = await createTestStore();

    updateMoment(store, editedMoment, fields);

    expect(toAppRecords(store.state.data).moments).toEqual([]);
  });
});
