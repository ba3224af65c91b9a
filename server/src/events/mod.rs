//! Live updates. An event carries no data: it tells a user's devices to sync.

mod bus;
mod socket;

pub use bus::{Event, EventBus};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(socket::open_event_socket);
}
