import { createFakeServices } from '../../test/fakes/fakeServices';
import { createStore } from './createStore';
import { watchToday } from './watchToday';

jest.useFakeTimers();

function startWatching() {
  const services = createFakeServices();
  const store = createStore(services);
  watchToday(store);
  return { services, state: store.state };
}

test('today advances within a minute of midnight', () => {
  const { services, state } = startWatching();
  services.clock.now = new Date(2027, 0, 12, 0, 0);

  jest.advanceTimersByTime(60_000);

  expect(state.today).toBe('2027-01-12');
});

test('today is recalculated on returning to the foreground', () => {
  const { services, state } = startWatching();
  services.clock.now = new Date(2027, 1, 3, 8);

  services.appLifecycle.emitState('foreground');

  expect(state.today).toBe('2027-02-03');
});

test('a time zone change is picked up on returning to the foreground', () => {
  const { services, state } = startWatching();
  services.clock.timeZone = 'Asia/Tokyo';

  services.appLifecycle.emitState('foreground');

  expect(state.timeZone).toBe('Asia/Tokyo');
});
