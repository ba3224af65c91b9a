import { fireEvent, screen } from '@testing-library/react-native';

import { themes } from '@/constants/theme';
import type { CollectionHistory, ItemChange } from '@/services/api/generated';
import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildCollectionHistory, buildRangeChange, buildSnapshot } from '@/test/builders/history';
import { buildItem } from '@/test/builders/item';
import { renderWithCollection } from '@/test/render-collection';
import { selectOption } from '@/test/select-option';

import { ValueHistoryScreen } from './value-history-screen';

const HISTORY_URL = '/collection/history';
const LARGEST_CHANGES_URL = '/collection/largest-changes';
const item = buildItem({ median: '40.00' });

function renderHistoryScreen(options = {}) {
  return renderWithCollection(<ValueHistoryScreen />, { items: [item], ...options });
}

function mockHistory(overrides: Partial<CollectionHistory> = {}) {
  apiMock.onGet(HISTORY_URL).reply(200, buildCollectionHistory(overrides));
}

function mockLargestChanges(changes: ItemChange[]) {
  apiMock.onGet(LARGEST_CHANGES_URL).reply(200, { currency: 'USD', changes });
}

beforeEach(() => {
  mockHistory();
  mockLargestChanges([]);
});

it('plots the snapshots up to the live total', async () => {
  await renderHistoryScreen();

  expect(await screen.findByRole('adjustable')).toHaveAccessibleName(
    /From \$10\.00 on .* to \$40\.00 now\./,
  );
});

it('plots the selected range', async () => {
  apiMock
    .onGet(HISTORY_URL)
    .reply(({ params }) => [
      200,
      buildCollectionHistory(
        params.range === 'all' ? { snapshots: [buildSnapshot(900, '1.00')] } : {},
      ),
    ]);
  await renderHistoryScreen();

  await selectOption('All time');

  expect(await screen.findByRole('adjustable')).toHaveAccessibleName(/From \$1\.00 on/);
});

it('shows price changes as a gain', async () => {
  await renderHistoryScreen({ account: { theme: 'dark' } });

  expect(await screen.findByText('+$5.00')).toHaveStyle({ color: themes.dark.colors.success });
});

it('does not show additions as a gain', async () => {
  await renderHistoryScreen({ account: { theme: 'dark' } });

  expect(await screen.findByText('+$25.00')).toHaveStyle({ color: themes.dark.colors.text });
});

it.each([
  { includes_exchange_rates: false, expectedLabel: 'Added or edited' },
  { includes_exchange_rates: true, expectedLabel: 'Added, edited or exchange rates' },
])('labels the remainder $expectedLabel', async ({ expectedLabel, ...change }) => {
  mockHistory({ change: buildRangeChange(change) });

  await renderHistoryScreen();

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('explains how a history without snapshots grows', async () => {
  mockHistory({ snapshots: [], change: null });

  await renderHistoryScreen();

  expect(await screen.findByText(/^Pull down on Collection/)).toBeOnTheScreen();
});

it('does not show an unpriced collection as zero', async () => {
  await renderHistoryScreen({ items: [buildItem({ median: null })] });

  expect(await screen.findByTestId('live-total')).toHaveTextContent('No prices yet');
});

it('loads the history on "Try again"', async () => {
  apiMock.onGet(HISTORY_URL).reply(500, buildErrorBody('internal_error'));
  await renderHistoryScreen();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockHistory();

  await fireEvent.press(retryButton);

  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
});

it('plots the stored history after an offline restart', async () => {
  const { unmount } = await renderHistoryScreen();
  await screen.findByRole('adjustable');
  await unmount();
  apiMock.onGet(HISTORY_URL).networkError();

  await renderHistoryScreen({ isOnline: false });

  expect(await screen.findByRole('adjustable')).toHaveAccessibleName(/From \$10\.00 on/);
});

describe('largest changes', () => {
  it('lists an item with its signed amount and percentage', async () => {
    mockLargestChanges([{ item_id: item.id, amount: '-3.00', percent: '-7.0' }]);

    await renderHistoryScreen();

    expect(await screen.findByRole('button', { name: /2½c Numeral/ })).toHaveTextContent(
      /−\$3\.00−7\.0%/,
    );
  });

  it('omits an item that has been deleted', async () => {
    mockLargestChanges([{ item_id: 'deleted-item', amount: '3.00', percent: '7.0' }]);

    await renderHistoryScreen();

    expect(await screen.findByText('No price changes in the last 30 days.')).toBeOnTheScreen();
  });

  it('are not requested before the chart has loaded', async () => {
    apiMock.onGet(HISTORY_URL).reply(() => new Promise(() => {}));

    await renderHistoryScreen();
    await screen.findByLabelText('Loading the history');

    expect(apiMock.history.get.map(({ url }) => url)).not.toContain(LARGEST_CHANGES_URL);
  });

  it('leave the chart on screen when they fail to load', async () => {
    apiMock.onGet(LARGEST_CHANGES_URL).reply(500, buildErrorBody('internal_error'));

    await renderHistoryScreen();
    await screen.findByText('Couldn’t load the biggest movers');

    expect(screen.getByRole('adjustable')).toBeOnTheScreen();
  });
});
