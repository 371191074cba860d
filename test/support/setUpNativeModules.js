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
