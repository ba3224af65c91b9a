import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { listItems, updateItem } from './support/collection';
import { expect, test } from './support/fixtures';

const DARK_BACKGROUND = 'rgb(8, 14, 20)';
const DARK_TEXT = 'rgb(242, 233, 218)';
/** The light theme's background, surface, text and accent. */
const LIGHT_COLORS = [
  'rgb(246, 240, 228)',
  'rgb(255, 252, 246)',
  'rgb(20, 26, 34)',
  'rgb(122, 90, 30)',
];

function listRenderedColors(page: Page) {
  return page.locator('#root *').evaluateAll((elements) => {
    const styles = elements
      .filter((element) => !element.closest('[data-testid="dev-control"]'))
      .map((element) => getComputedStyle(element));
    return [...new Set(styles.flatMap((style) => [style.color, style.backgroundColor]))];
  });
}

async function expectDarkPalette(page: Page) {
  await expect
    .poll(() => listRenderedColors(page))
    .toEqual(expect.arrayContaining([DARK_BACKGROUND, DARK_TEXT]));
  const colors = await listRenderedColors(page);
  expect(
    colors.filter((color) => LIGHT_COLORS.includes(color)),
    page.url(),
  ).toEqual([]);
}

test('acceptance 11: dark mode', async ({ page, user }) => {
  test.slow();
  await user.addItems({ count: 1 });
  const [item] = await listItems(user);
  const scan = await user.uploadSample();
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/settings');
  await expect.poll(() => listRenderedColors(page)).toEqual(expect.arrayContaining(LIGHT_COLORS));

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expectDarkPalette(page);
  for (const url of [
    '/scan',
    '/recent',
    `/result/${scan.id}`,
    `/listings/${item.scan_id}`,
    '/collection',
    `/stamps/${item.id}`,
    '/history',
    '/chat',
    '/threads/new',
    '/currency',
    '/privacy',
    '/delete-account',
  ]) {
    await page.goto(url);
    await expectDarkPalette(page);
  }

  // The Paywall closes at once for a subscriber.
  await user.setSubscription('expired');
  await page.goto('/settings');
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  await expectDarkPalette(page);
});

test('an offline export reads back as the same text', async ({ page, user, device }) => {
  const notes = '=1+1, "2½d"\n日本郵便';
  await user.addItems({ count: 2 });
  const [item] = await listItems(user);
  await updateItem(user, item, { notes });
  await page.goto('/settings');
  const exportButton = page.getByRole('button', { name: 'Export as CSV' });
  await expect(exportButton).toContainText('2 stamps');
  await device.goOffline();

  const download = page.waitForEvent('download');
  await exportButton.click();

  const csv = readFileSync(await (await download).path(), 'utf8');
  const { data: rows } = Papa.parse(csv, { header: true });
  expect(rows).toHaveLength(2);
  expect(rows).toContainEqual(
    expect.objectContaining({
      Title: item.title,
      'Total value': item.current_value,
      Notes: `'${notes}`,
    }),
  );
});

test('a currency change converts the collection total', async ({ page, user }) => {
  await user.addItems({ count: 1 });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Currency' }).click();

  await page.getByLabel('Search currencies').fill('yen');
  await page.getByRole('radio', { name: 'Japanese yen' }).click();
  await page.getByRole('tab', { name: 'Collection' }).click();

  // 4.00 USD is several hundred yen, which have no minor unit.
  await expect(page.getByTestId('collection-total')).toHaveText(/^¥\d{3}$/);
});

test('deleting the account signs out and clears the device', async ({ page, user }) => {
  await user.addItems({ count: 2 });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page).toHaveURL('/welcome');
  await expect(user.callApi('GET', '/account')).rejects.toThrow('401');
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.startsWith('users/'))).toEqual([]);
});
