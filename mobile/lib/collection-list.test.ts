import { buildSortedEntries, filterEntries, listCountries } from '@/lib/collection-list';
import { buildItem } from '@/test/builders/item';

function listTitles(overridesList, { sortOrder = 'name', query = '', country = null }) {
  const entries = buildSortedEntries(overridesList.map(buildItem), sortOrder);
  return filterEntries(entries, { query, country }).matchingItems.map((item) => item.title);
}

it('sorts by the value of all copies, with unpriced items last', () => {
  const items = [
    { title: 'Unpriced', median: null },
    { title: 'Nine', median: '9.00' },
    { title: 'Twelve', median: '4.00', quantity: 3 },
  ];

  expect(listTitles(items, { sortOrder: 'value' })).toEqual(['Twelve', 'Nine', 'Unpriced']);
});

it('sorts by date added regardless of the number of fraction digits', () => {
  const items = [
    { title: 'Older', created_at: '2026-01-05T10:00:00Z' },
    { title: 'Newer', created_at: '2026-01-05T10:00:00.250123Z' },
  ];

  expect(listTitles(items, { sortOrder: 'dateAdded' })).toEqual(['Newer', 'Older']);
});

it.each([
  ['numbers by magnitude', ['2c Numeral', '2½c Numeral', '3c Numeral', '10c Numeral']],
  ['letters without case or accents', ['airmail', 'Österreich', 'Posthorn']],
])('sorts names with %s', (_rule, expectedTitles) => {
  const items = expectedTitles.toReversed().map((title) => ({ title }));

  expect(listTitles(items, { sortOrder: 'name' })).toEqual(expectedTitles);
});

it.each([
  ['title', 'Curtiss Jenny', 'jenny'],
  ['country', 'Bavaria', 'bavaria'],
  ['year', 1918, '1918'],
  ['denomination', '24¢', '24c'],
  ['colour', 'carmine and blue', 'carmine'],
  ['issue_name', 'Columbian', 'columbian'],
  ['catalogue_hint', 'Scott C3', 'c3'],
  ['notes', 'From Grandpa’s album', 'grandpas'],
])('searches the %s', (field, value, query) => {
  expect(listTitles([{}, { [field]: value }], { query })).toHaveLength(1);
});

it.each([
  ['United States', 'usa'],
  ['Great Britain', 'UK'],
  ['Soviet Union', 'ussr'],
])('finds %s by the abbreviation "%s"', (country, query) => {
  expect(listTitles([{}, { country }], { query })).toHaveLength(1);
});

it('matches terms from different fields', () => {
  const items = [{ title: 'Posthorn', year: 1877 }, { title: 'Posthorn' }];

  expect(listTitles(items, { query: '1877 posthorn' })).toHaveLength(1);
});

it('filters by the exact country', () => {
  const items = [
    { title: 'East', country: 'East Germany' },
    { title: 'Reich', country: 'Germany' },
  ];

  expect(listTitles(items, { country: 'Germany' })).toEqual(['Reich']);
});

it('lists countries by item count, then alphabetically', () => {
  const items = ['Norway', 'Sweden', 'Brazil', 'Sweden'].map((country) => buildItem({ country }));

  expect(listCountries(items)).toEqual(['Sweden', 'Brazil', 'Norway']);
});
