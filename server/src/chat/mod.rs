//! Threads of questions to the assistant.

mod exchange;
mod handlers;
mod models;
mod queries;
mod reply_text;

pub use exchange::MESSAGES_PER_DAY;
pub use models::{ChatExchange, ChatMessage, ChatThread};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_threads)
        .service(handlers::create_thread)
        .service(handlers::delete_thread)
        .service(handlers::list_messages)
        .service(handlers::send_message)
        .service(handlers::report_message);
}
