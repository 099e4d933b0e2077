import { execSync } from 'node:child_process';
import * as fs from 'node:fs';
import * as path from 'node:path';

import * as v from '@badrap/valita';
import uniqBy from 'lodash/uniqBy';

import type { LicensedLibrary } from '@domain/device/licensed-library';

import { readJsonFile } from './read-json-file';
import { readSourcePaths } from './read-source-paths';
import appManifest from '../package.json';

const OUTPUT_PATH = 'assets/licences.json';
const SQLITE_HEADER_PATH = 'node_modules/expo-sqlite/vendor/sqlite3/sqlite3.h';

const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;
const PACKAGE_DIRECTORY_PATTERN = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;

const MANIFEST_SCHEMA = v.object({ name: v.string(), version: v.string(), license: v.string() });
const AUTOLINKING_SCHEMA = v.record(v.object({ path: v.string(), isLocal: v.boolean().optional() }));

/** The dependency tree also holds Expo's build tools, so the source maps decide which indirect packages ship. */
function listBundledDirectories(exportDirectory: string): string[] {
  const sourceMapPaths = fs.globSync(`${exportDirectory}/**/*.map`);
  if (sourceMapPaths.length === 0) throw new Error(`No source map in "${exportDirectory}". Run "npm run build" first.`);
  return sourceMapPaths.flatMap(readSourcePaths).flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
}

/** A direct dependency may ship only native code or fonts, which no source map lists. */
function listDirectDirectories(): string[] {
  return Object.keys(appManifest.dependencies).map((name) => `node_modules/${name}`);
}

/** Expo also links the native modules of indirect dependencies. */
function listAutolinkedDirectories(platform: 'android' | 'apple'): string[] {
  const json = execSync(`npx expo-modules-autolinking search --json --platform ${platform}`, { encoding: 'utf8' });
  return Object.values(AUTOLINKING_SCHEMA.parse(JSON.parse(json), { mode: 'strip' }))
    .filter((nativeModule) => !nativeModule.isLocal)
    .map((nativeModule) => nativeModule.path);
}

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** Returns an empty string if `directory` has no licence file. */
function readLicenceText(directory: string): string {
  return fs
    .readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(fs.readFileSync(path.join(directory, fileName), 'utf8')))
    .join('\n\n');
}

function readPackage(directory: string): LicensedLibrary {
  const { name, version, license } = readJsonFile(path.join(directory, 'package.json'), MANIFEST_SCHEMA);
  const text = readLicenceText(directory) || `The authors publish this package under the ${license} licence.`;
  return { name, version, licence: license, text };
}

/** Of the packages from Hermes's repository, the compiler has the engine's version and the parser has the licence file. */
function readHermes(): LicensedLibrary {
  const { version, licence } = readPackage('node_modules/hermes-compiler');
  return { name: 'Hermes', version, licence, text: readLicenceText('node_modules/hermes-parser') };
}

/** SQLite has no licence file. The first comment of its header disclaims copyright. */
function readSqlite(): LicensedLibrary {
  const header = fs.readFileSync(SQLITE_HEADER_PATH, 'utf8');
  const [, notice, version] = /(The author disclaims.+?)\*{3}.+?#define SQLITE_VERSION +"(.+?)"/s.exec(header) ?? [];
  if (notice === undefined || version === undefined) {
    throw new Error(`No copyright notice and SQLITE_VERSION in "${SQLITE_HEADER_PATH}"`);
  }
  return { name: 'SQLite', version, licence: 'Public domain', text: unwrapParagraphs(notice.replaceAll('**', '')) };
}

const packages = [
  ...listDirectDirectories(),
  ...listBundledDirectories(process.argv[2] ?? 'dist'),
  ...listAutolinkedDirectories('android'),
  ...listAutolinkedDirectories('apple'),
].map(readPackage);
const libraries = [...uniqBy(packages, ({ name, version }) => `${name}@${version}`), readHermes(), readSqlite()];
libraries.sort((first, second) => first.name.localeCompare(second.name, 'en'));

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(libraries, null, 2)}\n`);
console.log(`Wrote ${OUTPUT_PATH} (${libraries.length} libraries)`);
