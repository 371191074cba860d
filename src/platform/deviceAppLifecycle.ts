import { AppState } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../services/appLifecycle';

export const deviceAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    let state: LifecycleState =
      AppState.currentState === 'background' ? 'background' : 'foreground';
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` under a system prompt or Control Center, while the app is visible.
      if (status !== 'active' && status !== 'background') return;
      const nextState = status === 'active' ? 'foreground' : 'background';
      if (nextState === state) return;
      state = nextState;
      listener(state);
    });
    return () => subscription.remove();
  },
};
