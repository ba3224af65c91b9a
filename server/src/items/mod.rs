//! Saved stamps: saving, editing and sync.

mod handlers;
mod models;

pub use models::*;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_items)
        .service(handlers::create_item)
        .service(handlers::update_item)
        .service(handlers::get_item_history);
}

/// Returns one of the user's items, unless it is deleted.
pub async fn find_item(
    _connection: &mut crate::database::Connection,
    _user: &crate::users::User,
    _item_id: uuid::Uuid,
) -> Result<Option<Item>, crate::error::ApiError> {
    todo!()
}
