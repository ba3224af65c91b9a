//! Subscription status and the gate for paid routes.

mod gate;
mod handlers;
mod models;
mod queries;

pub use gate::ActiveSubscriber;
pub use models::{Subscription, SubscriptionResponse};
pub use queries::store_subscription;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_subscription)
        .service(handlers::update_subscription);
}
