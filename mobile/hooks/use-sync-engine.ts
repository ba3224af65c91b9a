import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity-context';
import { useAccount, useSubscription, useUserStorage } from '@/contexts/session-context';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { listItems, updateItem } from '@/services/api/generated';
import {
  buildItemRefreshOptions,
  refetchCollectionQueries,
  removeItemHistories,
} from '@/services/collection/collection-queries';
import type { CollectionStore } from '@/services/collection/collection-store';
import { SyncEngine } from '@/services/collection/sync-engine';

/** Syncs `store` on mount, reconnection, return to the foreground, server events and a new currency. */
export function useSyncEngine(store: CollectionStore): SyncEngine {
  const [engine] = useState(() => new SyncEngine(store, { listItems, updateItem }));
  const queryClient = useQueryClient();
  const storage = useUserStorage();
  const { currency } = useAccount();
  const { isSubscribed } = useSubscription();
  const isOnline = useIsOnline();
  const { mutate: refreshItem } = useMutation(buildItemRefreshOptions(engine.sync));

  const onValueOutdated = useEffectEvent((itemId: string) => {
    if (isSubscribed) {
      refreshItem(itemId);
    }
  });

  useEffect(() => {
    engine.start({
      onItemsChanged: (deletedItemIds) => {
        void removeItemHistories(deletedItemIds, storage);
        void refetchCollectionQueries(queryClient);
      },
      onValueOutdated: (itemId) => onValueOutdated(itemId),
    });
    return () => engine.stop();
  }, [engine, queryClient, storage]);

  useEffect(() => {
    if (isOnline) {
      void engine.sync();
    }
  }, [engine, isOnline, currency]);
  useOnForeground(engine.sync);
  useLiveUpdates(engine.sync);

  return engine;
}
