import {
  editNotes,
  getItemRow,
  listItems,
  openCollection,
  updateItem,
  waitForPhotos,
} from './support/collection';
import { expect, test } from './support/fixtures';
import { getIdentifyButton, importPhotos } from './support/scanning';

const NOTES = 'From Grandpa’s green album';

test('acceptance 1: first scan is empty-state friendly', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveURL('/scan');

  await page.getByRole('tab', { name: 'Collection' }).click();

  await expect(page.getByText('No stamps yet')).toBeVisible();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page).toHaveURL('/scan');
});

test('acceptance 7: offline viewing', async ({ page, user, device }) => {
  await user.addItems({ count: 5 });
  const summary = await user.callApi('GET', '/collection');
  await openCollection(page);
  await waitForPhotos(page, 5);

  await device.goOffline();
  await page.goto('/');

  await expect(page.getByText(/^Offline – values as of \w+ \d+, \d{4}$/)).toBeVisible();
  await expect(page.getByTestId('collection-total')).toHaveText(
    Number(summary.total_value).toLocaleString('en-US', { style: 'currency', currency: 'USD' }),
  );
  for (const item of await listItems(user)) {
    await expect(getItemRow(page, item)).toBeVisible();
  }
  await waitForPhotos(page, 5);

  await page.getByRole('tab', { name: 'Scan' }).click();
  await importPhotos(page);
  await expect(getIdentifyButton(page)).toBeDisabled();
});

test('the list keeps its scroll position while a stamp is open', async ({ page, user }) => {
  await user.addItems({ count: 30 });
  await openCollection(page);
  await page.getByTestId('collection-total').hover();
  await page.mouse.wheel(0, 1500);
  const getTotalY = async () => (await page.getByTestId('collection-total').boundingBox()).y;
  await expect.poll(getTotalY).toBeLessThan(-1000);
  await waitForPhotos(page, 5);
  const expectedY = await getTotalY();

  await page.getByTestId('collection-list').click();
  await page.getByRole('button', { name: 'Back to Collection' }).click();

  await expect(page.getByTestId('collection-list')).toBeVisible();
  await expect.poll(getTotalY).toBe(expectedY);
});

test.describe('with one item', () => {
  let item;

  test.beforeEach(async ({ page, user }) => {
    await user.addItems({ count: 1 });
    [item] = await listItems(user);
    await openCollection(page);
  });

  test('acceptance 8: offline edit syncs later', async ({ page, user, device, secondDevice }) => {
    await openCollection(secondDevice.page);
    await getItemRow(secondDevice.page, item).click();
    await device.goOffline();
    await editNotes(page, item, NOTES);
    await page.goto('/');
    await expect(page.getByText('1 change will sync when you’re back online.')).toBeVisible();
    expect((await listItems(user))[0].notes).toBe(item.notes);

    await device.goOnline();

    await expect(secondDevice.page.getByText(NOTES)).toBeVisible();
    expect((await listItems(user))[0].notes).toBe(NOTES);
  });

  test('a superseded offline edit can be applied again', async ({ page, user, device }) => {
    await device.goOffline();
    await editNotes(page, item, NOTES);
    await updateItem(user, item, { quantity: 7 });
    await device.goOnline();

    await page.getByRole('button', { name: 'Apply it again' }).click();

    await expect.poll(() => listItems(user)).toMatchObject([{ notes: NOTES, quantity: 7 }]);
  });

  test('an unreachable server counts as offline until it answers', async ({ page, device }) => {
    await device.blockServer();
    await page.reload();
    await expect(page.getByText('Offline – values as of')).toBeVisible();

    await device.goOnline();

    await expect(page.getByText('Offline – values as of')).toBeHidden();
  });

  test('changing the currency elsewhere and back restores the total', async ({ page, user }) => {
    const total = page.getByTestId('collection-total');
    const expectedTotal = await total.textContent();

    await user.callApi('PATCH', '/account', { data: { currency: 'JPY' } });
    await expect(total).toHaveText(/^¥[\d,]+$/);
    await user.callApi('PATCH', '/account', { data: { currency: 'USD' } });

    await expect(total).toHaveText(expectedTotal);
  });
});
