use diesel::{dsl, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{Item, ItemRow, convert_item};
use crate::{database::Connection, error::ApiError, schema::collection_items, users::User};

/// SQL condition for the user's items that are not deleted.
#[dsl::auto_type(no_type_alias)]
pub fn match_active_items(user_id: Uuid) -> _ {
    collection_items::user_id
        .eq(user_id)
        .and(collection_items::deleted_at.is_null())
}

pub async fn find_item_row(
    connection: &mut Connection,
    user_id: Uuid,
    item_id: Uuid,
) -> QueryResult<Option<ItemRow>> {
    ItemRow::query()
        .filter(collection_items::id.eq(item_id))
        .filter(collection_items::user_id.eq(user_id))
        .first(connection)
        .await
        .optional()
}

/// Returns one of the user's items, even if it is deleted.
pub async fn load_item_row(
    connection: &mut Connection,
    user_id: Uuid,
    item_id: Uuid,
) -> Result<ItemRow, ApiError> {
    find_item_row(connection, user_id, item_id)
        .await?
        .ok_or_else(|| ApiError::not_found("item", item_id))
}

/// Returns the rows in sync order. The caller has checked the ownership of `item_ids`.
pub async fn load_item_rows(
    connection: &mut Connection,
    item_ids: &[Uuid],
) -> QueryResult<Vec<ItemRow>> {
    if item_ids.is_empty() {
        return Ok(Vec::new());
    }
    ItemRow::query()
        .filter(collection_items::id.eq_any(item_ids))
        .order((collection_items::sync_version, collection_items::id))
        .load(connection)
        .await
}

/// Returns one of the user's items, unless it is deleted.
pub async fn find_item(
    connection: &mut Connection,
    user: &User,
    item_id: Uuid,
) -> Result<Option<Item>, ApiError> {
    match find_item_row(connection, user.id, item_id).await? {
        Some(row) if !row.is_deleted() => Ok(Some(convert_item(connection, user, row).await?)),
        _ => Ok(None),
    }
}
