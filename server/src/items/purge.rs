//! Replaces each item that has been deleted for 30 days with a tombstone.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::ItemRow;
use crate::{
    database::Connection,
    image_store::ImageStore,
    schema::{collection_items, item_tombstones, scans, users},
    state::AppState,
    users::lock_user,
};

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);

/// An item that fails to purge is logged and stays deleted for the next run.
pub async fn purge_deleted_items(state: &AppState, now: DateTime<Utc>) -> anyhow::Result<()> {
    let cutoff = now - RETENTION_PERIOD;
    let mut connection = state.pool.get().await?;
    let expired_items: Vec<(Uuid, Uuid)> = collection_items::table
        .inner_join(users::table)
        .filter(collection_items::deleted_at.le(cutoff))
        .filter(users::deleted_at.is_null())
        .select((users::id, collection_items::id))
        .load(&mut connection)
        .await?;
    for (user_id, item_id) in expired_items {
        let result = connection
            .transaction(async |connection| {
                purge_item(connection, &state.image_store, user_id, item_id, cutoff).await
            })
            .await;
        if let Err(error) = result {
            tracing::error!(%item_id, "item purge failed: {error:#}");
        }
    }
    Ok(())
}

/// The photo is deleted before the commit, so an interrupted purge is repeated.
async fn purge_item(
    connection: &mut Connection,
    image_store: &ImageStore,
    user_id: Uuid,
    item_id: Uuid,
    cutoff: DateTime<Utc>,
) -> anyhow::Result<()> {
    lock_user(connection, user_id).await?;
    let item = ItemRow::query()
        .filter(collection_items::id.eq(item_id))
        .filter(collection_items::deleted_at.le(cutoff))
        .first(connection)
        .await
        .optional()?;
    let Some(item) = item else {
        // An edit restored the item, or an overlapping run purged it.
        return Ok(());
    };
    // The delete's own version spares devices that have already received it.
    diesel::insert_into(item_tombstones::table)
        .values((
            item_tombstones::id.eq(item.id),
            item_tombstones::user_id.eq(user_id),
            item_tombstones::sync_version.eq(item.sync_version),
        ))
        .execute(connection)
        .await?;
    // The item, its estimates and its listings cascade from the scan.
    diesel::delete(scans::table.find(item.scan_id))
        .execute(connection)
        .await?;
    image_store.delete_photo(user_id, item.image_key).await?;
    Ok(())
}
