import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  BATCH_SAMPLES,
  FAKE_CAMERA_OPTIONS,
  getIdentifyButton,
  importPhotos,
  setCameraImage,
  takePhoto,
} from './support/scanning';

test.use(FAKE_CAMERA_OPTIONS);

test.beforeEach(({ page }) => setCameraImage(page));

test('acceptance 2: successful identification', async ({ page }) => {
  await page.goto('/scan');
  await takePhoto(page);

  await getIdentifyButton(page).click();

  await expect(page.getByText('Netherlands · 1876 · 2½')).toBeVisible({ timeout: 15_000 });
  await expect(page.getByText('92% confidence')).toBeVisible();
});

test('acceptance 6: not a stamp', async ({ page }) => {
  await setCameraImage(page, null);
  await page.goto('/scan');
  await takePhoto(page);

  await getIdentifyButton(page).click();

  await expect(page.getByText('No stamp found – try closer and flatter')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('Retry after a timeout identifies the same scan', async ({ page, user, setScenario }) => {
  await setScenario({ identifier: 'timeout' });
  await page.goto('/scan');
  await importPhotos(page);
  await getIdentifyButton(page).click();
  await expect(page.getByText('Identification took too long')).toBeVisible();
  await setScenario({});

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('92% confidence')).toBeVisible();
  expect(await user.callApi('GET', '/scans')).toHaveLength(1);
});

test('a lost response leads to Result without a second scan', async ({ page, user }) => {
  await page.goto('/scan');
  await importPhotos(page);
  await page.route(`${API_URL}/scans`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort('connectionreset');
  });

  await getIdentifyButton(page).click();

  await expect(page.getByText('92% confidence')).toBeVisible();
  expect(await user.callApi('GET', '/scans')).toHaveLength(1);
});

test('the crop editor extends a camera crop beyond the guide', async ({ page }) => {
  await page.goto('/scan');
  await takePhoto(page);
  await page.getByRole('button', { name: 'Crop' }).click();

  await page.getByLabel('Top left corner').hover();
  await page.mouse.down();
  await page.mouse.move(0, 0, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Done' }).click();

  const photo = page.getByRole('img', { name: 'Your stamp photo' });
  await expect
    .poll(() =>
      photo.evaluate((image: HTMLImageElement) => image.naturalHeight / image.naturalWidth),
    )
    .toBeGreaterThan(1.1);
});

test('a batch is identified into Recent', async ({ page }) => {
  await page.goto('/scan');

  await importPhotos(page, BATCH_SAMPLES);

  await expect(page.getByTestId('recent-scan').filter({ hasText: /· 1\d{3} ·/ })).toHaveCount(5);
});

test('a photo taken offline survives a restart and is identified later', async ({
  page,
  device,
}) => {
  await page.goto('/scan');
  await device.goOffline();
  await takePhoto(page);
  await expect(getIdentifyButton(page)).toBeDisabled();

  await page.reload();
  await page.getByRole('button', { name: 'Recent · 1' }).click();
  await device.goOnline();
  await page.getByRole('button', { name: 'Not identified yet' }).click();
  await getIdentifyButton(page).click();

  await expect(page.getByText('92% confidence')).toBeVisible();
});

test('a restart during identification keeps one scan', async ({ page, user, setScenario }) => {
  await setScenario({ identifier_delay_ms: 6000 });
  await page.goto('/scan');
  await importPhotos(page);
  await getIdentifyButton(page).click();
  await expect.poll(() => user.callApi('GET', '/scans')).toHaveLength(1);

  await page.goto('/recent');

  await expect(page.getByTestId('recent-scan')).toHaveText([/2½c Numeral/]);
});
