import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { useCollectionState } from '@/contexts/collection-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/stamp-text';

/** Gives the date of the last sync while offline. */
export function CollectionOfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const syncedAt = useCollectionState((state) => state.syncedAt);
  const pendingCount = useCollectionState((state) => state.pendingEdits.length);
  if (isOnline || syncedAt === null) {
    return null;
  }

  return (
    <OfflineBanner
      message={`Offline – values as of ${formatDate(syncedAt)}`}
      detail={
        pendingCount > 0
          ? `${formatCount(pendingCount, 'change')} will sync when you’re back online.`
          : undefined
      }
    />
  );
}
