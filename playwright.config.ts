import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const TIME_ZONE = 'Asia/Kolkata';

// Seeding runs the app's repositories in this process, so it needs the browser's time zone.
process.env.TZ = TIME_ZONE;

const previewPort = Number(process.env.E2E_PORT ?? 5180);
const apiPort = previewPort + 1;
const serverOptions = {
  env: { PREVIEW_PORT: String(previewPort), API_PORT: String(apiPort) },
  timeout: 300_000,
  reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
};

const phoneSizes = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    locale: 'en-IN',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: phoneSizes[0] } },
    ...phoneSizes.map(viewport => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'test/screenshots',
      testMatch: '*.scenes.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: 'exec poetry run python -m dev.e2e',
      cwd: 'server',
      url: `http://127.0.0.1:${apiPort}/health`,
      // Lets the server drop its database.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    { ...serverOptions, name: 'preview', command: 'npm run preview:static', port: previewPort },
  ],
});
