const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const NETWORK_MESSAGE = 'The app makes no network request.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const DOM_MESSAGE = 'DOM APIs do not exist on a phone. Browser stand-ins belong in dev/.';

const restrictNames = (names, message) => names.map((name) => ({ name, message }));

const UNGUARDED_PRESSABLES = [
  'Pressable',
  'Button',
  'BaseButton',
  'BorderlessButton',
  'RectButton',
  'Touchable',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
];

const RESTRICTED_PACKAGES = [
  ...restrictNames(['axios', 'expo/fetch'], NETWORK_MESSAGE),
  {
    name: 'expo-sharing',
    importNames: ['useIncomingShare', 'getResolvedSharedPayloadsAsync'],
    message: NETWORK_MESSAGE,
  },
  ...['react-native', 'react-native-gesture-handler'].map((name) => ({
    name,
    importNames: UNGUARDED_PRESSABLES,
    message: 'Use Touchable or GuardedPressable, which guard against double taps.',
  })),
  { name: 'lodash', message: 'Import by subpath, such as lodash/debounce: the package index adds 149 KB.' },
  { name: 'fflate', message: 'Import fflate/browser, so that Node runs the same build as the phone.' },
];

const UI_PACKAGES = ['react', 'react-native', 'react-native-*', '@react-native*/*', 'expo', 'expo-*'];

/** A directory of src/domain/ may import only those before it. */
const DOMAIN_DIRECTORIES = [
  'errors',
  'ids',
  'text',
  'measures',
  'device',
  'photos',
  'languages',
  'foods',
  'parsing',
  'tags',
  'drafts',
  'cooking',
  'recipes',
  'shopping',
  'validation',
  'planning',
  'search',
  'timers',
  'timeline',
  'backup',
  'settings',
];

const DOMAIN_ZONES = DOMAIN_DIRECTORIES.map((directory, index) => ({
  target: `src/domain/${directory}`,
  from: 'src/domain',
  except: DOMAIN_DIRECTORIES.slice(0, index + 1),
  message: `domain/${directory} may import only the directories before it in DOMAIN_DIRECTORIES.`,
}));

/** Imports run presentation → application → domain ← infrastructure. */
function createLayerConfig(layer, forbiddenImports) {
  const patterns = [
    { group: ['node:*', '@test/*'], message: 'src/ ships to phones and cannot import Node or test code.' },
    { group: ['../../*'], message: 'Use a path alias, so that the layer rule can check the import.' },
    { regex: '^\\.\\./(domain|application|infrastructure|presentation|bootstrap)/', message: 'Use a path alias.' },
    ...forbiddenImports.map((name) => ({ group: [name], message: `The ${layer} layer cannot import ${name}.` })),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'test/tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            {
              pattern: '@{domain,application,infrastructure,presentation,bootstrap,assets,test}/**',
              group: 'internal',
            },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // These rules parse every imported package, and TypeScript reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // An async function without await still turns a throw into the rejection that its port promises.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...restrictNames(['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'], NETWORK_MESSAGE),
        ...restrictNames(['Worker', 'WebAssembly', 'crypto', 'Buffer'], HERMES_MESSAGE),
        ...restrictNames(['window', 'document', 'navigator', 'localStorage', 'indexedDB'], DOM_MESSAGE),
        { name: 'globalThis', message: 'Pass the dependency in through DeviceServices.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: HERMES_MESSAGE },
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: 'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]', message: HERMES_MESSAGE },
        {
          selector: String.raw`Literal[regex.pattern=/\\p\{/i]`,
          message: 'Use new RegExp in a constant: in a literal, each Unicode property adds about 5 KB of bytecode.',
        },
        { selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]', message: DOM_MESSAGE },
        { selector: 'JSXAttribute[name.name=/^(touchAction|documentTitle)$/]', message: DOM_MESSAGE },
        {
          selector: 'JSXAttribute[name.name="accessibilityRole"]',
          message: 'Use role: an unknown accessibilityRole crashes Android.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: DOMAIN_ZONES }] },
  },
  createLayerConfig('domain', [
    '@application/*',
    '@infrastructure/*',
    '@presentation/*',
    '@bootstrap/*',
    'zustand',
    ...UI_PACKAGES,
  ]),
  createLayerConfig('application', ['@infrastructure/*', '@presentation/*', '@bootstrap/*', ...UI_PACKAGES]),
  createLayerConfig('infrastructure', ['@application/*', '@presentation/*', '@bootstrap/*']),
  createLayerConfig('presentation', ['@infrastructure/*', '@bootstrap/*']),
  createLayerConfig('bootstrap', []),
]);
