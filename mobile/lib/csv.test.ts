import Papa from 'papaparse';

import { buildCollectionCsv } from '@/lib/csv';
import { buildItem } from '@/test/builders/item';

function exportAndParse(...items) {
  return Papa.parse<Record<string, string>>(buildCollectionCsv(items), { header: true }).data;
}

it('starts with a byte order mark and the header', () => {
  expect(buildCollectionCsv([buildItem()])).toMatch(/^\uFEFFTitle,Country,Year,/);
});

it.each([
  'Album 2, page 14',
  'The "inverted" one',
  'First line\nSecond line',
  'Windows\r\nline break',
  '2½d',
  '日本郵便 菊切手',
  'a=1+1',
])('reads %j back unchanged', (text) => {
  expect(exportAndParse(buildItem({ title: text, notes: text }))).toMatchObject([
    { Title: text, Notes: text },
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nSecond line', '＝1+1'])(
  'marks %j as text so that it is not a formula',
  (notes) => {
    expect(exportAndParse(buildItem({ notes }))).toMatchObject([{ Notes: `'${notes}` }]);
  },
);

it('writes values as plain decimals with their currency', () => {
  expect(exportAndParse(buildItem({ median: '1200.50', quantity: 3 }))).toMatchObject([
    { 'Median asking price': '1200.50', 'Total value': '3601.50', Currency: 'USD' },
  ]);
});

it('leaves the values of an unpriced item empty', () => {
  expect(exportAndParse(buildItem({ median: null }))).toMatchObject([
    { 'Median asking price': '', 'Total value': '', Listings: '', 'Priced on': '' },
  ]);
});

it('writes local calendar dates, oldest item first', () => {
  const newerItem = buildItem({ created_at: new Date(2027, 2, 4, 23, 30).toISOString() });
  const olderItem = buildItem({ created_at: new Date(2026, 11, 25, 0, 30).toISOString() });

  expect(exportAndParse(newerItem, olderItem)).toMatchObject([
    { 'Added on': '2026-12-25' },
    { 'Added on': '2027-03-04' },
  ]);
});
