import { createFakeServices } from '../../../test/fakes/fakeServices';
import type { ContactAttempt } from '../../domain/contact/contactAttempt';
import { createStore } from '../createStore';
import { startContactAttempt, watchContactAttempts } from './contactAttempt';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function startCall() {
  const services = createFakeServices();
  const store = createStore(services);
  const reportedAttempts: ContactAttempt[] = [];
  watchContactAttempts(store, (attempt) => reportedAttempts.push(attempt));
  startContactAttempt(store, 'mara', 'call');

  function advanceClock(durationMs: number) {
    services.clock.now = new Date(services.clock.now.getTime() + durationMs);
  }
  function leaveApp(durationMs: number) {
    services.appLifecycle.emitState('background');
    advanceClock(durationMs);
    services.appLifecycle.emitState('foreground');
  }
  return { reportedAttempts, advanceClock, leaveApp };
}

describe('watchContactAttempts', () => {
  test('reports an attempt on the first return only', () => {
    const { reportedAttempts, leaveApp } = startCall();
    leaveApp(1000);
    leaveApp(1000);
    expect(reportedAttempts).toEqual([{ personId: 'mara', channel: 'call', date: '2027-01-11' }]);
  });

  test('reports the day of the attempt after a return on the next day', () => {
    const { reportedAttempts, leaveApp } = startCall();
    leaveApp(DAY_MS);
    expect(reportedAttempts).toMatchObject([{ date: '2027-01-11' }]);
  });

  test('reports nothing when the app stayed in the foreground after the attempt', () => {
    const { reportedAttempts, advanceClock, leaveApp } = startCall();
    advanceClock(2 * MINUTE_MS);
    leaveApp(MINUTE_MS);
    expect(reportedAttempts).toEqual([]);
  });

  test('reports nothing after a return four days later', () => {
    const { reportedAttempts, leaveApp } = startCall();
    leaveApp(4 * DAY_MS);
    expect(reportedAttempts).toEqual([]);
  });
});
