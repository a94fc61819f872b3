import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/servers';

const SERVER_START_TIMEOUT_MS = 120_000;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // The tests share one server, and some of them advance its clock.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.capture.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
      ],
    },
  },
  webServer: [
    {
      command: 'node scripts/python.mts -m dev --temporary',
      env: { API_PORT },
      url: `${API_URL}/health/ready`,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    },
    {
      command: `npx sirv dev/dist --single --quiet --port ${APP_PORT}`,
      url: APP_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
