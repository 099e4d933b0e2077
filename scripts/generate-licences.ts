import * as fs from 'node:fs';
import * as path from 'node:path';

import * as v from '@badrap/valita';

import { readJsonFile } from './read-json-file';
import { readSourcePaths } from './read-source-paths';
import appManifest from '../package.json';

const OUTPUT_PATH = 'assets/licences.json';

/** A release build leaves out the development client. */
const DEVELOPMENT_PACKAGES = ['expo-dev-client'];

const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;
const PACKAGE_DIRECTORY_PATTERN = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;

const MANIFEST_SCHEMA = v.object({ name: v.string(), version: v.string(), license: v.string() });

interface LicensedPackage {
  readonly name: string;
  readonly version: string;
  readonly licence: string;
  readonly paragraphs: readonly string[];
}

/** The dependency tree also holds Expo's build tools, so the source maps decide which indirect packages ship. */
function listBundledDirectories(exportDirectory: string): string[] {
  const sourceMapPaths = fs.globSync(`${exportDirectory}/**/*.map`);
  if (sourceMapPaths.length === 0) throw new Error(`No source map in "${exportDirectory}". Run "npm run build" first.`);
  return sourceMapPaths.flatMap(readSourcePaths).flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
}

/** A direct dependency may ship only native code or fonts, which no source map lists. */
function listDirectDirectories(): string[] {
  return Object.keys(appManifest.dependencies)
    .filter((name) => !DEVELOPMENT_PACKAGES.includes(name))
    .map((name) => `node_modules/${name}/`);
}

/** Joins the lines of each paragraph, so that the text wraps to the screen and rewrapped copies compare equal. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

function readPackage(directory: string): LicensedPackage {
  const { name, version, license } = readJsonFile(path.join(directory, 'package.json'), MANIFEST_SCHEMA);
  const paragraphs = fs
    .readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => splitParagraphs(fs.readFileSync(path.join(directory, fileName), 'utf8')));
  if (paragraphs.length === 0) paragraphs.push(`The authors publish this package under the ${license} licence.`);
  return { name, version, licence: license, paragraphs };
}

const directories = new Set([...listDirectDirectories(), ...listBundledDirectories(process.argv[2] ?? 'dist')]);
const licensedPackages = [...directories]
  .map(readPackage)
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));
// Most licences differ only in their copyright line, so each paragraph is stored once.
const uniqueParagraphs = [...new Set(licensedPackages.flatMap(({ paragraphs }) => paragraphs))];
const packages = licensedPackages.map(({ paragraphs, ...fields }) => ({
  ...fields,
  paragraphIndexes: paragraphs.map((paragraph) => uniqueParagraphs.indexOf(paragraph)),
}));

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs: uniqueParagraphs }, null, 2)}\n`);
console.log(`Wrote ${OUTPUT_PATH} (${packages.length} packages, ${uniqueParagraphs.length} paragraphs)`);
