//! Sign-in and sessions.

mod apple;
mod client_address;
mod handlers;
mod magic_code;
mod magic_link;
mod middleware;
mod models;
mod session;

pub use magic_code::parse_email;
pub use middleware::authenticate_request;
pub use models::SessionResponse;
pub use session::{SESSION_LIFETIME, Session, authenticate_token, start_session};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::request_magic_code)
        .service(handlers::verify_magic_code)
        .service(handlers::open_magic_link)
        .service(handlers::create_apple_nonce)
        .service(handlers::sign_in_with_apple)
        .service(handlers::delete_session);
}
