import { DAY_MS } from '@/lib/dates';

import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { openPricedResult } from '../support/result';
import { captureScreen } from '../support/screenshots';

const LISTINGS_PATTERN = '/scans/*/listings*';

async function openListings(page, user, { isPriced = true } = {}) {
  const scan = await user.uploadSample();
  if (isPriced) {
    await user.callApi('POST', `/scans/${scan.id}/valuation`, { data: { condition: 'used' } });
  }
  await page.goto(`/listings/${scan.id}?condition=used`);
  await expect(page.getByRole('heading', { name: 'Similar listings' })).toBeVisible();
}

test('counted and excluded', async ({ page, user }) => {
  await openPricedResult(page, user);
  await page.getByRole('button', { name: 'See similar listings' }).click();
  await expect(page.getByText('On eBay now')).toBeVisible();
  await captureScreen(page, 'listings', { isMainScreen: true });
  await page.getByRole('radio', { name: 'Left out' }).click();
  await captureScreen(page, 'listings-excluded');
});

test('outdated', async ({ page, user }) => {
  await page.clock.setSystemTime(Date.now() + 2.5 * DAY_MS);
  await openListings(page, user);
  await expect(page.getByText('may have ended')).toBeVisible();
  await captureScreen(page, 'listings-outdated');
});

test('empty', async ({ page, user, setScenario }) => {
  await setScenario({ market: 'no_listings' });
  await openListings(page, user);
  await expect(page.getByText('No listings found')).toBeVisible();
  await captureScreen(page, 'listings-empty');
});

test('never priced', async ({ page, user }) => {
  await openListings(page, user, { isPriced: false });
  await expect(page.getByText('No listings yet')).toBeVisible();
  await captureScreen(page, 'listings-unpriced');
});

test('loading', async ({ page, user }) => {
  await stallRequests(page, LISTINGS_PATTERN);
  await openListings(page, user);
  await captureScreen(page, 'listings-loading');
});

test('error and offline', async ({ page, user, device }) => {
  await failRequests(page, LISTINGS_PATTERN);
  await openListings(page, user);
  await expect(page.getByText('Couldn’t load listings')).toBeVisible();
  await captureScreen(page, 'listings-error');
  await device.goOffline();
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'listings-offline');
});
