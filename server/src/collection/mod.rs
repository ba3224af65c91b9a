//! The collection's total, its refreshes and its history.

mod claims;
mod handlers;
mod history;
mod largest_changes;
mod models;
mod percent;
mod refresh;
mod repricing;
mod snapshots;
mod summary;
mod total;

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
