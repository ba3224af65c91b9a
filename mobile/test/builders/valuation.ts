import type {
  Estimate,
  SimilarListing,
  SimilarListings,
  Valuation,
} from '@/services/api/generated';

export function buildEstimate(overrides: Partial<Estimate> = {}): Estimate {
  return {
    id: 'estimate-1',
    condition: 'used',
    low: '2.10',
    median: '4.00',
    high: '7.45',
    average: '4.38',
    listing_count: 14,
    currency: 'USD',
    is_condition_fallback: false,
    fetched_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildValuation(overrides: Partial<Valuation> = {}): Valuation {
  return {
    market_status: 'available',
    estimates: [buildEstimate()],
    found_listing_count: 41,
    suggested_catalogue_hint: null,
    fetched_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildListing(overrides: Partial<SimilarListing> = {}): SimilarListing {
  return {
    external_id: 'v1|1|0',
    title: 'Netherlands Scott 37 2½c violet used',
    price: '3.50',
    currency: 'USD',
    original_price: null,
    original_currency: null,
    image_url: null,
    item_url: 'https://www.ebay.com/itm/1',
    condition: 'used',
    exclusion_reason: null,
    ...overrides,
  };
}

export function buildSimilarListings(overrides: Partial<SimilarListings> = {}): SimilarListings {
  return {
    search_query: 'Netherlands 1876 numeral 37',
    fetched_at: new Date().toISOString(),
    sold_search_url: 'https://www.ebay.com/sch/i.html?_nkw=Netherlands&LH_Sold=1',
    listings: [buildListing()],
    ...overrides,
  };
}
