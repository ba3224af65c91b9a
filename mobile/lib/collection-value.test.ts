import { calculateTotal, hasStaleValue } from '@/lib/collection-value';
import { buildItem } from '@/test/builders/item';

it('counts an unpriced item without adding it to the total', () => {
  const items = ['0.10', '0.20', null].map((median) => buildItem({ median }));

  expect(calculateTotal(items)).toEqual({ value: 30, itemCount: 3, pricedCount: 2 });
});

it('has no total when no item is priced', () => {
  expect(calculateTotal([buildItem({ median: null })]).value).toBeNull();
});

it.each([
  ['priced exactly 7 days ago', false, { last_priced_at: '2026-03-01T12:00:00Z' }],
  ['priced more than 7 days ago', true, { last_priced_at: '2026-03-01T11:59:59Z' }],
  ['outdated by an edit', true, { is_value_outdated: true }],
  ['never priced', false, { median: null }],
])('hasStaleValue of an item %s is %s', (_description, expected, overrides) => {
  expect(hasStaleValue(buildItem(overrides), Date.parse('2026-03-08T12:00:00Z'))).toBe(expected);
});
