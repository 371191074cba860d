import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '../services/systemUi';

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function holdSplashScreen(): void {
  void SplashScreen.preventAutoHideAsync();
}

export const deviceSystemUi: SystemUi = {
  hideSplashScreen: () => SplashScreen.hide(),
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
  },
  setBackgroundColor(color) {
    // Android rejects while the app has no activity, and then no view is visible.
    setBackgroundColorAsync(color).catch(() => {});
  },
};
