import Papa from 'papaparse';

import { formatCalendarDate } from '@/lib/dates';
import { CONDITION_LABELS } from '@/lib/stamp-text';
import type { Item } from '@/services/api/generated';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula in a cell that has several lines. */
const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

const COLUMNS: Record<string, (item: Item) => string | number | null | undefined> = {
  Title: (item) => item.title,
  Country: (item) => item.country,
  Year: (item) => item.year,
  Denomination: (item) => item.denomination,
  Colour: (item) => item.colour,
  Issue: (item) => item.issue_name,
  'Catalogue hint': (item) => item.catalogue_hint,
  Condition: (item) => CONDITION_LABELS[item.condition],
  Quantity: (item) => item.quantity,
  'Total value': (item) => item.current_value,
  Currency: (item) => item.currency,
  'Median asking price': (item) => item.estimate?.median,
  'Low asking price': (item) => item.estimate?.low,
  'High asking price': (item) => item.estimate?.high,
  Listings: (item) => item.estimate?.listing_count,
  'Priced on': (item) => item.last_priced_at && formatCalendarDate(item.last_priced_at),
  'Edited since pricing': (item) => (item.is_value_outdated ? 'Yes' : null),
  'Added on': (item) => formatCalendarDate(item.created_at),
  Notes: (item) => item.notes,
};

/** One row per item, oldest first. The value cells of an unpriced item are empty. */
export function buildCollectionCsv(items: Item[]): string {
  const data = [...items]
    .sort((left, right) => Date.parse(left.created_at) - Date.parse(right.created_at))
    .map((item) => Object.values(COLUMNS).map((getCell) => getCell(item)));
  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data },
    { escapeFormulae: FORMULA_PREFIX },
  );
  return BYTE_ORDER_MARK + csv;
}
