/** Import specifiers of large modules that launch does not need. Each is evaluated when an export is first read. */
const LAZY_IMPORT_PATTERNS = [
  /^@presentation\/screens\/.+-screen$/,
  /^\.\/catalogues\//,
  /^@domain\/(parsing|foods|backup\/merge)\//,
  /^@domain\/languages\/(lexicon|detect-locale)$/,
  /\/(read-import-file|archive-writer|zip-writer|read-damaged-database|is-bare-link)$/,
];

const isLazyImport = (specifier) => LAZY_IMPORT_PATTERNS.some((pattern) => pattern.test(specifier));

// Babel's CommonJS transform replaces Expo's, which repeats its helpers in each module and defines a getter for each
// export. See "Bundle size" in docs/releasing.md.
module.exports = (api) => ({
  // Gesture Handler's Jest mock re-exports a getter of React Native's that warns when it is read.
  assumptions: { constantReexports: !api.env('test'), enumerableModuleMeta: true },
  presets: [
    [
      'babel-preset-expo',
      {
        disableImportExportTransform: false,
        enableBabelRuntime: require('@babel/runtime/package.json').version,
        // A test file then transforms and loads only the modules that it uses.
        lazyImports: api.env('test') ? () => true : isLazyImport,
      },
    ],
  ],
});
