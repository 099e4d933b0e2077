import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import packageManifest from './package.json';

const VARIANT = String(process.env.APP_VARIANT ?? 'production');
if (VARIANT !== 'development' && VARIANT !== 'production') {
  throw new Error(`APP_VARIANT is "${VARIANT}", expected "development" or "production"`);
}
const IS_PRODUCTION = VARIANT === 'production';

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

const IMPORTED_TYPES = Object.entries({
  paprikarecipes: 'Paprika recipes',
  paprikarecipe: 'Paprika recipe',
  melarecipes: 'Mela recipes',
  melarecipe: 'Mela recipe',
  crumb: 'Crouton recipe',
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
      data: ARCHIVE_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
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
        LSItemContentTypes: ['public.zip-archive', ...IMPORTED_TYPES.map((type) => type.UTTypeIdentifier)],
      },
    ],
    UTImportedTypeDeclarations: IMPORTED_TYPES,
  },
};

const plugins: ExpoConfig['plugins'] = [
  // Registers the icon font on iOS, so that icons draw in the first frame. Android's build embeds it without a plugin.
  '@react-native-vector-icons/ionicons',
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  ['expo-dev-client', { addGeneratedScheme: false }],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Hobnote uses the camera when you take a photo of a dish or a step for a recipe.',
      photosPermission: 'Hobnote adds the photos you choose to your recipes.',
      microphonePermission: false,
    },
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
  ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: [...ARCHIVE_MIME_TYPES, 'text/plain'] } }],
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

/**
 * React Native mirrors the layout on an Android phone whose language is right-to-left. The app's text is English, and
 * its swipes and transforms assume left-to-right.
 */
function withLeftToRightLayout(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

const config: ExpoConfig = {
  name: IS_PRODUCTION ? 'Hobnote' : 'Hobnote Dev',
  slug: 'hobnote',
  version: packageManifest.version,
  platforms: ['android', 'ios'],
  // Only the development client opens links.
  scheme: IS_PRODUCTION ? undefined : 'hobnote-dev',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  android,
  ios,
  plugins,
};

export default withLeftToRightLayout(config);
