import * as fs from 'node:fs';
import * as path from 'node:path';

import { loadSharp } from '@test/node/load-sharp';

import { PROJECT_DIRECTORY } from './expo-cli';
import { introspectConfig } from './introspect-config';
import easConfig from '../../eas.json';

const OPENED_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/x-zip',
  'application/octet-stream',
  'multipart/related',
  'message/rfc822',
  'application/x-mimearchive',
  'text/html',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/markdown',
];

const production = introspectConfig(undefined);
const development = introspectConfig(easConfig.build.development.env.APP_VARIANT);

/** Returns the data elements of each intent filter for `action`. */
function listIntentFilters({ mainActivity }: typeof production, action: string) {
  return mainActivity['intent-filter']
    ?.filter((filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`)
    .map((filter) => filter.data?.map(({ $ }) => $));
}

describe('variants', () => {
  it('builds production by default and for the stores', () => {
    expect(production.config.name).toBe('Hobnote');
    expect(easConfig.build.production.env.APP_VARIANT).toBe('production');
  });

  it.each([
    ['app.hobnote', production.config],
    ['app.hobnote.dev', development.config],
  ])('has the id %s on both platforms', (id, config) => {
    expect(config).toMatchObject({ android: { package: id }, ios: { bundleIdentifier: id } });
  });

  it('keeps INTERNET for Metro in development', () => {
    expect(development.declaredPermissions).toContain('INTERNET');
  });

  it("gives the development client's scheme a filter without MIME types", () => {
    expect(listIntentFilters(development, 'VIEW')).toContainEqual([{ 'android:scheme': 'hobnote-dev' }]);
  });

  it('rejects an unknown variant', () => {
    expect(() => introspectConfig('dev')).toThrow('APP_VARIANT is "dev"');
  });
});

describe('privacy', () => {
  it('declares no other Android permission than those of timers and the camera', () => {
    expect(production.declaredPermissions.sort()).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'INTERNET',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s', (permission) => {
    expect(production.blockedPermissions).toContain(permission);
  });

  it('keeps the notebook out of Google Drive', () => {
    expect(production.application.$['android:allowBackup']).toBe('false');
  });

  it('has no microphone text on iOS', () => {
    expect(production.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('has no background audio', () => {
    expect(production.infoPlist.UIBackgroundModes ?? []).toEqual([]);
    expect(production.application.service ?? []).toEqual([]);
  });

  it('has entitlements for timers and the share extension, and none for push or iCloud', () => {
    expect(production.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.app.hobnote'],
    });
  });

  it('declares no tracking and no collected data to Apple', () => {
    expect(production.config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])('gives the reason in %s', (key) => {
    expect(production.infoPlist[key]).toMatch(/^Hobnote .*recipe/);
  });
});

describe('incoming files', () => {
  it('opens archives and saved pages from content URIs of any path on Android', () => {
    expect(listIntentFilters(production, 'VIEW')).toEqual([
      [{ 'android:scheme': 'hobnote' }],
      OPENED_MIME_TYPES.map((mimeType) => ({ 'android:scheme': 'content', 'android:mimeType': mimeType })),
    ]);
  });

  it("appears in Android's share sheet for archives, saved pages and text", () => {
    expect(listIntentFilters(production, 'SEND')).toEqual([
      [...OPENED_MIME_TYPES, 'text/plain'].map((mimeType) => ({ 'android:mimeType': mimeType })),
    ]);
  });

  const [documentType] = production.infoPlist.CFBundleDocumentTypes as { LSItemContentTypes: string[] }[];

  it.each(['public.zip-archive', 'com.apple.webarchive', 'public.delimited-values-text'])(
    'opens %s documents on iOS',
    (type) => {
      expect(documentType?.LSItemContentTypes).toContain(type);
    },
  );

  it.each(['paprikarecipes', 'paprikarecipe', 'melarecipes', 'melarecipe', 'crumb', 'cook', 'mcb', 'rtk'])(
    'opens .%s documents on iOS through an imported type',
    (extension) => {
      const identifier = `app.hobnote.imported.${extension}`;

      expect(documentType?.LSItemContentTypes).toContain(identifier);
      expect(production.infoPlist.UTImportedTypeDeclarations).toContainEqual(
        expect.objectContaining({
          UTTypeIdentifier: identifier,
          UTTypeTagSpecification: { 'public.filename-extension': [extension] },
        }),
      );
    },
  );

  it('receives copies of documents on iOS', () => {
    expect(production.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('appearance', () => {
  it('follows the system theme', () => {
    expect(production.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('does not mirror the layout for a right-to-left system language', () => {
    expect(production.application.$['android:supportsRtl']).toBe('false');
  });

  it('registers the icon font on iOS', () => {
    expect(production.infoPlist.UIAppFonts).toContain('Ionicons.ttf');
  });

  it('supports every orientation', () => {
    expect(production.mainActivity.$['android:screenOrientation']).toBe('unspecified');
    expect(production.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

describe('assets', () => {
  const assetPaths = [...new Set(JSON.stringify(production.config).match(/\.\/assets\/[^"]+/g))];

  it.each(assetPaths)('has the file %s', (assetPath) => {
    expect(fs.existsSync(path.join(PROJECT_DIRECTORY, assetPath))).toBe(true);
  });

  it('bundles the sound that timer alerts name', () => {
    expect(assetPaths).toContain('./assets/sounds/timer_done.wav');
  });

  it('has an opaque store icon of 1024 pixels', async () => {
    const metadata = await loadSharp()(path.join(PROJECT_DIRECTORY, production.config.icon!)).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});
