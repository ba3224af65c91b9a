import { screen, waitFor } from '@testing-library/react-native';

import type { RefreshOutcome } from '@/services/api/generated';
import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl } from '@/test/render';
import { renderStampDetail } from '@/test/render-stamp-detail';

const item = buildItem();
const REFRESH_URL = `/items/${item.id}/refresh`;

function mockOutcome(outcome: RefreshOutcome) {
  apiMock.onPost(REFRESH_URL).reply(200, { outcome, item });
}

it('shows the new value', async () => {
  const { server } = await renderStampDetail(item);
  apiMock.onPost(REFRESH_URL).reply(() => {
    server.repriceItem(item.id, '5.50');
    return [200, { outcome: 'updated', item: server.getItem(item.id) }];
  });

  await pressButton('Refresh value');

  await waitFor(() => expect(screen.getByTestId('item-value')).toHaveTextContent('$5.50'));
});

it.each([
  ['updated', 'Value updated'],
  ['too_few_listings', 'Too few comparable listings on eBay. The previous value stays.'],
  ['market_unavailable', 'Couldn’t get prices from eBay. The previous value stays.'],
  ['skipped', 'This value is already being refreshed.'],
] as const)('reports the outcome %s', async (outcome, expectedMessage) => {
  mockOutcome(outcome);
  await renderStampDetail(item);

  await pressButton('Refresh value');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('offers "Try again" on the card of an unpriced item when eBay is unavailable', async () => {
  mockOutcome('market_unavailable');
  await renderStampDetail(buildItem({ id: item.id, median: null }));

  await pressButton('Refresh value');

  await waitFor(() => expect(screen.getByTestId('value-card')).toHaveTextContent(/Try again/));
});

it('reports a server error', async () => {
  apiMock.onPost(REFRESH_URL).reply(500, buildErrorBody('internal_error'));
  await renderStampDetail(item);

  await pressButton('Refresh value');

  expect(await screen.findByText(/^Perfora is having trouble/)).toBeOnTheScreen();
});

it('opens the Paywall without a subscription', async () => {
  await renderStampDetail(item, { subscription: null });

  await pressButton('Refresh value');

  expect(getCurrentUrl()).toBe('/paywall');
});

it('is disabled while offline', async () => {
  await renderStampDetail(item, { isOnline: false });

  expect(await screen.findByRole('button', { name: /^Refresh value/ })).toBeDisabled();
});
