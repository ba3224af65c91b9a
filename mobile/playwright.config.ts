import { defineConfig } from '@playwright/test';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  createLaunchOptions,
  SERVER_DIRECTORY,
} from './e2e/support/environment';

/** Uses the PostgreSQL server of `.env` with a database of its own, and no real provider. */
function createServerEnvironment(): Record<string, string> {
  const envPath = path.resolve(__dirname, '../.env');
  const fileVariables: Record<string, string | undefined> = {
    ...(existsSync(envPath) && parseEnv(readFileSync(envPath, 'utf8'))),
  };
  const databaseUrl = new URL(
    process.env.DATABASE_URL || fileVariables.DATABASE_URL || 'postgres://localhost',
  );
  databaseUrl.pathname = '/perfora_e2e';
  return {
    // A variable that is already set, even to an empty string, is not loaded from `.env`.
    ...Object.fromEntries(Object.keys(fileVariables).map((name) => [name, ''])),
    BIND_ADDRESS: `127.0.0.1:${API_PORT}`,
    DATABASE_URL: databaseUrl.href,
    IMAGE_DIRECTORY: path.join(SERVER_DIRECTORY, '.data/e2e-images'),
  };
}

const serverOptions = { reuseExistingServer: !process.env.CI, timeout: 300_000 };

export default defineConfig({
  testDir: 'e2e',
  // A scenario applies to the whole dev server.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalSetup: './e2e/support/build-bundle.ts',
  use: {
    baseURL: APP_URL,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'cargo run --quiet --example dev',
      cwd: SERVER_DIRECTORY,
      env: createServerEnvironment(),
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      command: `npx expo start dev --no-dev --host localhost --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_UNSTABLE_BONJOUR: '0' },
      url: `${APP_URL}/status`,
    },
  ],
});
