import { createFakeServices } from '../../../test/fakes/fakeServices';
import { NOW } from '../../../test/fixtures/records';
import { BUILT_IN_CIRCLES } from '../../domain/circles/circle';
import { createStore } from '../createStore';
import { addCircle, deleteCircle, updateCircle } from './circles';

const [family] = BUILT_IN_CIRCLES;

test('addCircle throws for the name of an existing circle', () => {
  const store = createStore(createFakeServices());
  expect(() => addCircle(store, { name: 'work' })).toThrow('already have a circle named “Work”');
});

test('updateCircle accepts the same name in another letter case', () => {
  const store = createStore(createFakeServices());
  updateCircle(store, family, { name: 'FAMILY' });
  expect(store.state.data.circles[0]).toMatchObject({ name: 'FAMILY', updatedAt: NOW });
});

test('deleteCircle throws for a built-in circle', () => {
  const store = createStore(createFakeServices());
  expect(() => deleteCircle(store, family)).toThrow('The built-in circle family cannot be deleted');
});
