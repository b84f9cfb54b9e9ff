import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;
const externalAppUrl = process.env.E2E_APP_URL;

export default defineConfig({
  outputDir: 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: externalAppUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'pt-BR',
    // A zone far from Brazil exposes any date that is computed in the device's zone.
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'operations', testDir: 'operations', timeout: 600_000 },
    {
      name: 'screenshots-390',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-320',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: externalAppUrl
    ? undefined
    : {
        command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT} ../mobile/dev/dist`,
        env: { NO_UPDATE_CHECK: '1' },
        port: PREVIEW_PORT,
      },
});
