import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';

const PORT = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: findChromiumPath() },
    // Wide enough for the dev panel to sit beside the 390 × 844 phone frame.
    viewport: { width: 900, height: 876 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'bench', testMatch: 'bench/benchmark.ts', timeout: 0 },
  ],
  webServer: {
    command: `sirv dev/dist --single --etag --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
});
