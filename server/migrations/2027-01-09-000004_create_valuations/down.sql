ALTER TABLE collection_items DROP CONSTRAINT collection_items_estimate_id_fkey;
DROP TABLE value_estimates, similar_listings, valuations, market_searches, exchange_rates;
