import { expect, test } from './support/fixtures';
import { getIdentifyButton } from './support/scanning';

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('the demo account opens its collection', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Demo account' }).click();

    await expect(page.getByTestId('collection-total')).toBeVisible();
  });
});

test('the dev menu scans a sample photo', async ({ page }) => {
  await page.goto('/collection');
  await page.getByRole('button', { name: 'Dev menu' }).click();

  await page.getByRole('button', { name: /2½c Numeral/ }).click();
  await getIdentifyButton(page).click();

  await expect(page.getByText('92% confidence')).toBeVisible();
});
