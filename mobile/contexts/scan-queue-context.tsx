import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useIsOnline } from '@/contexts/connectivity-context';
import { useServices } from '@/contexts/services-context';
import { useUserStorage } from '@/contexts/session-context';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { ScanPhotoVariant } from '@/services/scans/scan-photo-store';
import { ScanQueue } from '@/services/scans/scan-queue';
import type { ScanRecord } from '@/services/scans/scan-record';
import { ScanStore, type ScanState } from '@/services/scans/scan-store';

const ScanQueueContext = createContext<ScanQueue | null>(null);

/** Runs one user's scan queue. Renders `children` once the stored scans have been read. */
export function ScanQueueProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { fileStore, createFilePart } = useServices();
  const storage = useUserStorage();
  const isOnline = useIsOnline();
  const [queue] = useState(() => new ScanQueue(new ScanStore(storage, fileStore), createFilePart));
  const { store } = queue;
  const isLoaded = useSyncExternalStore(store.subscribe, () => store.getState().isLoaded);

  useEffect(() => {
    void queue.store.open();
    return () => queue.stop();
  }, [queue]);

  const canSync = isLoaded && isOnline;
  useEffect(() => {
    if (canSync) void queue.syncScans();
  }, [canSync, queue]);
  useOnForeground(() => {
    if (canSync) void queue.syncScans();
  });

  return isLoaded ? <ScanQueueContext value={queue}>{children}</ScanQueueContext> : null;
}

function useScanQueue(): ScanQueue {
  return useRequiredContext(ScanQueueContext, 'ScanQueueProvider');
}

export function useScanQueueActions(): Omit<ScanQueue, 'store' | 'stop'> {
  return useScanQueue();
}

/** `select` must return a part of the state or a primitive, never a new object. */
export function useScanState<T>(select: (state: ScanState) => T): T {
  const { store } = useScanQueue();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

export function useScanRecord(scanId: string | null): ScanRecord | undefined {
  return useScanState(({ scans }) => scans.find((scan) => scan.id === scanId));
}

export function useReviewedScan(): ScanRecord | undefined {
  return useScanRecord(useScanState((state) => state.reviewedScanId));
}

/** Counts the scans whose photo may exist on this device only. */
export function useUnsentScanCount(): number {
  return useScanState(({ scans }) => scans.filter((scan) => scan.serverScan === null).length);
}

/** Returns the URI of this device's copy of an unsaved scan's photo, if it has one. */
export function useScanPhotoUri(
  scanId: string,
  variant: ScanPhotoVariant = 'cropped',
): string | null {
  const { store } = useScanQueue();
  const hasPhoto = Boolean(useScanRecord(scanId)?.photo);
  const { data: uri } = useQuery({
    queryKey: ['scan-photo-uri', scanId, variant],
    queryFn: () => store.photos.resolveUri(scanId, variant),
    enabled: hasPhoto,
    staleTime: Infinity,
  });
  return hasPhoto && uri ? uri : null;
}
