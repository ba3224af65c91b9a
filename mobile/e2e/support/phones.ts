import type { CDPSession, Page } from '@playwright/test';

export const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

const INSETS_DELAY_MS = 500;

// An override lasts only as long as the DevTools session that set it.
const devToolsSessions = new WeakMap<Page, CDPSession>();

/** Gives `page` a phone's size and safe areas. */
export async function emulatePhone(page: Page, { viewport, insets } = PHONE) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (page.url() !== 'about:blank') {
    // A sheet reads the insets only when the window is resized, so the app must have them first.
    await page.waitForTimeout(INSETS_DELAY_MS);
  }
  await page.setViewportSize(viewport);
}
