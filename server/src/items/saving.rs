//! Turns an identified scan into an item.

use chrono::{SubsecRound, Utc};
use diesel::{dsl::exists, prelude::*};
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{
    Item, ItemValue, NewItem, convert_item, load_item_row, match_active_items,
    rows::{ItemFields, UPDATED_AT_FRACTION_DIGITS},
};
use crate::{
    database::Connection,
    error::{ApiError, ErrorCode},
    events::Event,
    scans::{lock_scan, mark_scan_saved},
    schema::{collection_items, scans, value_estimates},
    state::AppState,
    users::{User, increment_sync_version, lock_user},
    valuation::{EstimateRow, bind_estimate, find_scan_estimate},
};

/// Deleted items do not count.
pub const MAX_ITEM_COUNT: i64 = 20_000;

pub async fn save_item(
    state: &AppState,
    user_id: Uuid,
    new_item: &NewItem,
) -> Result<Item, ApiError> {
    let mut connection = state.pool.get().await?;
    let item = connection
        .transaction(async |connection| {
            let user = lock_user(connection, user_id).await?;
            let item_id = match find_scan_item_id(connection, user_id, new_item.scan_id).await? {
                Some(item_id) => item_id,
                None => insert_item(connection, &user, new_item).await?,
            };
            let row = load_item_row(connection, user_id, item_id).await?;
            convert_item(connection, &user, row).await
        })
        .await?;
    state.events.publish_event(user_id, Event::ItemsChanged);
    Ok(item)
}

async fn find_scan_item_id(
    connection: &mut Connection,
    user_id: Uuid,
    scan_id: Uuid,
) -> QueryResult<Option<Uuid>> {
    collection_items::table
        .select(collection_items::id)
        .filter(collection_items::scan_id.eq(scan_id))
        .filter(collection_items::user_id.eq(user_id))
        .first(connection)
        .await
        .optional()
}

async fn insert_item(
    connection: &mut Connection,
    user: &User,
    new_item: &NewItem,
) -> Result<Uuid, ApiError> {
    let scan = lock_scan(connection, user.id, new_item.scan_id).await?;
    let candidate = scan.get_selected_candidate()?;
    let fields = ItemFields::new(
        &new_item.title,
        candidate.details.clone(),
        new_item.condition,
        new_item.quantity,
        &new_item.notes,
    )?;
    check_item_limit(connection, user.id).await?;
    let estimate = load_displayed_estimate(connection, user.id, new_item).await?;
    let value = match &estimate {
        Some(estimate) => ItemValue::new_baseline(estimate),
        None => ItemValue::new_unpriced(&user.currency),
    };

    let now = Utc::now().trunc_subsecs(UPDATED_AT_FRACTION_DIGITS);
    let sync_version = increment_sync_version(connection, user.id).await?;
    let item_id = diesel::insert_into(collection_items::table)
        .values((
            collection_items::user_id.eq(user.id),
            collection_items::scan_id.eq(scan.id),
            collection_items::image_key.eq(scan.image_key),
            collection_items::search_query.eq(&candidate.search_query),
            collection_items::last_attempted_at.eq(value.last_priced_at),
            collection_items::sync_version.eq(sync_version),
            collection_items::created_at.eq(now),
            collection_items::updated_at.eq(now),
            fields,
            value,
        ))
        .returning(collection_items::id)
        .get_result(connection)
        .await?;
    if let Some(estimate) = &estimate {
        bind_estimate(connection, estimate, item_id).await?;
    }
    mark_scan_saved(connection, scan.id).await?;
    Ok(item_id)
}

async fn load_displayed_estimate(
    connection: &mut Connection,
    user_id: Uuid,
    new_item: &NewItem,
) -> Result<Option<EstimateRow>, ApiError> {
    let Some(estimate_id) = new_item.estimate_id else {
        return Ok(None);
    };
    match find_scan_estimate(connection, new_item.scan_id, estimate_id).await? {
        Some(estimate) if estimate.condition == new_item.condition => Ok(Some(estimate)),
        _ if is_estimate_of_other_user(connection, user_id, estimate_id).await? => {
            Err(ApiError::not_found("estimate", estimate_id))
        }
        _ => Err(ApiError::new(
            ErrorCode::EstimateMismatch,
            format!(
                "estimate_id {estimate_id} does not match the condition or the selected candidate \
                 of scan {}",
                new_item.scan_id
            ),
        )),
    }
}

async fn is_estimate_of_other_user(
    connection: &mut Connection,
    user_id: Uuid,
    estimate_id: Uuid,
) -> QueryResult<bool> {
    let estimate = value_estimates::table
        .find(estimate_id)
        .inner_join(scans::table)
        .filter(scans::user_id.ne(user_id));
    diesel::select(exists(estimate))
        .get_result(connection)
        .await
}

/// Fails unless the user may have one more item. Call with the user's row locked.
pub async fn check_item_limit(connection: &mut Connection, user_id: Uuid) -> Result<(), ApiError> {
    let item_count: i64 = collection_items::table
        .filter(match_active_items(user_id))
        .count()
        .get_result(connection)
        .await?;
    if item_count >= MAX_ITEM_COUNT {
        return Err(ApiError::new(
            ErrorCode::ItemLimitReached,
            format!("limit of {MAX_ITEM_COUNT} items per user is reached"),
        ));
    }
    Ok(())
}
