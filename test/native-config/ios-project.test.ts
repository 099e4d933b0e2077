import * as fs from 'node:fs';
import * as path from 'node:path';
import { Script } from 'node:vm';

import { AISLES } from '@domain/foods/food';
import { LANGUAGES } from '@domain/languages/language';

import { setUpPrebuild } from './prebuild';

const outputDirectory = setUpPrebuild('ios');

const readIosFile = (filePath: string) => fs.readFileSync(path.join(outputDirectory, 'ios', filePath), 'utf8');
const readPlist = (filePath: string) => readIosFile(filePath).replace(/>\s+</g, '><');

describe('the share extension', () => {
  it('is a target of the project', () => {
    expect(readIosFile('Hobnote.xcodeproj/project.pbxproj')).toContain('app.hobnote.share-extension');
  });

  it.each([
    '<key>CFBundleDisplayName</key><string>Hobnote</string>',
    '<key>NSExtensionActivationSupportsWebPageWithMaxCount</key><integer>1</integer>',
    '<key>NSExtensionJavaScriptPreprocessingFile</key><string>ShareExtensionPreprocessor</string>',
  ])('declares %s', (entry) => {
    expect(readPlist('ShareExtension/ShareExtension-Info.plist')).toContain(entry);
  });

  it.each(['Hobnote/Hobnote', 'ShareExtension/ShareExtension'])('shares an App Group through %s', (filePath) => {
    expect(readPlist(`${filePath}.entitlements`)).toContain('<array><string>group.app.hobnote</string></array>');
  });

  it("opens the app through the app's scheme", () => {
    expect(readIosFile('ShareExtension/ShareViewController.swift')).toContain('shareProtocol: String = "hobnote"');
    expect(readPlist('Hobnote/Info.plist')).toContain('<key>CFBundleURLSchemes</key><array><string>hobnote</string>');
  });

  it('gives Safari a valid script that captures the page', () => {
    const script = readIosFile('ShareExtension/ShareExtensionPreprocessor.js');

    expect(script).toContain('metas.pageHtml = (function capturePage(');
    expect(() => new Script(script)).not.toThrow();
  });

  it.each(['ShareViewController.swift', 'ShareExtensionPreprocessor.js'])('has no network call in %s', (fileName) => {
    expect(readIosFile(`ShareExtension/${fileName}`)).not.toMatch(/URLSession|URLRequest|fetch\(|XMLHttpRequest/);
  });
});

it('offers every interface language in the per-app setting', () => {
  const entries = LANGUAGES.map((language) => `<string>${language}</string>`).join('');

  expect(readPlist('Hobnote/Info.plist')).toContain(`<key>CFBundleLocalizations</key><array>${entries}</array>`);
});

it.each(LANGUAGES)('has the permission texts in "%s"', (language) => {
  expect(readIosFile(`Hobnote/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
    /^"NSCameraUsageDescription" = "Hobnote .+";\n"NSPhotoLibraryUsageDescription" = "Hobnote .+";$/,
  );
});

it.each(AISLES)('bundles the food table of %s', (aisle) => {
  expect(readIosFile('Hobnote.xcodeproj/project.pbxproj')).toContain(`${aisle}.json in Resources`);
});

it('bundles the licences', () => {
  expect(readIosFile('Hobnote.xcodeproj/project.pbxproj')).toContain('licences.json in Resources');
});

it('bundles the sound of timer alerts', () => {
  expect(readIosFile('Hobnote.xcodeproj/project.pbxproj')).toContain('timer_done.wav in Resources');
});
