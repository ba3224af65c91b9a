import { expect, test } from './support/fixtures';
import { getIdentifyButton, importPhotos } from './support/scanning';

test.use({ subscriptionStatus: 'expired' });

test.beforeEach(async ({ page, user }) => {
  await user.addItems({ count: 1 });
  await page.goto('/scan');
  await importPhotos(page);
});

test('acceptance 9: lapsed subscription', async ({ page }) => {
  await getIdentifyButton(page).click();

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByRole('button', { name: '2½c Numeral' })).toBeVisible();
  await expect(page.getByTestId('collection-total')).toHaveText('$4.00');
});

test('a purchase resumes Identify', async ({ page }) => {
  await getIdentifyButton(page).click();

  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByText('92% confidence')).toBeVisible();
});

test('a failed purchase leaves the subscription unchanged', async ({ page, user, device }) => {
  await device.setBillingScenario('failed');
  await getIdentifyButton(page).click();

  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  expect(await user.callApi('GET', '/subscription')).toMatchObject({
    subscription: { status: 'expired' },
  });
});

test('a purchase whose receipt was not delivered resumes Identify after reconnecting', async ({
  page,
}) => {
  let isReceiptBlocked = true;
  await page.route('**/subscription', (route, request) =>
    isReceiptBlocked && request.method() === 'PUT' ? route.abort() : route.continue(),
  );
  await getIdentifyButton(page).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('We couldn’t confirm your purchase yet')).toBeVisible();

  isReceiptBlocked = false;

  await expect(page.getByText('92% confidence')).toBeVisible();
});
