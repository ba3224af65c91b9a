import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/dates';
import { CollectionScreen } from '@/screens/collection-screen';
import { ApiError } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildSubscription } from '@/test/builders/account';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl } from '@/test/render';
import { renderWithCollection } from '@/test/render-collection';

const staleItem = buildItem({
  median: '4.00',
  last_priced_at: new Date(Date.now() - 8 * DAY_MS).toISOString(),
});

const REFRESH_RESULT = {
  updated_count: 20,
  too_few_listings_count: 0,
  market_unavailable_count: 0,
  remaining_count: 35,
};

async function renderCollection(options = {}) {
  const { server } = await renderWithCollection(<CollectionScreen />, {
    items: [staleItem],
    ...options,
  });
  apiMock.onPost('/collection/refresh').reply(() => {
    server.repriceItem(staleItem.id, '5.00');
    return [200, REFRESH_RESULT];
  });
}

function getRefreshControl() {
  return screen.getByTestId('collection-list').props.refreshControl;
}

function pullToRefresh() {
  return act(() => void getRefreshControl().props.onRefresh());
}

it('shows the new total and the outcome after a pull', async () => {
  await renderCollection();

  await pullToRefresh();

  expect(await screen.findByText('20 updated, 35 to go')).toBeOnTheScreen();
  expect(screen.getByTestId('collection-total')).toHaveTextContent('$5.00');
});

it('keeps the previous total under the pull indicator while refreshing', async () => {
  await renderCollection();
  apiMock.onPost('/collection/refresh').reply(() => new Promise(() => {}));

  await pullToRefresh();
  await screen.findByText('Checking what sellers ask…');

  expect(getRefreshControl().props.refreshing).toBe(true);
  expect(screen.getByTestId('collection-total')).toHaveTextContent('$4.00');
});

it('removes the Refresh row once pressing it has re-priced the stale values', async () => {
  await renderCollection();

  await pressButton(/Refresh values/);
  await screen.findByText('20 updated, 35 to go');

  expect(screen.queryByText('Refresh values')).not.toBeOnTheScreen();
});

it('reports a failed refresh and ends the pull', async () => {
  await renderCollection();
  apiMock.onPost('/collection/refresh').timeout();

  await pullToRefresh();

  expect(await screen.findByText(getErrorMessage(new ApiError('timeout')))).toBeOnTheScreen();
  expect(getRefreshControl().props.refreshing).toBe(false);
});

it('opens the Paywall for a lapsed user and resumes after a purchase', async () => {
  await renderCollection({ subscription: { status: 'expired' } });
  apiMock.onPut('/subscription').reply(200, { subscription: buildSubscription() });

  await pullToRefresh();
  await fireEvent.press(await screen.findByRole('button', { name: 'Subscribe' }));

  await waitFor(() => expect(screen.getByTestId('collection-total')).toHaveTextContent('$5.00'));
});

it('opens the Paywall when the server answers 402', async () => {
  await renderCollection();
  apiMock.onPost('/collection/refresh').reply(402, buildErrorBody('subscription_required'));

  await pullToRefresh();

  await waitFor(() => expect(getCurrentUrl()).toBe('/paywall'));
});

it('asks for a connection instead of opening the Paywall when offline', async () => {
  await renderCollection({ isOnline: false, subscription: null });

  await pullToRefresh();

  expect(screen.getByText('Refreshing values needs a connection')).toBeOnTheScreen();
  expect(getCurrentUrl()).toBe('/');
});
