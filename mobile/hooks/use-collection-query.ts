import { useQuery } from '@tanstack/react-query';

import { useCollectionState } from '@/contexts/collection-context';
import { useUserStorage } from '@/contexts/session-context';
import { buildQueryOptions, type CollectionQuery } from '@/services/collection/collection-queries';

export interface CollectionQueryResult<T> {
  /** The server's response, or the stored one until it arrives. Always in the items' currency. */
  data: T | undefined;
  /** The error of the last request; `data` may still hold an earlier response. */
  error: Error | null;
  refetch: () => void;
}

export function useCollectionQuery<T extends { currency: string }>(
  query: CollectionQuery<T>,
): CollectionQueryResult<T> {
  const storage = useUserStorage();
  const currency = useCollectionState((state) => state.currency);
  const fetched = useQuery(buildQueryOptions(query, storage));
  const stored = useQuery({
    queryKey: ['stored-response', query.storageKey],
    queryFn: () => storage.read(query.storageKey, query.schema),
  });

  return {
    data: [fetched.data, stored.data].find((data) => data?.currency === currency) ?? undefined,
    error: fetched.error,
    refetch: () => void fetched.refetch(),
  };
}
