import type { ExpoConfig } from 'expo/config';

import permissionTexts from './assets/permission-texts.json';
import packageManifest from './package.json';
import { capturePage } from './plugins/capture-page.js';

const VARIANT = String(process.env.APP_VARIANT ?? 'production');
if (VARIANT !== 'development' && VARIANT !== 'production') {
  throw new Error(`APP_VARIANT is "${VARIANT}", expected "development" or "production"`);
}
const IS_PRODUCTION = VARIANT === 'production';
const APP_NAME = IS_PRODUCTION ? 'Hobnote' : 'Hobnote Dev';

/** The ids differ, so that a development build installs beside the release and cannot touch its notebook. */
const APPLICATION_ID = IS_PRODUCTION ? 'app.hobnote' : 'app.hobnote.dev';

const PRIMARY_COLOR = '#1F6B45';
const LIGHT_BACKGROUND_COLOR = '#EEF3EC';
const DARK_BACKGROUND_COLOR = '#0E1712';

/** Mail attachments and other recipe apps' exports arrive as `application/octet-stream`. */
const ARCHIVE_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/x-zip',
  'application/octet-stream',
];

/** Chrome labels a downloaded page `multipart/related`, and file managers use the next two. */
const PAGE_MIME_TYPES = ['multipart/related', 'message/rfc822', 'application/x-mimearchive', 'text/html'];

/** Android gives a CSV file either of the first two types, depending on its version. */
const DOCUMENT_MIME_TYPES = ['text/csv', 'text/comma-separated-values', 'text/tab-separated-values', 'text/markdown'];

const OPENED_MIME_TYPES = [...ARCHIVE_MIME_TYPES, ...PAGE_MIME_TYPES, ...DOCUMENT_MIME_TYPES];

const IMPORTED_TYPES = Object.entries({
  paprikarecipes: 'Paprika recipes',
  paprikarecipe: 'Paprika recipe',
  melarecipes: 'Mela recipes',
  melarecipe: 'Mela recipe',
  crumb: 'Crouton recipe',
  cook: 'Cooklang recipe',
  mcb: 'Cookmate recipes',
  rtk: 'My Recipe Box recipes',
}).map(([extension, description]) => ({
  UTTypeIdentifier: `app.hobnote.imported.${extension}`,
  UTTypeDescription: description,
  UTTypeConformsTo: ['public.data', 'public.content'],
  UTTypeTagSpecification: { 'public.filename-extension': [extension] },
}));

/** Libraries declare these permissions for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Metro and the developer overlay need these permissions. */
const DEVELOPMENT_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

/** An Expo module's `error.code` derives from the class name of its exception, which R8 would rename in a release. */
const KEEP_ERROR_CODES_RULE = '-keepnames class * extends expo.modules.kotlin.exception.CodedException';

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    backgroundImage: './assets/images/adaptive-background.png',
    foregroundImage: './assets/images/adaptive-foreground.png',
    monochromeImage: './assets/images/adaptive-monochrome.png',
  },
  // The default uploads the notebook to Google Drive.
  allowBackup: false,
  permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  blockedPermissions: IS_PRODUCTION ? [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS] : UNUSED_PERMISSIONS,
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      // A content URI may carry no file name, so there is no path pattern.
      data: OPENED_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  supportsTablet: true,
  icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
  config: { usesNonExemptEncryption: false },
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  privacyManifests: { NSPrivacyTracking: false, NSPrivacyTrackingDomains: [], NSPrivacyCollectedDataTypes: [] },
  infoPlist: {
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !IS_PRODUCTION },
    // iOS then passes a copy in `Documents/Inbox`, which needs no security-scoped access.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Recipes',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [
          'public.zip-archive',
          'com.apple.webarchive',
          'public.plain-text',
          'public.delimited-values-text',
          ...IMPORTED_TYPES.map((type) => type.UTTypeIdentifier),
        ],
      },
    ],
    UTImportedTypeDeclarations: IMPORTED_TYPES,
  },
};

const locales: ExpoConfig['locales'] = Object.fromEntries(
  Object.entries(permissionTexts).map(([language, { camera, photos }]) => [
    language,
    { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } },
  ]),
);

const plugins: ExpoConfig['plugins'] = [
  './plugins/with-launch-intent-reset.ts',
  './plugins/with-optional-camera.ts',
  './plugins/with-plain-text-shares.ts',
  // Registers the icon font on iOS, so that icons draw in the first frame. Android's build embeds it without a plugin.
  '@react-native-vector-icons/ionicons',
  // Copies the files to `Paths.bundle`. An imported JSON file would be part of the bytecode.
  ['expo-asset', { assets: ['./assets/foods', './assets/licences.json'] }],
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  ['expo-build-properties', { android: { extraProguardRules: KEEP_ERROR_CODES_RULE } }],
  ['expo-dev-client', { addGeneratedScheme: false }],
  [
    'expo-image-picker',
    {
      cameraPermission: permissionTexts.en.camera,
      photosPermission: permissionTexts.en.photos,
      microphonePermission: false,
    },
  ],
  // The app's text, swipes and transforms are left-to-right in every system language.
  [
    'expo-localization',
    { supportsRTL: false, supportedLocales: Object.keys(permissionTexts), allowDynamicLocaleChangesAndroid: true },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/images/notification-icon.png',
      color: PRIMARY_COLOR,
      sounds: ['./assets/sounds/timer_done.wav'],
      enableRemoteNotifications: false,
    },
  ],
  [
    'expo-share-intent',
    {
      // expo-sharing receives Android's shares, but cannot receive a page from Safari.
      disableAndroid: true,
      iosShareExtensionDisplayName: APP_NAME,
      iosActivationRules: {
        NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        NSExtensionActivationSupportsText: true,
      },
      preprocessorInjectJS: `metas.pageHtml = (${capturePage.toString()})(document, document.URL);`,
    },
  ],
  ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: [...OPENED_MIME_TYPES, 'text/plain'] } }],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-light.png',
      imageWidth: 160,
      backgroundColor: LIGHT_BACKGROUND_COLOR,
      dark: { image: './assets/images/icon-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'hobnote',
  version: packageManifest.version,
  platforms: ['android', 'ios'],
  // The share extension and the development client open the app through it.
  scheme: IS_PRODUCTION ? 'hobnote' : 'hobnote-dev',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  android,
  ios,
  locales,
  plugins,
};

export default config;
