import { type AndroidManifest, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';
import unionBy from 'lodash/unionBy';

const OPTIONAL_FEATURES: AndroidManifest['manifest']['uses-feature'] = [
  { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
  { $: { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' } },
];

/** The `CAMERA` permission implies both features, and Google Play hides the app from a device that lacks one. */
const withOptionalCamera: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    const { manifest } = config.modResults;
    manifest['uses-feature'] = unionBy(OPTIONAL_FEATURES, manifest['uses-feature'], ({ $ }) => $['android:name']);
    return config;
  });

export default withOptionalCamera;
