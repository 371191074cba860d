const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/support/**',
  'test/{acceptance,browser,faults,native}/**',
];

/** For each directory of `src`, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  services: ['domain'],
  formats: ['domain'],
  platform: ['services', 'domain'],
  store: ['services', 'formats', 'domain'],
  components: ['theme', 'domain'],
  screens: ['store', 'services', 'components', 'theme', 'domain'],
  navigation: ['screens', 'components', 'theme'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  { target: './src/*.tsx', from: './src/platform' },
  { target: ['./src', './index.tsx'], from: ['./dev', './test', './bench', './scripts'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const GLOBALS_MISSING_IN_HERMES = ['crypto', 'Buffer', 'Temporal'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const PROPERTIES_MISSING_IN_HERMES = {
  Array: ['fromAsync'],
  Intl: [
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'supportedValuesOf',
  ],
  // These valibot actions call Intl.Segmenter.
  v: ['graphemes', 'maxGraphemes', 'minGraphemes', 'words', 'maxWords', 'minWords'],
};

const deviceImportPattern = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    'react-native-notify-kit',
  ],
  message: 'Only src/platform may call a device API. Use a service.',
};
const iconRootImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the package root adds 1.1 MB.',
};

function restrictImports(reactNativeNames, message) {
  const paths = [iconRootImport, { name: 'react-native', importNames: reactNativeNames, message }];
  return { 'no-restricted-imports': ['error', { paths, patterns: [deviceImportPattern] }] };
}

const DEVICE_APIS = ['Alert', 'AppState', 'Linking', 'Share', 'Vibration'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'dev/dist', 'screenshots', '**/.expo']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  // The type checker covers these rules, and they parse every imported package.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Declaration merging needs an interface that only extends another.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network calls.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(PROPERTIES_MISSING_IN_HERMES).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
        { property: 'toSorted', message: HERMES_MESSAGE },
        {
          property: 'localeCompare',
          message: 'Use compareNames: localeCompare is slow on Android.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
        { selector: "Literal[value='web']", message: 'src has no web branch. Handle it in dev.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/**', ...TEST_FILES],
    rules: restrictImports(DEVICE_APIS, deviceImportPattern.message),
  },
  {
    files: ['src/{screens,navigation}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports([...DEVICE_APIS, 'Text'], 'Use a service, or Text from src/components.'),
  },
  {
    // These choose the modules to load at run time.
    files: ['dev/index.ts', 'scripts/screenshots/listScenarios.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    plugins: { jest: jestPlugin },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
]);
