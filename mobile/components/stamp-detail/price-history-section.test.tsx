import { fireEvent, screen } from '@testing-library/react-native';

import type { PricePoint } from '@/services/api/generated';
import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildItemHistory, buildPricePoint } from '@/test/builders/history';
import { renderWithCollection } from '@/test/render-collection';
import { selectOption } from '@/test/select-option';

import { PriceHistorySection } from './price-history-section';

const HISTORY_URL = '/items/item-1/history';
const pricePoints = [
  buildPricePoint(500, '2.00'),
  buildPricePoint(100, '4.00'),
  buildPricePoint(1, '5.00'),
];

function renderSection(options = {}) {
  return renderWithCollection(<PriceHistorySection itemId="item-1" />, options);
}

function mockHistory(points: PricePoint[]) {
  apiMock.onGet(HISTORY_URL).reply(200, buildItemHistory(points));
}

it.each([
  { range: '30 days', expectedSummary: /^Price history\. \$5\.00 on/ },
  { range: '1 year', expectedSummary: /^Price history\. From \$4\.00 on/ },
  { range: 'All time', expectedSummary: /^Price history\. From \$2\.00 on/ },
])('plots $range', async ({ range, expectedSummary }) => {
  mockHistory(pricePoints);
  await renderSection();

  await selectOption(range);

  expect(await screen.findByRole('adjustable')).toHaveAccessibleName(expectedSummary);
});

it('shows the change over the range with its sign', async () => {
  mockHistory(pricePoints);
  await renderSection();

  await selectOption('30 days');

  expect(await screen.findByText('+$1.00 (25.0%)')).toBeOnTheScreen();
});

it('explains a range without prices', async () => {
  mockHistory([buildPricePoint(100, '4.00')]);
  await renderSection();

  await selectOption('30 days');

  expect(await screen.findByText(/^No prices in the last 30 days/)).toBeOnTheScreen();
});

it('loads the history on "Try again"', async () => {
  apiMock.onGet(HISTORY_URL).reply(500, buildErrorBody('internal_error'));
  await renderSection();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockHistory(pricePoints);

  await fireEvent.press(retryButton);

  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
});

it('explains a history that is not cached while offline', async () => {
  apiMock.onGet(HISTORY_URL).networkError();

  await renderSection({ isOnline: false });

  expect(
    await screen.findByText('This history will load when you’re back online.'),
  ).toBeOnTheScreen();
});
