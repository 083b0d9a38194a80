const BABEL_TRANSFORM = ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }];

// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'd3-',
  'internmap',
  '@exodus',
  'saxen',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

// Tests of the interface run on both phone presets; every other test runs once, in plain Node.
const INTERFACE_TEST_DIRECTORIES = ['tests/acceptance', 'tests/interface', 'components', 'hooks', 'device'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: INTERFACE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': BABEL_TRANSFORM },
    transformIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      setupFiles: ['<rootDir>/tests/support/setUpProperties.js'],
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...[...INTERFACE_TEST_DIRECTORIES, 'tests/e2e'].map((directory) => `<rootDir>/${directory}/`),
      ],
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {
            configFile: false,
            plugins: [
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
