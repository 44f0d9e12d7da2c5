/** Directories of src/, highest first. A layer imports only from later layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['sources', 'native'],
  ['services'],
  ['theme', 'i18n', 'images', 'data'],
  ['format'],
  ['domain'],
];

/** Adapters reach the app through `Services`; only entry points import them. */
const ADAPTER_DIRECTORIES = ['sources', 'native'];

const REACT_FREE_DIRECTORIES = [
  'store',
  'sources',
  'services',
  'format',
  'domain',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const SOURCE_IMPORT_PATTERNS = [
  {
    group: ['@test/*', '**/dev/*', '**/test/*'],
    message: 'src/ must not import from dev/ or test/.',
  },
  {
    group: ['../*'],
    message: 'Use the @src alias, so that the layer rules apply.',
  },
];

const SOURCE_IMPORT_PATHS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message:
      'Import lucide-react-native/icons/<name>: the package root adds 2 MB to the bundle.',
  },
];

function restrictImports(forbiddenDirectories, extraPatterns = []) {
  const layerPattern = {
    group: forbiddenDirectories.flatMap(name => [
      `@src/${name}`,
      `@src/${name}/*`,
    ]),
    message: 'This import breaks the layer order in docs/architecture.md.',
  };
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: SOURCE_IMPORT_PATHS,
        patterns: [...SOURCE_IMPORT_PATTERNS, layerPattern, ...extraPatterns],
      },
    ],
  };
}

function createLayerOverride(directory, layerIndex) {
  const higherDirectories = ['App', ...LAYERS.slice(0, layerIndex).flat()];
  const otherAdapters = ADAPTER_DIRECTORIES.filter(name => name !== directory);
  // A screen reaches its private components by relative path only.
  const otherScreens = directory === 'screens' ? ['screens'] : [];
  const reactPatterns = REACT_FREE_DIRECTORIES.includes(directory)
    ? [
        {
          group: ['react', 'react-native', 'react-native-*', 'react-i18next'],
          message: `src/${directory} runs without React.`,
        },
      ]
    : [];
  return {
    files: [`src/${directory}/**`],
    excludedFiles: TEST_FILES,
    rules: restrictImports(
      [...new Set([...higherDirectories, ...otherAdapters, ...otherScreens])],
      reactPatterns,
    ),
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/test-results'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    { files: ['scripts/**', 'e2e/**', ...TEST_FILES], env: { node: true } },
    { files: TEST_FILES, env: { jest: true } },
    {
      files: ['{src,dev,scripts}/**/*.{ts,tsx}', 'test/fakes/*.ts'],
      excludedFiles: ['**/*.test.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(ADAPTER_DIRECTORIES),
        // A string outside a text component throws on a phone, not in a browser.
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
        'no-restricted-globals': [
          'error',
          {
            name: 'Intl',
            message: 'Hermes has a partial Intl: use src/format.',
          },
          { name: '__DEV__', message: 'Inject a service from dev/ instead.' },
          { name: 'structuredClone', message: 'Hermes lacks structuredClone.' },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'toLocaleString',
            'toLocaleDateString',
            'toLocaleTimeString',
            'localeCompare',
          ].map(property => ({
            property,
            message: `${property} depends on Intl: use src/format.`,
          })),
          {
            object: 'AbortSignal',
            property: 'timeout',
            message: 'React Native 0.86 lacks AbortSignal.timeout.',
          },
        ],
      },
    },
    ...LAYERS.flatMap((directories, layerIndex) =>
      directories.map(directory => createLayerOverride(directory, layerIndex)),
    ),
  ],
};
