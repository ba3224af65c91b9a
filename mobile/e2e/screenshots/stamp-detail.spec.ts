import type { Page } from '@playwright/test';

import { listItems, updateItem } from '../support/collection';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { getChart, openStampDetail, scrubChart } from '../support/stamp-detail';

function scrollToText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test.describe('demo account', () => {
  test.use({ isDemoAccount: true });
  test.beforeEach(async ({ page, user }) => {
    await openStampDetail(
      page,
      (await listItems(user)).find(({ title }) => title.includes('Jenny')),
    );
    await expect(getChart(page)).toBeVisible();
  });

  test('priced', async ({ page }) => {
    await captureScreen(page, 'stamp', { isMainScreen: true });
    await scrollToText(page, 'Price history');
    await scrubChart(page, 0.3);
    await captureScreen(page, 'stamp-scrubbing');
  });

  test('details and delete confirmation', async ({ page }) => {
    await scrollToText(page, 'Details');
    await captureScreen(page, 'stamp-details');
    await page.getByRole('button', { name: 'Delete stamp' }).click();
    await captureScreen(page, 'stamp-delete');
  });

  test('edit form', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit' }).click();
    await captureScreen(page, 'stamp-edit', { isMainScreen: true });

    await page.getByLabel('Country').fill('');
    await page.getByRole('textbox', { name: 'Year' }).fill('1718');
    await page.getByRole('button', { name: 'Save changes' }).click();
    await scrollToText(page, 'Identification');
    await captureScreen(page, 'stamp-edit-invalid');

    await page.getByRole('button', { name: 'Back to Stamp' }).click();
    await captureScreen(page, 'stamp-edit-discard');
  });
});

test.describe('one stale stamp', () => {
  let item;
  test.beforeEach(async ({ user }) => {
    await user.addItems({ count: 1, priced_days_ago: 8 });
    [item] = await listItems(user);
  });

  test('refresh', async ({ page, setScenario }) => {
    await setScenario({ market_delay_ms: 4_000 });
    await openStampDetail(page, item);
    await captureScreen(page, 'stamp-stale');
    await page.getByRole('button', { name: 'Refresh now' }).click();
    await captureScreen(page, 'stamp-refreshing');
    await expect(page.getByText('Value updated')).toBeVisible();
    await captureScreen(page, 'stamp-refreshed');
  });

  test('out of date, then unpriced', async ({ page, user, setScenario }) => {
    await setScenario({ market: 'two_listings' });
    await updateItem(user, item, { condition: 'mint' });
    await openStampDetail(page, item);
    await captureScreen(page, 'stamp-out-of-date');
    await page.getByRole('button', { name: 'Refresh now' }).click();
    await expect(page.getByTestId('item-value')).toHaveText('No price');
    await captureScreen(page, 'stamp-unpriced');
  });

  test('long title and large amounts', async ({ page, user }) => {
    const title = `${item.title}, ${'well centred, light cancel, '.repeat(4)}`.slice(0, 120);
    await updateItem(user, item, {
      title,
      quantity: 999,
      notes: 'Green album, page 7.\nThin spot at top left.',
    });
    await user.callApi('PATCH', '/account', { data: { currency: 'JPY' } });
    await openStampDetail(page, item);
    await captureScreen(page, 'stamp-limits', { isMainScreen: true });
  });

  test('history loading', async ({ page }) => {
    await stallRequests(page, '/items/*/history');
    await openStampDetail(page, item);
    await captureScreen(page, 'stamp-history-loading');
  });

  test('history error, then offline', async ({ page, device }) => {
    await failRequests(page, '/items/*/history');
    await openStampDetail(page, item);
    await captureScreen(page, 'stamp-history-error');
    await device.goOffline();
    await captureScreen(page, 'stamp-offline');
  });

  test('deleted on another device', async ({ page, user }) => {
    await openStampDetail(page, item);
    await page.getByRole('button', { name: 'Edit' }).click();
    await updateItem(user, item, { deleted: true });
    await expect(page.getByRole('button', { name: 'Restore and save' })).toBeVisible();
    await captureScreen(page, 'stamp-edit-deleted');
    await page.getByRole('button', { name: 'Back to Stamp' }).click();
    await captureScreen(page, 'stamp-deleted');
  });

  test('loading', async ({ page }) => {
    await stallRequests(page, '/items*');
    await page.goto(`/stamps/${item.id}`);
    await expect(page.getByLabel('Loading this stamp')).toBeVisible();
    await captureScreen(page, 'stamp-loading');
  });

  test('error', async ({ page }) => {
    await failRequests(page, '/items*');
    await page.goto(`/stamps/${item.id}`);
    await expect(page.getByText('Couldn’t load this stamp')).toBeVisible();
    await captureScreen(page, 'stamp-error');
  });
});
