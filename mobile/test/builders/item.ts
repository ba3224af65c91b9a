import { randomUUID } from 'node:crypto';

import { formatDecimal, parseMinorUnits } from '@/lib/money';
import type { CollectionSummary, Item, ItemPage, RefreshChange } from '@/services/api/generated';

interface ItemOverrides extends Partial<Item> {
  /** Sets the estimate and `current_value`; null builds an unpriced item. */
  median?: string | null;
}

export function buildItem({ median = '4.00', ...overrides }: ItemOverrides = {}): Item {
  const { currency = 'USD', quantity = 1, condition = 'used' } = overrides;
  const pricedAt = overrides.last_priced_at ?? new Date().toISOString();
  return {
    id: randomUUID(),
    scan_id: randomUUID(),
    image_key: randomUUID(),
    title: '2½c Numeral',
    country: 'Netherlands',
    year: 1876,
    denomination: '2½c',
    colour: 'violet',
    issue_name: 'Numeral',
    catalogue_hint: 'Scott 37',
    search_query: 'Netherlands 1876 numeral 37',
    condition,
    quantity,
    notes: '',
    currency,
    current_value: median && formatDecimal(parseMinorUnits(median, currency) * quantity, currency),
    estimate:
      median === null
        ? null
        : {
            id: randomUUID(),
            condition,
            low: median,
            median,
            high: median,
            average: median,
            listing_count: 14,
            currency,
            is_condition_fallback: false,
            fetched_at: pricedAt,
          },
    price_change_percent: null,
    is_value_outdated: false,
    last_priced_at: median && pricedAt,
    created_at: '2026-01-05T10:00:00Z',
    updated_at: '2026-01-05T10:00:00Z',
    deleted: false,
    sync_version: 1,
    ...overrides,
  };
}

export function buildItemPage(overrides: Partial<ItemPage> = {}): ItemPage {
  return {
    items: [],
    deleted_item_ids: [],
    cursor: '0',
    has_more: false,
    currency: 'USD',
    ...overrides,
  };
}

export function buildSummary(lastChange: Omit<RefreshChange, 'refreshed_at'>): CollectionSummary {
  return {
    total_value: '4.00',
    currency: 'USD',
    item_count: 1,
    unpriced_count: 0,
    last_change: { ...lastChange, refreshed_at: '2026-01-05T10:00:00Z' },
  };
}
