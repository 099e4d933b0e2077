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

/** Tests that render React Native components or load Expo modules. All other tests run in plain Node. */
const NATIVE_TEST_PATTERNS = ['\\.test\\.tsx$', '/src/infrastructure/expo/.*\\.test\\.ts$'];

const [babelJestPath, babelOptions] = iosPreset.transform[SOURCE_PATTERN];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createNativeProject(platform, preset) {
  const caller = { ...babelOptions.caller, platform, supportsReactCompiler: true };
  return {
    ...omit(preset, ['watchPlugins', 'passWithNoTests', 'testMatch']),
    ...sharedOptions,
    displayName: platform,
    testRegex: NATIVE_TEST_PATTERNS,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, [SOURCE_PATTERN]: [babelJestPath, { ...babelOptions, caller }] },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/native.ts', '<rootDir>/test/setup/cleanup.ts'],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testRegex: '\\.test\\.ts$',
  testPathIgnorePatterns: NATIVE_TEST_PATTERNS,
  moduleNameMapper: iosPreset.moduleNameMapper,
  transform: { [SOURCE_PATTERN]: [babelJestPath, babelOptions] },
  setupFilesAfterEnv: ['<rootDir>/test/setup/cleanup.ts'],
};

module.exports = {
  // With an empty cache, the first screen test also transforms React Native's lazily loaded modules.
  testTimeout: 180_000,
  projects: [nodeProject, createNativeProject('ios', iosPreset), createNativeProject('android', androidPreset)],
};
