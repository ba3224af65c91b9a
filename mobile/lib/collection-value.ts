import { DAY_MS } from '@/lib/dates';
import { parseMinorUnits } from '@/lib/money';
import type { Item } from '@/services/api/generated';

const STALE_AGE_MS = 7 * DAY_MS;

export interface CollectionTotal {
  /** In minor units; null when no item is priced, because an unknown value is not zero. */
  value: number | null;
  itemCount: number;
  pricedCount: number;
}

/** Returns the value of all copies in minor units, or null for an unpriced item. */
export function getItemValue(item: Item): number | null {
  return item.current_value === null ? null : parseMinorUnits(item.current_value, item.currency);
}

export function sumItemValues(values: readonly (number | null)[]): CollectionTotal {
  const knownValues = values.filter((value) => value !== null);
  return {
    value: knownValues.length === 0 ? null : knownValues.reduce((sum, value) => sum + value),
    itemCount: values.length,
    pricedCount: knownValues.length,
  };
}

export function calculateTotal(items: readonly Item[]): CollectionTotal {
  return sumItemValues(items.map(getItemValue));
}

/** Whether `item` has a value that is older than 7 days or predates an identifying edit. */
export function hasStaleValue(item: Item, now: number): boolean {
  return (
    item.is_value_outdated ||
    (item.last_priced_at !== null && now - Date.parse(item.last_priced_at) > STALE_AGE_MS)
  );
}
