import * as fs from 'node:fs';
import * as path from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = 8097;
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate)) ?? 'chromium';
}

export default defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  projects: [
    { name: 'journeys', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/e2e', testMatch: 'capture-screenshots.ts', use: { deviceScaleFactor: 1.5 } },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    port: PORT,
    timeout: 120_000,
    env: { BROWSER: 'none', CI: '1' },
  },
});
