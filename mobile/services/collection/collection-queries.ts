import type { QueryClient, UseMutationOptions, UseQueryOptions } from '@tanstack/react-query';
import type { ZodType } from 'zod';

import {
  getCollectionHistory,
  getCollectionSummary,
  getItemHistory,
  getLargestChanges,
  refreshItem,
  type CollectionHistory,
  type CollectionSummary,
  type HistoryRange,
  type ItemHistory,
  type LargestChanges,
  type RefreshOutcome,
} from '@/services/api/generated';
import * as schemas from '@/services/api/generated/schemas';
import type { UserStorage } from '@/services/user-storage';

const QUERY_KEY_PREFIX = 'collection';
export const ITEM_REFRESH_MUTATION_KEY = ['item-refresh'];

/** Figures that the server derives from the items. The last response is kept on the device. */
export interface CollectionQuery<T> {
  storageKey: string;
  schema: ZodType<T>;
  fetchData: () => Promise<T>;
}

export const SUMMARY_QUERY: CollectionQuery<CollectionSummary> = {
  storageKey: 'collection-summary',
  schema: schemas.CollectionSummary,
  fetchData: () => getCollectionSummary(),
};

export function buildHistoryQuery(range: HistoryRange): CollectionQuery<CollectionHistory> {
  return {
    storageKey: `collection-history/${range}`,
    schema: schemas.CollectionHistory,
    fetchData: () => getCollectionHistory({ range }),
  };
}

export function buildLargestChangesQuery(range: HistoryRange): CollectionQuery<LargestChanges> {
  return {
    storageKey: `largest-changes/${range}`,
    schema: schemas.LargestChanges,
    fetchData: () => getLargestChanges({ range }),
  };
}

export function buildItemHistoryQuery(itemId: string): CollectionQuery<ItemHistory> {
  return {
    storageKey: `item-history/${itemId}`,
    schema: schemas.ItemHistory,
    fetchData: () => getItemHistory(itemId),
  };
}

export async function removeItemHistories(itemIds: string[], storage: UserStorage): Promise<void> {
  const keys = itemIds.map((itemId) => buildItemHistoryQuery(itemId).storageKey);
  // A leftover entry is never read, and signing out removes it.
  await storage.removeMany(keys).catch(() => undefined);
}

export function buildQueryOptions<T>(
  { storageKey, fetchData }: CollectionQuery<T>,
  storage: UserStorage,
): UseQueryOptions<T> {
  return {
    queryKey: [QUERY_KEY_PREFIX, storageKey],
    queryFn: async () => {
      const data = await fetchData();
      // The response is displayed even if it cannot be stored; the next fetch repeats the write.
      await storage.write(storageKey, data).catch(() => undefined);
      return data;
    },
  };
}

/** Cancels first, because invalidation alone reuses a first fetch that predates the change. */
export async function refetchCollectionQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [QUERY_KEY_PREFIX] });
  await queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
}

/** The mutation's variable is the item's id. */
export function buildItemRefreshOptions(
  sync: () => Promise<void>,
): UseMutationOptions<RefreshOutcome, Error, string> {
  return {
    mutationKey: ITEM_REFRESH_MUTATION_KEY,
    mutationFn: async (itemId, { client }) => {
      const { outcome } = await runRefresh(() => refreshItem(itemId), sync, client);
      return outcome;
    },
  };
}

/** Sends the queued edits, which may change what is priced, then refreshes and loads the result. */
export async function runRefresh<T>(
  sendRequest: () => Promise<T>,
  sync: () => Promise<void>,
  queryClient: QueryClient,
): Promise<T> {
  await sync();
  const result = await sendRequest();
  await sync();
  // A refresh can write the day's snapshot without changing an item.
  await refetchCollectionQueries(queryClient);
  return result;
}
