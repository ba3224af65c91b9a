//! Search results shared by all users, stored by normalized query.

use std::{
    collections::{BTreeSet, HashMap},
    sync::{Arc, Weak},
};

use chrono::{DateTime, TimeDelta, Utc};
use diesel::{prelude::*, upsert::excluded};
use diesel_async::RunQueryDsl;
use serde_json::{Value, json};
use tokio::sync::{Mutex, OwnedMutexGuard};

use crate::{database::Connection, providers::market_source::Listing, schema::market_searches};

/// The longest that eBay's licence lets displayed listings lag.
pub const SEARCH_CACHE_LIFETIME: TimeDelta = TimeDelta::hours(6);

pub struct Search {
    pub listings: Vec<Listing>,
    pub fetched_at: DateTime<Utc>,
}

/// One lock for each query in flight, so that concurrent identical searches make one call.
#[derive(Default)]
pub struct SearchLocks(Mutex<HashMap<String, Weak<Mutex<()>>>>);

impl SearchLocks {
    pub async fn lock_query(&self, normalized_query: &str) -> OwnedMutexGuard<()> {
        let mut locks = self.0.lock().await;
        locks.retain(|_, lock| lock.strong_count() > 0);
        let query_lock = locks
            .get(normalized_query)
            .and_then(Weak::upgrade)
            .unwrap_or_default();
        locks.insert(normalized_query.to_owned(), Arc::downgrade(&query_lock));
        drop(locks);
        query_lock.lock_owned().await
    }
}

/// The marketplace requires every word, in any case and order.
pub fn normalize_query(query: &str) -> String {
    let words: BTreeSet<String> = query.split_whitespace().map(str::to_lowercase).collect();
    Vec::from_iter(words).join(" ")
}

/// An entry in an outdated format counts as absent.
pub async fn find_cached_search(
    connection: &mut Connection,
    normalized_query: &str,
) -> QueryResult<Option<Search>> {
    let row: Option<(Value, DateTime<Utc>)> = market_searches::table
        .find(normalized_query)
        .filter(market_searches::fetched_at.gt(Utc::now() - SEARCH_CACHE_LIFETIME))
        .select((market_searches::listings, market_searches::fetched_at))
        .first(connection)
        .await
        .optional()?;
    Ok(row.and_then(|(listings, fetched_at)| {
        let listings = serde_json::from_value(listings).ok()?;
        Some(Search {
            listings,
            fetched_at,
        })
    }))
}

pub async fn store_search(
    connection: &mut Connection,
    normalized_query: &str,
    search: &Search,
) -> QueryResult<()> {
    use market_searches::{fetched_at, listings};
    diesel::insert_into(market_searches::table)
        .values((
            market_searches::normalized_query.eq(normalized_query),
            listings.eq(json!(search.listings)),
            fetched_at.eq(search.fetched_at),
        ))
        .on_conflict(market_searches::normalized_query)
        .do_update()
        .set((
            listings.eq(excluded(listings)),
            fetched_at.eq(excluded(fetched_at)),
        ))
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn purge_expired_searches(
    connection: &mut Connection,
    now: DateTime<Utc>,
) -> QueryResult<()> {
    let expired_searches =
        market_searches::table.filter(market_searches::fetched_at.le(now - SEARCH_CACHE_LIFETIME));
    diesel::delete(expired_searches).execute(connection).await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn cache_key_ignores_case_spacing_and_word_order() {
        assert_eq!(normalize_query(" US  Columbian 2c"), "2c columbian us");
    }
}
