//! Saved stamps: saving, editing and sync.

mod conversion;
mod editing;
mod handlers;
mod history;
mod models;
mod purge;
mod queries;
mod rows;
mod saving;
mod sync;

pub use conversion::convert_item;
pub use models::*;
pub use purge::purge_deleted_items;
pub use queries::{find_item, load_item_row, load_item_rows, match_active_items};
pub use rows::{ItemRow, ItemValue};
pub use saving::MAX_ITEM_COUNT;
pub use sync::SYNC_PAGE_SIZE;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_items)
        .service(handlers::create_item)
        .service(handlers::update_item)
        .service(handlers::get_item_history);
}
