//! Edits and deletes. The last write wins on `updated_at`.

use chrono::{DateTime, Datelike, SubsecRound, Utc};
use diesel::{dsl::exists, prelude::*};
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{
    ItemEdit, ItemEditResult, ItemRow, convert_item, load_item_row,
    queries::find_item_row,
    rows::{ItemFields, UPDATED_AT_FRACTION_DIGITS},
    saving::check_item_limit,
};
use crate::{
    database::Connection,
    error::{ApiError, ErrorCode},
    events::Event,
    schema::{collection_items, item_tombstones},
    stamps::{StampDetails, build_search_query},
    state::AppState,
    users::{increment_sync_version, lock_user},
    validation::validate_range,
};

/// RFC 3339 has four-digit years, so clients could not parse a later `updated_at`.
const MAX_TIMESTAMP_YEAR: i32 = 9999;

/// The stored item with an edit applied.
struct EditedItem {
    fields: ItemFields,
    is_deleted: bool,
    updated_at: DateTime<Utc>,
}

pub async fn edit_item(
    state: &AppState,
    user_id: Uuid,
    item_id: Uuid,
    edit: ItemEdit,
) -> Result<ItemEditResult, ApiError> {
    let mut connection = state.pool.get().await?;
    let result = connection
        .transaction(async |connection| apply_edit(connection, user_id, item_id, edit).await)
        .await?;
    if result.is_applied {
        state.events.publish_event(user_id, Event::ItemsChanged);
    }
    Ok(result)
}

async fn apply_edit(
    connection: &mut Connection,
    user_id: Uuid,
    item_id: Uuid,
    edit: ItemEdit,
) -> Result<ItemEditResult, ApiError> {
    let user = lock_user(connection, user_id).await?;
    let mut row = load_editable_row(connection, user_id, item_id).await?;
    let edited_item = merge_edit(&row.fields, edit)?;
    if edited_item.updated_at > row.updated_at {
        store_edit(connection, user_id, &row, &edited_item).await?;
        row = load_item_row(connection, user_id, item_id).await?;
    }
    Ok(ItemEditResult {
        // Comparing contents tells a replay from another device's edit with the same `updated_at`.
        is_applied: row.fields == edited_item.fields && row.is_deleted() == edited_item.is_deleted,
        item: convert_item(connection, &user, row).await?,
    })
}

async fn load_editable_row(
    connection: &mut Connection,
    user_id: Uuid,
    item_id: Uuid,
) -> Result<ItemRow, ApiError> {
    if let Some(row) = find_item_row(connection, user_id, item_id).await? {
        return Ok(row);
    }
    let tombstone = item_tombstones::table
        .find(item_id)
        .filter(item_tombstones::user_id.eq(user_id));
    if diesel::select(exists(tombstone))
        .get_result(connection)
        .await?
    {
        let message = format!("item {item_id} was deleted and purged");
        return Err(ApiError::new(ErrorCode::ItemPurged, message));
    }
    Err(ApiError::not_found("item", item_id))
}

fn merge_edit(stored: &ItemFields, edit: ItemEdit) -> Result<EditedItem, ApiError> {
    validate_range(
        "year of updated_at",
        edit.updated_at.year(),
        0..=MAX_TIMESTAMP_YEAR,
    )?;
    let stored_details = stored.to_details();
    let mut details = StampDetails {
        country: edit.country.unwrap_or(stored_details.country),
        year: edit.year.unwrap_or(stored_details.year),
        denomination: edit.denomination.unwrap_or(stored_details.denomination),
        colour: edit.colour.unwrap_or(stored_details.colour),
        issue_name: edit.issue_name.unwrap_or(stored_details.issue_name),
        catalogue_hint: edit.catalogue_hint.unwrap_or(stored_details.catalogue_hint),
    };
    // Normalizing unchanged details under newer rules would outdate the value on a notes edit.
    if details != stored.to_details() {
        details = details.validate()?;
    }
    Ok(EditedItem {
        fields: ItemFields::new(
            edit.title.as_ref().unwrap_or(&stored.title),
            details,
            edit.condition.unwrap_or(stored.condition),
            edit.quantity.unwrap_or(stored.quantity),
            edit.notes.as_ref().unwrap_or(&stored.notes),
        )?,
        is_deleted: edit.deleted.unwrap_or(false),
        updated_at: edit.updated_at.trunc_subsecs(UPDATED_AT_FRACTION_DIGITS),
    })
}

async fn store_edit(
    connection: &mut Connection,
    user_id: Uuid,
    row: &ItemRow,
    edited_item: &EditedItem,
) -> Result<(), ApiError> {
    if row.is_deleted() && !edited_item.is_deleted {
        check_item_limit(connection, user_id).await?;
    }
    // The retention period runs on the server's clock, because a device's can be wrong.
    let deleted_at = edited_item
        .is_deleted
        .then(|| row.deleted_at.unwrap_or_else(Utc::now));
    let sync_version = increment_sync_version(connection, user_id).await?;
    diesel::update(collection_items::table.find(row.id))
        .set((
            &edited_item.fields,
            collection_items::deleted_at.eq(deleted_at),
            collection_items::updated_at.eq(edited_item.updated_at),
            collection_items::sync_version.eq(sync_version),
        ))
        .execute(connection)
        .await?;

    let details = edited_item.fields.to_details();
    let outdates_value =
        details != row.fields.to_details() || edited_item.fields.condition != row.fields.condition;
    if outdates_value {
        mark_value_outdated(connection, row.id, &details).await?;
    }
    if outdates_value || edited_item.is_deleted {
        clear_claim(connection, row.id).await?;
    }
    Ok(())
}

/// Also resets the refresh attempts, so that the next refresh takes the item first.
async fn mark_value_outdated(
    connection: &mut Connection,
    item_id: Uuid,
    details: &StampDetails,
) -> QueryResult<()> {
    diesel::update(collection_items::table.find(item_id))
        .set((
            collection_items::search_query.eq(build_search_query(details)),
            collection_items::is_value_outdated.eq(true),
            collection_items::last_attempted_at.eq(None::<DateTime<Utc>>),
            collection_items::too_few_listings_at.eq(None::<DateTime<Utc>>),
        ))
        .execute(connection)
        .await?;
    Ok(())
}

/// Makes a refresh in flight discard its result for the item.
async fn clear_claim(connection: &mut Connection, item_id: Uuid) -> QueryResult<()> {
    diesel::update(collection_items::table.find(item_id))
        .set(collection_items::claimed_at.eq(None::<DateTime<Utc>>))
        .execute(connection)
        .await?;
    Ok(())
}
