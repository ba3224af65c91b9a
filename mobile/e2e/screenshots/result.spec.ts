import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { openPricedResult, openResult, openSaveForm, submitSaveForm } from '../support/result';
import { captureScreen } from '../support/screenshots';

const MARKET_SCENARIOS = {
  few_listings: 'rough guide',
  wide_range: 'vary widely',
  two_listings: 'Fewer than 3',
  other_catalogue_number: 'Sellers list this as',
  unavailable: 'eBay isn’t responding',
} as const;

test.describe('priced', () => {
  test.beforeEach(({ page, user }) => openPricedResult(page, user));

  test('match, alternatives and photo', async ({ page }) => {
    await captureScreen(page, 'result', { isMainScreen: true });
    await page.getByText('A perforation gauge').scrollIntoViewIfNeeded();
    await captureScreen(page, 'result-alternatives');
    await page.getByRole('button', { name: 'Enlarge photo' }).click();
    await captureScreen(page, 'photo-viewer');
    await page.getByRole('button', { name: 'Zoom in' }).click();
    await captureScreen(page, 'photo-viewer-zoomed');
  });

  test('correction', async ({ page }) => {
    await page.getByRole('button', { name: 'Correct details' }).click();
    await page.getByLabel('Year').fill('1776');
    await page.getByRole('button', { name: 'Apply corrections' }).click();
    await captureScreen(page, 'result-correction-invalid');
    await page.getByLabel('Year').fill('1877');
    await page.getByRole('button', { name: 'Apply corrections' }).click();
    await expect(page.getByText('Corrected by you')).toBeVisible();
    await captureScreen(page, 'result-corrected');
  });

  test('offline', async ({ page, device }) => {
    await page.waitForLoadState('networkidle');
    await device.goOffline();
    await captureScreen(page, 'result-offline');
  });

  test('save form', async ({ page }) => {
    await openSaveForm(page);
    await page.getByRole('button', { name: 'Increase quantity' }).click();
    await page.getByRole('button', { name: 'Increase quantity' }).click();
    await captureScreen(page, 'save-form', { isMainScreen: true });
    await failRequests(page, '/items');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await captureScreen(page, 'save-form-error');
    await page.getByRole('button', { name: 'Close' }).click();
    await captureScreen(page, 'save-form-discard');
  });

  test('save form with an invalid quantity', async ({ page }) => {
    await openSaveForm(page);
    await page.getByRole('textbox', { name: 'Quantity' }).fill('1200');
    await expect(page.getByText('Enter a quantity from 1 to 999.')).toBeVisible();
    await captureScreen(page, 'save-form-invalid');
  });

  test('already saved', async ({ page }) => {
    const resultUrl = page.url();
    await openSaveForm(page);
    await submitSaveForm(page);
    await page.goto(resultUrl);
    await expect(page.getByText('This stamp is in your collection.')).toBeVisible();
    await captureScreen(page, 'result-saved');
  });
});

for (const [market, expectedText] of Object.entries(MARKET_SCENARIOS)) {
  test(`market scenario ${market}`, async ({ page, user, setScenario }) => {
    await setScenario({ market: market as keyof typeof MARKET_SCENARIOS });
    await openResult(page, user);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `result-${market.replaceAll('_', '-')}`);
  });
}

test('condition fallback', async ({ page, user, setScenario }) => {
  await setScenario({ market: 'few_listings' });
  await openPricedResult(page, user);
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await expect(page.getByText('Few damaged copies')).toBeVisible();
  await captureScreen(page, 'result-fallback');
});

test('pricing', async ({ page, user }) => {
  await stallRequests(page, '/scans/*/valuation');
  await openResult(page, user);
  await captureScreen(page, 'result-pricing');
  await openSaveForm(page);
  await captureScreen(page, 'save-form-pricing');
});

test('low confidence', async ({ page, user, setScenario }) => {
  await setScenario({ identifier: 'low_confidence' });
  await openPricedResult(page, user);
  await captureScreen(page, 'result-low-confidence', { isMainScreen: true });
});

test('unpriced duplicate without a subscription', async ({ page, user }) => {
  await user.addItems({ count: 1 });
  const scan = await user.uploadSample();
  await user.setSubscription('expired');
  await page.goto(`/result/${scan.id}`);
  await expect(page.getByText('needs a subscription')).toBeVisible();
  await captureScreen(page, 'result-lapsed');
  await openSaveForm(page);
  await captureScreen(page, 'save-form-duplicate');
});

test('large amounts', async ({ page, user }) => {
  await user.callApi('PATCH', '/account', { data: { currency: 'IDR' } });
  await openPricedResult(page, user);
  await captureScreen(page, 'result-large-amounts', { isMainScreen: true });
  await openSaveForm(page);
  // Unlike `fill`, a click waits for the sheet to stop moving; an earlier focus would scroll it.
  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('999');
  await page.getByRole('textbox', { name: 'Quantity' }).blur();
  await captureScreen(page, 'save-form-large-amounts');
});

test('loading and error', async ({ page, user }) => {
  const scan = await user.uploadSample();
  await stallRequests(page, '/scans{,/*}');
  await page.goto(`/result/${scan.id}`);
  await expect(page.getByLabel('Loading the result')).toBeVisible();
  await captureScreen(page, 'result-loading');
  await failRequests(page, '/scans{,/*}');
  await page.reload();
  await expect(page.getByText('Couldn’t load this scan')).toBeVisible();
  await captureScreen(page, 'result-error');
});

test('not identified', async ({ page, user, setScenario }) => {
  await setScenario({ identifier: 'error' });
  await page.goto(`/result/${(await user.uploadSample()).id}`);
  await expect(page.getByText('Not identified yet')).toBeVisible();
  await captureScreen(page, 'result-not-identified');
});
