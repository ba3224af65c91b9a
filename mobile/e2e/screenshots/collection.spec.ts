import {
  editNotes,
  listItems,
  openCollection,
  updateItem,
  waitForPhotos,
} from '../support/collection';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';

const LONG_TITLE =
  '24¢ Curtiss Jenny airmail, carmine rose and blue, top margin copy with plate number, from Grandpa’s second green album';

test.describe('demo account', () => {
  test.use({ isDemoAccount: true });
  test.beforeEach(async ({ page }) => {
    await openCollection(page);
    await waitForPhotos(page, 6);
  });

  test('list and sort sheet', async ({ page }) => {
    await expect(page.getByText('since last refresh')).toBeVisible();
    await captureScreen(page, 'collection', { isMainScreen: true });
    await page.getByRole('button', { name: 'Sort by' }).click();
    await captureScreen(page, 'collection-sort');
  });

  test('country filter', async ({ page }) => {
    await page.getByRole('button', { name: 'United States', exact: true }).click();
    await captureScreen(page, 'collection-country');
  });

  test('search', async ({ page }) => {
    await page.getByLabel('Search your stamps').fill('ore');
    await captureScreen(page, 'collection-search');
    await page.getByLabel('Search your stamps').fill('penny black');
    await captureScreen(page, 'collection-no-match');
  });

  test('offline', async ({ page, device }) => {
    await device.goOffline();
    await captureScreen(page, 'collection-offline');
  });

  test('sync error', async ({ page }) => {
    await failRequests(page, '/items*');
    await page.reload();
    await expect(page.getByText('Your collection couldn’t sync')).toBeVisible();
    await captureScreen(page, 'collection-sync-error');
  });
});

test('empty', async ({ page }) => {
  await page.goto('/collection');
  await expect(page.getByText('No stamps yet')).toBeVisible();
  await captureScreen(page, 'collection-empty', { isMainScreen: true });
});

test('loading', async ({ page }) => {
  await stallRequests(page, '/items*');
  await page.goto('/collection');
  await expect(page.getByLabel('Loading your stamps')).toBeVisible();
  await captureScreen(page, 'collection-loading');
});

test('error', async ({ page }) => {
  await failRequests(page, '/items*');
  await page.goto('/collection');
  await expect(page.getByText('Couldn’t load your stamps')).toBeVisible();
  await captureScreen(page, 'collection-error');
});

test('refresh', async ({ page, user, setScenario }) => {
  await user.addItems({ count: 24, priced_days_ago: 8 });
  await setScenario({ market_delay_ms: 4_000 });
  await openCollection(page);
  await waitForPhotos(page, 6);
  await captureScreen(page, 'collection-stale');

  await page.getByRole('button', { name: 'Refresh values' }).click();
  await captureScreen(page, 'collection-refreshing');

  await expect(page.getByText('20 updated, 4 to go')).toBeVisible();
  await captureScreen(page, 'collection-refreshed');
});

test('long title, large amounts, and outdated and unpriced items', async ({ page, user }) => {
  await user.addItems({ count: 2 });
  const [firstItem, secondItem] = await listItems(user);
  await updateItem(user, firstItem, { title: LONG_TITLE, quantity: 999 });
  await updateItem(user, secondItem, { condition: 'damaged', quantity: 999 });
  const scan = await user.uploadSample();
  await user.callApi('POST', '/items', {
    data: { scan_id: scan.id, title: '2½c Numeral', condition: 'used', quantity: 1 },
  });
  await user.callApi('PATCH', '/account', { data: { currency: 'JPY' } });
  await openCollection(page);
  await waitForPhotos(page, 3);
  await captureScreen(page, 'collection-limits', { isMainScreen: true });
});

test('superseded edit', async ({ page, user, device }) => {
  await user.addItems({ count: 3 });
  const [item] = await listItems(user);
  await openCollection(page);
  await device.goOffline();
  await editNotes(page, item, 'Light hinge mark on the back.');
  await updateItem(user, item, { quantity: 2 });
  await openCollection(page);
  await device.goOnline();
  await expect(page.getByRole('button', { name: 'Apply it again' })).toBeVisible();
  await captureScreen(page, 'collection-superseded-edit');
});

test('storage error', async ({ page, user }) => {
  await user.addItems({ count: 2 });
  await openCollection(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('simulated quota error');
    };
  });
  await updateItem(user, (await listItems(user))[0], { quantity: 4 });
  await expect(page.getByText('Couldn’t save to this phone')).toBeVisible();
  await captureScreen(page, 'collection-storage-error');
});
