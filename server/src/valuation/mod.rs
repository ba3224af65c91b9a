//! Value estimates from marketplace listings.

mod handlers;
mod models;

pub use models::*;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_valuation)
        .service(handlers::get_valuation)
        .service(handlers::get_listings);
}
