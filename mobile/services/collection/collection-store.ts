import { applyChanges, omitUnchangedFields, type ItemChanges } from '@/lib/item-edits';
import type { Item, ItemEditResult, ItemPage } from '@/services/api/generated';
import { EditQueue, type Edit, type FailedEdit } from '@/services/collection/edit-queue';
import { ItemCache } from '@/services/collection/item-cache';
import { ObservableStore } from '@/services/observable-store';
import { createSerialRunner } from '@/services/serial-runner';
import type { UserStorage } from '@/services/user-storage';

/** Arrays and items keep their identity while they are unchanged. */
export interface CollectionState {
  /** Whether the device's storage has been read. */
  isLoaded: boolean;
  /** The cached items with the pending edits applied, in no particular order. */
  items: Item[];
  currency: string;
  /** Epoch milliseconds; null until this device has downloaded the whole collection. */
  syncedAt: number | null;
  pendingEdits: Edit[];
  failedEdits: FailedEdit[];
  /** Stored edits that are corrupt or in an unknown format. They stay until the user discards them. */
  unreadableEditCount: number;
  hasStorageError: boolean;
  /** The error of the last sync, or null if it succeeded. */
  syncError: unknown;
}

interface CollectionStoreOptions {
  storage: UserStorage;
  /** Applies until the cache or the server states a currency. */
  currency: string;
  getNow?: () => number;
}

function reuseIfEqual<T>(previous: T[], next: T[]): T[] {
  const isEqual =
    previous.length === next.length && previous.every((value, index) => value === next[index]);
  return isEqual ? previous : next;
}

/** This device's copy of the collection. Each change shows at once and is then written to storage. */
export class CollectionStore extends ObservableStore<CollectionState> {
  private readonly cache: ItemCache;
  private readonly queue: EditQueue;
  private readonly getNow: () => number;
  private readonly appliedEdits = new WeakMap<Edit, { input: Item; output: Item }>();
  private loadPromise: Promise<void> | undefined;

  constructor({ storage, currency, getNow = () => Date.now() }: CollectionStoreOptions) {
    super({
      isLoaded: false,
      items: [],
      currency,
      syncedAt: null,
      pendingEdits: [],
      failedEdits: [],
      unreadableEditCount: 0,
      hasStorageError: false,
      syncError: null,
    });
    this.cache = new ItemCache(storage, currency);
    this.queue = new EditQueue(storage);
    this.getNow = getNow;
  }

  /** Reads the storage once, and must resolve before any change. Never rejects. */
  load(): Promise<void> {
    this.loadPromise ??= Promise.allSettled([this.queue.load(), this.cache.load()]).then(
      (results) =>
        this.publish({
          isLoaded: true,
          hasStorageError: results.some(({ status }) => status === 'rejected'),
        }),
    );
    return this.loadPromise;
  }

  /** Writes the unsaved changes, edits first: the server has no copy of them. Never rejects. */
  flush = createSerialRunner(async () => {
    try {
      await this.queue.flush();
      await this.cache.flush();
      this.publish({ hasStorageError: false });
    } catch {
      this.publish({ hasStorageError: true });
    }
  });

  getCursor(): string | null {
    return this.cache.cursor;
  }

  /** Adds an item that the server just created, unless a sync has already delivered it. */
  addItem(item: Item): void {
    if (!this.cache.get(item.id) && item.currency === this.cache.currency) {
      this.cache.put(item);
      this.commit();
    }
  }

  /** Queues the fields of `values` that differ from the displayed item. */
  editItem(itemId: string, values: ItemChanges): void {
    const item = this.getState().items.find(({ id }) => id === itemId);
    const changes = item && omitUnchangedFields(values, item);
    if (item && changes) {
      this.queue.enqueue(item, changes, this.getNow());
      this.commit();
    }
  }

  /** Queues an edit of an item that has left the cache. The item returns with the response. */
  restoreItem(item: Item, changes: ItemChanges): void {
    this.queue.enqueue(item, { ...changes, deleted: false }, this.getNow());
    this.commit();
  }

  reapplyEdit(edit: FailedEdit): void {
    this.queue.requeue(edit, this.cache.get(edit.itemId), this.getNow());
    this.commit();
  }

  discardEdit(edit: FailedEdit): void {
    this.queue.remove(edit);
    this.commit();
  }

  discardUnreadableEdits(): void {
    this.queue.removeUnreadable();
    this.commit();
  }

  applyEditResult(edit: Edit, { is_applied: isApplied, item }: ItemEditResult): void {
    const cachedItem = this.cache.get(item.id);
    if (item.currency === this.cache.currency) {
      this.cache.put(item);
    } else if (cachedItem && isApplied) {
      // The values stay in the cache's currency until a sync replaces the whole cache.
      this.cache.put({ ...applyChanges(cachedItem, edit.changes), updated_at: item.updated_at });
    }

    if (isApplied) {
      this.queue.markApplied(edit);
    } else {
      this.queue.markFailed(edit, 'superseded', Date.parse(item.updated_at));
    }
    this.commit();
  }

  markEditRejected(edit: Edit): void {
    this.queue.markFailed(edit, 'rejected');
    this.commit();
  }

  /** Removes the item of `edit`. A delete has nothing left to do, so it is not reported. */
  markItemPurged(edit: Edit): void {
    this.cache.delete(edit.itemId);
    if (edit.changes.deleted) {
      this.queue.remove(edit);
    } else {
      this.queue.markFailed(edit, 'purged');
    }
    this.commit();
  }

  applyPage(page: ItemPage): void {
    this.cache.applyPage(page, this.getNow());
    this.commit();
  }

  /** Replaces the cache with `page`, which holds every item. The queue is kept. */
  replaceItems(page: ItemPage): void {
    this.cache.clear();
    this.applyPage(page);
  }

  setSyncError(syncError: unknown): void {
    this.publish({ syncError });
  }

  private commit(): void {
    this.publish();
    void this.flush();
  }

  private publish(status?: Partial<CollectionState>): void {
    const pendingEdits = this.queue.getPending();
    const previous = this.getState();
    this.setState({
      ...status,
      items: reuseIfEqual(previous.items, this.buildDisplayedItems(pendingEdits)),
      currency: this.cache.currency,
      syncedAt: this.cache.syncedAt,
      pendingEdits: reuseIfEqual(previous.pendingEdits, pendingEdits),
      failedEdits: reuseIfEqual(previous.failedEdits, this.queue.getFailed()),
      unreadableEditCount: this.queue.countUnreadable(),
    });
  }

  private buildDisplayedItems(pendingEdits: Edit[]): Item[] {
    const editedItems = new Map<string, Item>();
    for (const edit of pendingEdits) {
      const item = editedItems.get(edit.itemId) ?? this.cache.get(edit.itemId);
      if (item) {
        editedItems.set(item.id, this.applyEdit(item, edit));
      }
    }
    return this.cache
      .getAll()
      .map((item) => editedItems.get(item.id) ?? item)
      .filter((item) => !item.deleted);
  }

  /** Memoized, so that an edited item keeps its identity across unrelated changes. */
  private applyEdit(input: Item, edit: Edit): Item {
    const memo = this.appliedEdits.get(edit);
    const output = memo?.input === input ? memo.output : applyChanges(input, edit.changes);
    this.appliedEdits.set(edit, { input, output });
    return output;
  }
}
