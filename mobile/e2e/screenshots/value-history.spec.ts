import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { openValueHistory, scrubChart } from '../support/stamp-detail';

test.describe('demo account', () => {
  test.use({ isDemoAccount: true });

  test('ranges', async ({ page }) => {
    await openValueHistory(page);
    await captureScreen(page, 'history', { isMainScreen: true });
    await page.getByRole('radio', { name: '1 year' }).click();
    await scrubChart(page, 0.7);
    await captureScreen(page, 'history-scrubbing');
  });

  test('offline', async ({ page, device }) => {
    await openValueHistory(page);
    await page.waitForLoadState('networkidle');
    await device.goOffline();
    await page.getByRole('radio', { name: '1 year' }).click();
    await captureScreen(page, 'history-offline');
  });

  for (const [name, interceptRequests, pathPattern] of [
    ['loading', stallRequests, '/collection/history*'],
    ['error', failRequests, '/collection/history*'],
    ['largest-changes-loading', stallRequests, '/collection/largest-changes*'],
    ['largest-changes-error', failRequests, '/collection/largest-changes*'],
  ] as const) {
    test(name, async ({ page }) => {
      await interceptRequests(page, pathPattern);
      await openValueHistory(page);
      await captureScreen(page, `history-${name}`);
    });
  }
});

test('no point', async ({ page, user }) => {
  const scan = await user.uploadSample();
  await user.callApi('POST', '/items', {
    data: { scan_id: scan.id, title: 'Numeral', condition: 'used', quantity: 1 },
  });
  await openValueHistory(page);
  await captureScreen(page, 'history-no-point');
});

test('one point, then a flat line', async ({ page, user }) => {
  await user.addItems({ count: 3 });
  await openValueHistory(page);
  await captureScreen(page, 'history-one-point');
  await user.callApi('POST', '/collection/refresh');
  await openValueHistory(page);
  await captureScreen(page, 'history-flat');
});

test('five years of nine-digit yen amounts', async ({ page, user }) => {
  await user.addItems({ count: 3, history_days: 5 * 365 });
  await user.callApi('PATCH', '/account', { data: { currency: 'JPY' } });
  // Multiplies every amount by 10,000.
  await page.route(`${API_URL}/{items,collection}{*,/**}`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /("(?:\w+_value|low|median|high|average|amount|price_changes|added_or_edited)":"-?\d+)"/g,
      (_, prefix) => `${prefix}0000"`,
    );
    await route.fulfill({ response, body });
  });
  await openValueHistory(page);
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByTestId('live-total')).toHaveText(/^¥\d{3},\d{3},\d{3}$/);
  await captureScreen(page, 'history-limits', { isMainScreen: true });

  await page.getByRole('button', { name: 'Bull’s Eye' }).click();
  await captureScreen(page, 'stamp-large-amounts', { isMainScreen: true });
});
