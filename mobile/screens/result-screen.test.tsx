import { screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildCandidate, buildScan } from '@/test/builders/scan';
import { pressButton } from '@/test/press-button';
import { setIsOnline } from '@/test/render';
import { renderResult, SCAN_URL } from '@/test/render-result';

const LOW_CONFIDENCE_MESSAGE = 'Low confidence – check details';

it.each([
  '2½c Numeral',
  'Netherlands · 1876 · 2½ cents · Violet',
  'Catalogue hint: Scott 37',
  '92% confidence',
])('shows "%s" for the best match', async (text) => {
  await renderResult();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('shows the variety note under its heading', async () => {
  await renderResult({ candidates: [buildCandidate({ variety_note: 'Check the watermark.' })] });

  expect(await screen.findByText('What a photo can’t show')).toBeOnTheScreen();
  expect(screen.getByText('Check the watermark.')).toBeOnTheScreen();
});

it('preselects the suggested condition', async () => {
  await renderResult();

  expect(await screen.findByRole('radio', { name: 'Used' })).toBeChecked();
});

it('shows the banner and editable fields at confidence 39', async () => {
  await renderResult({ candidates: [buildCandidate({ confidence: 39 })] });

  expect(await screen.findByText(LOW_CONFIDENCE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Country')).toHaveDisplayValue('Netherlands');
});

it('shows neither the banner nor the fields at confidence 40', async () => {
  await renderResult({ candidates: [buildCandidate({ confidence: 40 })] });
  await screen.findByText('40% confidence');

  expect(screen.queryByText(LOW_CONFIDENCE_MESSAGE)).toBeNull();
  expect(screen.queryByLabelText('Country')).toBeNull();
});

it('shows the banner for a selected alternative with low confidence', async () => {
  const alternative = buildCandidate({ year: 1894, confidence: 12 });
  await renderResult({ candidates: [buildCandidate(), alternative] });

  await pressButton(/1894 instead of 1876/);

  expect(await screen.findByText(LOW_CONFIDENCE_MESSAGE)).toBeOnTheScreen();
});

it('opens the photo full screen', async () => {
  await renderResult();
  await screen.findByText('$4.00');

  await pressButton('Enlarge photo');

  expect(screen.getByLabelText('Enlarged photo of the stamp')).toBeOnTheScreen();
});

it('disables saving offline', async () => {
  await renderResult();
  await screen.findByText('$4.00');

  await setIsOnline(false);

  expect(screen.getByText('Saving needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to collection' })).toBeDisabled();
});

it('loads the scan again after a failed request', async () => {
  apiMock.onGet(SCAN_URL).replyOnce(500, buildErrorBody('internal_error'));
  await renderResult();

  await pressButton('Try again');

  expect(await screen.findByText('2½c Numeral')).toBeOnTheScreen();
});

it.each([
  ['saved', 'This stamp is in your collection.'],
  ['failed', 'Not identified yet'],
])('offers no save button for a %s scan', async (status, expectedText) => {
  apiMock.onGet(SCAN_URL).reply(200, buildScan({ status }));
  await renderResult();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Save to collection')).toBeNull();
});
