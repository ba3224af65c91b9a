import type { ItemChanges } from '@/lib/item-edits';
import type { Item } from '@/services/api/generated';
import type { CollectionStore } from '@/services/collection/collection-store';
import type { FailedEdit } from '@/services/collection/edit-queue';
import type { SyncEngine } from '@/services/collection/sync-engine';

/** Each change shows at once, offline too. Failures appear in the collection's state. */
export interface CollectionActions {
  /** Adds the item that saving a scan returned. */
  addItem: (item: Item) => void;
  /** Fields that equal the displayed item's are ignored. */
  editItem: (itemId: string, changes: ItemChanges) => void;
  deleteItem: (itemId: string) => void;
  /** Edits an item that another device deleted, which restores it. */
  restoreItem: (item: Item, changes: ItemChanges) => void;
  reapplyEdit: (edit: FailedEdit) => void;
  discardEdit: (edit: FailedEdit) => void;
  discardUnreadableEdits: () => void;
  retryStorageWrite: () => Promise<void>;
  sync: () => Promise<void>;
}

export function createCollectionActions(
  store: CollectionStore,
  { sync }: SyncEngine,
): CollectionActions {
  function editItem(itemId: string, changes: ItemChanges): void {
    store.editItem(itemId, changes);
    void sync();
  }

  return {
    addItem: (item) => {
      store.addItem(item);
      void sync();
    },
    editItem,
    deleteItem: (itemId) => editItem(itemId, { deleted: true }),
    restoreItem: (item, changes) => {
      store.restoreItem(item, changes);
      void sync();
    },
    reapplyEdit: (edit) => {
      store.reapplyEdit(edit);
      void sync();
    },
    discardEdit: (edit) => store.discardEdit(edit),
    discardUnreadableEdits: () => store.discardUnreadableEdits(),
    retryStorageWrite: store.flush,
    sync,
  };
}
