//! Exchange rates by publication date.

mod conversion;
mod converter;
mod handlers;
mod queries;
mod refresh;

pub use conversion::ExchangeRates;
pub use converter::CurrencyConverter;
pub use queries::{
    find_latest_rate_date, load_exchange_rates, load_offered_currencies, store_rates,
};
pub use refresh::refresh_exchange_rates;
use utoipa_actix_web::service_config::ServiceConfig;

/// Always offered: it is the currency of the searched marketplace, so it needs no rate.
pub const DEFAULT_CURRENCY: &str = "USD";

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_currencies);
}
