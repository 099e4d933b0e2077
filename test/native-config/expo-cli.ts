import { execFileSync } from 'node:child_process';
import * as path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs Expo's CLI offline for `variant`, and returns its output. */
export function runExpoCli(cliArguments: readonly string[], variant?: string): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
