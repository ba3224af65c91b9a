//! A refresh claims its items before pricing them, so that no two refreshes price one item.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::{dsl, prelude::*};
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use crate::{
    database::{Connection, Pool},
    error::ApiError,
    items::{ItemRow, load_item_rows, match_active_items},
    schema::collection_items,
    users::lock_user,
    valuation::SEARCH_CACHE_LIFETIME,
};

const MAX_CLAIM_SIZE: i64 = 20;
const STALE_AGE: TimeDelta = TimeDelta::days(7);
/// Releases the items of a refresh that a crash interrupted.
const CLAIM_TIMEOUT: TimeDelta = TimeDelta::seconds(60);

#[derive(Clone, Copy)]
pub enum ClaimScope {
    /// The stale, outdated or unpriced items with the oldest `last_attempted_at`.
    DueItems,
    SingleItem(Uuid),
}

pub struct Claim {
    /// Identifies the claim: it is taken under the user's row lock, so it is unique per user.
    pub claimed_at: DateTime<Utc>,
    pub items: Vec<ItemRow>,
}

#[dsl::auto_type(no_type_alias)]
fn match_due_items(now: DateTime<Utc>) -> _ {
    let stale_cutoff: DateTime<Utc> = now - STALE_AGE;
    collection_items::is_value_outdated
        .or(collection_items::last_priced_at.is_null())
        .or(collection_items::last_priced_at.le(stale_cutoff))
}

/// Commits a claim on the items in `scope` that no other refresh holds.
pub async fn claim_items(pool: &Pool, user_id: Uuid, scope: ClaimScope) -> Result<Claim, ApiError> {
    let mut connection = pool.get().await?;
    connection
        .transaction(async |connection| {
            lock_user(connection, user_id).await?;
            let claimed_at = Utc::now();
            let item_ids = set_claimed_at(connection, user_id, scope, claimed_at).await?;
            let items = load_item_rows(connection, &item_ids).await?;
            Ok(Claim { claimed_at, items })
        })
        .await
}

async fn set_claimed_at(
    connection: &mut Connection,
    user_id: Uuid,
    scope: ClaimScope,
    now: DateTime<Utc>,
) -> QueryResult<Vec<Uuid>> {
    let unclaimed_ids = collection_items::table
        .select(collection_items::id)
        .filter(match_active_items(user_id))
        .filter(
            collection_items::claimed_at
                .is_null()
                .or(collection_items::claimed_at.le(now - CLAIM_TIMEOUT)),
        )
        .into_boxed();
    let item_ids = match scope {
        ClaimScope::DueItems => unclaimed_ids
            .filter(match_due_items(now))
            .order((
                collection_items::last_attempted_at.asc().nulls_first(),
                collection_items::id,
            ))
            .limit(MAX_CLAIM_SIZE),
        ClaimScope::SingleItem(item_id) => unclaimed_ids.filter(collection_items::id.eq(item_id)),
    };
    diesel::update(collection_items::table.filter(collection_items::id.eq_any(item_ids)))
        .set(collection_items::claimed_at.eq(now))
        .returning(collection_items::id)
        .get_results(connection)
        .await
}

/// Records the attempt and returns the current state of the items that the claim still held.
pub async fn release_claim(
    connection: &mut Connection,
    user_id: Uuid,
    claimed_at: DateTime<Utc>,
) -> QueryResult<Vec<ItemRow>> {
    let claimed_items = collection_items::table
        .filter(collection_items::user_id.eq(user_id))
        .filter(collection_items::claimed_at.eq(claimed_at));
    let item_ids: Vec<Uuid> = diesel::update(claimed_items)
        .set((
            collection_items::claimed_at.eq(None::<DateTime<Utc>>),
            collection_items::last_attempted_at.eq(claimed_at),
        ))
        .returning(collection_items::id)
        .get_results(connection)
        .await?;
    load_item_rows(connection, &item_ids).await
}

pub async fn has_unexpired_claim(
    connection: &mut Connection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> QueryResult<bool> {
    let claimed_items = collection_items::table
        .filter(collection_items::user_id.eq(user_id))
        .filter(collection_items::claimed_at.gt(now - CLAIM_TIMEOUT));
    diesel::select(dsl::exists(claimed_items))
        .get_result(connection)
        .await
}

/// Omits items that had too few listings in a search that is still cached. They stay due, so
/// counting them would keep the count from ever reaching zero.
pub async fn count_remaining_items(connection: &mut Connection, user_id: Uuid) -> QueryResult<i64> {
    let now = Utc::now();
    collection_items::table
        .filter(match_active_items(user_id))
        .filter(match_due_items(now))
        .filter(
            collection_items::too_few_listings_at
                .is_null()
                .or(collection_items::too_few_listings_at.le(now - SEARCH_CACHE_LIFETIME)),
        )
        .count()
        .get_result(connection)
        .await
}
