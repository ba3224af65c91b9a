mod account_deletion;
mod estimates;
mod exchange_rates;
mod listings;
mod market_failures;
mod quota;
mod search_cache;
mod second_search;
