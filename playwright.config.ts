import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import {
  API_URL,
  CHROMIUM_ARGUMENTS,
  findFastestChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

const PYTHON = '.venv/bin/python';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: availableParallelism(),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findFastestChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.shots.ts', timeout: 300_000 },
  ],
  webServer: [
    {
      command: `${PYTHON} -m dev.prepare --recreate && npx concurrently --raw "${PYTHON} -m dev.api" "${PYTHON} -m dev.worker"`,
      cwd: 'server',
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/health`,
      timeout: 120_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: `npm run --silent preview -- --port ${PREVIEW_PORT}`,
      env: SERVER_ENVIRONMENT,
      // Waiting for the bundle keeps its cold build out of the first test's time limit.
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
