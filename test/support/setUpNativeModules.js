// The published Jest setup of each library with native code. No module of this app is mocked.
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Undo timeouts and animations advance through `advanceTime` and Testing Library's waits.
jest.useFakeTimers();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// @gorhom/bottom-sheet logs these for every sheet that it mounts under Jest.
const SHEET_WARNING_PATTERN = /Dependencies should only be used on the web|scrollable node handle/;
const logWarning = console.warn;
console.warn = (...parts) => {
  if (!SHEET_WARNING_PATTERN.test(String(parts[0]))) logWarning(...parts);
};
