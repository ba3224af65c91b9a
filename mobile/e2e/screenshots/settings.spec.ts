import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { getIdentifyButton, importPhotos } from '../support/scanning';
import { captureScreen } from '../support/screenshots';

test.describe('demo account', () => {
  test.use({ isDemoAccount: true });

  test('settings and privacy', async ({ page, device }) => {
    await page.goto('/settings');
    await expect(page.getByText(/\d+ stamps/)).toBeVisible();
    await captureScreen(page, 'settings', { isMainScreen: true });

    await page.getByRole('button', { name: 'Privacy and AI' }).click();
    await captureScreen(page, 'privacy');

    await device.goOffline();
    await captureScreen(page, 'privacy-offline');
  });
});

test.describe('new account', () => {
  test.use({ subscriptionStatus: null, hasConsent: false });

  test('settings without access', async ({ page, user }) => {
    await page.goto('/settings');
    await expect(page.getByText('No subscription')).toBeVisible();
    await captureScreen(page, 'settings-unsubscribed');

    await user.setSubscription('expired');
    await page.reload();
    await expect(page.getByText('Expired')).toBeVisible();
    await captureScreen(page, 'settings-expired');

    await page.getByRole('button', { name: 'Privacy and AI' }).click();
    await captureScreen(page, 'privacy-no-consent');
  });
});

test('sign-out warning', async ({ page }) => {
  await page.goto('/scan');
  await importPhotos(page);
  await expect(getIdentifyButton(page)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out');
});

test('currency', async ({ page, device }) => {
  await page.goto('/currency');
  await expect(page.getByRole('radio', { name: 'Euro' })).toBeVisible();
  await captureScreen(page, 'currency');

  await page.getByLabel('Search currencies').fill('guilder');
  await captureScreen(page, 'currency-no-match');

  await failRequests(page, '/currencies');
  await page.reload();
  await expect(page.getByText('Couldn’t load the currencies')).toBeVisible();
  await captureScreen(page, 'currency-error');

  await stallRequests(page, '/currencies');
  await page.reload();
  await expect(page.getByLabel('Loading currencies')).toBeVisible();
  await captureScreen(page, 'currency-loading');

  await device.goOffline();
  await captureScreen(page, 'currency-offline');
});

test('delete account', async ({ page, user, device }) => {
  await user.addItems({ count: 3 });
  await page.goto('/delete-account');
  await expect(page.getByText('3 stamps')).toBeVisible();
  await captureScreen(page, 'delete-account', { isMainScreen: true });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'delete-account-confirmation');

  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await device.goOffline();
  await captureScreen(page, 'delete-account-offline');
});
