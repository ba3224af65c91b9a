import { getItemRow, listItems, updateItem } from './support/collection';
import { expect, test } from './support/fixtures';
import { getChart, openStampDetail, openValueHistory, scrubChart } from './support/stamp-detail';

test('acceptance 10: refresh builds history', async ({ page, user }) => {
  const listSnapshots = async () => (await user.callApi('GET', '/collection/history')).snapshots;
  await user.addItems({ count: 1, priced_days_ago: 8 });
  const [item] = await listItems(user);
  await openStampDetail(page, item);
  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /1 of 1$/);
  const previousSnapshots = await listSnapshots();

  await page.getByRole('button', { name: 'Back to Collection' }).click();
  await page.getByRole('button', { name: 'Refresh values' }).click();
  await expect(page.getByText('1 updated')).toBeVisible();

  await getItemRow(page, item).click();
  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /2 of 2$/);
  const snapshots = await listSnapshots();
  expect(snapshots).toHaveLength(previousSnapshots.length + 1);
  expect(snapshots.at(-1).date).toBe(snapshots.at(-1).created_at.slice(0, 10));
});

test('added copies are not a price change', async ({ page, user }) => {
  await user.addItems({ count: 1 });
  await user.callApi('POST', '/collection/refresh');
  await updateItem(user, (await listItems(user))[0], { quantity: 3 });

  await openValueHistory(page);

  await expect(page.getByText('Price changes$0.00')).toBeVisible();
  await expect(page.getByText('Added or edited+$8.00')).toBeVisible();
});

test.describe('with a year of history', () => {
  test.use({ isDemoAccount: true });
  test.beforeEach(({ page }) => openValueHistory(page));

  test('scrubbing shows the total of a snapshot', async ({ page, user }) => {
    const { snapshots } = await user.callApi('GET', '/collection/history?range=30d');
    const expectedTotal = Number(snapshots[0].total_value).toLocaleString('en-US', {
      style: 'currency',
      currency: 'USD',
    });

    await scrubChart(page, 0);

    await expect(getChart(page)).toContainText(expectedTotal);
  });

  test('a range that was never opened is available after an offline restart', async ({
    page,
    device,
  }) => {
    await page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.endsWith('/collection-history/1y')),
    );
    await device.goOffline();
    await openValueHistory(page);

    await page.getByRole('radio', { name: '1 year' }).click();

    await expect(getChart(page)).toHaveAccessibleName(/^Total value\. From /);
  });
});
