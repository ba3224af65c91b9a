import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { failRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { enterCode, requestCode, submitEmail } from '../support/sign-in';

const EMAIL = 'collector@example.com';

async function captureWithText(page: Page, name: string, text: RegExp) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test.describe('signed out', () => {
  test.use({ isSignedIn: false });
  test.beforeEach(({ page }) => page.goto('/'));

  test('Welcome', async ({ page, device }) => {
    await expect(page.getByLabel('Email address')).toBeVisible();
    await captureScreen(page, 'welcome', { isMainScreen: true });

    await submitEmail(page, 'collector@example');
    await captureWithText(page, 'welcome-invalid-email', /Enter an email address/);

    await failRequests(page, '/auth/magic/request', 429, 'sign_in_limit_reached');
    await submitEmail(page, EMAIL);
    await captureWithText(page, 'welcome-rate-limited', /Too many sign-in emails/);

    await device.blockServer();
    await submitEmail(page, EMAIL);
    await captureWithText(page, 'welcome-unreachable', /Can’t reach Perfora/);
  });

  test('code entry', async ({ page, device }) => {
    await requestCode(page, EMAIL);
    await enterCode(page, '48213');
    await captureScreen(page, 'sign-in', { isMainScreen: true });

    await enterCode(page, '48213905');
    await captureWithText(page, 'sign-in-wrong-code', /That code isn’t right/);

    await failRequests(page, '/auth/magic/verify', 400, 'code_expired');
    await enterCode(page, '48213906');
    await captureWithText(page, 'sign-in-expired-code', /That code has expired/);

    await page.getByRole('button', { name: 'Send a new code' }).click();
    await captureWithText(page, 'sign-in-resent', /New code sent/);

    await device.blockServer();
    await enterCode(page, '48213907');
    await captureWithText(page, 'sign-in-unreachable', /Can’t reach Perfora/);
  });
});

test('Welcome after the session has expired', async ({ page }) => {
  await failRequests(page, '/account', 401, 'unauthorized');
  await page.goto('/');
  await captureWithText(page, 'welcome-session-expired', /pick up where you left off/);
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown/route');
  await captureWithText(page, 'not-found', /Address unknown/);
});

test('render error', async ({ page, user }) => {
  await user.setSubscription('expired');
  // Formatting the Paywall's prices then throws.
  await page.addInitScript(() => {
    Intl.NumberFormat = undefined;
  });
  await page.goto('/paywall');
  await captureWithText(page, 'render-error', /Something went wrong/);
});
