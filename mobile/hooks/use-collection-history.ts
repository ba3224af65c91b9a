import { useCollectionQuery, type CollectionQueryResult } from '@/hooks/use-collection-query';
import type { CollectionHistory, HistoryRange } from '@/services/api/generated';
import { buildHistoryQuery } from '@/services/collection/collection-queries';

export function useCollectionHistory(
  range: HistoryRange,
): CollectionQueryResult<CollectionHistory> {
  return useCollectionQuery(buildHistoryQuery(range));
}
