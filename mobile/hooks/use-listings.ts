import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/session-context';
import { getListings, type Condition, type SimilarListings } from '@/services/api/generated';

export function useListings(scanId: string, condition: Condition): UseQueryResult<SimilarListings> {
  const { currency } = useAccount();
  return useQuery({
    queryKey: ['listings', scanId, { condition, currency }],
    queryFn: ({ signal }) => getListings(scanId, { condition }, { signal }),
    // A correction or a refresh replaces the listings, so a cached copy could be another stamp's.
    gcTime: 0,
  });
}
