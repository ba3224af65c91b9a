import { ApiError } from '@/services/api/api-error';
import type { Item, ItemEdit, ListItemsParams } from '@/services/api/generated';
import { buildItem, buildItemPage } from '@/test/builders/item';

const NON_IDENTIFYING_FIELDS = ['title', 'quantity', 'notes', 'deleted'];

/** The server's rules for `GET /items` and `PUT /items/{id}`, in memory. */
export class FakeItemServer {
  pageSize = 500;
  private readonly items = new Map<string, Item>();
  private readonly purgedItemIds = new Set<string>();

  constructor(
    items: Item[] = [],
    public currency = items[0]?.currency ?? 'USD',
    private syncVersion = 0,
  ) {
    items.forEach((item) => this.putItem(item));
  }

  getItem(itemId: string) {
    const item = this.items.get(itemId);
    if (!item) {
      throw new ApiError('not_found', 404);
    }
    return item;
  }

  /** The items that are not deleted. */
  getItems() {
    return [...this.items.values()].filter((item) => !item.deleted);
  }

  putItem(item: Item) {
    this.items.set(item.id, { ...item, sync_version: ++this.syncVersion });
  }

  repriceItem(itemId: string, median: string | null) {
    const { currency } = this;
    const item = this.getItem(itemId);
    const { estimate, current_value, last_priced_at } = buildItem({
      median,
      currency,
      quantity: item.quantity,
    });
    const price = { currency, estimate, current_value, last_priced_at };
    this.putItem({ ...item, ...price, is_value_outdated: false });
  }

  /** Converts every price without changing a `sync_version`. */
  changeCurrency(currency: string, convertMedian: (median: string) => string) {
    this.currency = currency;
    for (const { id, estimate, sync_version } of this.items.values()) {
      this.repriceItem(id, estimate && convertMedian(estimate.median));
      this.getItem(id).sync_version = sync_version;
    }
  }

  purgeItem(itemId: string) {
    this.putItem({ ...this.getItem(itemId), deleted: true });
    this.purgedItemIds.add(itemId);
  }

  listItems({ cursor = '0' }: ListItemsParams = {}) {
    const changedItems = [...this.items.values()]
      .filter((item) => item.sync_version > Number(cursor))
      .sort((first, second) => first.sync_version - second.sync_version);
    const pageItems = changedItems.slice(0, this.pageSize);
    return buildItemPage({
      items: pageItems.filter((item) => !item.deleted),
      deleted_item_ids: pageItems.filter((item) => item.deleted).map((item) => item.id),
      cursor: String(pageItems.at(-1)?.sync_version ?? cursor),
      has_more: changedItems.length > pageItems.length,
      currency: this.currency,
    });
  }

  updateItem(itemId: string, { updated_at, ...changes }: ItemEdit) {
    if (this.purgedItemIds.has(itemId)) {
      throw new ApiError('item_purged', 410);
    }
    const item = this.getItem(itemId);
    if (Date.parse(updated_at) <= Date.parse(item.updated_at)) {
      const isStored = Object.entries({ deleted: false, ...changes }).every(
        ([field, value]) => item[field as keyof Item] === value,
      );
      return { is_applied: isStored, item };
    }

    const editedItem = { ...item, deleted: false, ...changes, updated_at };
    const { currency, quantity, estimate } = editedItem;
    this.putItem({
      ...editedItem,
      current_value: buildItem({ currency, quantity, median: estimate?.median ?? null })
        .current_value,
      is_value_outdated:
        item.is_value_outdated ||
        Object.keys(changes).some((field) => !NON_IDENTIFYING_FIELDS.includes(field)),
    });
    return { is_applied: true, item: this.getItem(itemId) };
  }
}
