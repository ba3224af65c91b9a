import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
export const API_PORT = process.env.E2E_API_PORT ?? '8180';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8181';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns undefined if there is none, so that Playwright uses its own download. */
function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command)),
    ).find(existsSync)
  );
}

export function createLaunchOptions(args: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args };
}

/** Identified at confidence 92 with two alternatives, as used, with a median of 4.00 USD. */
export const DEFAULT_SAMPLE = 'netherlands_1876_numeral.jpg';

export function getSamplePath(file = DEFAULT_SAMPLE) {
  return path.join(SERVER_DIRECTORY, 'dev/samples', file);
}
