//! Exchange rates by publication date.

mod handlers;
mod queries;

pub use queries::load_offered_currencies;
use utoipa_actix_web::service_config::ServiceConfig;

/// Always offered: it is the currency of the searched marketplace, so it needs no rate.
pub const DEFAULT_CURRENCY: &str = "USD";

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_currencies);
}
