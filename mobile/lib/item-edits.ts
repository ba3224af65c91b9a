import { formatDecimal, parseMinorUnits } from '@/lib/money';
import type { Item, ItemEdit } from '@/services/api/generated';

export type ItemChanges = Omit<ItemEdit, 'updated_at'>;

/** The fields that determine which listings price an item. */
const IDENTIFYING_FIELDS: (keyof ItemChanges)[] = [
  'country',
  'year',
  'denomination',
  'colour',
  'issue_name',
  'catalogue_hint',
  'condition',
];

function listChangedFields(changes: ItemChanges): (keyof ItemChanges)[] {
  const fields = Object.keys(changes) as (keyof ItemChanges)[];
  return fields.filter((field) => changes[field] !== undefined);
}

/** Returns the changes whose field satisfies `predicate`, or null if there are none. */
export function filterChanges(
  changes: ItemChanges,
  predicate: (field: keyof ItemChanges) => boolean,
): ItemChanges | null {
  const fields = listChangedFields(changes).filter(predicate);
  return fields.length === 0
    ? null
    : Object.fromEntries(fields.map((field) => [field, changes[field]]));
}

/** Returns the changes that `item` does not have yet, or null if there are none. */
export function omitUnchangedFields(changes: ItemChanges, item: Item): ItemChanges | null {
  return filterChanges(changes, (field) => changes[field] !== item[field]);
}

export function hasIdentifyingChange(changes: { [Field in keyof ItemChanges]?: unknown }): boolean {
  return IDENTIFYING_FIELDS.some((field) => field in changes);
}

/** Returns the item as the server will store it once it applies `changes`. */
export function applyChanges(item: Item, changes: ItemChanges): Item {
  const { estimate, currency } = item;
  const quantity = changes.quantity ?? item.quantity;
  return {
    ...item,
    ...changes,
    current_value:
      estimate && formatDecimal(parseMinorUnits(estimate.median, currency) * quantity, currency),
    is_value_outdated: item.is_value_outdated || hasIdentifyingChange(changes),
  };
}
