import { expect, test } from '../support/fixtures';
import { failRequests } from '../support/network';
import { getIdentifyButton, importPhotos } from '../support/scanning';
import { captureScreen } from '../support/screenshots';

test.describe('without a subscription', () => {
  test.use({ subscriptionStatus: null });

  test('Paywall', async ({ page, device }) => {
    await page.goto('/paywall');
    await expect(page.getByRole('radio')).toHaveCount(3);
    await captureScreen(page, 'paywall', { isMainScreen: true });

    await device.goOffline();
    await captureScreen(page, 'paywall-offline');
    await device.goOnline();

    await page.getByRole('button', { name: 'Restore' }).click();
    await captureScreen(page, 'paywall-nothing-to-restore');

    for (const scenario of ['cancelled', 'failed'] as const) {
      await device.setBillingScenario(scenario);
      await page.getByRole('button', { name: 'Subscribe' }).click();
      await captureScreen(page, `paywall-${scenario}`, { isMainScreen: scenario === 'failed' });
    }

    await device.setBillingScenario('success');
    await failRequests(page, '/subscription');
    await page.getByRole('button', { name: 'Subscribe' }).click();
    await captureScreen(page, 'paywall-unconfirmed');
  });

  for (const [scenario, name] of [
    ['unresponsive', 'loading'],
    ['unavailable', 'unavailable'],
    ['free_trial', 'trial'],
  ] as const) {
    test(`Paywall: ${name}`, async ({ page, device }) => {
      await device.setBillingScenario(scenario);
      await page.goto('/paywall');
      await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
      await captureScreen(page, `paywall-${name}`);
    });
  }
});

test.describe('without consent', () => {
  test.use({ hasConsent: false });

  test('consent sheet', async ({ page, device }) => {
    await page.goto('/scan');
    await importPhotos(page);
    await getIdentifyButton(page).click();
    await expect(page.getByText('Allow AI to help?')).toBeVisible();
    await captureScreen(page, 'consent', { isMainScreen: true });

    await device.blockServer();
    await page.getByRole('button', { name: 'Allow and continue' }).click();
    await expect(page.getByText(/Can’t reach Perfora/)).toBeVisible();
    await captureScreen(page, 'consent-error');
  });
});
