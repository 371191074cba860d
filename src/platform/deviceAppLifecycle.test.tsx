import { AppState, type AppStateStatus } from 'react-native';

import type { LifecycleState } from '../services/appLifecycle';
import { deviceAppLifecycle } from './deviceAppLifecycle';

function collectStates(statuses: AppStateStatus[]): LifecycleState[] {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const states: LifecycleState[] = [];
  deviceAppLifecycle.subscribe((state) => states.push(state));
  for (const status of statuses) addEventListener.mock.lastCall?.[1](status);
  return states;
}

test('leaving the app and returning reports background and foreground', () => {
  expect(collectStates(['inactive', 'background', 'active'])).toEqual(['background', 'foreground']);
});

test('a system prompt over the app reports nothing', () => {
  expect(collectStates(['inactive', 'active'])).toEqual([]);
});
