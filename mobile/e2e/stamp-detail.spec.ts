import { getItemRow, listItems, updateItem } from './support/collection';
import { expect, test } from './support/fixtures';
import { getChart, openStampDetail } from './support/stamp-detail';

test('acceptance 12: delete with confirmation', async ({ page, user }) => {
  await user.addItems({ count: 2 });
  const item = (await listItems(user)).find(({ current_value }) => current_value === '96.00');
  await openStampDetail(page, item);
  await expect(page.getByTestId('collection-total')).toHaveText('$100.00');

  await page.getByRole('button', { name: 'Delete stamp' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page).toHaveURL('/collection');
  await expect(getItemRow(page, item)).toBeHidden();
  await expect(page.getByTestId('collection-total')).toHaveText('$4.00');
  await expect
    .poll(() => user.callApi('GET', '/collection'))
    .toMatchObject({ total_value: '4.00', item_count: 1 });
});

test.describe('with a used stamp worth $4.00', () => {
  test.beforeEach(async ({ page, user }) => {
    await user.addItems({ count: 1, priced_days_ago: 2 });
    await openStampDetail(page, (await listItems(user))[0]);
  });

  test('a quantity edit multiplies the value', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByRole('textbox', { name: 'Quantity' }).fill('12');
    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByTestId('item-value')).toHaveText('$48.00');
  });

  test('a condition edit re-prices the stamp without showing a gain', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByRole('radio', { name: 'Mint' }).click();
    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(getChart(page)).toHaveAttribute('aria-valuetext', /2 of 2$/);
    await expect(page.getByTestId('item-value')).not.toHaveText('$4.00');
    await expect(page.getByText(/^\+\$/)).toBeHidden();
  });

  test('a refresh keeps the value when eBay is unavailable', async ({ page, setScenario }) => {
    await setScenario({ market: 'unavailable' });

    await page.getByRole('button', { name: 'Refresh value' }).click();

    await expect(page.getByText('Couldn’t get prices from eBay.')).toBeVisible();
    await expect(page.getByTestId('item-value')).toHaveText('$4.00');
  });

  test('leaving the edit form asks before it discards text', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByLabel('Notes').fill('Album 2');

    await page.getByRole('button', { name: 'Back to Stamp' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByLabel('Notes')).toHaveValue('Album 2');
  });

  test('a deletion on another device replaces the open stamp', async ({ page, user }) => {
    await updateItem(user, (await listItems(user))[0], { deleted: true });

    await expect(page.getByText('No longer in your collection')).toBeVisible();
  });
});
