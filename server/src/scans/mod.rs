//! Photo upload and identification.

mod handlers;
mod models;

pub use models::*;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_scan)
        .service(handlers::list_scans)
        .service(handlers::get_scan)
        .service(handlers::update_scan)
        .service(handlers::delete_scan)
        .service(handlers::retry_scan)
        .service(handlers::get_image);
}
