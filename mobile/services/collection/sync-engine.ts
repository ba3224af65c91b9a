import { hasIdentifyingChange } from '@/lib/item-edits';
import { ApiError, hasErrorCode } from '@/services/api/api-error';
import type { listItems, updateItem } from '@/services/api/generated';
import type { CollectionStore } from '@/services/collection/collection-store';
import type { Edit } from '@/services/collection/edit-queue';
import { RetryTimer } from '@/services/retry-timer';
import { createSerialRunner } from '@/services/serial-runner';

/** Client errors that describe the session or the moment, not the request's content. */
const RETRYABLE_STATUSES = [401, 408, 429];

interface ItemApi {
  listItems: typeof listItems;
  updateItem: typeof updateItem;
}

interface SyncListener {
  /** The server's items differed from the cache, so figures derived from them are stale. */
  onItemsChanged: (deletedItemIds: string[]) => void;
  /** The server acknowledged an identifying edit, and the item needs a new price. */
  onValueOutdated: (itemId: string) => void;
}

function getStatus(error: unknown): number {
  return (error instanceof ApiError && error.status) || 0;
}

/** A response without an error code is a proxy's, and says nothing about the request's content. */
function isServerError(error: unknown): boolean {
  return getStatus(error) >= 500 || hasErrorCode(error, 'unexpected_response');
}

function isPermanentRejection(error: unknown): boolean {
  const status = getStatus(error);
  return status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

/**
 * Sends the store's pending edits, then downloads the server's changes. Requests are sequential, so
 * an older response never overwrites a newer one.
 */
export class SyncEngine {
  private readonly retryTimer = new RetryTimer();
  private readonly outdatedItemIds = new Set<string>();
  private controller = new AbortController();
  /** Null while the engine is stopped. */
  private listener: SyncListener | null = null;

  constructor(
    private readonly store: CollectionStore,
    private readonly api: ItemApi,
  ) {}

  start(listener: SyncListener): void {
    this.controller = new AbortController();
    this.listener = listener;
  }

  /** Cancels the request in flight. Pending edits stay in storage. */
  stop(): void {
    this.listener = null;
    this.controller.abort();
    this.retryTimer.reset();
  }

  /** Never rejects: a failure becomes the store's `syncError` and is retried with backoff. */
  sync = createSerialRunner(async () => {
    await this.store.load();
    if (!this.listener) {
      return;
    }
    const { signal } = this.controller;
    try {
      const deferredErrors = await this.pushEdits(signal);
      await this.pullChanges(signal);
      this.reportOutdatedValues();
      if (deferredErrors.length > 0) {
        throw deferredErrors[0];
      }
      this.retryTimer.reset();
      this.store.setSyncError(null);
    } catch (error) {
      if (!signal.aborted) {
        this.retryTimer.schedule(this.sync);
        this.store.setSyncError(error);
      }
    }
  });

  /** A 5xx defers the edits of its item only, so it cannot block the rest. Returns those errors. */
  private async pushEdits(signal: AbortSignal): Promise<unknown[]> {
    const errorsByItemId = new Map<string, unknown>();
    for (const edit of this.store.getState().pendingEdits) {
      if (errorsByItemId.has(edit.itemId)) {
        continue;
      }
      try {
        await this.pushEdit(edit, signal);
      } catch (error) {
        if (hasErrorCode(error, 'item_purged')) {
          this.store.markItemPurged(edit);
        } else if (isServerError(error)) {
          errorsByItemId.set(edit.itemId, error);
        } else if (isPermanentRejection(error)) {
          this.store.markEditRejected(edit);
        } else {
          throw error;
        }
      }
    }
    return [...errorsByItemId.values()];
  }

  private async pushEdit(edit: Edit, signal: AbortSignal): Promise<void> {
    const body = { ...edit.changes, updated_at: new Date(edit.updatedAt).toISOString() };
    const result = await this.api.updateItem(edit.itemId, body, { signal });
    this.store.applyEditResult(edit, result);
    if (result.is_applied && hasIdentifyingChange(edit.changes)) {
      this.outdatedItemIds.add(edit.itemId);
    }
  }

  private async pullChanges(signal: AbortSignal): Promise<void> {
    const cursor = this.store.getCursor();
    if (cursor === null) {
      return this.pullAllItems(signal);
    }
    const page = await this.api.listItems({ cursor }, { signal });
    if (page.currency !== this.store.getState().currency) {
      return this.pullAllItems(signal);
    }
    this.store.applyPage(page);
    if (page.items.length > 0 || page.deleted_item_ids.length > 0) {
      this.listener?.onItemsChanged(page.deleted_item_ids);
    }
    if (page.has_more) {
      await this.pullChanges(signal);
    }
  }

  /** Replaces the cache after the last page, so that a partial total is never displayed. */
  private async pullAllItems(signal: AbortSignal): Promise<void> {
    let page = await this.api.listItems({}, { signal });
    const { currency } = page;
    const itemsById = new Map(page.items.map((item) => [item.id, item]));
    while (page.has_more) {
      page = await this.api.listItems({ cursor: page.cursor }, { signal });
      if (page.currency !== currency) {
        return this.pullAllItems(signal);
      }
      page.items.forEach((item) => itemsById.set(item.id, item));
      page.deleted_item_ids.forEach((itemId) => itemsById.delete(itemId));
    }
    this.store.replaceItems({ ...page, items: [...itemsById.values()] });
    this.listener?.onItemsChanged([]);
  }

  private reportOutdatedValues(): void {
    this.store
      .getState()
      .items.filter((item) => item.is_value_outdated && this.outdatedItemIds.has(item.id))
      .forEach((item) => this.listener?.onValueOutdated(item.id));
    this.outdatedItemIds.clear();
  }
}
