import { screen, waitFor } from '@testing-library/react-native';

import { getTimestampDaysAgo } from '@/test/builders/history';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl, returnToForeground } from '@/test/render';
import { renderStampDetail } from '@/test/render-stamp-detail';

const item = buildItem({ quantity: 3, notes: 'Album 2, page 7' });

it('shows the value of all copies', async () => {
  await renderStampDetail(item);

  expect(await screen.findByTestId('item-value')).toHaveTextContent('$12.00');
});

it('shows the median of one copy on the value card', async () => {
  await renderStampDetail(item);

  expect(await screen.findByTestId('median-price')).toHaveTextContent('$4.00');
});

it('shows the notes', async () => {
  await renderStampDetail(item);

  expect(await screen.findByText('Album 2, page 7')).toBeOnTheScreen();
});

it('shows "No price" for an unpriced item', async () => {
  await renderStampDetail(buildItem({ median: null }));

  expect(await screen.findByTestId('item-value')).toHaveTextContent('No price');
});

it('shows "Out of date" after an identifying edit', async () => {
  await renderStampDetail(buildItem({ is_value_outdated: true }));

  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
});

it('gives the age of a stale value', async () => {
  await renderStampDetail(buildItem({ last_priced_at: getTimestampDaysAgo(8) }));

  expect(await screen.findByText('Last priced 8 days ago')).toBeOnTheScreen();
});

it('shows the offline banner without a connection', async () => {
  await renderStampDetail(item, { isOnline: false });

  expect(await screen.findByText(/^Offline – values as of /)).toBeOnTheScreen();
});

it.each([
  { name: 'Edit', expectedUrl: `/stamps/${item.id}/edit` },
  { name: 'See similar listings', expectedUrl: `/listings/${item.scan_id}?condition=used` },
  { name: 'Ask about this stamp', expectedUrl: `/threads/new?itemId=${item.id}` },
])('navigates from $name', async ({ name, expectedUrl }) => {
  await renderStampDetail(item);

  await pressButton(name);

  expect(getCurrentUrl()).toBe(expectedUrl);
});

describe('deleting', () => {
  it('says how much the total will drop', async () => {
    await renderStampDetail(item);

    await pressButton('Delete stamp');

    expect(screen.getByText(/Your total drops by \$12\.00\./)).toBeOnTheScreen();
  });

  it('keeps the item on Cancel', async () => {
    const { server } = await renderStampDetail(item);
    await pressButton('Delete stamp');

    await pressButton('Cancel');

    expect(server.getItems()).toHaveLength(1);
  });

  it('deletes the item after confirmation, without a subscription', async () => {
    const { server } = await renderStampDetail(item, { subscription: null });
    await pressButton('Delete stamp');

    await pressButton('Delete');

    await waitFor(() => expect(server.getItems()).toEqual([]));
  });

  it('closes the screen while offline', async () => {
    await renderStampDetail(item, { isOnline: false });
    await pressButton('Delete stamp');

    await pressButton('Delete');

    expect(getCurrentUrl()).toBe('/');
  });
});

it('says so when another device deletes the item', async () => {
  const { server } = await renderStampDetail(item);
  server.putItem({ ...item, deleted: true });

  await returnToForeground();

  expect(await screen.findByText('No longer in your collection')).toBeOnTheScreen();
});

it('does not report an item as deleted before the first sync', async () => {
  await renderStampDetail(item, { isCached: false, isOnline: false });

  expect(await screen.findByText('Couldn’t load this stamp')).toBeOnTheScreen();
});
