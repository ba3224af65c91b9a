import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { HOUR_MS } from '@/lib/dates';
import { ListingsScreen } from '@/screens/listings-screen';
import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildListing, buildSimilarListings } from '@/test/builders/valuation';
import { pressButton } from '@/test/press-button';
import { renderWithProviders } from '@/test/render';
import { selectOption } from '@/test/select-option';

jest.mock('expo-web-browser');

const LISTINGS_URL = '/scans/scan-1/listings';
const countedListing = buildListing({ title: 'Single copy' });
const excludedListing = buildListing({
  external_id: 'v1|2|0',
  title: 'Complete set',
  exclusion_reason: 'multiple_stamps',
});

function renderListings(overrides = {}) {
  apiMock
    .onGet(LISTINGS_URL, { params: { condition: 'used' } })
    .reply(
      200,
      buildSimilarListings({ listings: [countedListing, excludedListing], ...overrides }),
    );
  return renderWithProviders(<ListingsScreen />, {
    route: 'listings/[scanId]',
    url: '/listings/scan-1?condition=used',
  });
}

async function pressLink(name) {
  await fireEvent.press(await screen.findByRole('link', { name }));
}

async function findTitles() {
  const titles = await screen.findAllByText(/^(Single copy|Complete set)$/);
  return titles.map((title) => title.props.children);
}

it('lists counted listings before excluded ones', async () => {
  await renderListings({ listings: [excludedListing, countedListing] });

  expect(await findTitles()).toEqual(['Single copy', 'Complete set']);
});

it('names the reason of an exclusion', async () => {
  await renderListings();

  expect(await screen.findByText('More than one stamp')).toBeOnTheScreen();
});

it('shows a converted price with its original', async () => {
  const listing = buildListing({ price: '4.99', original_price: '3.95', original_currency: 'GBP' });
  await renderListings({ listings: [listing] });

  expect(await screen.findByText('$4.99')).toBeOnTheScreen();
  expect(screen.getByText('Used · £3.95')).toBeOnTheScreen();
});

it.each([
  ['Counted · 1', 'Single copy'],
  ['Left out · 1', 'Complete set'],
])('filters by "%s"', async (name, expectedTitle) => {
  await renderListings();

  await selectOption(name);

  expect(await findTitles()).toEqual([expectedTitle]);
});

it('shows when the listings were fetched', async () => {
  await renderListings({ fetched_at: new Date(2026, 2, 4, 9, 41).toISOString() });

  expect(await screen.findByText(/fetched on Mar 4, 2026 at 9:41/)).toBeOnTheScreen();
});

it.each([
  [5, 'On eBay now'],
  [7, 'On eBay 7 hours ago'],
])('labels listings that are %d hours old "%s"', async (hourCount, expected) => {
  await renderListings({ fetched_at: new Date(Date.now() - hourCount * HOUR_MS).toISOString() });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('opens a listing in the browser', async () => {
  await renderListings();

  await pressLink(/Single copy/);

  expect(openBrowserAsync).toHaveBeenCalledWith(countedListing.item_url);
});

it('does not open a listing without HTTPS', async () => {
  await renderListings({ listings: [{ ...countedListing, item_url: 'http://example.com/1' }] });

  await pressLink(/Single copy/);

  expect(await screen.findByText('This link can’t be opened.')).toBeOnTheScreen();
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

it('opens the sold-items search when no listing was found', async () => {
  await renderListings({ listings: [] });
  await screen.findByText('No listings found');

  await pressLink('Find sold items');

  expect(openBrowserAsync).toHaveBeenCalledWith(buildSimilarListings().sold_search_url);
});

it('shows an empty state for a stamp that was never priced', async () => {
  apiMock.onGet(LISTINGS_URL).replyOnce(404, buildErrorBody('not_found'));
  await renderListings();

  expect(await screen.findByText('No listings yet')).toBeOnTheScreen();
});

it('loads the listings again after a failed request', async () => {
  apiMock.onGet(LISTINGS_URL).timeoutOnce();
  await renderListings();

  await pressButton('Try again');

  expect(await screen.findByText('Single copy')).toBeOnTheScreen();
});
