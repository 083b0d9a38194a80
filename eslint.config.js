const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'tests/**'];

// From the interface down. A layer imports only from its own group and from those below it.
const LAYER_GROUPS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'stores', 'theme'],
  ['services'],
  ['database', 'formats'],
  ['analysis'],
  ['utils', 'data'],
];
const HEADLESS_LAYERS = LAYER_GROUPS.slice(3).flat();
const TOOLING_DIRECTORIES = ['dev', 'tests', 'bench'];

const toGlobs = (directories) => directories.map((directory) => `${directory}/**`);
const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const layerZones = LAYER_GROUPS.map((layers, index) => ({
  target: toPaths(layers),
  from: toPaths([...LAYER_GROUPS.slice(0, index).flat(), 'device', ...TOOLING_DIRECTORIES]),
}));

module.exports = [
  { ignores: ['dist/', 'screenshots/', '**/.expo/', '**/android/', '**/ios/'] },
  ...expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-var': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // These parse every imported library, and the bundler reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './App.js', from: './device' },
            { target: ['./App.js', './index.js', './device'], from: toPaths(TOOLING_DIRECTORIES) },
          ],
        },
      ],
    },
  },
  {
    files: toGlobs(HEADLESS_LAYERS),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react|@expo|node:)',
              message: 'This layer also runs in Node and in the Hermes VM.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, ...toGlobs(TOOLING_DIRECTORIES), '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'no-restricted-imports': 'off' },
  },
  { files: toGlobs(TOOLING_DIRECTORIES), rules: { 'no-console': 'off' } },
];
