import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// `require` keeps each platform from evaluating the other's modules, which fail on import.
if (Platform.OS === 'web') {
  registerRootComponent(require('./browser/BrowserRoot').BrowserRoot);
} else {
  registerRootComponent(require('./expoGo/ExpoGoRoot').ExpoGoRoot);
}
