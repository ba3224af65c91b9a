import { StampDetailScreen } from '@/screens/stamp-detail-screen';
import type { Item } from '@/services/api/generated';
import { renderWithCollection, type CollectionRenderOptions } from '@/test/render-collection';

export function renderStampDetail(item: Item, options: CollectionRenderOptions = {}) {
  return renderWithCollection(<StampDetailScreen />, {
    items: [item],
    route: 'stamps/[itemId]/index',
    url: `/stamps/${item.id}`,
    ...options,
  });
}
