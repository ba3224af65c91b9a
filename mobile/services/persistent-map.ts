import type { ZodType } from 'zod';

import type { UserStorage } from '@/services/user-storage';

/**
 * An in-memory map by `id` with one storage entry per value. Changes apply to memory at once, and
 * `flush` writes only the entries that changed.
 */
export class PersistentMap<T extends { id: string }> {
  private readonly values = new Map<string, T>();
  private readonly dirtyIds = new Set<string>();
  private unreadableIds: string[] = [];

  constructor(
    private readonly storage: UserStorage,
    private readonly keyPrefix: string,
    private readonly schema: ZodType<T>,
  ) {}

  /** Reads the stored entries. Unreadable ones stay in storage until `deleteUnreadable`. */
  async load(): Promise<void> {
    const { values, invalidKeys } = await this.storage.readAll(this.keyPrefix, this.schema);
    values.forEach((value) => this.values.set(value.id, value));
    this.unreadableIds = invalidKeys.map((key) => key.slice(this.keyPrefix.length));
  }

  countUnreadable(): number {
    return this.unreadableIds.length;
  }

  deleteUnreadable(): void {
    this.unreadableIds.forEach((id) => this.dirtyIds.add(id));
    this.unreadableIds = [];
  }

  get(id: string): T | undefined {
    return this.values.get(id);
  }

  getAll(): T[] {
    return [...this.values.values()];
  }

  set(value: T): void {
    this.values.set(value.id, value);
    this.dirtyIds.add(value.id);
  }

  delete(id: string): void {
    if (this.values.delete(id)) {
      this.dirtyIds.add(id);
    }
  }

  /** Writes the changed entries. If it rejects, the next call writes them again. */
  async flush(): Promise<void> {
    const ids = [...this.dirtyIds];
    const changedValues = ids.flatMap((id) => this.values.get(id) ?? []);
    const deletedIds = ids.filter((id) => !this.values.has(id));
    this.dirtyIds.clear();
    try {
      await this.storage.writeMany(changedValues.map((value) => [this.buildKey(value.id), value]));
      await this.storage.removeMany(deletedIds.map((id) => this.buildKey(id)));
    } catch (error) {
      ids.forEach((id) => this.dirtyIds.add(id));
      throw error;
    }
  }

  private buildKey(id: string): string {
    return this.keyPrefix + id;
  }
}
