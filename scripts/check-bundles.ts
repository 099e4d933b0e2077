import * as assert from 'node:assert/strict';
import * as fs from 'node:fs';
import * as path from 'node:path';

import * as v from '@badrap/valita';

import { readJsonFile } from './read-json-file';
import { readSourcePaths } from './read-source-paths';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTE_COUNT = 6_500_000;
const NON_SHIPPING_SOURCE = /^\/?(dev|test|bench|scripts)\/|\/__tests__\/|node_modules\/(react-dom|react-native-web)\//;

const PLATFORM_SCHEMA = v.object({ bundle: v.string() });
const METADATA_SCHEMA = v.object({ fileMetadata: v.object({ android: PLATFORM_SCHEMA, ios: PLATFORM_SCHEMA }) });

/** Throws if the bundle that `npm run build` wrote for `platform` is too large, or holds code that must not ship. */
function checkBundle(platform: 'android' | 'ios'): void {
  const { fileMetadata } = readJsonFile(path.join(OUTPUT_DIRECTORY, 'metadata.json'), METADATA_SCHEMA);
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sources = readSourcePaths(`${bundlePath}.map`);
  const byteCount = fs.statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);

  assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  assert.deepEqual(
    sources.filter((source) => NON_SHIPPING_SOURCE.test(source)),
    [],
  );
  assert.ok(byteCount < MAX_BUNDLE_BYTE_COUNT, `byteCount is ${byteCount}, expected below ${MAX_BUNDLE_BYTE_COUNT}`);
}

checkBundle('android');
checkBundle('ios');
