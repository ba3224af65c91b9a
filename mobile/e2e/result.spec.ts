import { listItems, openCollection } from './support/collection';
import { expect, test } from './support/fixtures';
import { emulatePhone, SMALL_PHONE } from './support/phones';
import { openPricedResult, openResult, openSaveForm, submitSaveForm } from './support/result';
import { getIdentifyButton, importPhotos } from './support/scanning';

async function identifySample(page) {
  await page.goto('/scan');
  await importPhotos(page);
  await getIdentifyButton(page).click();
}

test('acceptance 3: saving adds to the total', async ({ page, user }) => {
  await user.addItems({ count: 2 });
  await openCollection(page);
  await expect(page.getByTestId('collection-total')).toHaveText('$100.00');
  await identifySample(page);
  await expect(page.getByTestId('median-price')).toHaveText('$4.00');

  await openSaveForm(page);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('3');
  await submitSaveForm(page);

  await expect(page.getByTestId('item-value')).toContainText('$12.00');
  await page.getByRole('button', { name: /^Back/ }).click();
  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByTestId('collection-total')).toHaveText('$112.00');
});

test('acceptance 4: thin market data', async ({ page, user, setScenario }) => {
  await setScenario({ market: 'two_listings' });

  await identifySample(page);

  await expect(page.getByText('No current market data')).toBeVisible();
  await openSaveForm(page);
  await submitSaveForm(page);
  expect(await listItems(user)).toMatchObject([{ title: '2½c Numeral', current_value: null }]);
});

test('acceptance 5: low-confidence warning', async ({ page, setScenario }) => {
  await setScenario({ identifier: 'low_confidence' });

  await identifySample(page);

  await expect(page.getByText('30% confidence')).toBeVisible();
  await expect(page.getByText('Low confidence – check details')).toBeVisible();
  for (const label of [
    'Country',
    'Year',
    'Denomination',
    'Issue name',
    'Colour',
    'Catalogue hint',
  ]) {
    await expect(page.getByLabel(label)).toBeEditable();
  }
});

test('an alternative is saved with its own price', async ({ page, user }) => {
  await openPricedResult(page, user);

  await page.getByRole('button', { name: '1869 instead of 1876' }).click();
  await expect(page.getByTestId('median-price')).toHaveText('$18.00');
  await openSaveForm(page);
  await submitSaveForm(page);

  expect(await listItems(user)).toMatchObject([{ year: 1869, current_value: '18.00' }]);
});

test('the best match can be saved after an alternative was priced', async ({ page, user }) => {
  await openPricedResult(page, user);
  await page.getByRole('button', { name: '1869 instead of 1876' }).click();
  await expect(page.getByTestId('median-price')).toHaveText('$18.00');

  await page.getByRole('button', { name: 'Scott 37 instead of Scott 22' }).click();
  await openSaveForm(page);
  await submitSaveForm(page);

  expect(await listItems(user)).toMatchObject([{ year: 1876, current_value: '4.00' }]);
});

test('a correction is priced and saved', async ({ page, user }) => {
  await openPricedResult(page, user);

  await page.getByRole('button', { name: 'Correct details' }).click();
  await page.getByLabel('Denomination').fill('2c');
  await page.getByLabel('Catalogue hint').fill('Scott 36');
  await page.getByRole('button', { name: 'Apply corrections' }).click();
  await openSaveForm(page);
  await submitSaveForm(page);

  expect(await listItems(user)).toMatchObject([
    { title: '2c Numeral', catalogue_hint: 'Scott 36', current_value: '2.50' },
  ]);
});

test('the catalogue number that sellers use yields a price', async ({
  page,
  user,
  setScenario,
}) => {
  await setScenario({ market: 'other_catalogue_number' });
  await openResult(page, user);
  await expect(page.getByText('Sellers list this as Scott')).toBeVisible();

  await page.getByRole('button', { name: 'Use it' }).click();

  await expect(page.getByTestId('median-price')).toBeVisible();
});

test('"Try again" prices the stamp after an eBay outage', async ({ page, user, setScenario }) => {
  await setScenario({ market: 'unavailable' });
  await openResult(page, user);
  await expect(page.getByText('eBay isn’t responding')).toBeVisible();
  await setScenario({});

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('median-price')).toHaveText('$4.00');
});

test('a lapsed subscriber saves a scan with its stored estimate', async ({ page, user }) => {
  await openPricedResult(page, user);
  await user.setSubscription('expired');
  await page.reload();

  await openSaveForm(page);
  await submitSaveForm(page);

  expect(await listItems(user)).toMatchObject([{ current_value: '4.00' }]);
});

test('"Save and scan next" saves and returns to the camera', async ({ page, user }) => {
  await identifySample(page);
  await openSaveForm(page);
  await page.getByLabel('Notes').fill('Green album, page 4');

  await page.getByRole('button', { name: 'Save and scan next' }).click();

  await expect(page.getByRole('button', { name: 'Import photos' })).toBeVisible();
  await expect(page.getByLabel('Notes')).toBeHidden();
  expect(await listItems(user)).toMatchObject([{ notes: 'Green album, page 4' }]);
});

test('the save form can be submitted on a small screen', async ({ page, user }) => {
  await emulatePhone(page, SMALL_PHONE);
  await openPricedResult(page, user);

  await openSaveForm(page);
  await submitSaveForm(page);

  expect(await listItems(user)).toHaveLength(1);
});

test('Similar Listings counts the listings of the estimate', async ({ page, user }) => {
  await openPricedResult(page, user);
  const listingCount = parseInt(await page.getByText(/^\d+ eBay listings/).innerText());

  await page.getByRole('button', { name: 'See similar listings' }).click();

  await expect(page.getByRole('radio', { name: 'Counted' })).toHaveText(
    `Counted · ${listingCount}`,
  );
});

test('Similar Listings gives the reason for an excluded listing', async ({ page, user }) => {
  await openPricedResult(page, user);
  await page.getByRole('button', { name: 'See similar listings' }).click();

  await page.getByRole('radio', { name: 'Left out' }).click();

  await expect(page.getByRole('link', { name: 'More than one stamp' }).first()).toBeVisible();
});
