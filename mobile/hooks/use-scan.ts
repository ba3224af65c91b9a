import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useScanQueueActions, useScanRecord } from '@/contexts/scan-queue-context';
import { MINUTE_MS } from '@/lib/dates';
import { getScan, type Scan } from '@/services/api/generated';

export function getScanQueryKey(scanId: string): QueryKey {
  return ['scan', scanId];
}

/** The server's copy of a scan. One that the scan queue has identified shows without waiting. */
export function useScan(scanId: string): UseQueryResult<Scan> {
  const record = useScanRecord(scanId);
  const { updateIdentifiedScan } = useScanQueueActions();
  const identifiedScan = record?.status === 'identified' ? record.serverScan : null;
  const query = useQuery<Scan>({
    queryKey: getScanQueryKey(scanId),
    queryFn: ({ signal }) => getScan(scanId, { signal }),
    initialData: identifiedScan ?? undefined,
    staleTime: MINUTE_MS,
    // The server prices its selected candidate, which another device may have changed.
    refetchOnMount: 'always',
  });

  useEffect(() => {
    if (query.data) updateIdentifiedScan(query.data);
  }, [query.data, updateIdentifiedScan]);

  return query;
}
