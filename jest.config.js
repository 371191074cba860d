const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Packages that publish ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'lucide-react-native',
  'react-error-boundary',
];

/** Runs `.test.tsx` files against React Native as built for one platform. */
function createAppProject(displayName, { watchPlugins, passWithNoTests, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro resolves this package to its source. Its prebuilt copy lacks the worklet transform.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      ...preset.setupFilesAfterEnv,
      '<rootDir>/test/support/setUpNativeModules.js',
    ],
  };
}

/** Runs `.test.ts` files in plain Node. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    transform: { [SCRIPT_PATTERN]: iosPreset.transform[SCRIPT_PATTERN] },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPropertyTests.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxConcurrency: 3,
  projects: [
    {
      ...createNodeProject('unit', ['<rootDir>/**/*.test.ts']),
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(native|browser)/'],
    },
    createAppProject('ios', iosPreset),
    createAppProject('android', androidPreset),
    createNodeProject('native', ['<rootDir>/test/native/**/*.test.ts']),
    createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
  ],
};
