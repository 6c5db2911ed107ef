const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
  'd3-',
  'internmap',
  'make-plural',
];

function createProject(platform, testMatch) {
  // Compiles as Metro does for the phone, with the React Compiler.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const babel = ['babel-jest', { caller }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/failOnConsole.ts'],
    moduleNameMapper: {
      // Metro takes this module's source. The CommonJS build that Jest would take has lost its worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/tests/**/*.test.tsx';
const UNIT_TESTS = '<rootDir>/src/**/*.test.ts';

module.exports = {
  // The first render of the router in a worker compiles every screen.
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    createProject('ios', [ACCEPTANCE_TESTS, UNIT_TESTS]),
    // The unit tests import nothing that depends on the platform, so they run once.
    createProject('android', [ACCEPTANCE_TESTS]),
  ],
};
