//! Value estimates from marketplace listings. docs/valuation.md describes the method.

mod account_deletion;
pub mod classification;
mod estimates;
mod handlers;
pub mod listing_filter;
mod listing_store;
mod market_search;
mod models;
mod pricing;
mod scan_valuation;
mod search_cache;
mod search_quota;
pub mod selection;
#[cfg(test)]
mod selection_tests;
mod short_query;
mod similar_listings;
mod statistics;
#[cfg(test)]
mod test_support;

pub use estimates::{EstimateRow, bind_estimate, find_scan_estimate, insert_estimates};
pub use listing_store::store_listings;
pub use models::*;
pub use pricing::{Pricing, PricingRequest, price_stamp};
pub use search_cache::{SEARCH_CACHE_LIFETIME, SearchLocks, purge_expired_searches};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_valuation)
        .service(handlers::get_valuation)
        .service(handlers::get_listings)
        .service(account_deletion::answer_deletion_challenge)
        .service(account_deletion::acknowledge_account_deletion);
}
