import { fireEvent, screen } from '@testing-library/react-native';

import { CollectionScreen } from '@/screens/collection-screen';
import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildItem, buildSummary } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl } from '@/test/render';
import { renderWithCollection } from '@/test/render-collection';
import { selectOption } from '@/test/select-option';

const jenny = buildItem({
  title: 'Curtiss Jenny',
  country: 'United States',
  year: 1918,
  median: '48.00',
  quantity: 2,
  price_change_percent: '-1.2',
  created_at: '2026-01-01T10:00:00Z',
});
const posthorn = buildItem({
  title: 'Posthorn 10 øre',
  country: 'Norway',
  median: '42.00',
  created_at: '2026-03-01T10:00:00Z',
});
const airmail = buildItem({
  title: 'Airmail',
  country: 'Norway',
  median: null,
  created_at: '2026-02-01T10:00:00Z',
});

function renderCollection(options = {}) {
  return renderWithCollection(<CollectionScreen />, {
    items: [posthorn, airmail, jenny],
    ...options,
  });
}

/** FlashList recycles cells and positions them absolutely, so tree order is not visual order. */
function getCellOffset(element) {
  return element.props.style?.top ?? getCellOffset(element.parent);
}

function getTitles() {
  return screen
    .queryAllByText(/Jenny|Posthorn|Airmail/)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map((title) => title.props.children);
}

function enterQuery(query) {
  return fireEvent.changeText(screen.getByLabelText('Search your stamps'), query);
}

describe('header', () => {
  it('shows the total of the priced items', async () => {
    await renderCollection();

    expect(screen.getByTestId('collection-total')).toHaveTextContent('$138.00');
  });

  it('counts the unpriced items', async () => {
    await renderCollection();

    expect(screen.getByText('Unpriced').parent.parent).toHaveTextContent('Unpriced1');
  });

  it('shows no zero total when nothing is priced', async () => {
    await renderCollection({ items: [airmail] });

    expect(screen.getByTestId('collection-total')).toHaveTextContent('No prices yet');
  });

  it.each([
    ['18.40', '1.5', '+$18.40 (1.5%)'],
    ['-3.00', '-2.1', '−$3.00 (2.1%)'],
    ['0.20', '0.0', '+$0.20 (<0.1%)'],
    ['4.00', null, '+$4.00'],
    ['0.00', '0.0', 'No change since last refresh'],
  ])('shows a change of %s and %s percent as %s', async (amount, percent, expectedText) => {
    apiMock.onGet('/collection').reply(200, buildSummary({ amount, percent }));

    await renderCollection();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('row', () => {
  it('shows title, year, country, quantity, value and price change', async () => {
    await renderCollection();

    expect(screen.getByRole('button', { name: /Jenny/ })).toHaveTextContent(
      /Curtiss Jenny1918 · United States · ×2\$96.00−1.2%$/,
    );
  });

  it('shows "No price" for an unpriced item', async () => {
    await renderCollection();

    expect(screen.getByRole('button', { name: /Airmail/ })).toHaveTextContent(/No price$/);
  });

  it('marks a value that an edit has outdated', async () => {
    await renderCollection({ items: [{ ...jenny, is_value_outdated: true }] });

    expect(screen.getByRole('button', { name: /Jenny/ })).toHaveTextContent(/Out of date$/);
  });
});

it.each([
  [/Total value/, '/history'],
  [/Jenny/, `/stamps/${jenny.id}`],
  ['Add a stamp', '/scan'],
])('navigates from the button %s', async (name, expectedUrl) => {
  await renderCollection();

  await pressButton(name);

  expect(getCurrentUrl()).toBe(expectedUrl);
});

describe('controls', () => {
  it('sort by value by default', async () => {
    await renderCollection();

    expect(getTitles()).toEqual([jenny.title, posthorn.title, airmail.title]);
  });

  it.each([
    [/Date added/, [posthorn, airmail, jenny]],
    [/Name/, [airmail, jenny, posthorn]],
  ])('sort by %s', async (name, expectedItems) => {
    await renderCollection();

    await pressButton('Sort by: Value');
    await selectOption(name);

    expect(getTitles()).toEqual(expectedItems.map((item) => item.title));
  });

  it('search without case, accents or word order', async () => {
    await renderCollection();

    await enterQuery('ORE posthorn');

    expect(getTitles()).toEqual([posthorn.title]);
  });

  it('filter by country with a subtotal', async () => {
    await renderCollection();

    await pressButton('Norway');

    expect(getTitles()).toEqual([posthorn.title, airmail.title]);
    expect(screen.getByTestId('collection-subtotal')).toHaveTextContent(
      'Norway · 2 stamps · 1 unpriced$42.00',
    );
  });

  it('are cleared from the no-match state', async () => {
    await renderCollection();
    await pressButton('Norway');
    await enterQuery('jenny');
    expect(screen.getByText('No matching stamps')).toBeOnTheScreen();

    await pressButton('Show all stamps');

    expect(getTitles()).toHaveLength(3);
  });
});

describe('state', () => {
  it('is "No stamps yet" with a Scan button for an empty collection', async () => {
    await renderCollection({ items: [] });
    expect(screen.getByText('No stamps yet')).toBeOnTheScreen();

    await pressButton(/Scan$/);

    expect(getCurrentUrl()).toBe('/scan');
  });

  it('is a skeleton during the first download', async () => {
    apiMock.onGet('/items').reply(() => new Promise(() => {}));

    await renderCollection({ isCached: false });

    expect(screen.getByRole('progressbar', { name: 'Loading your stamps' })).toBeOnTheScreen();
  });

  it('offers to repeat a first download that failed', async () => {
    apiMock.onGet('/items').reply(500, buildErrorBody('internal_error'));
    const { server } = await renderCollection({ isCached: false });
    await screen.findByText('Couldn’t load your stamps');
    apiMock.onGet('/items').reply(200, server.listItems());

    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(jenny.title)).toBeOnTheScreen();
  });

  it('asks for a connection when offline before the first download', async () => {
    await renderCollection({ isCached: false, isOnline: false });

    expect(screen.getByText(/Connect once to download your collection/)).toBeOnTheScreen();
  });

  it('is the cached list under a dated banner when offline', async () => {
    await renderCollection({ isOnline: false, syncedAt: new Date(2026, 2, 4, 12).getTime() });

    expect(screen.getByText('Offline – values as of Mar 4, 2026')).toBeOnTheScreen();
    expect(getTitles()).toHaveLength(3);
  });

  it('is the cached list under a warning when the server fails', async () => {
    apiMock.onGet('/items').reply(503, buildErrorBody('internal_error'));

    await renderCollection();

    expect(await screen.findByText('Your collection couldn’t sync')).toBeOnTheScreen();
    expect(getTitles()).toHaveLength(3);
  });
});
