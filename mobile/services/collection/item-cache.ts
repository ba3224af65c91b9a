import { z } from 'zod';

import type { Item, ItemPage } from '@/services/api/generated';
import * as schemas from '@/services/api/generated/schemas';
import { PersistentMap } from '@/services/persistent-map';
import type { UserStorage } from '@/services/user-storage';

const CHECKPOINT_KEY = 'sync-checkpoint';
const ITEM_COUNT_KEY = 'item-count';

const checkpointSchema = z.object({
  cursor: z.string().nullable(),
  currency: z.string(),
  syncedAt: z.number().nullable(),
});

/** The server's items as of the last sync, all in one currency and without queued edits. */
export class ItemCache {
  /** Null when the next sync must download every item. */
  cursor: string | null = null;
  /** Epoch milliseconds; null until this device has downloaded the whole collection. */
  syncedAt: number | null = null;
  private readonly items: PersistentMap<Item>;
  private storedItemCount: number | null = null;

  constructor(
    private readonly storage: UserStorage,
    public currency: string,
  ) {
    this.items = new PersistentMap(storage, 'items/', schemas.Item);
  }

  /** Keeps the stored cursor only if the stored items are the ones that it was written for. */
  async load(): Promise<void> {
    const checkpoint = await this.storage.read(CHECKPOINT_KEY, checkpointSchema);
    this.storedItemCount = await this.storage.read(ITEM_COUNT_KEY, z.number());
    await this.items.load();
    this.currency = checkpoint?.currency ?? this.currency;

    // An interrupted currency change leaves items that cannot be summed with the others.
    const otherCurrencyItems = this.getAll().filter((item) => item.currency !== this.currency);
    const isComplete = otherCurrencyItems.length === 0 && this.items.countUnreadable() === 0;
    otherCurrencyItems.forEach((item) => this.items.delete(item.id));
    this.items.deleteUnreadable();

    // An incomplete cache counts as not downloaded, because its total and export would be wrong.
    if (checkpoint && isComplete) {
      this.syncedAt = checkpoint.syncedAt;
      this.cursor = this.storedItemCount === this.getAll().length ? checkpoint.cursor : null;
    }
  }

  get(itemId: string): Item | undefined {
    return this.items.get(itemId);
  }

  getAll(): Item[] {
    return this.items.getAll();
  }

  /** Stores `item`, or removes it if it is deleted. Its currency must be the cache's. */
  put(item: Item): void {
    if (item.deleted) {
      this.delete(item.id);
    } else {
      this.items.set(item);
    }
  }

  delete(itemId: string): void {
    this.items.delete(itemId);
  }

  clear(): void {
    this.getAll().forEach((item) => this.delete(item.id));
  }

  applyPage(page: ItemPage, now: number): void {
    page.items.forEach((item) => this.put(item));
    page.deleted_item_ids.forEach((itemId) => this.delete(itemId));
    this.cursor = page.cursor;
    this.currency = page.currency;
    this.syncedAt = now;
  }

  /** Writes the items before the cursor, so that an interruption repeats a page, never skips one. */
  async flush(): Promise<void> {
    const checkpoint = { cursor: this.cursor, currency: this.currency, syncedAt: this.syncedAt };
    const itemCount = this.getAll().length;
    await this.items.flush();
    if (itemCount !== this.storedItemCount) {
      await this.storage.write(ITEM_COUNT_KEY, itemCount);
      this.storedItemCount = itemCount;
    }
    await this.storage.write(CHECKPOINT_KEY, checkpoint);
  }
}
