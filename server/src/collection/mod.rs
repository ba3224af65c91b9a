//! The collection's total, its refreshes and its history.

mod handlers;
mod models;

pub use models::*;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_collection_summary)
        .service(handlers::refresh_collection)
        .service(handlers::refresh_item)
        .service(handlers::get_collection_history)
        .service(handlers::get_largest_changes);
}
