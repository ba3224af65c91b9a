import { describeRefreshResult, getRefreshTone } from '@/lib/refresh-text';

const EMPTY_RESULT = {
  updated_count: 0,
  too_few_listings_count: 0,
  market_unavailable_count: 0,
  remaining_count: 0,
};

it.each([
  [{}, 'All values are up to date'],
  [{ updated_count: 3 }, '3 updated'],
  [{ updated_count: 20, remaining_count: 35 }, '20 updated, 35 to go'],
  [{ updated_count: 2, too_few_listings_count: 1 }, '2 updated, 1 with too few listings'],
  [
    { updated_count: 2, market_unavailable_count: 1, remaining_count: 1 },
    '2 updated, 1 to go, no answer from eBay for 1',
  ],
  [{ market_unavailable_count: 5 }, 'eBay isn’t answering right now. Your values are unchanged.'],
  [{ remaining_count: 5 }, 'A refresh is already under way'],
])('describes %j as "%s"', (counts, expectedText) => {
  expect(describeRefreshResult({ ...EMPTY_RESULT, ...counts })).toBe(expectedText);
});

it.each([
  [{ updated_count: 3 }, 'success'],
  [{ too_few_listings_count: 20 }, 'warning'],
  [{ updated_count: 2, market_unavailable_count: 1 }, 'error'],
])('gives %j the tone %s', (counts, expectedTone) => {
  expect(getRefreshTone({ ...EMPTY_RESULT, ...counts })).toBe(expectedTone);
});
