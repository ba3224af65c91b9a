//! Account settings and deletion.

mod deletion;
mod handlers;
mod settings;

pub use deletion::purge_deleted_accounts;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_account)
        .service(handlers::update_account)
        .service(handlers::delete_account);
}
