import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import {
  API_URL,
  APP_PORT,
  APP_URL,
  PHONE_VIEWPORT,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser';
  return (
    process.env['CHROMIUM_PATH'] ??
    execSync(command, { encoding: 'utf8' }).trim()
  );
}

const serverOptions = {
  reuseExistingServer: !process.env['CI'],
  timeout: 180_000,
};

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 600_000,
    },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npm run dev:api',
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
    },
    { command: 'npm run dev:worker', env: SERVER_ENVIRONMENT },
    {
      ...serverOptions,
      command: `npm run dev:app -- --port ${APP_PORT}`,
      url: APP_URL,
      env: { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
});
