const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const omit = require('lodash/omit');

const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that publish ES modules, Flow or TypeScript, which Jest cannot load untransformed. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@badrap/valita',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'fast-check',
  'pure-rand',
];

/** Tests of the acceptance checks, and of code that depends on the platform. They run under both presets. */
const PLATFORM_TEST_PATTERNS = ['/(test/acceptance|test/phone|src/infrastructure/expo)/.*\\.test\\.tsx?$'];

/** Tests that render components or load Expo modules. They run under the Android preset, and all others in Node. */
const NATIVE_TEST_PATTERNS = [...PLATFORM_TEST_PATTERNS, '\\.test\\.tsx$'];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Jest's sandbox makes each read of a global a slow native call.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String', 'Uint8Array'],
  setupFilesAfterEnv: [
    '<rootDir>/test/node/register-food-tables.ts',
    '<rootDir>/test/setup/cleanup.ts',
    '<rootDir>/test/setup/fail-on-console.ts',
  ],
};

/** Compiles for Hermes, as Metro does. jest-expo's default would also transform classes and async functions. */
function createTransform(callerOptions) {
  const [babelJestPath, babelOptions] = iosPreset.transform[SOURCE_PATTERN];
  const caller = { ...babelOptions.caller, engine: 'hermes', ...callerOptions };
  return { [SOURCE_PATTERN]: [babelJestPath, { ...babelOptions, caller }] };
}

function createNativeProject(platform, preset, testRegex) {
  return {
    ...omit(preset, ['watchPlugins', 'passWithNoTests', 'testMatch']),
    ...sharedOptions,
    displayName: platform,
    testRegex,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, ...createTransform({ platform, supportsReactCompiler: true }) },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      '<rootDir>/test/setup/timeouts-in-act.ts',
      '<rootDir>/test/setup/native.ts',
    ],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testRegex: '\\.test\\.ts$',
  testPathIgnorePatterns: NATIVE_TEST_PATTERNS,
  moduleNameMapper: iosPreset.moduleNameMapper,
  transform: createTransform(),
};

module.exports = {
  globalSetup: '<rootDir>/test/setup/global-setup.js',
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // A worker otherwise grows to 1.5 GB over the screen tests, which slows every later garbage collection.
  workerIdleMemoryLimit: '512MB',
  // With an empty cache, a test's time includes the transform of the modules that it loads.
  testTimeout: 180_000,
  projects: [
    nodeProject,
    createNativeProject('ios', iosPreset, PLATFORM_TEST_PATTERNS),
    createNativeProject('android', androidPreset, NATIVE_TEST_PATTERNS),
  ],
};
