import { useCollectionQuery, type CollectionQueryResult } from '@/hooks/use-collection-query';
import type { HistoryRange, LargestChanges } from '@/services/api/generated';
import { buildLargestChangesQuery } from '@/services/collection/collection-queries';

export function useLargestChanges(range: HistoryRange): CollectionQueryResult<LargestChanges> {
  return useCollectionQuery(buildLargestChangesQuery(range));
}
