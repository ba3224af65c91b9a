//! Photo upload and identification.

mod handlers;
mod identification;
mod lifecycle;
mod models;
mod queries;
mod selection;
mod upload_form;

pub use identification::identify_photo;
pub use models::*;
pub use queries::{load_scan, lock_scan, mark_scan_saved};
pub use upload_form::MAX_PHOTO_BYTES;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .app_data(upload_form::build_form_config())
        .service(handlers::create_scan)
        .service(handlers::list_scans)
        .service(handlers::get_scan)
        .service(handlers::update_scan)
        .service(handlers::delete_scan)
        .service(handlers::retry_scan)
        .service(handlers::get_image);
}
