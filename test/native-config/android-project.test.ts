import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import * as path from 'node:path';

import { AISLES } from '@domain/foods/food';
import { LANGUAGES } from '@domain/languages/language';
import { readNodeFoodTable } from '@test/node/node-food-tables';

import { PROJECT_DIRECTORY } from './expo-cli';
import { setUpPrebuild } from './prebuild';

const outputDirectory = setUpPrebuild('android');

const readAndroidFile = (filePath: string) => fs.readFileSync(path.join(outputDirectory, 'android', filePath), 'utf8');
const readMainActivityStatements = () =>
  readAndroidFile('app/src/main/java/app/hobnote/MainActivity.kt')
    .replace(/\/\/.*/g, '')
    .replace(/\s+/g, ' ');
const listManifestElements = (name: string) =>
  readAndroidFile('app/src/main/AndroidManifest.xml').match(new RegExp(`<[^>]*"${name}"[^>]*>`, 'g'));

it('removes INTERNET from the release manifest', () => {
  expect(listManifestElements('android.permission.INTERNET')).toEqual([expect.stringContaining('tools:node="remove"')]);
});

it.each(['android.hardware.camera', 'android.hardware.camera.autofocus'])('declares %s as optional', (name) => {
  expect(listManifestElements(name)).toEqual([`<uses-feature android:name="${name}" android:required="false"/>`]);
});

it.each(['raw/timer_done.wav', 'drawable-xxhdpi/notification_icon.png'])('has the notification resource %s', (name) => {
  expect(readAndroidFile(`app/src/main/res/${name}`)).not.toBe('');
});

it('keeps the class names from which Expo derives error codes under R8', () => {
  expect(readAndroidFile('app/proguard-rules.pro').split('\n')).toContain(
    '-keepnames class * extends expo.modules.kotlin.exception.CodedException',
  );
});

it('replaces the intent of a restored or reopened task before the modules read it', () => {
  const statements = readMainActivityStatements();

  expect(statements).toContain('import android.content.Intent ');
  expect(statements.slice(statements.indexOf('fun onCreate('), statements.indexOf('super.onCreate('))).toContain(
    'if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) ' +
      '{ intent = Intent.makeMainActivity(componentName) }',
  );
});

it.each(['onCreate', 'onNewIntent'])('normalizes a text share in %s before the modules read it', (methodName) => {
  const statements = readMainActivityStatements();

  expect(
    statements.slice(statements.indexOf(`fun ${methodName}(`), statements.indexOf(`super.${methodName}(`)),
  ).toContain('normalizeTextShare(intent)');
});

it.each(['android.content.Intent', 'android.net.Uri'])('imports %s once for the inserted code', (className) => {
  expect(readMainActivityStatements().split(`import ${className} `)).toHaveLength(2);
});

it('links the module that fills transparent images, and not that of the iOS share extension', () => {
  const cliArguments = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'];

  const output = execFileSync(process.execPath, cliArguments, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });

  expect(output).toContain('app.hobnote.imagebackground.ImageBackgroundModule');
  expect(output).not.toContain('ExpoShareIntentModule');
});

it('offers every interface language in the per-app setting', () => {
  expect(readAndroidFile('app/src/main/res/xml/locales_config.xml').match(/(?<=android:name=")\w+/g)).toEqual(
    LANGUAGES,
  );
});

it('keeps the activity when the language changes', () => {
  expect(listManifestElements('.MainActivity')[0]).toMatch(/android:configChanges="[^"]*\blocale\b/);
});

it.each(AISLES)('bundles the food table of %s', (aisle) => {
  expect(JSON.parse(readAndroidFile(`app/src/main/assets/${aisle}.json`))).toEqual(readNodeFoodTable(aisle));
});

it('bundles the licences', () => {
  expect(readAndroidFile('app/src/main/assets/licences.json')).toContain('"name": "SQLite"');
});
