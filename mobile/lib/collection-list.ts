import { getItemValue, sumItemValues, type CollectionTotal } from '@/lib/collection-value';
import { createSearchMatcher, normalizeSearchText } from '@/lib/search-text';
import { STAMP_FIELD_LABELS } from '@/lib/stamp-text';
import type { Item } from '@/services/api/generated';

export type SortOrder = 'value' | 'dateAdded' | 'name';

/** An item with the keys that search and sorting compare. */
interface ListEntry {
  item: Item;
  searchText: string;
  nameKey: string;
  value: number | null;
  createdAt: number;
}

interface ListFilter {
  query: string;
  /** Null selects every country. */
  country: string | null;
}

export interface FilterResult {
  matchingItems: Item[];
  subtotal: CollectionTotal;
}

const UNPRICED_SORT_VALUE = -1;
const NUMBER_KEY_LENGTH = 12;

/** The server stores these issuers under their full names, even if the user typed the abbreviation. */
const COUNTRY_ABBREVIATIONS = new Map([
  ['East Germany', 'DDR GDR'],
  ['Great Britain', 'GB UK'],
  ['New Zealand', 'NZ'],
  ["People's Republic of China", 'PRC'],
  ['Soviet Union', 'USSR'],
  ['United States', 'USA'],
]);

// Items are immutable, so an edit recomputes the keys of one item only.
const entriesByItem = new WeakMap<Item, ListEntry>();

/** Pads numbers so that 2c precedes 10c. Intl.Collator costs a native call per comparison. */
function buildNameKey(title: string): string {
  return normalizeSearchText(title).replace(/\d+/g, (digits) =>
    digits.padStart(NUMBER_KEY_LENGTH, '0'),
  );
}

function buildSearchText(item: Item): string {
  const details = STAMP_FIELD_LABELS.map(([field]) => item[field]);
  return normalizeSearchText(
    [item.title, ...details, COUNTRY_ABBREVIATIONS.get(item.country), item.notes].join(' '),
  );
}

function getListEntry(item: Item): ListEntry {
  const entry = entriesByItem.get(item) ?? {
    item,
    searchText: buildSearchText(item),
    nameKey: buildNameKey(item.title),
    value: getItemValue(item),
    createdAt: Date.parse(item.created_at),
  };
  entriesByItem.set(item, entry);
  return entry;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareNewestFirst(first: ListEntry, second: ListEntry): number {
  return second.createdAt - first.createdAt || compareText(first.item.id, second.item.id);
}

const COMPARATORS: Record<SortOrder, (first: ListEntry, second: ListEntry) => number> = {
  value: (first, second) =>
    (second.value ?? UNPRICED_SORT_VALUE) - (first.value ?? UNPRICED_SORT_VALUE) ||
    compareNewestFirst(first, second),
  dateAdded: compareNewestFirst,
  name: (first, second) =>
    compareText(first.nameKey, second.nameKey) || compareNewestFirst(first, second),
};

/** Sorts by highest value (unpriced last), newest, or title. */
export function buildSortedEntries(items: readonly Item[], sortOrder: SortOrder): ListEntry[] {
  return items.map(getListEntry).sort(COMPARATORS[sortOrder]);
}

/** The matching items keep the order of `entries`. */
export function filterEntries(entries: readonly ListEntry[], filter: ListFilter): FilterResult {
  const { query, country } = filter;
  const matchesQuery = createSearchMatcher(query);
  const matches = entries.filter(
    ({ item, searchText }) =>
      (country === null || item.country === country) && matchesQuery(searchText),
  );
  return {
    matchingItems: matches.map(({ item }) => item),
    subtotal: sumItemValues(matches.map(({ value }) => value)),
  };
}

/** Returns the distinct countries by descending item count, then alphabetically. */
export function listCountries(items: readonly Item[]): string[] {
  const itemCounts = new Map<string, number>();
  for (const { country } of items) {
    itemCounts.set(country, (itemCounts.get(country) ?? 0) + 1);
  }
  return [...itemCounts]
    .sort(
      ([firstCountry, firstCount], [secondCountry, secondCount]) =>
        secondCount - firstCount || compareText(firstCountry, secondCountry),
    )
    .map(([country]) => country);
}
