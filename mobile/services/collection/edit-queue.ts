import { z } from 'zod';

import { filterChanges, type ItemChanges } from '@/lib/item-edits';
import type { Item } from '@/services/api/generated';
import * as schemas from '@/services/api/generated/schemas';
import { PersistentMap } from '@/services/persistent-map';
import type { UserStorage } from '@/services/user-storage';

const editSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  /** Names the item in a notice, also after the item has left the cache. */
  itemTitle: z.string(),
  changes: schemas.ItemEdit.omit({ updated_at: true }),
  /** Epoch milliseconds; strictly increasing among the edits of one item. */
  updatedAt: z.number(),
  /** Null while the edit is pending. */
  failure: z.enum(['superseded', 'rejected', 'purged']).nullable(),
});

export type Edit = z.infer<typeof editSchema>;
type EditFailure = NonNullable<Edit['failure']>;
export type FailedEdit = Edit & { failure: EditFailure };

/** The edits that the server has not applied. A failed edit stays until the user resolves it. */
export class EditQueue {
  private readonly edits: PersistentMap<Edit>;

  constructor(storage: UserStorage) {
    this.edits = new PersistentMap(storage, 'edits/', editSchema);
  }

  load(): Promise<void> {
    return this.edits.load();
  }

  flush(): Promise<void> {
    return this.edits.flush();
  }

  /** Returns the pending edits in the order to send them. */
  getPending(): Edit[] {
    return this.getSorted().filter((edit) => edit.failure === null);
  }

  getFailed(): FailedEdit[] {
    return this.getSorted().filter((edit): edit is FailedEdit => edit.failure !== null);
  }

  countUnreadable(): number {
    return this.edits.countUnreadable();
  }

  removeUnreadable(): void {
    this.edits.deleteUnreadable();
  }

  enqueue(item: Item, changes: ItemChanges, now: number): void {
    const edit = { itemId: item.id, itemTitle: item.title, changes };
    this.append(edit, Date.parse(item.updated_at), now);
  }

  /** Queues a failed edit again as the newest edit of `item`, which is undefined if deleted. */
  requeue(edit: Edit, item: Item | undefined, now: number): void {
    this.append(edit, item ? Date.parse(item.updated_at) : edit.updatedAt, now);
    this.remove(edit);
  }

  markApplied(edit: Edit): void {
    this.removeReplacedFields(edit);
    this.remove(edit);
  }

  /** `serverUpdatedAt` is the timestamp that `requeue` must exceed. */
  markFailed(edit: Edit, failure: EditFailure, serverUpdatedAt = edit.updatedAt): void {
    this.removeReplacedFields(edit);
    this.edits.set({ ...edit, failure, updatedAt: serverUpdatedAt });
  }

  remove(edit: Edit): void {
    this.edits.delete(edit.id);
  }

  /** Removes the fields of `laterEdit` from failed edits, because requeueing them would undo it. */
  private removeReplacedFields(laterEdit: Edit): void {
    for (const edit of this.getFailed().filter(({ itemId }) => itemId === laterEdit.itemId)) {
      const changes = filterChanges(edit.changes, (field) => !(field in laterEdit.changes));
      if (changes) {
        this.edits.set({ ...edit, changes });
      } else {
        this.remove(edit);
      }
    }
  }

  /** The timestamp exceeds every known one of the item, so a slow clock cannot block the edit. */
  private append(
    { itemId, itemTitle, changes }: Pick<Edit, 'itemId' | 'itemTitle' | 'changes'>,
    itemUpdatedAt: number,
    now: number,
  ): void {
    const queuedTimestamps = this.edits
      .getAll()
      .filter((edit) => edit.itemId === itemId)
      .map((edit) => edit.updatedAt);
    const updatedAt = Math.max(now, Math.max(itemUpdatedAt, ...queuedTimestamps) + 1);
    const id = `${itemId}-${updatedAt}`;
    this.edits.set({ id, itemId, itemTitle, changes, updatedAt, failure: null });
  }

  private getSorted(): Edit[] {
    return this.edits.getAll().sort((first, second) => first.updatedAt - second.updatedAt);
  }
}
