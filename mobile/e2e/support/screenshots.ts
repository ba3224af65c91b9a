import type { Page } from '@playwright/test';
import path from 'node:path';

import { emulatePhone, SMALL_PHONE } from './phones';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 700;
const THEME_DELAY_MS = 250;

async function captureThemes(page: Page, name: string) {
  // Sheets and fades are animated in JavaScript, so Playwright cannot fast-forward them.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`),
      style: '[data-testid="dev-control"] { display: none !important; }',
    });
  }
}

/**
 * Saves the current state as `<name>-dark.png` and `<name>-light.png`, with a phone's safe areas.
 * A main screen is also saved at 320×568, as `<name>-small-<theme>.png`.
 */
export async function captureScreen(page: Page, name: string, { isMainScreen = false } = {}) {
  await captureThemes(page, name);
  if (isMainScreen) {
    await emulatePhone(page, SMALL_PHONE);
    await captureThemes(page, `${name}-small`);
    await emulatePhone(page);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
}
