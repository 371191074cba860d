import { createFakeServices } from '../../../test/fakes/fakeServices';
import { buildPerson, NOW } from '../../../test/fixtures/records';
import { createTestStore } from '../../../test/support/testStore';
import { createAppData, EMPTY_APP_DATA } from '../../domain/data/appData';
import { addPerson } from '../actions/people';
import { applyChange } from '../changes';
import { createStore } from '../createStore';
import { trackUnexportedChanges } from './trackUnexportedChanges';

test('the time of the first change is kept through later changes', async () => {
  const store = await createTestStore();
  trackUnexportedChanges(store);
  addPerson(store, { name: 'Mara' });
  store.services.clock.now = new Date('2027-03-01T12:00:00Z');
  addPerson(store, { name: 'Noé' });
  expect(store.state.deviceState.firstUnexportedChangeAt).toBe(NOW);
});

test('loading stored data is not a change', () => {
  const store = createStore(createFakeServices());
  trackUnexportedChanges(store);
  applyChange(store, createAppData({ people: [buildPerson()] }));
  store.state.loadStatus = 'ready';
  expect(store.state.deviceState.firstUnexportedChangeAt).toBeNull();
});

test('removing every record leaves nothing unexported', async () => {
  const store = await createTestStore();
  trackUnexportedChanges(store);
  addPerson(store, { name: 'Mara' });
  applyChange(store, EMPTY_APP_DATA);
  expect(store.state.deviceState.firstUnexportedChangeAt).toBeNull();
});
