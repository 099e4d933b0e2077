import * as fs from 'node:fs';
import * as os from 'node:os';
import * as path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCli } from './expo-cli';

/**
 * Generates the native project before the tests of the calling file, and returns the directory that holds it.
 * Prebuild needs no SDK. It runs on a copy of the project, because it also edits package.json.
 */
export function setUpPrebuild(platform: 'android' | 'ios'): string {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hobnote-prebuild-'));

  beforeAll(() => {
    for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
      fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
    }
    fs.symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(outputDirectory, 'node_modules'),
      'junction',
    );
    const templatePath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/template.tgz');
    runExpoCli(['prebuild', outputDirectory, '--platform', platform, '--no-install', '--template', templatePath]);
  });

  afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

  return outputDirectory;
}
