// Jest's CommonJS runtime cannot execute import() untransformed.
const BABEL_OPTIONS = {
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

/** Name prefixes of the packages that are published as ES modules, Flow or JSX. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@react-navigation',
  '@sentry/react-native',
  'lucide-react-native',
  'standard-navigation',
];

/** Reading a global is slow in Jest's sandbox, so these are passed to each module as parameters. */
const INJECTED_GLOBALS = ['Array', 'JSON', 'Map', 'Math', 'Object', 'Set', 'String', 'Symbol'];

function createNodeProject(name) {
  // This caller leaves the syntax that Node supports untransformed.
  const caller = { name: 'metro', bundler: 'jest', platform: 'web', isServer: true };
  return {
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    testEnvironment: 'node',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.[jt]sx?$': ['babel-jest', { ...BABEL_OPTIONS, caller }] },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
  };
}

function createPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const transformer = ['babel-jest', { ...BABEL_OPTIONS, caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/components/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mockNativeLibraries.ts',
      '<rootDir>/test/support/configureTestingLibrary.ts',
    ],
  };
}

module.exports = {
  // A test that loads a lazy chunk also transforms it when the cache is empty.
  testTimeout: 600_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('release'),
    {
      ...createNodeProject('backend'),
      setupFiles: ['<rootDir>/test/support/setEmulatorEnvironment.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
