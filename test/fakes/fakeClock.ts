import type { Clock } from '../../src/services/clock';
import { NOW } from '../fixtures/records';

export interface FakeClock extends Clock {
  now: Date;
  timeZone: string;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    now: new Date(NOW),
    timeZone: 'Europe/London',
    getNow: () => clock.now,
    getTimeZone: () => clock.timeZone,
  };
  return clock;
}
