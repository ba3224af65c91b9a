import { searchCurrencies } from '@/lib/currencies';

const CODES = ['USD', 'EUR', 'GBP', 'PLN', 'CHF', 'XTS'];

it.each([
  [' eur ', 'EUR'],
  ['Euros', 'EUR'],
  ['zloty', 'PLN'],
  ['pound sterling', 'GBP'],
  ['switzerland', 'CHF'],
  ['£', 'GBP'],
  ['xts', 'XTS'],
])('finds %j', (query, expectedCode) => {
  expect(searchCurrencies(CODES, query)).toEqual([expectedCode]);
});

it('lists every code by name for an empty query', () => {
  expect(searchCurrencies(CODES, '')).toEqual(['GBP', 'EUR', 'PLN', 'CHF', 'USD', 'XTS']);
});

it('omits a currency that the server does not offer', () => {
  expect(searchCurrencies(CODES, 'yen')).toEqual([]);
});
