import { useCollectionQuery, type CollectionQueryResult } from '@/hooks/use-collection-query';
import type { ItemHistory } from '@/services/api/generated';
import { buildItemHistoryQuery } from '@/services/collection/collection-queries';

export function useItemHistory(itemId: string): CollectionQueryResult<ItemHistory> {
  return useCollectionQuery(buildItemHistoryQuery(itemId));
}
