import { getEstimateState, getEstimateWarnings, getMedianPosition } from '@/lib/estimate';
import { buildEstimate, buildValuation } from '@/test/builders/valuation';

describe('getEstimateState', () => {
  it('does not use the estimate of another condition', () => {
    expect(getEstimateState(buildValuation(), 'mint')).toEqual({ status: 'too_few_listings' });
  });

  it.each(['unavailable', 'quota_exceeded'])('reports the market status %s', (status) => {
    const valuation = buildValuation({ market_status: status, estimates: [] });

    expect(getEstimateState(valuation, 'used')).toEqual({ status });
  });

  it('uses an estimate although the second search failed', () => {
    const valuation = buildValuation({ market_status: 'unavailable' });

    expect(getEstimateState(valuation, 'used').status).toBe('priced');
  });
});

describe('getEstimateWarnings', () => {
  it.each([{ listing_count: 5 }, { low: '0.57', high: '5.70' }])('is empty for %j', (overrides) => {
    expect(getEstimateWarnings(buildEstimate(overrides))).toEqual([]);
  });

  it.each([
    [{ listing_count: 4 }, 'Only 4 listings, so this is a rough guide.'],
    [{ low: '0.57', high: '5.71' }, 'Prices vary widely. Check the listings.'],
    [{ listing_count: 3, high: '4000.40' }, 'Only 3 listings, and prices vary widely.'],
  ])('has one warning for %j', (overrides, expected) => {
    expect(getEstimateWarnings(buildEstimate(overrides))).toEqual([expected]);
  });

  it.each([
    ['mint', 'includes those with no stated condition'],
    ['damaged', 'includes used ones'],
  ])('names the listings that the fallback adds for %s', (condition, expected) => {
    const estimate = buildEstimate({ condition, is_condition_fallback: true });

    expect(getEstimateWarnings(estimate)).toEqual([expect.stringContaining(expected)]);
  });
});

describe('getMedianPosition', () => {
  it('interpolates between low and high', () => {
    expect(getMedianPosition(buildEstimate({ low: '2', median: '4', high: '10' }))).toBe(0.25);
  });

  it('is centered when all prices are equal', () => {
    expect(getMedianPosition(buildEstimate({ low: '4', median: '4', high: '4' }))).toBe(0.5);
  });
});
