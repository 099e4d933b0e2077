import { execFileSync } from 'node:child_process';
import * as path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

interface ModResults {
  readonly android: { readonly manifest: AndroidManifest };
  readonly ios: { readonly infoPlist: InfoPlist; readonly entitlements: Record<string, unknown> };
}

/** Runs the config plugins for `variant`. Gradle merges the libraries' own manifests later, so they are absent. */
export function introspectConfig(variant: string | undefined) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const config: ExpoConfig = JSON.parse(output);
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
