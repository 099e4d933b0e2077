import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { runExpoCli } from './expo-cli';

interface ModResults {
  readonly android: { readonly manifest: AndroidManifest };
  readonly ios: { readonly infoPlist: InfoPlist; readonly entitlements: Record<string, unknown> };
}

/** Runs the config plugins for `variant`. Gradle merges the libraries' own manifests later, so they are absent. */
export function introspectConfig(variant: string | undefined) {
  const config: ExpoConfig = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json'], variant));
  const { android, ios }: ModResults = config._internal!.modResults;
  const { manifest } = android.manifest;
  const application = manifest.application![0]!;

  const listPermissions = (isBlocked: boolean) =>
    manifest['uses-permission']!.filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked).map(({ $ }) =>
      $['android:name'].replace(/^android\.permission\./, ''),
    );

  return {
    config,
    ...ios,
    application,
    mainActivity: application.activity![0]!,
    declaredPermissions: listPermissions(false),
    blockedPermissions: listPermissions(true),
  };
}
