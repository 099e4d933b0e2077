import * as fs from 'node:fs';
import * as path from 'node:path';

import createBabelConfig from '../../babel.config';

const ENTRY_PATH = path.resolve(__dirname, '../../index.ts');
const VALUE_IMPORT = /^(?:import|export) (?!type )[^;]*?from '([^']+)'/gm;
const LOCAL_SPECIFIER = /^\.|^@(application|bootstrap|domain|infrastructure|presentation)\//;

const [[, { lazyImports: isLazyImport }]] = createBabelConfig({ env: () => false }).presets;

function resolveSourcePath(specifier: string, importerPath: string): string {
  return require.resolve(specifier.startsWith('.') ? path.resolve(importerPath, '..', specifier) : specifier);
}

/** Returns the specifiers that a release evaluates before it renders anything. */
function listEagerSpecifiers(): string[] {
  const specifiers = new Set<string>();
  const sourcePaths = new Set([ENTRY_PATH]);
  for (const sourcePath of sourcePaths) {
    for (const [, specifier] of fs.readFileSync(sourcePath, 'utf8').matchAll(VALUE_IMPORT)) {
      if (isLazyImport(specifier)) continue;
      specifiers.add(specifier);
      if (LOCAL_SPECIFIER.test(specifier)) sourcePaths.add(resolveSourcePath(specifier, sourcePath));
    }
  }
  return [...specifiers];
}

const EAGER_SPECIFIERS = listEagerSpecifiers();

it('follows the imports of the entry as far as the database', () => {
  expect(EAGER_SPECIFIERS).toContain('expo-sqlite');
});

it.each([/^fflate/, /^htmlparser2/, /^js-yaml/, /^papaparse/, /^formik/, /^yup/, /carousel/, /catalogues\//])(
  'imports nothing that matches %p at launch',
  (pattern) => {
    expect(EAGER_SPECIFIERS.filter((specifier) => pattern.test(specifier))).toEqual([]);
  },
);

it('imports no reader, lexicon or food catalogue of the text engine at launch', () => {
  expect(EAGER_SPECIFIERS.filter((specifier) => /parsing\/|words\/|food-catalogue/.test(specifier))).toEqual([]);
});
