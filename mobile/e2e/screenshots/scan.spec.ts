import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import {
  BATCH_SAMPLES,
  FAKE_CAMERA_OPTIONS,
  getIdentifyButton,
  importPhotos,
  setCameraImage,
  takePhoto,
  waitForCamera,
} from '../support/scanning';
import { captureScreen } from '../support/screenshots';

test.use(FAKE_CAMERA_OPTIONS);

test.beforeEach(({ page }) => setCameraImage(page, 'sweden_1872_ring_type.jpg'));

test('camera, review and crop', async ({ page, device }) => {
  await page.goto('/scan');
  await waitForCamera(page);
  await captureScreen(page, 'scan-camera', { isMainScreen: true });

  await takePhoto(page);
  await expect(getIdentifyButton(page)).toBeEnabled();
  await captureScreen(page, 'scan-review', { isMainScreen: true });

  await device.goOffline();
  await captureScreen(page, 'scan-offline');

  await page.getByRole('button', { name: 'Crop' }).click();
  await captureScreen(page, 'crop', { isMainScreen: true });

  await page.getByRole('button', { name: 'Rotate' }).click();
  await captureScreen(page, 'crop-rotated');
});

for (const state of ['prompt', 'denied']) {
  test(`camera permission ${state}`, async ({ page }) => {
    await page.addInitScript((state) => {
      navigator.permissions.query = async () => ({ state }) as PermissionStatus;
    }, state);
    await page.goto('/scan');
    await expect(page.getByText(/Perfora (uses|needs) the camera/)).toBeVisible();
    await captureScreen(page, `scan-permission-${state}`, { isMainScreen: state === 'denied' });
  });
}

test('camera error', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('device in use'));
  });
  await page.goto('/scan');
  await expect(page.getByText('Camera unavailable')).toBeVisible();
  await captureScreen(page, 'scan-camera-error');
});

test('uploading and identifying', async ({ page, setScenario }) => {
  await setScenario({ identifier_delay_ms: 14_000 });
  await page.goto('/scan');
  await takePhoto(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 10_000,
  });

  await getIdentifyButton(page).click();
  await captureScreen(page, 'scan-uploading');

  await expect(page.getByTestId('scan-line')).toBeVisible();
  await captureScreen(page, 'scan-identifying');
});

test('failures', async ({ page, setScenario }) => {
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await setScenario({ identifier: 'timeout' });
  await page.goto('/scan');
  await takePhoto(page);
  await getIdentifyButton(page).click();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'scan-timeout');

  await setScenario({ identifier: 'error' });
  await retryButton.click();
  await expect(page.getByText('isn’t available right now')).toBeVisible();
  await captureScreen(page, 'scan-provider-error');

  await setScenario({});
  await setCameraImage(page, null);
  await page.getByRole('button', { name: 'Retake' }).click();
  await takePhoto(page);
  await getIdentifyButton(page).click();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'scan-not-a-stamp', { isMainScreen: true });
});

test('recent scans', async ({ page, user, device, setScenario }) => {
  await user.uploadSample('bavaria_1849_numeral.jpg');
  await setScenario({ identifier: 'timeout' });
  await user.uploadSample('denmark_1905_wavy_lines.jpg');
  await setScenario({ identifier_delay_ms: 14_000 });
  await page.goto('/scan');
  await importPhotos(page, BATCH_SAMPLES.slice(1));
  await expect(page).toHaveURL('/recent');
  await captureScreen(page, 'recent-batch');

  await page.getByRole('button', { name: 'Stop' }).click();
  await captureScreen(page, 'recent', { isMainScreen: true });

  await device.goOffline();
  await captureScreen(page, 'recent-offline');

  await page.getByRole('button', { name: 'Discard' }).first().click();
  await captureScreen(page, 'recent-discard');
});

test('recent scans without a list', async ({ page }) => {
  await page.goto('/recent');
  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await captureScreen(page, 'recent-empty');

  await failRequests(page, '/scans');
  await page.reload();
  await expect(page.getByText('Couldn’t load your scans')).toBeVisible();
  await captureScreen(page, 'recent-error');

  await stallRequests(page, '/scans');
  await page.reload();
  await expect(page.getByLabel('Loading your scans')).toBeVisible();
  await captureScreen(page, 'recent-loading');
});
