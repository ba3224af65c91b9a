import { useQueries } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useIsOnline } from '@/contexts/connectivity-context';
import { useAccount, useUserStorage } from '@/contexts/session-context';
import { usePhotoDownloads } from '@/hooks/use-photo-downloads';
import { useRequiredContext } from '@/hooks/use-required-context';
import { useSyncEngine } from '@/hooks/use-sync-engine';
import { calculateTotal, type CollectionTotal } from '@/lib/collection-value';
import { HistoryRange, type Item } from '@/services/api/generated';
import {
  createCollectionActions,
  type CollectionActions,
} from '@/services/collection/collection-actions';
import { buildHistoryQuery, buildQueryOptions } from '@/services/collection/collection-queries';
import { CollectionStore, type CollectionState } from '@/services/collection/collection-store';
import type { PhotoStore } from '@/services/photo-store';

interface CollectionContextValue {
  store: CollectionStore;
  photoStore: PhotoStore;
  actions: CollectionActions;
}

const CollectionContext = createContext<CollectionContextValue | null>(null);

/** Keeps one user's collection in sync. Renders `children` once the device's cache has been read. */
export function CollectionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const storage = useUserStorage();
  const { currency } = useAccount();
  const [store] = useState(() => new CollectionStore({ storage, currency }));
  const { isLoaded, items, syncedAt } = useSyncExternalStore(store.subscribe, store.getState);
  useEffect(() => void store.load(), [store]);

  const engine = useSyncEngine(store);
  const photoStore = usePhotoDownloads(syncedAt === null ? null : items);
  // Every range is observed here, so that the history is on the device before it is first opened.
  useQueries({
    queries: Object.values(HistoryRange).map((range) =>
      buildQueryOptions(buildHistoryQuery(range), storage),
    ),
  });

  const value = useMemo(
    () => ({ store, photoStore, actions: createCollectionActions(store, engine) }),
    [store, photoStore, engine],
  );

  return isLoaded ? <CollectionContext value={value}>{children}</CollectionContext> : null;
}

function useCollectionContext(): CollectionContextValue {
  return useRequiredContext(CollectionContext, 'CollectionProvider');
}

/** `select` must return a part of the state or a primitive, never a new object. */
export function useCollectionState<T>(select: (state: CollectionState) => T): T {
  const { store } = useCollectionContext();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** The items with queued edits applied, in no particular order. */
export function useCollectionItems(): Item[] {
  return useCollectionState((state) => state.items);
}

export function useCollectionItem(itemId: string | null | undefined): Item | undefined {
  return useCollectionState((state) => state.items.find((item) => item.id === itemId));
}

export function useCollectionTotal(): CollectionTotal & { currency: string } {
  const items = useCollectionItems();
  const currency = useCollectionState((state) => state.currency);
  return useMemo(() => ({ ...calculateTotal(items), currency }), [items, currency]);
}

/** `ready` once this device has downloaded the collection; later failures do not change it. */
export function useCollectionStatus(): 'loading' | 'error' | 'ready' {
  const isOnline = useIsOnline();
  return useCollectionState(({ syncedAt, syncError }) => {
    if (syncedAt !== null) {
      return 'ready';
    }
    return syncError || !isOnline ? 'error' : 'loading';
  });
}

/** Counts the edits that exist on this device only, failed and unreadable ones included. */
export function usePendingEditCount(): number {
  return useCollectionState(
    (state) => state.pendingEdits.length + state.failedEdits.length + state.unreadableEditCount,
  );
}

export function useCollectionActions(): CollectionActions {
  return useCollectionContext().actions;
}

export function usePhotoStore(): PhotoStore {
  return useCollectionContext().photoStore;
}
