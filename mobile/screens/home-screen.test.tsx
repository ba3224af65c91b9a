import { waitFor } from '@testing-library/react-native';

import { HomeScreen } from '@/screens/home-screen';
import { buildItem } from '@/test/builders/item';
import { getCurrentUrl } from '@/test/render';
import { renderWithCollection } from '@/test/render-collection';

it.each([
  ['/scan', 'an empty collection', { items: [] }],
  ['/scan', 'a new account', { items: [], isCached: false }],
  ['/collection', 'one cached item, offline', { items: [buildItem()], isOnline: false }],
  ['/collection', 'one item on a new device', { items: [buildItem()], isCached: false }],
])('opens %s for %s', async (expectedUrl, _description, options) => {
  await renderWithCollection(<HomeScreen />, options);

  await waitFor(() => expect(getCurrentUrl()).toBe(expectedUrl));
});
