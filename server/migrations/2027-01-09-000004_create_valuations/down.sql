DROP TABLE value_estimates, similar_listings, valuations, market_searches, exchange_rates;
