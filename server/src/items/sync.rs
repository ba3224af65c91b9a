//! Incremental sync in the order of `(sync_version, id)`.
//!
//! A writer holds the user's row lock from incrementing `sync_version` until it commits, so
//! versions become visible in order and a cursor never skips a change.

use std::fmt;

use diesel::{prelude::*, sql_types};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{ItemPage, conversion::convert_items, load_item_rows};
use crate::{database::Connection, error::ApiError, schema::collection_items, users::User};

pub const SYNC_PAGE_SIZE: usize = 500;

/// One statement reads both tables, so that a concurrent purge cannot hide a delete.
const CHANGES_SQL: &str = "
    (SELECT sync_version, id, deleted FROM collection_items
     WHERE user_id = $1 AND (sync_version, id) > ($2, $3) ORDER BY sync_version, id LIMIT $4)
    UNION ALL
    (SELECT sync_version, id, true FROM item_tombstones
     WHERE user_id = $1 AND (sync_version, id) > ($2, $3) ORDER BY sync_version, id LIMIT $4)
    ORDER BY sync_version, id LIMIT $4";

/// Key of the last row that a device has received. The default precedes every row.
#[derive(Clone, Copy, Default, QueryableByName)]
#[diesel(table_name = collection_items)]
pub struct SyncCursor {
    sync_version: i64,
    id: Uuid,
}

impl SyncCursor {
    pub fn parse(text: &str) -> Result<Self, ApiError> {
        match text
            .split_once('_')
            .map(|(version, id)| (version.parse(), id.parse()))
        {
            Some((Ok(sync_version), Ok(id))) => Ok(Self { sync_version, id }),
            _ => Err(ApiError::invalid_request(format!(
                "cursor must come from a previous page, got {text:?}"
            ))),
        }
    }
}

impl fmt::Display for SyncCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}_{}", self.sync_version, self.id)
    }
}

#[derive(QueryableByName)]
#[diesel(table_name = collection_items)]
struct Change {
    #[diesel(embed)]
    key: SyncCursor,
    deleted: bool,
}

pub async fn load_item_page(
    connection: &mut Connection,
    user: &User,
    cursor: SyncCursor,
) -> Result<ItemPage, ApiError> {
    let mut changes: Vec<Change> = diesel::sql_query(CHANGES_SQL)
        .bind::<sql_types::Uuid, _>(user.id)
        .bind::<sql_types::BigInt, _>(cursor.sync_version)
        .bind::<sql_types::Uuid, _>(cursor.id)
        .bind::<sql_types::BigInt, _>(SYNC_PAGE_SIZE as i64 + 1)
        .load(connection)
        .await?;
    let has_more = changes.len() > SYNC_PAGE_SIZE;
    changes.truncate(SYNC_PAGE_SIZE);
    let next_cursor = changes.last().map_or(cursor, |change| change.key);

    let (deletions, updates): (Vec<_>, Vec<_>) =
        changes.into_iter().partition(|change| change.deleted);
    let mut rows = load_item_rows(connection, &collect_ids(&updates)).await?;
    // An item deleted since the first statement has a newer version, so a later page reports it.
    rows.retain(|row| !row.is_deleted());
    Ok(ItemPage {
        items: convert_items(connection, user, rows).await?,
        deleted_item_ids: collect_ids(&deletions),
        cursor: next_cursor.to_string(),
        has_more,
        currency: user.currency.clone(),
    })
}

fn collect_ids(changes: &[Change]) -> Vec<Uuid> {
    changes.iter().map(|change| change.key.id).collect()
}
