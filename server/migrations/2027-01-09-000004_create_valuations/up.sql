CREATE TABLE exchange_rates (
    rate_date DATE NOT NULL,
    currency TEXT NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    -- Units of `currency` per 1 EUR. EUR has a row of its own with rate 1.
    rate NUMERIC NOT NULL CHECK (rate > 0),
    PRIMARY KEY (rate_date, currency)
);

CREATE INDEX exchange_rates_currency_index ON exchange_rates (currency);

CREATE TABLE market_searches (
    normalized_query TEXT PRIMARY KEY,
    listings JSONB NOT NULL,
    fetched_at TIMESTAMPTZ NOT NULL
);

-- A stamp's latest search. Listings belong to it because they are shown even without an estimate.
CREATE TABLE valuations (
    scan_id UUID PRIMARY KEY REFERENCES scans ON DELETE CASCADE,
    search_query TEXT NOT NULL,
    market_status TEXT NOT NULL CHECK (market_status IN ('available', 'unavailable', 'quota_exceeded')),
    suggested_catalogue_hint TEXT,
    rate_date DATE,
    fetched_at TIMESTAMPTZ NOT NULL,
    -- Until the scan is saved, equals created_at of the estimates made from this search.
    priced_at TIMESTAMPTZ NOT NULL
);

CREATE TABLE similar_listings (
    scan_id UUID NOT NULL REFERENCES valuations ON DELETE CASCADE,
    external_id TEXT NOT NULL,
    title TEXT NOT NULL,
    price NUMERIC NOT NULL CHECK (price > 0),
    currency TEXT NOT NULL,
    image_url TEXT,
    item_url TEXT NOT NULL,
    seller_key TEXT,
    condition TEXT NOT NULL CHECK (condition IN ('mint', 'used', 'damaged', 'unknown')),
    exclusion_reason TEXT CHECK (exclusion_reason IN (
        'multiple_stamps', 'postal_cover', 'not_genuine', 'different_stamp',
        'unconvertible_currency', 'different_condition', 'seller_limit', 'outlier'
    )),
    PRIMARY KEY (scan_id, external_id)
);

CREATE TABLE value_estimates (
    id UUID PRIMARY KEY DEFAULT gen_random_uuid(),
    scan_id UUID NOT NULL REFERENCES scans ON DELETE CASCADE,
    item_id UUID REFERENCES collection_items ON DELETE CASCADE,
    condition TEXT NOT NULL CHECK (condition IN ('mint', 'used', 'damaged', 'unknown')),
    low NUMERIC NOT NULL CHECK (low >= 0),
    median NUMERIC NOT NULL,
    high NUMERIC NOT NULL,
    average NUMERIC NOT NULL CHECK (average >= 0),
    listing_count INTEGER NOT NULL CHECK (listing_count >= 3),
    currency TEXT NOT NULL,
    -- Null if no rates were stored when the estimate was made.
    rate_date DATE,
    is_condition_fallback BOOLEAN NOT NULL,
    price_change NUMERIC,
    fetched_at TIMESTAMPTZ NOT NULL,
    created_at TIMESTAMPTZ NOT NULL DEFAULT now(),
    CHECK (low <= median AND median <= high),
    CHECK (price_change IS NULL OR item_id IS NOT NULL)
);

CREATE INDEX value_estimates_scan_id_index ON value_estimates (scan_id);
CREATE INDEX value_estimates_item_id_created_at_index ON value_estimates (item_id, created_at);

-- Deferred, because an item and its latest estimate reference each other.
ALTER TABLE collection_items ADD CONSTRAINT collection_items_estimate_id_fkey
    FOREIGN KEY (estimate_id) REFERENCES value_estimates DEFERRABLE INITIALLY DEFERRED;
