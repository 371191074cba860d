import { createFakeServices } from '../../test/fakes/fakeServices';
import { createStore } from './createStore';
import { showToast } from './toasts';

jest.useFakeTimers();

test('each toast expires 5 seconds after it was shown', () => {
  const store = createStore(createFakeServices());
  showToast(store, 'First');
  jest.advanceTimersByTime(1);
  showToast(store, 'Second');

  jest.advanceTimersByTime(4999);

  expect(store.state.toasts.map(({ message }) => message)).toEqual(['Second']);
});
