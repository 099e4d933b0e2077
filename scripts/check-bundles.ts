import * as assert from 'node:assert/strict';
import * as fs from 'node:fs';
import * as path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTE_COUNT = 5_000_000;
const NON_SHIPPING_SOURCE = /^\/?(dev|test|bench|scripts)\/|\/__tests__\/|node_modules\/(react-dom|react-native-web)\//;

interface ExportMetadata {
  readonly fileMetadata: Record<'android' | 'ios', { readonly bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as Value;
}

/** Throws if the bundle that `npm run build` wrote for `platform` is too large, or holds code that must not ship. */
function checkBundle(platform: 'android' | 'ios'): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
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
